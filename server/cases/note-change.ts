import { and, eq } from 'drizzle-orm';
import { documents } from '../drafting/tables';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { prepared, type Slots } from '../platform/database/prepared';
import { indexCase } from '../search/index-case';
import { loadCase } from './load-case';
import { loadFacts } from './load-facts';
import { reviseCase } from './move-case';

/** Follows any change to a locked case's parties, pages or fields: the draft no longer holds. */
export async function noteContentChange(ctx: Context, tx: Tx, caseId: string): Promise<void> {
  await reviseCase(tx, caseId);
  await voidDraft(tx, { caseId });
  const theCase = await loadCase(ctx, tx, caseId);
  // A draft is its creator's alone, so no search may find it.
  if (theCase.submittedAt !== null) await indexCase(ctx, tx, theCase, await loadFacts(tx, theCase));
}

const voidDraft = prepared((db, { caseId }: Slots<{ caseId: string }>) =>
  db
    .update(documents)
    .set({ state: 'void' })
    .where(and(eq(documents.caseId, caseId), eq(documents.state, 'draft'))),
);
