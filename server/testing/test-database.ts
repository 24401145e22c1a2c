import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { PGlite } from '@electric-sql/pglite';
import type { Logger } from 'pino';
import { openPglite } from '../platform/database/pglite';
import { openPostgres } from '../platform/database/postgres';
import { packagePath } from '../platform/package-path';
import { sha256 } from '../platform/sha256';
import { createDatabase } from './postgres';

/** An empty database: on the PostgreSQL server given, or else on PGlite, in memory. */
export async function openTestDatabase(log: Logger, postgresUrl?: string) {
  if (!postgresUrl) return openPglite({ loadDataDir: await emptyCluster() });
  const url = await createDatabase(postgresUrl);
  return { ...(await openPostgres(url, log)), url };
}

/** Loading a cluster is several times quicker than making one. */
async function emptyCluster(): Promise<Blob> {
  const manifest = await readFile(packagePath('node_modules/@electric-sql/pglite/package.json'));
  const path = packagePath('.cache', `pglite-${sha256(manifest).slice(0, 12)}.tar`);
  if (!existsSync(path)) {
    const client = await PGlite.create();
    const dump = await client.dumpDataDir('none');
    await client.close();
    await mkdir(packagePath('.cache'), { recursive: true });
    const partial = `${path}.${randomUUID()}`;
    await writeFile(partial, Buffer.from(await dump.arrayBuffer()));
    await rename(partial, path);
  }
  return new Blob([await readFile(path)]);
}
