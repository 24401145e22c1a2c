import { createHash, subtle } from 'node:crypto';

export function sha256(data: Uint8Array | string): string {
  return createHash('sha256').update(data).digest('hex');
}

/** For a file, which is hashed off the main thread. */
export async function fileSha256(content: Uint8Array): Promise<string> {
  return Buffer.from(await subtle.digest('SHA-256', content as Uint8Array<ArrayBuffer>)).toString(
    'hex',
  );
}
