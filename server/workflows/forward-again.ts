import type { Forwarding } from '@notary/core/contract/drafting';
import type { Done } from '@notary/core/contract/shapes';
import type { Actor } from '@notary/core/policy';
import { raiseAlerts } from '../alerts/raise-alerts';
import { accessCase, lockCaseFor, requireRevision, type LoadedCase } from '../cases/load-case';
import { reviseCase } from '../cases/move-case';
import { recordEvent } from '../cases/record-event';
import { arrange, holdNotary } from '../drafting/arrange';
import { legalRefusal } from '../drafting/checklist';
import { keepDocument } from '../drafting/documents';
import { requireDeedFacts } from '../drafting/draft-gate';
import { stageDocument } from '../drafting/stage-document';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/database';
import { openRound, voidRound } from '../signing/round';
import { refuse } from './forward-case';
import { changeNotaryGate } from './forward-gate';

/** Changes the notary or the place while nobody has signed: a new version, and a new round. */
export async function forwardAgain(
  ctx: Context,
  actor: Actor,
  caseId: string,
  request: Forwarding,
): Promise<Done> {
  const { notaryId } = request;
  const requireOpen = async (db: Db, theCase: LoadedCase): Promise<void> => {
    refuse(await changeNotaryGate(db, theCase));
    refuse(await legalRefusal(ctx, db, theCase, { notaryId }));
  };
  const seen = await accessCase(ctx, ctx.db, actor, caseId, 'changeNotary');
  requireRevision(seen, request.revision);
  const arrangement = await arrange(ctx, seen, request);
  await requireOpen(ctx.db, seen);
  const staged = await stageDocument(ctx, seen, await requireDeedFacts(ctx.db, seen), arrangement);

  return ctx.commit(async tx => {
    await holdNotary(tx, seen.officeId, notaryId);
    const theCase = await lockCaseFor(ctx, tx, actor, caseId, 'changeNotary');
    await requireOpen(tx, theCase);
    requireRevision(theCase, seen.revision);

    await voidRound(ctx, tx, theCase);
    const document = await keepDocument(ctx, tx, theCase, staged);
    await reviseCase(tx, caseId, { assignedNotary: notaryId });
    await openRound(ctx, tx, { ...theCase, assignedNotary: notaryId }, document);
    const note = arrangement.notaryName;
    await recordEvent(ctx, tx, theCase, { kind: 'notary_changed', actorId: actor.id, note });
    const signers = [notaryId, ...theCase.parties.map(party => party.userId)];
    const others = signers.filter(userId => userId !== actor.id);
    await raiseAlerts(ctx, tx, others, { kind: 'status_changed', caseId, status: theCase.status });
    return {};
  });
}
