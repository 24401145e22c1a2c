import { and, eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Db, Tx } from '../platform/database/database';
import type { StagedFile } from '../platform/files/files';
import { openPhoto } from '../platform/open-photo';
import { identityPhotos, type IdentityPhotoKind } from './tables';

/** Enough to compare two faces. */
const COPY_SIDE = 1200;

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
    if (!photo) return null;
    const copy = openPhoto(photo).resize(COPY_SIDE, COPY_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    });
    return ctx.files.stage(await copy.jpeg().toBuffer());
  };
  return { card: await stage('id_front'), selfie: await stage('selfie') };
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
