import type { Actor } from '@notary/core/policy';
import { lockCaseFor, type LoadedCase } from '../cases/load-case';
import { noteContentChange } from '../cases/note-change';
import { recordEvent } from '../cases/record-event';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { queuePageReading } from '../recognition/queue-page-reading';

/** Makes one change to a case's pages under its lock, with all that follows from it. */
export function changePages<Reply>(
  ctx: Context,
  actor: Actor,
  id: string,
  change: (tx: Tx, theCase: LoadedCase) => Promise<Reply>,
): Promise<Reply> {
  return ctx.commit(async tx => {
    const theCase = await lockCaseFor(ctx, tx, actor, id, 'editPages');
    const reply = await change(tx, theCase);
    await noteContentChange(ctx, tx, id);
    if (theCase.submittedAt !== null) {
      await recordEvent(ctx, tx, theCase, { kind: 'pages_changed', actorId: actor.id });
    }
    if (theCase.status === 'in_review') await queuePageReading(ctx, tx, id);
    return reply;
  });
}
