import { randomUUID } from 'node:crypto';
import { isCertification } from '@notary/core/cases/transactions';
import type { Done } from '@notary/core/contract/shapes';
import type { WitnessingInput } from '@notary/core/contract/signing';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { unsignedParties, witnessingEnd } from '@notary/core/signing/round';
import { and, eq, inArray } from 'drizzle-orm';
import { raiseAlerts } from '../alerts/raise-alerts';
import { lockCaseFor, type LoadedCase } from '../cases/load-case';
import { recordEvent } from '../cases/record-event';
import { documents } from '../drafting/tables';
import type { Context } from '../platform/context';
import { found, type Tx } from '../platform/database/database';
import { claimUpload } from '../uploads/claim-upload';
import { findRounds } from './load-round';
import { signatures, witnessings } from './tables';

/** Law on Notarization, articles 42(7), 50(1) and 65: originals, a photo, and a notary present. */
export function startWitnessing(
  ctx: Context,
  notary: Actor,
  caseId: string,
  { presentPartyIds, photoRef, ...confirmations }: WitnessingInput,
): Promise<Done> {
  return ctx.commit(async tx => {
    const theCase = await lockCaseFor(ctx, tx, notary, caseId, 'witness');
    const open = and(eq(documents.caseId, caseId), eq(documents.state, 'frozen'));
    const round = found(await findRounds(tx, open));
    const unsigned = unsignedParties(round.signatures);
    if (unsigned.length === 0) throw new Problem('parties_all_signed');
    const presentSignerIds = signersAmong(theCase, presentPartyIds);
    const waiting = unsigned.filter(({ signerId }) => presentSignerIds.includes(signerId));
    if (waiting.length === 0) throw new Problem('nobody_present');

    const startedAt = ctx.clock.now();
    await keepPhoto(ctx, tx, notary, theCase, photoRef);
    await tx.insert(witnessings).values({
      ...confirmations,
      id: randomUUID(),
      documentId: round.document.id,
      notaryId: notary.id,
      presentSignerIds,
      photoRef,
      startedAt,
    });
    const ids = waiting.map(({ id }) => id);
    await tx.update(signatures).set({ witnessedAt: startedAt }).where(inArray(signatures.id, ids));
    const signerIds = waiting.map(({ signerId }) => signerId);
    await raiseAlerts(ctx, tx, signerIds, { kind: 'turn_to_sign', caseId });
    await recordEvent(ctx, tx, theCase, { kind: 'witnessed', actorId: notary.id, at: startedAt });
    return {};
  });
}

function signersAmong({ parties }: LoadedCase, partyIds: string[]): string[] {
  return [...new Set(partyIds)].map(partyId => {
    const userId = parties.find(({ id }) => id === partyId)?.userId;
    if (!userId) throw new Problem('not_found');
    return userId;
  });
}

/** Decree 104/2025, article 46: one photo for each time and place. Certification needs none. */
async function keepPhoto(
  ctx: Context,
  tx: Tx,
  notary: Actor,
  theCase: LoadedCase,
  fileRef: string | undefined,
): Promise<void> {
  if (!fileRef) {
    if (isCertification(theCase.type)) return;
    throw new Problem('witness_photo_required');
  }
  const claim = { userId: notary.id, fileRef, purpose: 'witness' } as const;
  const { createdAt } = await claimUpload(ctx, tx, claim, theCase.key);
  if (witnessingEnd(createdAt) <= ctx.clock.now()) throw new Problem('witness_photo_old');
}
