import { createHash, subtle } from 'node:crypto';

export function sha256(data: Uint8Array | string): string {
  return createHash('sha256').update(data).digest('hex');
}

/** Below this, handing a file to another thread costs more than hashing it. */
const LARGE_FILE_BYTES = 256 * 1024;

/** A large file is hashed off the main thread. */
export async function fileSha256(content: Uint8Array): Promise<string> {
  if (content.length < LARGE_FILE_BYTES) return sha256(content);
  return Buffer.from(await subtle.digest('SHA-256', content as Uint8Array<ArrayBuffer>)).toString(
    'hex',
  );
}
