import type { FileReply } from '@notary/core/contract/endpoint';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { z } from 'zod';
import { whenModalsHaveClosed } from './modal-turns';

const Cancelled = z.object({ code: z.literal('ERR_PICKER_CANCELLED') });

/** A sheet that calls this must close when it resolves: on iOS, sharing only starts then. */
export async function shareFile(file: FileReply): Promise<void> {
  const { uri } = writeReadableCopy(file);
  const share = (): Promise<void> => shareAsync(uri, { mimeType: file.contentType });
  // iOS also answers when one way of sharing is cancelled, with its sheet still up.
  if (Platform.OS === 'ios') whenModalsHaveClosed(share);
  else await share();
}

/** On iOS, "Save to Files" is part of the share sheet. */
export async function saveFile(file: FileReply): Promise<void> {
  if (Platform.OS === 'ios') return shareFile(file);
  try {
    const folder = await Directory.pickDirectoryAsync();
    folder.createFile(safeName(file), file.contentType).write(file.bytes);
  } catch (error) {
    if (!Cancelled.safeParse(error).success) throw error;
  }
}

/** Another app may read it long after the share sheet has answered, so it waits for the sweep. */
function writeReadableCopy(file: FileReply): File {
  const folder = new Directory(Paths.cache, 'Handover');
  folder.create({ idempotent: true });
  const copy = new File(folder, safeName(file));
  copy.write(file.bytes);
  return copy;
}

function safeName({ fileName = 'document' }: FileReply): string {
  return fileName.replace(/[^\w.-]+/g, '-');
}
