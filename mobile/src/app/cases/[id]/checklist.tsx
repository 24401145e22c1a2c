export { ChecklistScreen as default } from '@/screens/drafting/ChecklistScreen';
