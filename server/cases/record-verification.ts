import { isRecentCheck } from '@notary/core/cases/parties';
import { eq } from 'drizzle-orm';
import { readPerson } from '../accounts/people';
import { stageIdentityPhotos } from '../identity/identity-photos';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import type { StagedFile } from '../platform/files/files';
import { photoRefsOf } from './edit-parties';
import type { LoadedCase, LoadedParty } from './load-case';
import { recordEvent } from './record-event';
import { parties } from './tables';

/** A passed population check, with copies of its photos that are ready to join a case. */
export interface Proof {
  checkedAt: Date;
  card: StagedFile | null;
  selfie: StagedFile | null;
  /** Who compared face and card, when that replaced the selfie. */
  notary?: { id: string; fullName: string | null };
}

/** Null unless the person passed a check in the last 24 hours. Call it before the transaction. */
export async function recentProof(ctx: Context, userId: string): Promise<Proof | null> {
  const { checkedAt } = await readPerson(ctx, ctx.db, userId);
  if (!checkedAt || !isRecentCheck(checkedAt, ctx.clock.now())) return null;
  return { checkedAt, ...(await stageIdentityPhotos(ctx, userId)) };
}

export async function recordVerification(
  ctx: Context,
  tx: Tx,
  theCase: LoadedCase,
  party: LoadedParty,
  { checkedAt, card, selfie, notary }: Proof,
): Promise<void> {
  const { id, idNumber, phone, identity } = party;
  await ctx.files.destroy(tx, photoRefsOf(party));
  for (const photo of [card, selfie]) if (photo) await ctx.files.keep(tx, photo, theCase.key);
  const details = { idNumber, phone, identity, verifiedByName: notary?.fullName ?? null };
  await tx
    .update(parties)
    .set({
      verification: 'verified',
      verifiedAt: checkedAt,
      cardRef: card?.id ?? null,
      selfieRef: selfie?.id ?? null,
      details: theCase.key.encrypt(parties.details, id, details),
    })
    .where(eq(parties.id, id));
  await recordEvent(ctx, tx, theCase, {
    kind: 'party_verified',
    actorId: notary?.id ?? party.userId,
    note: notary && identity?.fullName,
  });
}
