export { RiskScreen as default } from '@/screens/risk/RiskScreen';
