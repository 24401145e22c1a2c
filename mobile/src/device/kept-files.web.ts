import { createStore, del, get, keys, set } from 'idb-keyval';

const store = createStore('notary-vault', 'files');

export async function readKeptFile(name: string): Promise<Uint8Array | null> {
  return (await get<Uint8Array>(name, store)) ?? null;
}

export function writeKeptFile(name: string, bytes: Uint8Array): Promise<void> {
  return set(name, bytes, store);
}

export function removeKeptFile(name: string): Promise<void> {
  return del(name, store);
}

export function listKeptFiles(): Promise<string[]> {
  return keys<string>(store);
}
