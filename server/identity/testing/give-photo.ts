import type { Context } from '../../platform/context';
import { keepIdentityPhoto, stageSmallCopy } from '../identity-photos';
import type { IdentityPhotoKind } from '../tables';

/** Leaves a photo with an account, as a passed identity check does. */
export async function giveIdentityPhoto(
  ctx: Context,
  userId: string,
  kind: IdentityPhotoKind,
  photo: Buffer,
): Promise<void> {
  const [upload, key] = [await ctx.files.stage(photo), await ctx.keys.open(ctx.db, userId)];
  await ctx.db.transaction(tx => ctx.files.keep(tx, upload, key));
  const staged = await stageSmallCopy(ctx, kind, upload.id);
  await ctx.db.transaction(tx => keepIdentityPhoto(ctx, tx, userId, staged));
}
