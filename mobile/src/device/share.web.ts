import type { FileReply } from '@notary/core/contract/endpoint';
import { MINUTE } from '@notary/core/time';

export async function shareFile({
  bytes,
  contentType,
  fileName = 'document',
}: FileReply): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: contentType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}

export const saveFile = shareFile;
