import type { CheckOutcome } from '@notary/core/contract/identity';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { eq } from 'drizzle-orm';
import { readPerson } from '../accounts/people';
import { checkAtCounter } from '../identity/check-at-counter';
import { checkSelfie } from '../identity/check-selfie';
import { stageIdentityPhotos } from '../identity/identity-photos';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { findParty, type PartRef } from './edit-parties';
import { accessCase, lockCaseFor, ownPartyOf } from './load-case';
import type { LoadedCase, LoadedParty } from './load-case';
import { recordEvent } from './record-event';
import { recentProof, recordVerification, type Proof } from './record-verification';
import { parties } from './tables';

const MATCH = { result: 'match' } as const;

/** Without a selfie, a check that the person passed in the last 24 hours is used. */
export async function verifySelf(
  ctx: Context,
  actor: Actor,
  id: string,
  selfieRef: string | undefined,
): Promise<CheckOutcome> {
  const party = ownPartyOf(await accessCase(ctx, ctx.db, actor, id, 'verifySelf'));
  if (party.verification === 'verified') return MATCH;
  const outcome = selfieRef ? await checkSelfie(ctx, actor, selfieRef) : MATCH;
  const proof = outcome.result === 'match' ? await recentProof(ctx, actor.id) : null;
  // An earlier pass does not undo a later mismatch.
  if (!selfieRef && (!proof || party.verification === 'failed')) {
    throw new Problem('party_selfie_needed');
  }
  return ctx.commit(async tx => {
    const theCase = await lockCaseFor(ctx, tx, actor, id, 'verifySelf');
    await settle(ctx, tx, theCase, ownPartyOf(theCase), outcome, proof);
    return outcome;
  });
}

export async function verifyAtCounter(
  ctx: Context,
  notary: Actor,
  { id, partId }: PartRef,
): Promise<CheckOutcome> {
  const before = await accessCase(ctx, ctx.db, notary, id, 'verifyAtCounter');
  const { userId, verification } = findParty(before, partId);
  if (userId === null) throw new Problem('party_not_joined');
  if (verification === 'verified') return MATCH;
  const outcome = await checkAtCounter(ctx, notary, userId);
  const proof = outcome.result === 'match' ? await counterProof(ctx, notary.id, userId) : null;
  return ctx.commit(async tx => {
    const theCase = await lockCaseFor(ctx, tx, notary, id, 'verifyAtCounter');
    const party = findParty(theCase, partId);
    if (party.userId !== userId) throw new Problem('stale');
    await settle(ctx, tx, theCase, party, outcome, proof);
    return outcome;
  });
}

async function counterProof(ctx: Context, notaryId: string, userId: string): Promise<Proof> {
  const { card } = await stageIdentityPhotos(ctx, userId);
  const { identity } = await readPerson(ctx, ctx.db, notaryId);
  const notary = { id: notaryId, fullName: identity?.fullName ?? null };
  return { checkedAt: ctx.clock.now(), card, selfie: null, notary };
}

/** An unavailable database changes nothing. */
async function settle(
  ctx: Context,
  tx: Tx,
  theCase: LoadedCase,
  party: LoadedParty,
  { result }: CheckOutcome,
  proof: Proof | null,
): Promise<void> {
  if (party.verification === 'verified') return;
  if (proof) return recordVerification(ctx, tx, theCase, party, proof);
  if (result !== 'mismatch') return;
  await tx.update(parties).set({ verification: 'failed' }).where(eq(parties.id, party.id));
  const note = party.identity?.fullName;
  await recordEvent(ctx, tx, theCase, { kind: 'party_failed', actorId: null, note });
}
