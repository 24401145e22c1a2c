import { and, eq } from 'drizzle-orm';
import { documents } from '../drafting/tables';
import type { Context } from '../platform/context';
import { found, type Tx } from '../platform/database/database';
import { prepared, type Slots } from '../platform/database/prepared';
import { indexCase } from '../search/index-case';
import { contentsHashOf } from './contents-hash';
import { loadCase } from './load-case';
import { loadFacts } from './load-facts';
import { NEXT_REVISION, encryptNotes } from './move-case';
import { cases } from './tables';

/** Follows any change to a locked case's parties, pages or fields: the draft no longer holds. */
export async function noteContentChange(ctx: Context, tx: Tx, caseId: string): Promise<void> {
  const { submittedAt } = found(await outdate(tx, { caseId }));
  // A draft is its creator's alone, so no search may find it.
  if (submittedAt === null) return;
  const theCase = await loadCase(ctx, tx, caseId);
  const facts = await loadFacts(tx, theCase);
  const notes = encryptNotes({ ...theCase, contentsHash: contentsHashOf(facts) });
  await storeNotes(tx, { id: caseId, notes });
  await indexCase(ctx, tx, theCase, facts);
}

const storeNotes = prepared(
  (db, { id, notes }: Slots<Pick<typeof cases.$inferSelect, 'id' | 'notes'>>) =>
    db.update(cases).set({ notes }).where(eq(cases.id, id)),
);

const outdate = prepared((db, { caseId }: Slots<{ caseId: string }>) => {
  const isDraft = and(eq(documents.caseId, caseId), eq(documents.state, 'draft'));
  return db
    .with(db.$with('voided').as(db.update(documents).set({ state: 'void' }).where(isDraft)))
    .update(cases)
    .set({ revision: NEXT_REVISION })
    .where(eq(cases.id, caseId))
    .returning({ submittedAt: cases.submittedAt });
});
