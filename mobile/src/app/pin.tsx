export { PinScreen as default } from '@/screens/pin/PinScreen';
