import { appendFile, mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { gt, sql } from 'drizzle-orm';
import { inPages } from '../integrity/audit/fault';
import type { Context } from '../platform/context';
import { only, type Tx } from '../platform/database/database';
import { holdDeletions } from '../platform/files/delete-loose-blobs';
import { openFolderStore } from '../platform/files/folder-store';
import { OperatorError } from '../platform/operator-error';
import { sha256 } from '../platform/sha256';
import { dataKeys, files } from '../platform/tables';
import { writeDurably } from '../platform/write-durably';
import {
  COPIES_AT_ONCE,
  PARTS,
  runPostgresTool,
  sha256OfFile,
  type Manifest,
} from './backup-format';

/** Copies the database and its files as of one instant, while servers run. It copies no key. */
export async function backUp(ctx: Context, databaseUrl: string, folder: string): Promise<Manifest> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) {
    throw new OperatorError(`${folder} is not empty. Give each backup a new folder.`);
  }
  await ctx.journal.requireInStep();

  // The hold must be older than the snapshot, so it has a transaction of its own.
  const contents = await ctx.db.transaction(async holder => {
    await holdDeletions(holder);
    return ctx.db.transaction(
      async tx => {
        const madeAt = ctx.clock.now().toISOString();
        await dumpDatabase(tx, databaseUrl, join(folder, PARTS.dump));
        const masters = await tx.selectDistinct({ id: dataKeys.masterId }).from(dataKeys);
        return {
          madeAt,
          masterIds: masters.map(({ id }) => id),
          ...(await copyFiles(ctx, tx, folder)),
        };
      },
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
  });
  const manifest: Manifest = {
    format: 1,
    ...contents,
    dumpSha256: await sha256OfFile(join(folder, PARTS.dump)),
    fileListSha256: await sha256OfFile(join(folder, PARTS.fileList)),
  };
  await writeDurably(join(folder, PARTS.manifest), JSON.stringify(manifest, null, 2));
  return manifest;
}

async function dumpDatabase(tx: Tx, databaseUrl: string, path: string): Promise<void> {
  const { id } = only(
    await tx.select({ id: sql<string>`id` }).from(sql`pg_export_snapshot() as id`),
  );
  await runPostgresTool('pg_dump', databaseUrl, [
    '--format=custom',
    `--snapshot=${id}`,
    '--exclude-table-data=sessions',
    `--file=${path}`,
  ]);
}

async function copyFiles(
  ctx: Context,
  tx: Tx,
  folder: string,
): Promise<Pick<Manifest, 'files' | 'missingFiles'>> {
  const copies = await openFolderStore(join(folder, PARTS.files));
  const tally = { files: 0, missingFiles: [] as string[] };
  const copy = async ({ id }: { id: string }): Promise<string> => {
    const bytes = await ctx.files.blobs.get(id);
    if (!bytes) {
      tally.missingFiles.push(id);
      return '';
    }
    await copies.put(id, bytes);
    tally.files++;
    return `${id} ${sha256(bytes)}\n`;
  };
  const pages = inPages<{ id: string }>(last =>
    tx
      .select({ id: files.id })
      .from(files)
      .where(last && gt(files.id, last.id))
      .orderBy(files.id)
      .limit(COPIES_AT_ONCE),
  );
  const list = join(folder, PARTS.fileList);
  for await (const page of pages)
    await appendFile(list, (await Promise.all(page.map(copy))).join(''));
  await appendFile(list, '', { flush: true });
  return tally;
}
