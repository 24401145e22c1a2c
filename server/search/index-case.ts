import type { CaseFacts } from '@notary/core/cases/facts';
import { subjectOf, wordsOf, type Subject } from '@notary/core/risk/subject';
import { termsOf } from '@notary/core/risk/terms';
import { and, eq, notInArray } from 'drizzle-orm';
import type { LoadedCase } from '../cases/load-case';
import { pages } from '../cases/tables';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { caseIndex, caseMarks } from './tables';
import { assetTokens, officeTokens, pageTokens } from './tokens';

export interface IndexedCase {
  subject: Subject;
  pageHashes: string[];
  fingerprint: string;
}

/** Makes a locked case findable by what it holds now. */
export async function indexCase(
  ctx: Context,
  tx: Tx,
  { id: caseId, officeId, key }: Pick<LoadedCase, 'id' | 'officeId' | 'key'>,
  facts: CaseFacts,
): Promise<IndexedCase> {
  const subject = subjectOf(facts);
  const pageRows = await tx
    .select({ sha256: pages.sha256 })
    .from(pages)
    .where(eq(pages.caseId, caseId));
  const pageHashes = pageRows.map(page => page.sha256).sort();
  const idNumbers = subject.people.map(person => person.idNumber);
  const terms = termsOf({ idNumbers, assets: subject.assets, ...wordsOf(facts) });

  const row = {
    // Sorted, so that a token's place tells nothing of what it stands for.
    terms: officeTokens(ctx, officeId, terms).sort(),
    subject: key.encrypt(caseIndex.subject, caseId, subject),
    fingerprint: ctx.keys.token('case content', JSON.stringify([caseId, subject, pageHashes])),
  };
  await tx
    .insert(caseIndex)
    .values({ caseId, ...row })
    .onConflictDoUpdate({ target: caseIndex.caseId, set: row });
  await setMarks(tx, caseId, [...assetTokens(ctx, subject.assets), ...pageTokens(ctx, pageHashes)]);
  return { subject, pageHashes, fingerprint: row.fingerprint };
}

/** For erasure: no search finds the case afterwards. */
export async function forgetCase(tx: Tx, caseId: string): Promise<void> {
  await tx.delete(caseIndex).where(eq(caseIndex.caseId, caseId));
  await setMarks(tx, caseId, []);
}

async function setMarks(tx: Tx, caseId: string, tokens: string[]): Promise<void> {
  await tx
    .delete(caseMarks)
    .where(and(eq(caseMarks.caseId, caseId), notInArray(caseMarks.token, tokens)));
  if (tokens.length === 0) return;
  await tx
    .insert(caseMarks)
    .values(tokens.map(token => ({ token, caseId })))
    .onConflictDoNothing();
}
