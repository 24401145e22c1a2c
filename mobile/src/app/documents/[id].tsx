export { DocumentScreen as default } from '@/screens/documents/DocumentScreen';
