import { MAX_PAGES, type PhotoPurpose } from '@notary/core/photos';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { and, count, eq } from 'drizzle-orm';
import { holdAccount } from '../accounts/lock-caller';
import type { Context } from '../platform/context';
import { only } from '../platform/database/database';
import { prepared, type Slots } from '../platform/database/prepared';
import { cleanPhoto } from './clean-photo';
import { uploads } from './tables';

/** Bounds the space that one account can fill with photos that belong to no case. */
const MAX_UNUSED = 2 * MAX_PAGES;

export async function storePhoto(
  ctx: Context,
  actor: Actor,
  purpose: PhotoPurpose,
  untrusted: Buffer,
): Promise<{ fileRef: string; sha256: string }> {
  // Whoever is on an unknown device may be a stranger, and needs to send nothing but a selfie.
  if (!actor.deviceKnown && purpose !== 'selfie') throw new Problem('device_unknown');
  const { unused } = only(await countUnused(ctx.db, { userId: actor.id, purpose }));
  // A stranger on the same number must leave room for the owner's selfies.
  const allowed = actor.deviceKnown ? MAX_UNUSED : MAX_UNUSED / 2;
  if (unused >= allowed) throw new Problem('too_many_uploads');
  const file = await ctx.files.stage(await cleanPhoto(untrusted, purpose));
  return ctx.commit(async tx => {
    await holdAccount(tx, actor.id);
    await ctx.files.keep(tx, file, await ctx.keys.open(tx, actor.id));
    const createdAt = ctx.clock.now();
    await insertUpload(tx, { fileRef: file.id, userId: actor.id, purpose, createdAt });
    return { fileRef: file.id, sha256: file.sha256 };
  });
}

type UploadRow = typeof uploads.$inferSelect;

const countUnused = prepared(
  (db, { userId, purpose }: Slots<Pick<UploadRow, 'userId' | 'purpose'>>) =>
    db
      .select({ unused: count() })
      .from(uploads)
      .where(and(eq(uploads.userId, userId), eq(uploads.purpose, purpose))),
);

const insertUpload = prepared((db, row: Slots<UploadRow>) => db.insert(uploads).values(row));
