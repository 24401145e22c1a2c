import { mkdir, readFile, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { partialPath, syncFolder, writeDurably } from '../write-durably';
import type { BlobStore } from './blob-store';

export async function openFolderStore(root: string): Promise<BlobStore> {
  await mkdir(root, { recursive: true, mode: 0o700 });
  const pathOf = (id: string): string => join(root, id.slice(0, 2), id);
  return {
    async put(id, bytes) {
      if (await mkdir(dirname(pathOf(id)), { recursive: true })) await syncFolder(root);
      await writeDurably(pathOf(id), bytes);
    },
    get: id => readFile(pathOf(id)).catch(nullIfMissing),
    async delete(id) {
      for (const path of [pathOf(id), partialPath(pathOf(id))]) await rm(path, { force: true });
    },
  };
}

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}
