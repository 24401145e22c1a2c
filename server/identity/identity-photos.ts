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
    return photo && ctx.files.stage(await smallCopy(photo));
  };
  return { card: await stage('id_front'), selfie: await stage('selfie') };
}

async function smallCopy(photo: Buffer): Promise<Buffer> {
  const { width, height } = await openPhoto(photo).metadata();
  if (Math.max(width, height) <= FACE_SIDE) return photo;
  return openPhoto(photo)
    .resize(FACE_SIDE, FACE_SIDE, { fit: 'inside', kernel: 'cubic' })
    .jpeg({ optimiseCoding: false })
    .toBuffer();
}

/** The photo of this kind that it replaces is destroyed. */
export async function keepIdentityPhoto(
  ctx: Context,
  tx: Tx,
  photo: { userId: string; kind: IdentityPhotoKind; fileRef: string },
): Promise<void> {
  const old = await tx.delete(identityPhotos).where(photoOf(photo.userId, photo.kind)).returning();
  await ctx.files.destroy(
    tx,
    old.map(({ fileRef }) => fileRef),
  );
  await tx.insert(identityPhotos).values({ ...photo, createdAt: ctx.clock.now() });
}
