import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { lostCases } from './tables';

/** For a case whose numbers a restore found in the journal, without the records behind them. */
export async function recordLoss(ctx: Context, tx: Tx, caseId: string): Promise<void> {
  await tx
    .insert(lostCases)
    .values({ caseId, proof: lossProof(ctx, caseId) })
    .onConflictDoNothing();
}

export function lossProof(ctx: Context, caseId: string): string {
  return ctx.keys.token('lost case', caseId);
}
