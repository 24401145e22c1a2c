import type { FileReply } from '@notary/core/contract/endpoint';
import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { z } from 'zod';
import { writeHandover } from './handover';

const Cancelled = z.object({ code: z.literal('ERR_PICKER_CANCELLED') });

export async function shareFile({
  bytes,
  contentType,
  fileName = 'document',
}: FileReply): Promise<void> {
  const file = writeHandover(fileName, bytes);
  await shareAsync(file.uri, { mimeType: contentType });
  // Android returns while the other app may still be reading, so its copy waits for the sweep.
  if (Platform.OS === 'ios') file.delete();
}

/** False if the user backed out. On iOS, "Save to Files" is part of the share sheet. */
export async function saveFile(file: FileReply): Promise<boolean> {
  if (Platform.OS === 'ios') return shareFile(file).then(() => true);
  try {
    const folder = await Directory.pickDirectoryAsync();
    folder.createFile(file.fileName ?? 'document', file.contentType).write(file.bytes);
    return true;
  } catch (error) {
    if (Cancelled.safeParse(error).success) return false;
    throw error;
  }
}
