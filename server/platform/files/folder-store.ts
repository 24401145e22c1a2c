import { mkdir, open, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { BlobStore } from './blob-store';

export async function openFolderStore(root: string): Promise<BlobStore> {
  await mkdir(root, { recursive: true, mode: 0o700 });
  const pathOf = (id: string): string => join(root, id.slice(0, 2), id);
  return {
    // A blob cut short by a crash has no row yet, so nothing ever reads it.
    async put(id, bytes) {
      const folder = dirname(pathOf(id));
      if (await mkdir(folder, { recursive: true })) await syncFolder(root);
      await writeFile(pathOf(id), bytes, { mode: 0o600, flush: true });
      await syncFolder(folder);
    },
    get: id => readFile(pathOf(id)).catch(nullIfMissing),
    delete: id => rm(pathOf(id), { force: true }),
    async *list() {
      for (const folder of await readdir(root)) {
        if (!/^[0-9a-f]{2}$/.test(folder)) continue;
        for (const id of await readdir(join(root, folder))) {
          const stats = await stat(pathOf(id)).catch(nullIfMissing);
          if (stats) yield { id, writtenAt: stats.mtime };
        }
      }
    },
  };
}

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

async function syncFolder(path: string): Promise<void> {
  // Windows cannot open a folder, and records a new file's name with the file.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}
