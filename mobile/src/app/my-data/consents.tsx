export { ConsentsScreen as default } from '@/screens/privacy/ConsentsScreen';
