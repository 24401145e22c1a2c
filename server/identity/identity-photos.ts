import { FACE_SIDE } from '@notary/core/photos';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Db, Tx } from '../platform/database/database';
import type { StagedFile } from '../platform/files/files';
import { openPhoto } from '../platform/open-photo';
import { identityPhotos, type IdentityPhotoKind } from './tables';

const photoOf = (userId: string, kind: IdentityPhotoKind): ReturnType<typeof and> =>
  and(eq(identityPhotos.userId, userId), eq(identityPhotos.kind, kind));

/** Checks no access. Null for someone who was verified without this photo, as at the counter. */
export async function readIdentityPhoto(
  ctx: Context,
  db: Db,
  userId: string,
  kind: IdentityPhotoKind,
): Promise<Buffer | null> {
  const [photo] = await db.select().from(identityPhotos).where(photoOf(userId, kind));
  return photo ? ctx.files.read(db, photo.fileRef) : null;
}

/** Copies of the card's front and the selfie, for a case to keep. Call it before the transaction. */
export async function stageIdentityPhotos(
  ctx: Context,
  userId: string,
): Promise<{ card: StagedFile | null; selfie: StagedFile | null }> {
  const stage = async (kind: IdentityPhotoKind): Promise<StagedFile | null> => {
    const photo = await readIdentityPhoto(ctx, ctx.db, userId, kind);
    return photo && ctx.files.stage(photo);
  };
  return { card: await stage('id_front'), selfie: await stage('selfie') };
}

/** A small copy of an uploaded photo, which is all that an account keeps of it. */
export interface StagedPhoto {
  kind: IdentityPhotoKind;
  uploadRef: string;
  copy: StagedFile;
}

/** Checks no access. Call it before the transaction. */
export async function stageSmallCopy(
  ctx: Context,
  kind: IdentityPhotoKind,
  uploadRef: string,
): Promise<StagedPhoto> {
  const small = await openPhoto(await ctx.files.read(ctx.db, uploadRef))
    .resize(FACE_SIDE, FACE_SIDE, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
  return { kind, uploadRef, copy: await ctx.files.stage(small) };
}

/** The upload is destroyed, and so is the photo of this kind that the copy replaces. */
export async function keepIdentityPhoto(
  ctx: Context,
  tx: Tx,
  userId: string,
  { kind, uploadRef, copy }: StagedPhoto,
): Promise<void> {
  const old = await tx.delete(identityPhotos).where(photoOf(userId, kind)).returning();
  await ctx.files.destroy(tx, [uploadRef, ...old.map(({ fileRef }) => fileRef)]);
  await ctx.files.keep(tx, copy, await ctx.keys.open(tx, userId));
  const createdAt = ctx.clock.now();
  await tx.insert(identityPhotos).values({ userId, kind, fileRef: copy.id, createdAt });
}
