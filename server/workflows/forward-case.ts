import type { Forwarding } from '@notary/core/contract/drafting';
import type { Done } from '@notary/core/contract/shapes';
import type { Actor } from '@notary/core/policy';
import type { Problem } from '@notary/core/problem';
import { accessCase, lockCaseFor, requireRevision } from '../cases/load-case';
import { moveCase } from '../cases/move-case';
import { arrange, holdNotary } from '../drafting/arrange';
import { keepDocument } from '../drafting/documents';
import { requireDeedFacts } from '../drafting/draft-gate';
import { stageDocument } from '../drafting/stage-document';
import type { Context } from '../platform/context';
import { checkRisk, keepingWarnings, recheckRisk } from '../risk/check-risk';
import { lockAssets } from '../risk/lock-assets';
import { openRound } from '../signing/round';
import { forwardGate } from './forward-gate';

/** Freezes the document with its testimony, and asks the parties and the notary to sign it. */
export async function forwardCase(
  ctx: Context,
  actor: Actor,
  caseId: string,
  request: Forwarding,
): Promise<Done> {
  const { notaryId } = request;
  const seen = await accessCase(ctx, ctx.db, actor, caseId, 'forward');
  requireRevision(seen, request.revision);
  const arrangement = await arrange(ctx, seen, request);
  const gate = (): Promise<Problem | null> => forwardGate(ctx, ctx.db, seen, undefined, notaryId);
  // This spares rendering a deed in vain. A refusal must not rest on an outdated check.
  if (await gate()) refuse(await recheckRisk(ctx, caseId).then(gate));
  const staged = await stageDocument(ctx, seen, await requireDeedFacts(ctx.db, seen), arrangement);

  return keepingWarnings(ctx, caseId, () =>
    ctx.commit(async tx => {
      await holdNotary(tx, seen.officeId, notaryId);
      const theCase = await lockCaseFor(ctx, tx, actor, caseId, 'forward');
      requireRevision(theCase, seen.revision);
      await lockAssets(ctx, tx, theCase);
      await checkRisk(ctx, tx, theCase);
      refuse(await forwardGate(ctx, tx, theCase, undefined, notaryId));

      const document = await keepDocument(ctx, tx, theCase, staged);
      const assigned = { assignedNotary: notaryId };
      const event = { kind: 'forwarded', actorId: actor.id, note: arrangement.notaryName } as const;
      await moveCase(ctx, tx, theCase, 'awaiting_signatures', event, assigned);
      await openRound(ctx, tx, { ...theCase, ...assigned }, document);
      return {};
    }),
  );
}

export function refuse(refusal: Problem | null): void {
  if (refusal) throw refusal;
}
