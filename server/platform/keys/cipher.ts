import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { Problem } from '@notary/core/problem';

const FORMAT = Buffer.of(1);
const NONCE_END = 13;
const TAG_LENGTH = 16;

export const newKey = (): Buffer => randomBytes(32);

/** AES-256-GCM: format byte, nonce, ciphertext, tag. It opens only at the same `place`. */
export function encryptBytes(key: Buffer, place: string, plain: Uint8Array): Buffer {
  const nonce = randomBytes(NONCE_END - FORMAT.length);
  const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(Buffer.from(place));
  return Buffer.concat([FORMAT, nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
}

export function decryptBytes(key: Buffer, place: string, stored: Buffer): Buffer {
  try {
    if (stored[0] !== FORMAT[0]) throw new Error('Unknown ciphertext format');
    const nonce = stored.subarray(FORMAT.length, NONCE_END);
    const decipher = createDecipheriv('aes-256-gcm', key, nonce, { authTagLength: TAG_LENGTH })
      .setAAD(Buffer.from(place))
      .setAuthTag(stored.subarray(-TAG_LENGTH));
    const plain = decipher.update(stored.subarray(NONCE_END, -TAG_LENGTH));
    decipher.final();
    return plain;
  } catch (cause) {
    throw new Problem('integrity_failed', {}, { cause });
  }
}
