export { DevicesScreen as default } from '@/screens/identity/DevicesScreen';
