import type { CheckOutcome, ClaimedDetails } from '@notary/core/contract/identity';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { eq } from 'drizzle-orm';
import { readPerson } from '../accounts/people';
import type { Context } from '../platform/context';
import { claimUpload, findUpload, type UploadClaim } from '../uploads/claim-upload';
import { acceptIdentity } from './accept-identity';
import { closeAttempt, makeAttempt, refuseIfNoAttemptLeft } from './attempts';
import { claimedIdentity } from './claimed-identity';
import { isOtherNumber } from './compare-card';
import { keepIdentityPhoto, stageSmallCopy } from './identity-photos';
import { finishScan, type CardScan } from './scan-card';
import { cardScans, type IdentityPhotoKind } from './tables';

/** Registers a person, unlocks their device, or returns their old account to them. */
export async function verifyIdentity(
  ctx: Context,
  actor: Actor,
  { selfieRef, ...details }: ClaimedDetails & { selfieRef: string },
): Promise<CheckOutcome> {
  await refuseIfNoAttemptLeft(ctx, ctx.db, actor);
  const scan = await finishScan(ctx, actor);
  await refuseOtherNumber(ctx, actor, details.idNumber, scan);
  const identity = claimedIdentity(ctx, details, scan ? sureValues(scan) : undefined);

  const attempt = await makeAttempt(ctx, actor, identity, selfieRef);
  if (attempt.outcome.result !== 'match') return ctx.commit(async () => attempt.outcome);

  const card = scan ? cardPhotosOf(actor, scan) : [];
  const photos = await Promise.all([
    stageSmallCopy(ctx, 'selfie', selfieRef),
    ...card.map(async claim =>
      stageSmallCopy(ctx, claim.purpose, (await findUpload(ctx.db, claim)).fileRef),
    ),
  ]);
  return ctx.commit(async tx => {
    for (const claim of card) await claimUpload(ctx, tx, claim);
    const { id: userId } = await acceptIdentity(ctx, tx, actor, identity);
    await closeAttempt(tx, attempt);
    await tx.delete(cardScans).where(eq(cardScans.deviceId, actor.deviceId));
    for (const photo of photos) await keepIdentityPhoto(ctx, tx, userId, photo);
    return attempt.outcome;
  });
}

async function refuseOtherNumber(
  ctx: Context,
  actor: Actor,
  idNumber: string,
  scan: CardScan | null,
): Promise<void> {
  if (
    scan?.reading.idNumber &&
    isOtherNumber(scan.reading.idNumber, idNumber, scan.numberIsExact)
  ) {
    throw new Problem('card_number_differs');
  }
  // An unknown device must not get a free answer on the owner's number.
  if (!actor.deviceKnown) return;
  const { identity } = await readPerson(ctx, ctx.db, actor.id);
  if (identity && identity.idNumber !== idNumber) throw new Problem('identity_differs');
}

/** The form does not ask for these three, so a doubtful one is dropped: it would go into deeds. */
function sureValues({ reading }: CardScan): CardScan['reading'] {
  const sure = <K extends 'sex' | 'issuedOn' | 'expiresOn'>(key: K): (typeof reading)[K] | null =>
    reading.unsure.includes(key) ? null : reading[key];
  return { ...reading, sex: sure('sex'), issuedOn: sure('issuedOn'), expiresOn: sure('expiresOn') };
}

function cardPhotosOf(
  { id: userId }: Actor,
  { frontRef, backRef }: CardScan,
): (UploadClaim & { purpose: IdentityPhotoKind })[] {
  return [
    { userId, purpose: 'id_front', fileRef: frontRef },
    { userId, purpose: 'id_back', fileRef: backRef },
  ];
}
