import type { Context } from '../platform/context';
import type { Db } from '../platform/database/database';
import { receiptOf } from './prove-entry';

/** A deed's sha256 as the signed ledger has it, which an edit of the database cannot change. */
export async function sealedHashOf(
  ctx: Context,
  db: Db,
  documentId: string,
): Promise<string | null> {
  const receipt = await receiptOf(ctx, db, documentId);
  return receipt?.entry.documentSha256 ?? null;
}
