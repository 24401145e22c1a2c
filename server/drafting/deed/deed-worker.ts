export { writeDeed as default } from './write-deed';
