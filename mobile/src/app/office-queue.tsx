export { QueueScreen as default } from '@/screens/cases/QueueScreen';
