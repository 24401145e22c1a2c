// expo-crypto on Node's own primitives. jest-expo's mock digests everything to zeros.
const crypto = require('node:crypto');
const { Platform } = require('react-native');

const IV_BYTES = 12;
const TAG_BYTES = 16;
const keyOf = bytes => ({ bytes, encoded: async encoding => bytes.toString(encoding) });

module.exports = {
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digest: async (algorithm, bytes) =>
    Uint8Array.from(crypto.createHash(algorithm).update(bytes).digest()).buffer,
  randomUUID: crypto.randomUUID,
  getRandomBytes: count => Uint8Array.from(crypto.randomBytes(count)),

  AESEncryptionKey: {
    generate: async () => keyOf(crypto.randomBytes(32)),
    import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
  },
  AESSealedData: {
    fromCombined: bytes => ({
      combined: async () => bytes,
      combinedSize: bytes.length,
      ivSize: IV_BYTES,
      tagSize: TAG_BYTES,
    }),
  },

  async aesEncryptAsync(plaintext, key, { additionalData }) {
    const iv = crypto.randomBytes(IV_BYTES);
    const cipher = crypto.createCipheriv('aes-256-gcm', key.bytes, iv).setAAD(additionalData);
    const sealed = Buffer.concat([
      iv,
      cipher.update(plaintext),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
    return { combined: async () => Uint8Array.from(sealed) };
  },

  async aesDecryptAsync(sealed, key, { additionalData }) {
    const bytes = await sealed.combined();
    const decipher = crypto.createDecipheriv('aes-256-gcm', key.bytes, bytes.subarray(0, IV_BYTES));
    decipher.setAAD(additionalData).setAuthTag(bytes.subarray(-TAG_BYTES));
    const plain = [decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()];
    // The module returns its whole output buffer, which Android 8 sizes for the tag as well.
    const spare = Buffer.alloc(Platform.OS === 'android' ? TAG_BYTES : 0);
    return Uint8Array.from(Buffer.concat([...plain, spare]));
  },
};
