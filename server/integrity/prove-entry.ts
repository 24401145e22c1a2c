import type { LedgerEntry, Receipt } from '@notary/core/contract/integrity';
import { Problem } from '@notary/core/problem';
import { consistencySpans, inclusionSpans, provesInclusion } from '@notary/core/proofs/merkle';
import { entryHash } from '@notary/core/proofs/receipt';
import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/database';
import { signedCheckpoint } from './checkpoints';
import { readNodes } from './read-tree';
import { ledgerEntries } from './tables';

/**
 * A deed's entry with its proof under the latest checkpoint, or null if it has none. Throws
 * `integrity_failed` rather than hand out a receipt that does not check.
 */
export async function receiptOf(ctx: Context, db: Db, documentId: string): Promise<Receipt | null> {
  const [row] = await db
    .select()
    .from(ledgerEntries)
    .where(eq(ledgerEntries.documentId, documentId));
  if (!row) return null;
  const { officeId, position } = row;
  const entry = entryOf(row);
  const checkpoint = await signedCheckpoint(ctx, db, officeId);
  const proof = await readNodes(db, officeId, inclusionSpans(position, checkpoint.size));
  if (!provesInclusion({ position, hash: entryHash(entry) }, proof, checkpoint)) {
    throw new Problem('integrity_failed');
  }
  return { entry, position, proof, checkpoint };
}

export async function proveConsistency(
  ctx: Context,
  officeId: string,
  { from, to }: { from: number; to: number },
): Promise<{ proof: string[] }> {
  const { size } = await signedCheckpoint(ctx, ctx.db, officeId);
  if (from > to || to > size) throw new Problem('ledger_size_invalid', { values: { size } });
  return { proof: await readNodes(ctx.db, officeId, consistencySpans(from, to)) };
}

export function entryOf(row: typeof ledgerEntries.$inferSelect): LedgerEntry {
  const { documentId, documentSha256, registryNumber, chainHash, sealedAt } = row;
  return {
    documentId,
    documentSha256,
    registryNumber,
    chainHash,
    sealedAt: sealedAt.toISOString(),
  };
}
