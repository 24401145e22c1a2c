import { isProblem } from '@notary/core/problem';
import { eq } from 'drizzle-orm';
import { lockCase, type LoadedCase } from '../cases/load-case';
import { cases } from '../cases/tables';
import { recordErasure } from '../integrity/record-erasure';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { defineEntry, replayEntry } from '../platform/journal/entry';
import { allowErasure } from '../signing/allow-erasure';
import { syncJobs } from '../sync/tables';

const caseEntry = defineEntry<{ caseId: string }>('case-erased');

/**
 * Destroys a locked case's rows, files and key, unless the law still keeps it. Its chain of events
 * stays for the audit, and without the key nobody can read what the events say.
 */
export async function destroyCase(ctx: Context, tx: Tx, theCase: LoadedCase): Promise<void> {
  const { id } = theCase;
  await allowErasure(ctx, tx, theCase);
  await recordErasure(ctx, tx, id);
  await tx.delete(syncJobs).where(eq(syncJobs.caseId, id));
  await tx.delete(cases).where(eq(cases.id, id));
  await ctx.files.destroyOwnedBy(tx, id);
  await ctx.keys.destroy(tx, id);
  await ctx.journal.record(tx, caseEntry, { caseId: id });
}

/** Null when another erasure came first. */
export function lockUnlessErased(ctx: Context, tx: Tx, id: string): Promise<LoadedCase | null> {
  return lockCase(ctx, tx, id).catch((error: unknown) => {
    if (isProblem(error, 'not_found')) return null;
    throw error;
  });
}

export const replayCaseErasure = replayEntry(caseEntry, (ctx, { caseId }) =>
  ctx.db.transaction(async tx => {
    const theCase = await lockUnlessErased(ctx, tx, caseId);
    if (theCase) await destroyCase(ctx, tx, theCase);
  }),
);
