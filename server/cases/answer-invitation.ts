import type { Done } from '@notary/core/contract/shapes';
import type { Actor } from '@notary/core/policy';
import { eq } from 'drizzle-orm';
import { holdAccount } from '../accounts/lock-caller';
import { readPerson } from '../accounts/people';
import { raiseAlerts } from '../alerts/raise-alerts';
import type { Context } from '../platform/context';
import { accessCase, lockCaseFor, ownPartyOf } from './load-case';
import { reviseCase } from './move-case';
import { noteContentChange } from './note-change';
import { recordEvent } from './record-event';
import { recentProof, recordVerification } from './record-verification';
import { parties } from './tables';

export async function acceptInvitation(ctx: Context, actor: Actor, id: string): Promise<Done> {
  await accessCase(ctx, ctx.db, actor, id, 'answerInvitation');
  const proof = await recentProof(ctx, actor.id);
  return ctx.commit(async tx => {
    await holdAccount(tx, actor.id);
    const theCase = await lockCaseFor(ctx, tx, actor, id, 'answerInvitation');
    const { identity } = await readPerson(ctx, tx, actor.id);
    const party = { ...ownPartyOf(theCase), identity, userId: actor.id };
    const { idNumber, phone } = party;
    await tx
      .update(parties)
      .set({
        userId: actor.id,
        invitation: 'accepted',
        details: theCase.key.encrypt(parties.details, party.id, { idNumber, phone, identity }),
      })
      .where(eq(parties.id, party.id));
    await recordEvent(ctx, tx, theCase, { kind: 'party_accepted', actorId: actor.id });
    if (proof) await recordVerification(ctx, tx, theCase, party, proof);
    await noteContentChange(ctx, tx, id);
    return {};
  });
}

export function declineInvitation(ctx: Context, actor: Actor, id: string): Promise<Done> {
  return ctx.commit(async tx => {
    const theCase = await lockCaseFor(ctx, tx, actor, id, 'answerInvitation');
    const { createdBy, assignedClerk, status } = theCase;
    await tx
      .update(parties)
      .set({ invitation: 'declined' })
      .where(eq(parties.id, ownPartyOf(theCase).id));
    await reviseCase(tx, id);
    // Without an actor: the inviter must not learn the name of someone who said no.
    await recordEvent(ctx, tx, theCase, { kind: 'party_declined', actorId: null });
    const alert = { kind: 'status_changed', caseId: id, status } as const;
    await raiseAlerts(ctx, tx, [createdBy, assignedClerk], alert);
    return {};
  });
}
