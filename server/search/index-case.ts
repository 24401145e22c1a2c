import type { CaseFacts } from '@notary/core/cases/facts';
import { subjectOf, wordsOf, type Subject } from '@notary/core/risk/subject';
import { termsOf } from '@notary/core/risk/terms';
import { and, eq, not, sql } from 'drizzle-orm';
import type { LoadedCase } from '../cases/load-case';
import { type StoredFacts } from '../cases/load-facts';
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
  facts: StoredFacts,
): Promise<IndexedCase> {
  const pageHashes = facts.pageHashes.toSorted();
  const { subject, row, marks } = indexEntryOf(ctx, theCase, facts, pageHashes);
  await storeEntry(tx, { ...row, marks });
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

type Entry = typeof caseIndex.$inferSelect & { marks: string[] };

const storeEntry = prepared((db, { caseId, marks, ...row }: Slots<Entry>) => {
  const outdated = and(eq(caseMarks.caseId, caseId), not(isAnyOf(caseMarks.token, marks)));
  const marked = rowsOf(caseMarks, { caseId }, { token: sql`unnest(${marks}::text[])` });
  return db
    .with(
      db.$with('outdated').as(db.delete(caseMarks).where(outdated)),
      db.$with('marked').as(db.insert(caseMarks).select(marked).onConflictDoNothing()),
    )
    .insert(caseIndex)
    .values({ caseId, ...row })
    .onConflictDoUpdate({ target: caseIndex.caseId, set: row });
});
