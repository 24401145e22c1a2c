import type { Done } from '@notary/core/contract/shapes';
import type { StaffActor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { lockCaseFor } from '../cases/load-case';
import { moveCase } from '../cases/move-case';
import { recordRequest } from '../drafting/record-in-book';
import { lockStaff } from '../offices/lock-staff';
import type { Context } from '../platform/context';

/** Of two clerks who open a case at once, one gets it and the other is told its status changed. */
export function openCase(ctx: Context, actor: StaffActor, id: string): Promise<Done> {
  return ctx.commit(async tx => {
    const member = await lockStaff(tx, actor.officeId, actor.id);
    if (member?.role !== actor.role) throw new Problem('role_forbidden');
    const theCase = await lockCaseFor(ctx, tx, actor, id, 'open');
    const event = { kind: 'opened', actorId: actor.id } as const;
    await moveCase(ctx, tx, theCase, 'in_review', event, { assignedClerk: actor.id });
    await recordRequest(ctx, tx, theCase, { actorId: actor.id });
    return {};
  });
}
