import type { Actor } from '@notary/core/policy';
import { accessCase, lockCaseFor, requireRevision } from '../cases/load-case';
import { recordEvent } from '../cases/record-event';
import type { Context } from '../platform/context';
import { keepDocument } from './documents';
import { requireDeedFacts } from './draft-gate';
import { stageDocument } from './stage-document';

export async function generateDraft(
  ctx: Context,
  actor: Actor,
  caseId: string,
): Promise<{ id: string }> {
  const seen = await accessCase(ctx, ctx.db, actor, caseId, 'generateDraft');
  const staged = await stageDocument(ctx, seen, await requireDeedFacts(ctx.db, seen), null);
  return ctx.commit(async tx => {
    const theCase = await lockCaseFor(ctx, tx, actor, caseId, 'generateDraft');
    requireRevision(theCase, seen.revision);
    const { id } = await keepDocument(ctx, tx, theCase, staged);
    await recordEvent(ctx, tx, theCase, { kind: 'drafted', actorId: actor.id });
    return { id };
  });
}
