import type { PhotoPurpose } from '@notary/core/photos';
import { IDENTITY_PHOTO_KEPT_FOR } from '@notary/core/privacy/schedule';
import { HOUR, later } from '@notary/core/time';
import { and, eq, inArray, lte, or, sql, type SQL } from 'drizzle-orm';
import { identityPhotos } from '../identity/tables';
import type { Sweep } from '../platform/capability';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { defineEntry, replayEntry } from '../platform/journal/entry';
import { uploads } from '../uploads/tables';

const SWEPT_AT_ONCE = 1000;

interface Photos {
  userId: string;
  /** Of unused uploads. The card and selfie that are kept with the account always go. */
  purposes: PhotoPurpose[];
  /** Later photos stay, which matters when a restore repeats this. */
  upTo: string;
}

const photosEntry = defineEntry<Photos>('photos-erased');

/** Destroys a person's photos that belong to no case. */
export async function destroyPhotos(ctx: Context, tx: Tx, photos: Photos): Promise<void> {
  const { userId, purposes } = photos;
  const upTo = new Date(photos.upTo);
  const kept = await tx
    .select({ fileRef: identityPhotos.fileRef })
    .from(identityPhotos)
    .where(and(eq(identityPhotos.userId, userId), lte(identityPhotos.createdAt, upTo)));
  const own = and(eq(uploads.userId, userId), lte(uploads.createdAt, upTo));
  const unused = await tx
    .delete(uploads)
    .where(and(own, inArray(uploads.purpose, purposes)))
    .returning({ fileRef: uploads.fileRef });
  await ctx.files.destroy(tx, refsOf([...kept, ...unused]));
  await ctx.journal.record(tx, photosEntry, photos);
}

export const replayPhotoErasure = replayEntry(photosEntry, (ctx, photos) =>
  ctx.db.transaction(tx => destroyPhotos(ctx, tx, photos)),
);

export const sweepIdentityPhotos: Sweep = {
  name: 'old-identity-photos',
  everyMs: HOUR,
  async run(ctx) {
    while ((await ctx.db.transaction(tx => destroyExpired(ctx, tx))) === SWEPT_AT_ONCE);
  },
};

async function destroyExpired({ clock, files }: Context, tx: Tx): Promise<number> {
  const { kind, createdAt, fileRef } = identityPhotos;
  const expired = Object.entries(IDENTITY_PHOTO_KEPT_FOR).map(([name, keptFor]): SQL | undefined =>
    and(sql`${kind} = ${name}`, lte(createdAt, later(clock.now(), -keptFor))),
  );
  const rows = await tx
    .select({ fileRef })
    .from(identityPhotos)
    .where(or(...expired))
    .limit(SWEPT_AT_ONCE);
  await files.destroy(tx, refsOf(rows));
  return rows.length;
}

const refsOf = (rows: { fileRef: string }[]): string[] => rows.map(row => row.fileRef);
