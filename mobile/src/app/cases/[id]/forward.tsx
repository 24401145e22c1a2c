export { ForwardScreen as default } from '@/screens/drafting/ForwardScreen';
