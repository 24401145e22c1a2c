export { CaseScreen as default } from '@/screens/cases/CaseScreen';
