export { FaqScreen as default } from '@/screens/profile/InfoScreens';
