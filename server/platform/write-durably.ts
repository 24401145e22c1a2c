import { open, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

export const partialPath = (path: string): string => `${path}.partial`;

/** The file appears whole or not at all, readable by its owner only, and survives a power cut. */
export async function writeDurably(path: string, content: Buffer | string): Promise<void> {
  await writeFile(partialPath(path), content, { mode: 0o600, flush: true });
  await rename(partialPath(path), path);
  await syncFolder(dirname(path));
}

export async function syncFolder(path: string): Promise<void> {
  // Windows cannot open a folder, and records a new file's name with the file.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}
