import { Directory, File, Paths } from 'expo-file-system';

/** A readable copy for the system's share sheet or PDF display. `sweepLeftovers` deletes it. */
export function writeHandover(fileName: string, bytes: Uint8Array): File {
  const folder = new Directory(Paths.cache, 'Handover');
  folder.create({ idempotent: true });
  const file = new File(folder, fileName.replace(/[^\w.-]+/g, '-'));
  file.write(bytes);
  return file;
}
