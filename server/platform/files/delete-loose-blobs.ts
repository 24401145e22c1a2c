import { inArray, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { only, type Tx } from '../database/database';
import { looseBlobs } from '../tables';

const BATCH = 100;
const DELETION_LOCK = sql`hashtext('notary blob deletion')`;

/**
 * The store is never listed: only blobs that this database wrote, and has given up, are deleted.
 * So a server with the wrong database, or an older one, cannot take others' files for orphans.
 */
export async function deleteLooseBlobs({ db, clock, files }: Context): Promise<void> {
  const deleteBatch = async (tx: Tx): Promise<number> => {
    const lock = sql`(select pg_try_advisory_xact_lock_shared(${DELETION_LOCK}) as free) as lock`;
    if (!only(await tx.select({ free: sql<boolean>`free` }).from(lock)).free) return 0;
    const due = await tx
      .select({ id: looseBlobs.id })
      .from(looseBlobs)
      .where(lte(looseBlobs.deleteAt, clock.now()))
      .limit(BATCH)
      .for('update', { skipLocked: true });
    const ids = due.map(({ id }) => id);
    for (const id of ids) await files.blobs.delete(id);
    await tx.delete(looseBlobs).where(inArray(looseBlobs.id, ids));
    return ids.length;
  };
  while ((await db.transaction(deleteBatch)) === BATCH);
}

/** No blob is deleted until this transaction ends, so that a backup finds all that it lists. */
export async function holdDeletions(tx: Tx): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${DELETION_LOCK})`);
}
