import { open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { BlobStore } from '../platform/files/blob-store';
import { openFolderStore } from '../platform/files/folder-store';
import { readKeyFile } from '../platform/keys/key-file';
import { idOf } from '../platform/keys/master-keys';
import { OperatorError } from '../platform/operator-error';
import { sha256 } from '../platform/sha256';
import { COPIES_AT_ONCE, Manifest, PARTS, runPostgresTool, sha256OfFile } from './backup-format';
import { inspectDatabase } from './inspect-database';
import { openStore } from './open-records';
import type { Settings } from './settings';

/** The database is loaded last and in one transaction, so any failure leaves it empty. */
export async function loadBackup(settings: Settings, folder: string): Promise<Manifest> {
  const manifest = await readManifest(folder);
  await requireKeys(settings.NOTARY_MASTER_KEY_FILE, manifest);
  if (!(await inspectDatabase(settings.NOTARY_DATABASE_URL)).isEmpty) {
    throw new OperatorError(
      'The database in NOTARY_DATABASE_URL is not empty. Give a new one. To finish a restore that was cut short, run "notary restore --replay-only".',
    );
  }
  await copyFilesBack(folder, await openStore(settings, 'NOTARY_FILES'));
  await runPostgresTool('pg_restore', settings.NOTARY_DATABASE_URL, [
    '--single-transaction',
    '--no-owner',
    '--no-privileges',
    join(folder, PARTS.dump),
  ]);
  return manifest;
}

async function readManifest(folder: string): Promise<Manifest> {
  const manifest = await readFile(join(folder, PARTS.manifest), 'utf8')
    .then(text => Manifest.parse(JSON.parse(text)))
    .catch(() => {
      throw new OperatorError(
        `${folder} is not a finished backup: it has no readable ${PARTS.manifest}.`,
      );
    });
  const hashes = { [PARTS.dump]: manifest.dumpSha256, [PARTS.fileList]: manifest.fileListSha256 };
  for (const [name, expected] of Object.entries(hashes)) {
    const path = join(folder, name);
    if ((await sha256OfFile(path).catch(() => null)) !== expected) throw damaged(path);
  }
  return manifest;
}

async function requireKeys(keyFile: string, { masterIds }: Manifest): Promise<void> {
  const held = (await readKeyFile(keyFile)).map(idOf);
  const lacking = masterIds.find(id => !held.includes(id));
  if (!lacking) return;
  throw new OperatorError(
    `This backup is under master key ${lacking}, which ${keyFile} does not hold. If the key was rotated since, add the line of ${keyFile}.retired-${lacking} at the end of that file.`,
  );
}

async function copyFilesBack(folder: string, store: BlobStore): Promise<void> {
  const copies = await openFolderStore(join(folder, PARTS.files));
  const copyBack = async (line: string): Promise<void> => {
    const [id = '', expected] = line.split(' ');
    const holdsIt = (bytes: Buffer | null): bytes is Buffer =>
      bytes !== null && sha256(bytes) === expected;
    if (holdsIt(await store.get(id))) return;
    const bytes = await copies.get(id);
    if (!holdsIt(bytes)) throw damaged(`The file ${id} in ${folder}`);
    await store.put(id, bytes);
  };
  const batch: string[] = [];
  for await (const line of (await open(join(folder, PARTS.fileList))).readLines()) {
    if (batch.push(line) === COPIES_AT_ONCE) await Promise.all(batch.splice(0).map(copyBack));
  }
  await Promise.all(batch.map(copyBack));
}

function damaged(what: string): OperatorError {
  return new OperatorError(`${what} is missing or damaged. Use another copy of the backup.`);
}
