import AsyncStorage from '@react-native-async-storage/async-storage';
import { fromByteArray, toByteArray } from 'base64-js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { z } from 'zod';
import { listKeptFiles, readKeptFile, removeKeptFile, writeKeptFile } from '@/device/kept-files';
import { readSecret, removeSecret, writeSecret } from '@/device/secrets';

const KEY_SECRET = 'vault-key';
const RECORD_PREFIX = 'vault.';
const StoredKey = z.object({ accountId: z.string(), hex: z.string() });

let key: AESEncryptionKey | null = null;

/**
 * All that the app keeps of an account, under one AES-256-GCM key in secure storage. Each entry
 * is bound to its name. Names are not encrypted, so they hold ids and never personal data.
 */
export const vault = {
  /** Null if absent. Rejects if the file was altered. */
  async read(name: string): Promise<Uint8Array | null> {
    const sealed = await readKeptFile(name);
    return sealed && decrypt(name, sealed);
  },

  async write(name: string, bytes: Uint8Array): Promise<void> {
    await writeKeptFile(name, await encrypt(name, bytes));
  },

  /** Null if absent, altered or of another shape. */
  async readJson<T>(name: string, schema: z.ZodType<T>): Promise<T | null> {
    const sealed = await AsyncStorage.getItem(RECORD_PREFIX + name);
    if (sealed === null) return null;
    try {
      const bytes = await decrypt(name, toByteArray(sealed));
      return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
    } catch {
      return null;
    }
  },

  async writeJson(name: string, value: unknown): Promise<void> {
    const sealed = await encrypt(name, new TextEncoder().encode(JSON.stringify(value)));
    await AsyncStorage.setItem(RECORD_PREFIX + name, fromByteArray(sealed));
  },

  async remove(name: string): Promise<void> {
    await Promise.all([AsyncStorage.removeItem(RECORD_PREFIX + name), removeKeptFile(name)]);
  },

  async list(prefix = ''): Promise<string[]> {
    const records = (await AsyncStorage.getAllKeys())
      .filter(name => name.startsWith(RECORD_PREFIX))
      .map(name => name.slice(RECORD_PREFIX.length));
    return [...records, ...(await listKeptFiles())].filter(name => name.startsWith(prefix));
  },
};

/** Opens this account's store. What another account left on the device is wiped first. */
export async function openVault(accountId: string): Promise<void> {
  const stored = StoredKey.safeParse(JSON.parse((await readSecret(KEY_SECRET)) ?? 'null')).data;
  if (stored?.accountId === accountId) {
    key = await AESEncryptionKey.import(stored.hex, 'hex');
    return;
  }
  await wipeVault();
  const fresh = await AESEncryptionKey.generate();
  await writeSecret(KEY_SECRET, JSON.stringify({ accountId, hex: await fresh.encoded('hex') }));
  key = fresh;
}

/** Locks the store and erases every entry, but for those whose names start with `spared`. */
export async function wipeVault(spared?: string): Promise<void> {
  key = null;
  const names = await vault.list();
  const doomed = names.filter(name => !spared || !name.startsWith(spared));
  // The key goes first: if the app is killed now, what remains is unreadable.
  if (doomed.length === names.length) await removeSecret(KEY_SECRET);
  await Promise.all(doomed.map(vault.remove));
}

async function encrypt(name: string, bytes: Uint8Array): Promise<Uint8Array> {
  const used = openKey();
  const sealed = await aesEncryptAsync(bytes, used, boundTo(name));
  const combined = await sealed.combined();
  if (key !== used) throw new Error('The store was locked during a write');
  return combined;
}

async function decrypt(name: string, combined: Uint8Array): Promise<Uint8Array> {
  const sealed = AESSealedData.fromCombined(combined);
  const bytes = await aesDecryptAsync(sealed, openKey(), boundTo(name));
  // On Android 8 and earlier, zeros as long as the tag follow the plain text.
  return bytes.subarray(0, sealed.combinedSize - sealed.ivSize - sealed.tagSize);
}

function boundTo(name: string): { additionalData: Uint8Array } {
  return { additionalData: new TextEncoder().encode(name) };
}

function openKey(): AESEncryptionKey {
  if (!key) throw new Error('The store is locked');
  return key;
}
