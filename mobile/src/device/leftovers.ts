import { Directory, File, Paths } from 'expo-file-system';

/** Where the camera, the pickers, the resizer and this app put readable files for a moment. */
const FOLDERS = ['Camera', 'ImageManipulator', 'ImagePicker', 'DocumentPicker', 'Handover'];

/** Deletes a temporary copy. A file outside the app's cache is the user's own, and stays. */
export function discardLeftover(uri: string): void {
  const file = new File(uri);
  const cached = file.uri.startsWith(Paths.cache.uri);
  if (cached && file.exists) file.delete();
}

/** Deletes what a kill, or another app still reading a shared file, made us leave behind. */
export function sweepLeftovers(): void {
  for (const name of FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
