import type { CardReading, CardSide } from '@notary/core/contract/identity';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { vietnamDay } from '@notary/core/time';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { findUpload } from '../uploads/claim-upload';
import { SIDE_NAMES } from './card-sides';
import { cardFromQr, compareCard } from './compare-card';
import { requireConsent } from './consents';
import { cardPhotoFault } from './photo-quality';
import { cardScans, type ScannedCard } from './tables';

export interface CardPhotos {
  frontRef: string;
  backRef: string;
}

export type CardScan = CardPhotos & ScannedCard;

/** Starts this device's scan afresh. Nothing here costs an attempt. */
export async function scanCard(
  ctx: Context,
  actor: Actor,
  photos: CardPhotos,
): Promise<CardReading> {
  const front = await openCardPhoto(ctx, actor, 'id_front', photos.frontRef);
  const back = await openCardPhoto(ctx, actor, 'id_back', photos.backRef);
  const [onFront, onBack] = await Promise.all(
    [front, back].map(photo => ctx.recognizer.readCardQr(photo)),
  );
  const qr = onFront ?? onBack;
  const card = qr ? cardFromQr(qr) : await readInFull(ctx, front, back);

  const { deviceId } = actor;
  const key = await ctx.keys.open(ctx.db, actor.id);
  const scan = { ...photos, card: key.encrypt(cardScans.card, deviceId, card) };
  await ctx.db
    .insert(cardScans)
    .values({ deviceId, ...scan })
    .onConflictDoUpdate({ target: cardScans.deviceId, set: scan });
  return accepted(card).reading;
}

/** This device's scan with all its sources compared, or null. Throws if the card is refused. */
export async function finishScan(ctx: Context, actor: Actor): Promise<CardScan | null> {
  const { deviceId } = actor;
  const [scan] = await ctx.db.select().from(cardScans).where(eq(cardScans.deviceId, deviceId));
  if (!scan) return null;
  const { frontRef, backRef } = scan;
  const key = await ctx.keys.open(ctx.db, actor.id);
  let card = key.decrypt(cardScans.card, deviceId, scan.card);
  if (!card.reading.crossChecked) {
    const front = await ctx.files.read(ctx.db, frontRef);
    card = await readInFull(ctx, front, await ctx.files.read(ctx.db, backRef));
    const samePhotos = and(eq(cardScans.frontRef, frontRef), eq(cardScans.backRef, backRef));
    await ctx.db
      .update(cardScans)
      .set({ card: key.encrypt(cardScans.card, deviceId, card) })
      .where(and(eq(cardScans.deviceId, deviceId), samePhotos));
  }
  return { frontRef, backRef, ...accepted(card) };
}

/** The caller's own photo of one side, unless it is too dark or blurred to read. */
export async function openCardPhoto(
  ctx: Context,
  actor: Actor,
  side: CardSide,
  fileRef: string,
): Promise<Buffer> {
  await requireConsent(ctx.db, actor);
  await findUpload(ctx.db, { userId: actor.id, fileRef, purpose: side });
  const photo = await ctx.files.read(ctx.db, fileRef);
  const fault = await cardPhotoFault(photo);
  if (fault) throw new Problem(fault, { values: { side: SIDE_NAMES[side] } });
  return photo;
}

async function readInFull(ctx: Context, front: Buffer, back: Buffer): Promise<ScannedCard> {
  const readings = await Promise.all([
    ctx.recognizer.readPage(front, { urgent: true }),
    ctx.recognizer.readPage(back, { urgent: true }),
  ]);
  return compareCard(...readings, vietnamDay(ctx.clock.now()));
}

function accepted(card: ScannedCard): ScannedCard {
  if (card.refusal) throw new Problem(card.refusal.code, { values: card.refusal.values });
  return card;
}
