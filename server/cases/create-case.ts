import { randomUUID } from 'node:crypto';
import type { CorrectedTerms } from '@notary/core/cases/facts';
import { TRANSACTIONS, impliedTransaction, takesType } from '@notary/core/cases/transactions';
import type { Capacity, CaseType, Transaction } from '@notary/core/model';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { eq } from 'drizzle-orm';
import { holdAccount } from '../accounts/lock-caller';
import { lockToken } from '../accounts/lock-token';
import { idToken, phoneToken, readPerson } from '../accounts/people';
import { offices } from '../offices/tables';
import type { Context } from '../platform/context';
import { found, type Db, type Tx } from '../platform/database/database';
import { dataKeys } from '../platform/tables';
import { loadCase, type LoadedCase } from './load-case';
import { recordEvent } from './record-event';
import { caseEvents, cases, parties } from './tables';

export interface NewCase {
  id?: string;
  type: CaseType;
  officeId: string;
  transaction?: Transaction | null;
  corrects?: { caseId: string; terms: CorrectedTerms };
}

/** Opens a draft whose first party is the actor. */
export async function startCase(
  ctx: Context,
  tx: Tx,
  actor: Actor,
  request: NewCase,
): Promise<LoadedCase> {
  const { type, officeId, corrects, transaction = impliedTransaction(type) } = request;
  await requireOfficeFor(tx, officeId, type);
  await holdAccount(tx, actor.id);
  const { identity, phone } = await readPerson(ctx, tx, actor.id);
  if (!identity) throw new Problem('identity_unverified');

  const id = request.id ?? randomUUID();
  const key = await ctx.keys.create(tx, id);
  await tx.insert(cases).values({
    id,
    officeId,
    type,
    transaction,
    correctsCaseId: corrects?.caseId,
    status: 'draft',
    createdBy: actor.id,
    notes: key.encrypt(cases.notes, id, {
      creatorName: identity.fullName,
      returnNote: null,
      corrects: corrects?.terms,
    }),
    createdAt: ctx.clock.now(),
  });
  const partyId = randomUUID();
  const { idNumber } = identity;
  await tx.insert(parties).values({
    id: partyId,
    caseId: id,
    position: 1,
    userId: actor.id,
    idToken: idToken(ctx, idNumber),
    phoneToken: phoneToken(ctx, phone),
    details: key.encrypt(parties.details, partyId, { idNumber, phone, identity }),
    capacity: soleCapacity(transaction),
    invitation: 'accepted',
    verification: 'pending',
  });
  await recordEvent(ctx, tx, { id, key }, { kind: 'created', actorId: actor.id });
  return loadCase(ctx, tx, id);
}

/** Sending the same client-made id again gives the same case. */
export function createCase(ctx: Context, actor: Actor, request: NewCase): Promise<{ id: string }> {
  return ctx.commit(async tx => {
    const existing = request.id && (await ownCaseOrUnusedId(tx, actor, request.id));
    return { id: existing || (await startCase(ctx, tx, actor, request)).id };
  });
}

export async function requireOfficeFor(db: Db, officeId: string, type: CaseType): Promise<void> {
  const office = found(await db.select().from(offices).where(eq(offices.id, officeId)));
  if (!takesType(office.type, type)) throw new Problem('type_not_taken');
}

/** The capacity of every party to a transaction that has one side. */
export function soleCapacity(transaction: Transaction | null): Capacity | null {
  const sides = transaction && TRANSACTIONS[transaction].sides;
  return sides?.length === 1 ? sides[0] : null;
}

/** People and offices own keys under their ids too, and an erased case leaves its events. */
async function ownCaseOrUnusedId(tx: Tx, actor: Actor, id: string): Promise<string | null> {
  await lockToken(tx, id);
  const [row] = await tx.select().from(cases).where(eq(cases.id, id));
  if (row?.createdBy === actor.id) return row.id;
  const keys = await tx.$count(dataKeys, eq(dataKeys.ownerId, id));
  const events = await tx.$count(caseEvents, eq(caseEvents.caseId, id));
  if (keys + events > 0) throw new Problem('case_id_taken');
  return null;
}
