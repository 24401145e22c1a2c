import type { Done } from '@notary/core/contract/shapes';
import type { Actor } from '@notary/core/policy';
import type { Context } from '../platform/context';
import { lockCaseFor, requireRevision } from './load-case';
import { moveCase, withReturnNote } from './move-case';

export function returnCase(
  ctx: Context,
  actor: Actor,
  id: string,
  { revision, note }: { revision?: number; note: string },
): Promise<Done> {
  return ctx.commit(async tx => {
    const theCase = await lockCaseFor(ctx, tx, actor, id, 'return');
    requireRevision(theCase, revision);
    const event = { kind: 'returned', actorId: actor.id, note } as const;
    await moveCase(ctx, tx, theCase, 'returned', event, withReturnNote(theCase, note));
    return {};
  });
}
