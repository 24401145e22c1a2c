import type { Subject } from '@notary/core/risk/subject';
import { eq } from 'drizzle-orm';
import { contentsHashOf } from '../../cases/contents-hash';
import type { LoadedCase, LoadedParty } from '../../cases/load-case';
import type { StoredFacts } from '../../cases/load-facts';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/database';
import { indexEntryOf } from '../../search/index-case';
import { caseIndex, caseMarks } from '../../search/tables';
import { attempt } from './attempt';
import { sameItems, those } from './fault';

/**
 * Rows can be removed, and capacities and states are plain columns. What the case keeps encrypted
 * vouches for them, from its first submission.
 */
export async function contentProblems(
  ctx: Context,
  db: Db,
  theCase: LoadedCase,
  facts: StoredFacts,
): Promise<string[]> {
  if (theCase.submittedAt === null) return [];
  const { contentsHash } = theCase;
  const isChanged = contentsHash !== undefined && contentsHash !== contentsHashOf(facts);
  return those([
    [isChanged, 'has parties, pages or fields other than those last saved'],
    [!theCase.parties.every(isAsRecorded), 'has a party whose state was set by hand'],
    [!(await isIndexed(ctx, db, theCase, facts)), 'is not what the risk check knows of it'],
  ]);
}

/** Accepting puts the identity in a party's encrypted details, and verifying adds who verified. */
function isAsRecorded({
  invitation,
  identity,
  verification,
  verifiedByName,
}: LoadedParty): boolean {
  return (
    (invitation === 'accepted') === (identity !== null) &&
    (verification === 'verified') === (verifiedByName !== undefined)
  );
}

/** A deed that is missing from the index would let its asset be sold again without a warning. */
async function isIndexed(
  ctx: Context,
  db: Db,
  theCase: LoadedCase,
  facts: StoredFacts,
): Promise<boolean> {
  const { id, key } = theCase;
  const [row] = await db.select().from(caseIndex).where(eq(caseIndex.caseId, id));
  const stored = row && (await attempt(() => key.decrypt(caseIndex.subject, id, row.subject)));
  if (!stored) return false;
  const marks = await db.select().from(caseMarks).where(eq(caseMarks.caseId, id));
  const tokens = marks.map(mark => mark.token);
  const entry = indexEntryOf(ctx, theCase, facts, facts.pageHashes.toSorted());
  return gistOf(stored) === gistOf(entry.subject) && sameItems(tokens, entry.marks);
}

/** Without the lists of assets and owners, whose order follows the database's collation. */
function gistOf({ nature, transaction, people, priceVnd }: Subject): string {
  return JSON.stringify([nature, transaction, people, priceVnd]);
}
