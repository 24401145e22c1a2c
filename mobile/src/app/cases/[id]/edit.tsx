export { EditRequestScreen as default } from '@/screens/cases/EditRequestScreen';
