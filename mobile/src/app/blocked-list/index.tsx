export { BlockedListScreen as default } from '@/screens/risk/BlockedListScreen';
