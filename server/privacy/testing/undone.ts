import { TransactionRollbackError } from 'drizzle-orm';

/** Runs real requests in one transaction, and takes it back. */
export async function undone({ ctx }, work) {
  const { db, commit } = ctx;
  let result;
  try {
    await db.transaction(async tx => {
      Object.assign(ctx, { db: tx, commit: step => tx.transaction(step) });
      result = await work();
      tx.rollback();
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  } finally {
    Object.assign(ctx, { db, commit });
  }
  return result;
}
