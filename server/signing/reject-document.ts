import type { Done } from '@notary/core/contract/shapes';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { and, eq } from 'drizzle-orm';
import { lockCaseFor } from '../cases/load-case';
import { moveCase } from '../cases/move-case';
import type { Context } from '../platform/context';
import { loadRound } from './load-round';
import { voidRound } from './round';
import { signatures } from './tables';

/** Until the deed is sealed, any signer may decline, also one who has signed. */
export async function rejectDocument(
  ctx: Context,
  actor: Actor,
  documentId: string,
  reason: string,
): Promise<Done> {
  const { caseId } = (await loadRound(ctx.db, documentId)).document;
  return ctx.commit(async tx => {
    const theCase = await lockCaseFor(ctx, tx, actor, caseId, 'reject');
    const { document } = await loadRound(tx, documentId);
    if (document.state !== 'frozen') throw new Problem('document_withdrawn');
    await tx
      .update(signatures)
      .set({ status: 'rejected' })
      .where(and(eq(signatures.documentId, documentId), eq(signatures.signerId, actor.id)));
    await voidRound(ctx, tx, theCase);
    const event = { kind: 'rejected', actorId: actor.id, note: reason } as const;
    await moveCase(ctx, tx, theCase, 'in_review', event);
    return {};
  });
}
