import { submissionRefusal } from '@notary/core/cases/submission';
import type { Done } from '@notary/core/contract/shapes';
import { dueDate } from '@notary/core/law/deadline';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { accessCase, lockCaseFor, ownPartyOf } from '../cases/load-case';
import { loadFacts } from '../cases/load-facts';
import { moveCase, withReturnNote } from '../cases/move-case';
import { sendInvitations } from '../cases/send-invitations';
import { recentProof, recordVerification } from '../cases/verify-party';
import type { Context } from '../platform/context';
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

    const now = ctx.clock.now();
    await moveCase(
      ctx,
      tx,
      theCase,
      'submitted',
      { kind: 'submitted', actorId: actor.id },
      {
        ...withReturnNote(theCase, null),
        submittedAt: theCase.submittedAt ?? now,
        dueOn: dueDate(theCase.type, now, []),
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
