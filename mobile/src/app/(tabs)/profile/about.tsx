export { AboutScreen as default } from '@/screens/profile/InfoScreens';
