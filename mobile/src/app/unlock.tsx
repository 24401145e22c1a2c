export { UnlockScreen as default } from '@/screens/identity/UnlockScreen';
