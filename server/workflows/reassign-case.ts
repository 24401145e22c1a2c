import type { Reassignment } from '@notary/core/contract/cases';
import type { Done } from '@notary/core/contract/shapes';
import type { StaffActor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { raiseAlerts } from '../alerts/raise-alerts';
import { lockCaseFor, requireRevision, type LoadedCase } from '../cases/load-case';
import { moveCase, reviseCase } from '../cases/move-case';
import { recordEvent } from '../cases/record-event';
import { lockStaff } from '../offices/lock-staff';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { voidRound } from '../signing/round';

export function reassignCase(
  ctx: Context,
  actor: StaffActor,
  id: string,
  { revision, clerkId, recall }: Reassignment,
): Promise<Done> {
  return ctx.commit(async tx => {
    const clerk = await lockStaff(tx, actor.officeId, clerkId);
    const theCase = await lockCaseFor(ctx, tx, actor, id, 'reassign');
    requireRevision(theCase, revision);
    if (!clerk || clerk.role === 'manager') throw new Problem('assignee_not_eligible');
    if (theCase.parties.some(party => party.idToken === clerk.idToken)) {
      throw new Problem('party_is_staff');
    }
    await reviseCase(tx, id, { assignedClerk: clerkId });
    await recordEvent(ctx, tx, theCase, { kind: 'reassigned', actorId: actor.id });
    if (recall && theCase.status === 'awaiting_signatures') {
      await recallFromNotary(ctx, tx, { ...theCase, assignedClerk: clerkId }, actor.id);
    } else {
      const { status } = theCase;
      await raiseAlerts(ctx, tx, [clerkId], { kind: 'status_changed', caseId: id, status });
    }
    return {};
  });
}

/** The frozen document names its notary, so no other can take over the round of a locked case. */
export async function recallFromNotary(
  ctx: Context,
  tx: Tx,
  theCase: LoadedCase,
  actorId: string | null,
): Promise<void> {
  await voidRound(ctx, tx, theCase);
  const event = { kind: 'round_voided', actorId } as const;
  await moveCase(ctx, tx, theCase, 'in_review', event, { assignedNotary: null });
}
