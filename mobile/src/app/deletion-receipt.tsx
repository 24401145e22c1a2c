export { ReceiptScreen as default } from '@/screens/privacy/ReceiptScreen';
