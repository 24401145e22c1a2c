import type { CaseFacts } from '@notary/core/cases/facts';
import type { Checklist } from '@notary/core/contract/drafting';
import { checklist, lawRefusal, type LawFacts } from '@notary/core/law/checklist';
import { feeOf } from '@notary/core/law/fee';
import { retentionYears } from '@notary/core/law/retention';
import type { Actor } from '@notary/core/policy';
import type { Problem } from '@notary/core/problem';
import { vietnamDay } from '@notary/core/time';
import { and, eq, isNull } from 'drizzle-orm';
import { readPeople } from '../accounts/people';
import { users } from '../accounts/tables';
import { accessCaseAsStaff, type LoadedCase } from '../cases/load-case';
import { loadFacts } from '../cases/load-facts';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/database';
import { onTitlePhotos } from '../recognition/title-photos';
import { officialBlocksOn } from '../search/find-blocks';
import { signatures } from '../signing/tables';
import { loadArrangement } from './documents';
import { deadlines } from './tables';

interface Known {
  facts?: CaseFacts;
  /** The notary who is about to be assigned. */
  notaryId?: string;
}

/** For the office's staff alone, since it tells of blocks. Staff who are parties are refused too. */
export async function checklistOf(ctx: Context, actor: Actor, caseId: string): Promise<Checklist> {
  const { db } = ctx;
  const theCase = await accessCaseAsStaff(ctx, db, actor, caseId);
  const facts = await loadLawFacts(ctx, db, theCase, {});
  const [deadline] = await db.select().from(deadlines).where(eq(deadlines.caseId, theCase.id));
  return {
    items: checklist(facts),
    feeVnd: feeOf(facts),
    dueOn: theCase.dueOn,
    complex: deadline?.complex ?? false,
    retentionYears: facts.transaction && retentionYears(facts),
  };
}

/** Why the law stops this case from being forwarded or sealed now, or null. */
export async function legalRefusal(
  ctx: Context,
  db: Db,
  theCase: LoadedCase,
  known: Known = {},
): Promise<Problem | null> {
  return lawRefusal(checklist(await loadLawFacts(ctx, db, theCase, known)));
}

/** A sealed case is judged as of its sealing, which no block was allowed to cover. */
async function loadLawFacts(
  ctx: Context,
  db: Db,
  theCase: LoadedCase,
  known: Known,
): Promise<LawFacts> {
  const { notarizedAt, dueOn, officeId } = theCase;
  const facts = known.facts ?? (await loadFacts(db, theCase));
  const arrangement = await loadArrangement(db, theCase);
  return {
    ...facts,
    today: vietnamDay(notarizedAt ?? ctx.clock.now()),
    dueOn,
    sealed: notarizedAt !== null,
    notaryIdNumbers: await notaryIdNumbers(
      ctx,
      db,
      officeId,
      known.notaryId ?? arrangement?.notaryId,
    ),
    blocks: notarizedAt
      ? []
      : await officialBlocksOn(ctx, db, facts, (await onTitlePhotos(db, theCase)).assets),
    arrangement,
    witnessed: arrangement !== null && (await allWitnessed(db, arrangement.documentId)),
  };
}

async function notaryIdNumbers(
  ctx: Context,
  db: Db,
  officeId: string,
  chosenId: string | undefined,
): Promise<string[]> {
  const notaries = chosenId
    ? [{ id: chosenId }]
    : await db
        .select({ id: users.id })
        .from(users)
        .where(and(eq(users.officeId, officeId), eq(users.role, 'notary')));
  const people = await readPeople(
    ctx,
    db,
    notaries.map(notary => notary.id),
  );
  return [...people.values()].flatMap(person => person.identity?.idNumber ?? []);
}

async function allWitnessed(db: Db, documentId: string): Promise<boolean> {
  const absent = and(
    eq(signatures.documentId, documentId),
    eq(signatures.role, 'party'),
    isNull(signatures.witnessedAt),
  );
  return (await db.$count(signatures, absent)) === 0;
}
