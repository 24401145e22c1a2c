import { createStore, del, get, set } from 'idb-keyval';

/** A browser has no keychain. The nearest thing is a key that scripts can use but not export. */
interface Sealed {
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  ciphertext: ArrayBuffer;
}

const store = createStore('notary-secrets', 'secrets');

export async function readSecret(name: string): Promise<string | null> {
  const sealed = await get<Sealed>(name, store);
  if (!sealed) return null;
  const { key, iv, ciphertext } = sealed;
  return new TextDecoder().decode(
    await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, ciphertext),
  );
}

export async function writeSecret(name: string, value: string): Promise<void> {
  const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
    'encrypt',
    'decrypt',
  ]);
  const iv = crypto.getRandomValues(new Uint8Array(12));
  const ciphertext = await crypto.subtle.encrypt(
    { name: 'AES-GCM', iv },
    key,
    new TextEncoder().encode(value),
  );
  await set(name, { key, iv, ciphertext } satisfies Sealed, store);
}

export function removeSecret(name: string): Promise<void> {
  return del(name, store);
}
