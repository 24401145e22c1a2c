export { CheckScreen as default } from '@/screens/verify/CheckScreen';
