import { randomUUID } from 'node:crypto';
import type { EventKind } from '@notary/core/cases/events';
import { MAX_PARTIES } from '@notary/core/cases/parties';
import { capacitiesFor } from '@notary/core/cases/transactions';
import type { PartyInput } from '@notary/core/contract/cases';
import type { Done } from '@notary/core/contract/shapes';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { eq } from 'drizzle-orm';
import { idToken, phoneToken, readPeople } from '../accounts/people';
import type { Context } from '../platform/context';
import { found, type Tx } from '../platform/database/database';
import { soleCapacity } from './create-case';
import { loadCase, lockCaseFor, requireRevision } from './load-case';
import type { LoadedCase, LoadedParty } from './load-case';
import { noteContentChange } from './note-change';
import { recordEvent } from './record-event';
import { sendInvitations } from './send-invitations';
import { parties } from './tables';

export interface PartRef {
  id: string;
  partId: string;
}

export function addParty(
  ctx: Context,
  actor: Actor,
  id: string,
  input: PartyInput,
): Promise<{ id: string }> {
  return ctx.commit(async tx => {
    const theCase = await lockCaseFor(ctx, tx, actor, id, 'editParties');
    await refuseOwnStaff(ctx, tx, actor, theCase, input);
    const partyId = await insertParty(ctx, tx, theCase, input);
    await notePartyChange(ctx, tx, actor, theCase, 'party_added');
    return { id: partyId };
  });
}

/** The new party takes the old one's place, with none of their acceptance or verification. */
export function changeParty(
  ctx: Context,
  actor: Actor,
  { id, partId }: PartRef,
  { revision, ...input }: PartyInput & { revision?: number },
): Promise<Done> {
  return ctx.commit(async tx => {
    const theCase = await lockCaseFor(ctx, tx, actor, id, 'editParties');
    requireRevision(theCase, revision);
    const old = await deleteParty(ctx, tx, theCase, partId);
    await refuseOwnStaff(ctx, tx, actor, theCase, input);
    const rest = { ...theCase, parties: theCase.parties.filter(party => party !== old) };
    const capacity = input.capacity ?? old.capacity ?? undefined;
    await insertParty(ctx, tx, rest, { ...input, capacity }, old);
    await notePartyChange(ctx, tx, actor, theCase, 'party_changed');
    return {};
  });
}

export function removeParty(ctx: Context, actor: Actor, { id, partId }: PartRef): Promise<Done> {
  return ctx.commit(async tx => {
    const theCase = await lockCaseFor(ctx, tx, actor, id, 'editParties');
    await deleteParty(ctx, tx, theCase, partId);
    await notePartyChange(ctx, tx, actor, theCase, 'party_removed');
    return {};
  });
}

/** Adds someone to a locked case, last unless `place` is given, without telling them yet. */
export async function insertParty(
  ctx: Context,
  tx: Tx,
  theCase: LoadedCase,
  { idNumber, phone, capacity }: PartyInput,
  place?: Pick<LoadedParty, 'id' | 'position'>,
): Promise<string> {
  const { id: caseId, type, transaction, key } = theCase;
  if (theCase.parties.some(party => party.idNumber === idNumber)) {
    throw new Problem('party_repeated', { fields: [{ path: 'idNumber', code: 'party_repeated' }] });
  }
  if (capacity && !capacitiesFor(type, transaction).includes(capacity)) {
    throw new Problem('capacity_not_of_transaction');
  }
  const taken = await tx.select().from(parties).where(eq(parties.caseId, caseId));
  if (taken.length >= MAX_PARTIES) throw new Problem('too_many_parties');
  const id = place?.id ?? randomUUID();
  await tx.insert(parties).values({
    id,
    caseId,
    position: place?.position ?? Math.max(0, ...taken.map(party => party.position)) + 1,
    idToken: idToken(ctx, idNumber),
    phoneToken: phoneToken(ctx, phone),
    details: key.encrypt(parties.details, id, { idNumber, phone, identity: null }),
    capacity: capacity ?? soleCapacity(transaction),
    invitation: 'invited',
    verification: 'pending',
  });
  return id;
}

export function findParty(theCase: LoadedCase, partyId: string): LoadedParty {
  return found(theCase.parties.filter(party => party.id === partyId));
}

export function photoRefsOf({ cardRef, selfieRef }: LoadedParty): string[] {
  return [cardRef, selfieRef].filter(ref => ref !== null);
}

async function deleteParty(
  ctx: Context,
  tx: Tx,
  theCase: LoadedCase,
  partyId: string,
): Promise<LoadedParty> {
  const party = findParty(theCase, partyId);
  if (party.userId === theCase.createdBy) throw new Problem('party_is_creator');
  await tx.delete(parties).where(eq(parties.id, partyId));
  await ctx.files.destroy(tx, photoRefsOf(party));
  return party;
}

/** A clerk who named themselves would lose the case that they hold. */
async function refuseOwnStaff(
  ctx: Context,
  tx: Tx,
  actor: Actor,
  theCase: LoadedCase,
  { idNumber }: PartyInput,
): Promise<void> {
  // To tell the citizen would confirm a clerk's ID number. Another clerk then opens the case.
  if (actor.id === theCase.createdBy) return;
  const ids = [actor.id, theCase.assignedClerk].filter(id => id !== null);
  const staff = [...(await readPeople(ctx, tx, ids)).values()];
  if (staff.some(person => person.identity?.idNumber === idNumber)) {
    throw new Problem('party_is_staff');
  }
}

async function notePartyChange(
  ctx: Context,
  tx: Tx,
  actor: Actor,
  theCase: LoadedCase,
  kind: EventKind,
): Promise<void> {
  await noteContentChange(ctx, tx, theCase.id);
  if (theCase.submittedAt === null) return;
  await recordEvent(ctx, tx, theCase, { kind, actorId: actor.id });
  await sendInvitations(ctx, tx, actor, await loadCase(ctx, tx, theCase.id));
}
