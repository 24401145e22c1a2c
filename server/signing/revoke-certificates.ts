import type { Done } from '@notary/core/contract/shapes';
import { and, eq, isNull } from 'drizzle-orm';
import { lockCase } from '../cases/load-case';
import { moveCase } from '../cases/move-case';
import { documents } from '../drafting/tables';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { defineEntry, replayEntry } from '../platform/journal/entry';
import { loadSigner } from './load-signer';
import { voidRound } from './round';
import { authorities, certificates, signatures, signers } from './tables';

const revocationEntry = defineEntry<{
  ownerId: string;
  revokedAt: number;
  revoked: { serial: string; generation: number; issuedAt: number; expiresAt: number }[];
}>('revocation');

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
  const revokedAt = ctx.clock.now();
  const revoked = await tx
    .update(certificates)
    .set({ revokedAt })
    .where(and(eq(certificates.ownerId, ownerId), isNull(certificates.revokedAt)))
    .returning();
  await ctx.journal.record(tx, revocationEntry, {
    ownerId,
    revokedAt: revokedAt.getTime(),
    revoked: revoked.map(({ serial, generation, issuedAt, expiresAt }) => ({
      serial,
      generation,
      issuedAt: issuedAt.getTime(),
      expiresAt: expiresAt.getTime(),
    })),
  });

  for (const { caseId } of await signedOpenRounds(tx, ownerId)) {
    const theCase = await lockCase(ctx, tx, caseId);
    // The round may have ended while this waited for the lock.
    if ((await signedOpenRounds(tx, ownerId, caseId)).length === 0) continue;
    await voidRound(ctx, tx, theCase);
    await moveCase(ctx, tx, theCase, 'in_review', { kind: 'round_voided', actorId: ownerId });
  }
}

/** A certificate issued after the backup goes on the revocation list too, from the same instant. */
export const replayRevocation = replayEntry(
  revocationEntry,
  (ctx, { ownerId, revoked, ...entry }) =>
    ctx.commit(async tx => {
      const revokedAt = new Date(entry.revokedAt);
      for (const { serial, generation, issuedAt, expiresAt } of revoked) {
        if ((await tx.$count(authorities, eq(authorities.generation, generation))) === 0) continue;
        const lifetime = { issuedAt: new Date(issuedAt), expiresAt: new Date(expiresAt) };
        await tx
          .insert(certificates)
          .values({ serial, generation, ownerId, ...lifetime, revokedAt })
          .onConflictDoUpdate({ target: certificates.serial, set: { revokedAt } });
      }
      await revokeCertificates(ctx, tx, ownerId);
    }),
);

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
