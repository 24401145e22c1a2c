export { NewRequestScreen as default } from '@/screens/cases/NewRequestScreen';
