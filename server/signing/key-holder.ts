import { randomBytes } from 'node:crypto';
import { hashRaw } from '@node-rs/argon2';
import { isProblem } from '@notary/core/problem';
import { generateKeyPair, softwareKey, type SigningKey } from '../pades/signing-key';
import type { Context } from '../platform/context';
import { decryptBytes, encryptBytes } from '../platform/keys/cipher';

export interface HeldKey {
  handle: string;
  /** SPKI, in DER. */
  publicKey: Buffer;
  key: SigningKey;
}

/**
 * Keeps private keys. Callers store only a handle and never see a key's bytes, so a hardware
 * security module can take this place. A person's key has a PIN. Those of the server have none.
 */
export interface KeyHolder {
  create(pin?: string): Promise<HeldKey>;
  /** Takes in a PKCS#8 key that was made elsewhere. */
  adopt(privateKey: Buffer): Promise<Omit<HeldKey, 'publicKey'>>;
  open(handle: string): Promise<SigningKey>;
  /** Null when the PIN is wrong. */
  openWithPin(handle: string, pin: string): Promise<SigningKey | null>;
  /** The key's new handle, or null when the current PIN is wrong. */
  changePin(handle: string, currentPin: string, pin: string): Promise<string | null>;
}

/** Argon2id is the library's default variant. */
const PIN_COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1, outputLen: 32 };
const SALT_LENGTH = 16;
const PLACE = 'private key';

/**
 * Holds keys in their handles: a salt, then the encrypted key. A million PINs are soon tried, so a
 * server secret goes into the hash too. No hash is stored: a PIN is right when it opens the key.
 */
export function keyHolder({ keys }: Pick<Context, 'keys'>): KeyHolder {
  const wrappingKey = async (salt: Buffer, pin?: string): Promise<Buffer> =>
    pin === undefined
      ? keys.secret('server signing keys')
      : hashRaw(pin, { ...PIN_COST, salt, secret: keys.secret('signing PINs') });

  const wrap = async (privateKey: Buffer, pin?: string): Promise<string> => {
    const salt = randomBytes(SALT_LENGTH);
    const wrapped = encryptBytes(await wrappingKey(salt, pin), PLACE, privateKey);
    return Buffer.concat([salt, wrapped]).toString('base64');
  };

  const unwrap = async (handle: string, pin?: string): Promise<Buffer> => {
    const stored = Buffer.from(handle, 'base64');
    const key = await wrappingKey(stored.subarray(0, SALT_LENGTH), pin);
    return decryptBytes(key, PLACE, stored.subarray(SALT_LENGTH));
  };

  const tryPin = (handle: string, pin: string): Promise<Buffer | null> =>
    unwrap(handle, pin).catch((error: unknown) => {
      if (isProblem(error, 'integrity_failed')) return null;
      throw error;
    });

  return {
    async create(pin) {
      const { publicKey, privateKey } = generateKeyPair();
      return { handle: await wrap(privateKey, pin), publicKey, key: softwareKey(privateKey) };
    },
    adopt: async privateKey => ({ handle: await wrap(privateKey), key: softwareKey(privateKey) }),
    open: async handle => softwareKey(await unwrap(handle)),
    async openWithPin(handle, pin) {
      const privateKey = await tryPin(handle, pin);
      return privateKey && softwareKey(privateKey);
    },
    async changePin(handle, currentPin, pin) {
      const privateKey = await tryPin(handle, currentPin);
      return privateKey && wrap(privateKey, pin);
    },
  };
}
