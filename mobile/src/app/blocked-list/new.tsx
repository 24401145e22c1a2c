export { NewEntryScreen as default } from '@/screens/risk/NewEntryScreen';
