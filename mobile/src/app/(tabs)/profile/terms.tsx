export { TermsScreen as default } from '@/screens/profile/InfoScreens';
