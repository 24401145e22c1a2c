import type { Done } from '@notary/core/contract/shapes';
import { and, eq, isNull } from 'drizzle-orm';
import { lockCase } from '../cases/load-case';
import { moveCase } from '../cases/move-case';
import { documents } from '../drafting/tables';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { loadSigner } from './load-signer';
import { voidRound } from './round';
import { certificates, signatures, signers } from './tables';

/** It asks for no PIN, because whoever learned the PIN may have changed it. */
export function reportCompromise(ctx: Context, userId: string): Promise<Done> {
  return ctx.commit(async tx => {
    await loadSigner(ctx, tx, userId);
    await revokeCertificates(ctx, tx, userId);
    return {};
  });
}

/**
 * Revokes every certificate of a person or an office, and voids the open rounds that carry their
 * signature. An expired one goes too, or the PIN would renew it. Sealed deeds stand: their
 * timestamps are older than the revocation.
 */
export async function revokeCertificates(ctx: Context, tx: Tx, ownerId: string): Promise<void> {
  // A renewal under way ends first, so that its certificate is revoked with the others.
  await tx.select().from(signers).where(eq(signers.userId, ownerId)).for('no key update');
  await tx
    .update(certificates)
    .set({ revokedAt: ctx.clock.now() })
    .where(and(eq(certificates.ownerId, ownerId), isNull(certificates.revokedAt)));

  for (const { caseId } of await signedOpenRounds(tx, ownerId)) {
    const theCase = await lockCase(ctx, tx, caseId);
    // The round may have ended while this waited for the lock.
    if ((await signedOpenRounds(tx, ownerId, caseId)).length === 0) continue;
    await voidRound(ctx, tx, theCase);
    await moveCase(ctx, tx, theCase, 'in_review', { kind: 'round_voided', actorId: ownerId });
  }
}

function signedOpenRounds(
  tx: Tx,
  signerId: string,
  caseId?: string,
): Promise<{ caseId: string }[]> {
  return tx
    .select({ caseId: documents.caseId })
    .from(signatures)
    .innerJoin(documents, eq(documents.id, signatures.documentId))
    .where(
      and(
        eq(signatures.signerId, signerId),
        eq(signatures.status, 'signed'),
        eq(documents.state, 'frozen'),
        caseId ? eq(documents.caseId, caseId) : undefined,
      ),
    )
    .orderBy(documents.caseId);
}
