import type { Endpoint, FileReply, Input } from '@notary/core/contract/endpoint';
import { Problem } from '@notary/core/problem';
import { onlineManager } from '@tanstack/react-query';
import { z } from 'zod';
import { sha256 } from '@/device/digest';
import { vault } from '@/stores/vault';
import { isUnanswered } from './client';
import { FILES } from './query-client';
import { keyOf, read } from './reads';

type FileEndpoint = Endpoint & { reply: { file: string } };

const KEPT_FILES = 'document.';
const Label = z.object({
  contentType: z.string(),
  fileName: z.string().optional(),
  sha256: z.string(),
});

export interface CheckedFile {
  file: FileReply;
  /** Saves it for offline use, once. A long file takes a while, so call this when it is showing. */
  keep: () => Promise<void>;
}

/**
 * A file that opens offline once it has been kept, checked at every opening. The server's
 * copy comes first: only that shows a change to the stored original.
 */
export async function openKeptFile<E extends FileEndpoint>(
  endpoint: E,
  input: Input<E>,
  expectedSha256: string,
): Promise<CheckedFile> {
  const address = JSON.stringify(keyOf(FILES, endpoint, input));
  const name = KEPT_FILES + (await sha256(new TextEncoder().encode(address)));
  if (!onlineManager.isOnline()) return readKept(name, expectedSha256);

  let file: FileReply;
  try {
    file = await read<FileEndpoint>(endpoint, input);
  } catch (error) {
    if (isUnanswered(error)) return readKept(name, expectedSha256);
    throw error;
  }
  await checkIntegrity(file.bytes, expectedSha256);
  let saved: Promise<void> | undefined;
  return { file, keep: () => (saved ??= save(name, file, expectedSha256)) };
}

async function save(name: string, { bytes, ...label }: FileReply, hash: string): Promise<void> {
  await vault.remove(name);
  try {
    await vault.write(name, bytes);
    await vault.writeJson(name, { ...label, sha256: hash });
  } catch {
    // A full disk must not disturb someone who is reading.
    await vault.remove(name);
  }
}

async function readKept(name: string, expectedSha256: string): Promise<CheckedFile> {
  const label = await vault.readJson(name, Label);
  // A copy from before the latest signature is out of date, which is not the same as altered.
  if (label?.sha256 !== expectedSha256) throw new Problem('offline');
  const bytes = await vault.read(name).catch((cause: unknown) => {
    throw new Problem('integrity_failed', {}, { cause });
  });
  if (!bytes) throw new Problem('offline');
  await checkIntegrity(bytes, expectedSha256);
  const file = { bytes, contentType: label.contentType, fileName: label.fileName };
  return { file, keep: () => Promise.resolve() };
}

async function checkIntegrity(bytes: Uint8Array, expectedSha256: string): Promise<void> {
  if ((await sha256(bytes)) !== expectedSha256) throw new Problem('integrity_failed');
}
