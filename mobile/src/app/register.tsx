export { RegisterScreen as default } from '@/screens/identity/RegisterScreen';
