import type { ErasurePlan } from '@notary/core/contract/privacy';
import { retainedUntil } from '@notary/core/law/retention';
import { fateOfCase, refusalOf, type CaseFate, type Hindrance } from '@notary/core/privacy/erasure';
import { vietnamDay, type Day } from '@notary/core/time';
import { and, desc, eq, isNotNull, isNull, ne, or, type SQL } from 'drizzle-orm';
import { readPerson, type Person } from '../accounts/people';
import { users } from '../accounts/tables';
import { loadCase, type LoadedCase } from '../cases/load-case';
import { loadFacts } from '../cases/load-facts';
import { cases, parties } from '../cases/tables';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/database';

export interface Ruling {
  caseId: string;
  registryNumber: string | null;
  fate: CaseFate;
  retainedUntil: Day | null;
}

/** Invitations are not counted, since a count would tell of someone else's draft. */
export async function planErasure(ctx: Context, userId: string): Promise<ErasurePlan> {
  const { db } = ctx;
  const person = await readPerson(ctx, db, userId);
  const rulings: Ruling[] = [];
  for (const id of await casesNaming(db, eq(parties.userId, userId))) {
    rulings.push(await ruleOnCase(ctx, db, await loadCase(ctx, db, id), userId));
  }
  const count = (fate: CaseFate): number => rulings.filter(ruling => ruling.fate === fate).length;
  return {
    cases: {
      cancel: count('cancel'),
      erase: count('erase'),
      shared: count('shared'),
    },
    retained: retainedAmong(rulings),
    refusal: refusalOf(await hindranceOf(db, person, rulings)),
  };
}

/** The person's places among parties: those they took, and those that others named them to. */
export function placesOf({ id, idToken }: Person): SQL | undefined {
  const named = idToken ? and(eq(parties.idToken, idToken), isNull(parties.userId)) : undefined;
  return or(eq(parties.userId, id), named);
}

/** Newest first, so that a correction comes before the deed that it corrects. */
export async function casesNaming(db: Db, places: SQL | undefined): Promise<string[]> {
  const rows = await db
    .select({ id: cases.id })
    .from(parties)
    .innerJoin(cases, eq(cases.id, parties.caseId))
    .where(places)
    .orderBy(desc(cases.createdAt), cases.id);
  return rows.map(row => row.id);
}

export async function ruleOnCase(
  ctx: Context,
  db: Db,
  theCase: LoadedCase,
  userId: string,
): Promise<Ruling> {
  const { id, status, notarizedAt, registryNumber } = theCase;
  const ties = {
    status,
    joined: theCase.parties.some(party => party.userId === userId),
    retainedUntil: notarizedAt && retainedUntil(await loadFacts(db, theCase), notarizedAt),
    othersRelyOnIt: notarizedAt !== null && (await othersRelyOn(db, id, userId)),
  };
  const fate = fateOfCase(ties, vietnamDay(ctx.clock.now()));
  return { caseId: id, registryNumber, fate, retainedUntil: ties.retainedUntil };
}

export async function hindranceOf(db: Db, person: Person, rulings: Ruling[]): Promise<Hindrance> {
  const ends = retainedAmong(rulings).map(deed => deed.until);
  return {
    retainedUntil: ends.sort().at(-1) ?? null,
    lastManager: await isLastManager(db, person),
  };
}

export async function isLastManager(db: Db, { role, officeId }: Person): Promise<boolean> {
  if (role !== 'manager' || officeId === null) return false;
  return (await db.$count(users, and(eq(users.officeId, officeId), eq(users.role, role)))) === 1;
}

function retainedAmong(rulings: Ruling[]): ErasurePlan['retained'] {
  return rulings.flatMap(({ fate, caseId, registryNumber, retainedUntil: until }) =>
    fate === 'retained' && registryNumber && until ? { caseId, registryNumber, until } : [],
  );
}

async function othersRelyOn(db: Db, caseId: string, userId: string): Promise<boolean> {
  const holders = await db
    .select({ id: users.id })
    .from(parties)
    .innerJoin(users, eq(users.id, parties.userId))
    .where(and(eq(parties.caseId, caseId), ne(users.id, userId)));
  const corrections = and(eq(cases.correctsCaseId, caseId), isNotNull(cases.notarizedAt));
  return holders.length > 0 || (await db.$count(cases, corrections)) > 0;
}
