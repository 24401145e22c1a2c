import type { CaseFacts } from '@notary/core/cases/facts';
import { subjectOf, wordsOf, type Subject } from '@notary/core/risk/subject';
import { termsOf } from '@notary/core/risk/terms';
import { and, eq, not, sql } from 'drizzle-orm';
import type { LoadedCase } from '../cases/load-case';
import { pages } from '../cases/tables';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { isAnyOf, prepared, rowsOf, type Slots } from '../platform/database/prepared';
import { caseIndex, caseMarks } from './tables';
import { assetTokens, officeTokens, pageTokens } from './tokens';

type CaseKey = Pick<LoadedCase, 'id' | 'officeId' | 'key'>;

export interface IndexedCase {
  subject: Subject;
  pageHashes: string[];
  fingerprint: string;
}

/** Makes a locked case findable by what it holds now. */
export async function indexCase(
  ctx: Context,
  tx: Tx,
  theCase: CaseKey,
  facts: CaseFacts,
): Promise<IndexedCase> {
  const caseId = theCase.id;
  const pageRows = await selectPageHashes(tx, { caseId });
  const pageHashes = pageRows.map(page => page.sha256).sort();
  const { subject, row, marks } = indexEntryOf(ctx, theCase, facts, pageHashes);
  await storeRow(tx, row);
  await setMarks(tx, { caseId, tokens: marks });
  return { subject, pageHashes, fingerprint: row.fingerprint };
}

/** What the index holds for a case. The pages' hashes come sorted. */
export function indexEntryOf(
  ctx: Context,
  { id: caseId, officeId, key }: CaseKey,
  facts: CaseFacts,
  pageHashes: string[],
): { subject: Subject; row: typeof caseIndex.$inferSelect; marks: string[] } {
  const subject = subjectOf(facts);
  const idNumbers = subject.people.map(person => person.idNumber);
  const terms = termsOf({ idNumbers, assets: subject.assets, ...wordsOf(facts) });

  const row = {
    caseId,
    // Sorted, so that a token's place tells nothing of what it stands for.
    terms: officeTokens(ctx, officeId, terms).sort(),
    subject: key.encrypt(caseIndex.subject, caseId, subject),
    fingerprint: ctx.keys.token('case content', JSON.stringify([caseId, subject, pageHashes])),
  };
  const marks = [...assetTokens(ctx, subject.assets), ...pageTokens(ctx, pageHashes)];
  return { subject, row, marks };
}

const selectPageHashes = prepared((db, { caseId }: Slots<{ caseId: string }>) =>
  db.select({ sha256: pages.sha256 }).from(pages).where(eq(pages.caseId, caseId)),
);

const storeRow = prepared(
  (db, { caseId, terms, subject, fingerprint }: Slots<typeof caseIndex.$inferSelect>) =>
    db
      .insert(caseIndex)
      .values({ caseId, terms, subject, fingerprint })
      .onConflictDoUpdate({ target: caseIndex.caseId, set: { terms, subject, fingerprint } }),
);

const setMarks = prepared((db, marks: Slots<{ caseId: string; tokens: string[] }>) => {
  const outdated = and(
    eq(caseMarks.caseId, marks.caseId),
    not(isAnyOf(caseMarks.token, marks.tokens)),
  );
  return db
    .with(db.$with('outdated').as(db.delete(caseMarks).where(outdated)))
    .insert(caseMarks)
    .select(rowsOf(caseMarks, marks, { token: sql`unnest(${marks.tokens}::text[])` }))
    .onConflictDoNothing();
});
