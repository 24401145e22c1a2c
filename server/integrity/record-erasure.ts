import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { tombstones } from './tables';

/**
 * Call this in the transaction that destroys a case's data key, files and rows. Its events, their
 * head, its registry row and its ledger entry must stay.
 */
export async function recordErasure(ctx: Context, tx: Tx, caseId: string): Promise<void> {
  const erasedAt = ctx.clock.now();
  const proof = erasureProof(ctx, { caseId, erasedAt });
  await tx.insert(tombstones).values({ caseId, erasedAt, proof }).onConflictDoNothing();
}

export function erasureProof(
  ctx: Context,
  { caseId, erasedAt }: { caseId: string; erasedAt: Date },
): string {
  return ctx.keys.token('erasure', `${caseId} ${erasedAt.toISOString()}`);
}
