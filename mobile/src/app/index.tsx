export { HomeRedirect as default } from '@/navigation/Guard';
