export { ArchiveScreen as default } from '@/screens/cases/ArchiveScreen';
