import { isSealed } from '@notary/core/cases/status';
import { submissionRefusal } from '@notary/core/cases/submission';
import type { Done } from '@notary/core/contract/shapes';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { and, eq, ne, notInArray } from 'drizzle-orm';
import { lockToken } from '../accounts/lock-token';
import { contentsHashOf } from '../cases/contents-hash';
import { accessCase, lockCaseFor, ownPartyOf, type LoadedCase } from '../cases/load-case';
import { loadFacts } from '../cases/load-facts';
import { moveCase, withReturnNote } from '../cases/move-case';
import { recentProof, recordVerification } from '../cases/record-verification';
import { sendInvitations } from '../cases/send-invitations';
import { cases } from '../cases/tables';
import { startDeadline } from '../drafting/deadlines';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { queuePageReading } from '../recognition/queue-page-reading';
import { indexCase } from '../search/index-case';

export async function submitCase(ctx: Context, actor: Actor, id: string): Promise<Done> {
  const before = ownPartyOf(await accessCase(ctx, ctx.db, actor, id, 'submit'));
  const proof = before.verification === 'pending' ? await recentProof(ctx, actor.id) : null;
  return ctx.commit(async tx => {
    const theCase = await lockCaseFor(ctx, tx, actor, id, 'submit');
    const facts = await loadFacts(tx, theCase);
    const refusal = submissionRefusal(facts.pageCount, theCase.parties);
    if (refusal) throw new Problem(refusal);
    await requireSoleCorrection(tx, theCase);
    const contentsHash = contentsHashOf(facts);

    await moveCase(
      ctx,
      tx,
      theCase,
      'submitted',
      { kind: 'submitted', actorId: actor.id },
      {
        ...withReturnNote({ ...theCase, contentsHash }, null),
        submittedAt: theCase.submittedAt ?? ctx.clock.now(),
        dueOn: await startDeadline(ctx, tx, theCase),
      },
    );
    const creator = ownPartyOf(theCase);
    if (proof && creator.verification === 'pending') {
      await recordVerification(ctx, tx, theCase, creator, proof);
    }
    await sendInvitations(ctx, tx, actor, theCase);
    await indexCase(ctx, tx, theCase, facts);
    await queuePageReading(ctx, tx, id);
    return {};
  });
}

/** Each party to a deed may hold a draft correction of it. Only the first to submit one goes on. */
async function requireSoleCorrection(tx: Tx, theCase: LoadedCase): Promise<void> {
  const { id, correctsCaseId } = theCase;
  if (correctsCaseId === null) return;
  await lockToken(tx, correctsCaseId);
  const [rival] = await tx
    .select({ status: cases.status })
    .from(cases)
    .where(
      and(
        eq(cases.correctsCaseId, correctsCaseId),
        ne(cases.id, id),
        notInArray(cases.status, ['draft', 'cancelled']),
      ),
    );
  if (rival)
    throw new Problem(isSealed(rival.status) ? 'correction_superseded' : 'correction_open');
}
