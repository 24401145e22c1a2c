export { DeletionScreen as default } from '@/screens/privacy/DeletionScreen';
