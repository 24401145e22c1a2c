export { WitnessScreen as default } from '@/screens/signing/WitnessScreen';
