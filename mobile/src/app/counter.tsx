export { CounterScreen as default } from '@/screens/identity/CounterScreen';
