import type { Done } from '@notary/core/contract/shapes';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { lockCaseFor, requireRevision, type LoadedCase } from '../cases/load-case';
import { moveCase } from '../cases/move-case';
import type { NewEvent } from '../cases/record-event';
import { recordRequest } from '../drafting/record-in-book';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { voidRound } from '../signing/round';

export function cancelCase(
  ctx: Context,
  actor: Actor,
  id: string,
  reason: string | undefined,
): Promise<Done> {
  return ctx.commit(async tx => {
    const theCase = await lockCaseFor(ctx, tx, actor, id, 'cancel');
    if (theCase.submittedAt !== null && reason === undefined) {
      throw new Problem('required', { fields: [{ path: 'reason', code: 'required' }] });
    }
    await endCase(ctx, tx, theCase, { kind: 'cancelled', actorId: actor.id, note: reason });
    return {};
  });
}

export function refuseCase(
  ctx: Context,
  actor: Actor,
  id: string,
  { revision, reason }: { revision?: number; reason: string },
): Promise<Done> {
  return ctx.commit(async tx => {
    const theCase = await lockCaseFor(ctx, tx, actor, id, 'refuse');
    requireRevision(theCase, revision);
    await endCase(ctx, tx, theCase, { kind: 'refused', actorId: actor.id, note: reason });
    await recordRequest(ctx, tx, theCase, { actorId: actor.id, refusal: reason });
    return {};
  });
}

/** Cancels a locked case, with any signing round that it has open. */
export async function endCase(
  ctx: Context,
  tx: Tx,
  theCase: LoadedCase,
  event: NewEvent,
): Promise<void> {
  await voidRound(ctx, tx, theCase);
  await moveCase(ctx, tx, theCase, 'cancelled', event);
}
