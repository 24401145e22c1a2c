export { SigningScreen as default } from '@/screens/signing/SigningScreen';
