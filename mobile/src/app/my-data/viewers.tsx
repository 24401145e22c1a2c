export { ViewersScreen as default } from '@/screens/privacy/ViewersScreen';
