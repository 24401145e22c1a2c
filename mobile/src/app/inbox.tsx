export { InboxScreen as default } from '@/screens/alerts/InboxScreen';
