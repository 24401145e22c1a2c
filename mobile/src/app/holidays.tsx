export { HolidaysScreen as default } from '@/screens/books/HolidaysScreen';
