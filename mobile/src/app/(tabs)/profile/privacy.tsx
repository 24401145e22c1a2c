export { PrivacyPolicyScreen as default } from '@/screens/profile/InfoScreens';
