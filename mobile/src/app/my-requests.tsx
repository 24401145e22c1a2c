export { RequestsScreen as default } from '@/screens/cases/RequestsScreen';
