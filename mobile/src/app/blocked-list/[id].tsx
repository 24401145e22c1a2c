export { BlockedEntryScreen as default } from '@/screens/risk/BlockedEntryScreen';
