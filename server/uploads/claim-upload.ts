import type { PhotoPurpose } from '@notary/core/photos';
import { Problem } from '@notary/core/problem';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Db, Tx } from '../platform/database/database';
import { prepared, type Slots } from '../platform/database/prepared';
import type { DataKey } from '../platform/keys/data-key';
import { files } from '../platform/tables';
import { uploads } from './tables';

export interface UploadClaim {
  userId: string;
  fileRef: string;
  purpose: PhotoPurpose;
}

export interface Upload {
  fileRef: string;
  sha256: string;
  createdAt: Date;
}

const matching = ({ userId, fileRef, purpose }: Slots<UploadClaim>): SQL | undefined =>
  and(eq(uploads.fileRef, fileRef), eq(uploads.userId, userId), eq(uploads.purpose, purpose));

/** The user's own unused photo. Someone else's `fileRef` is refused like an unknown one. */
export async function findUpload(db: Db, claim: UploadClaim): Promise<Upload> {
  const [upload] = await selectUpload(db, claim);
  if (!upload) throw new Problem('upload_unknown');
  return upload;
}

/** Uses a photo up. It then belongs to `owner` if one is given, and else stays the user's. */
export async function claimUpload(
  ctx: Context,
  tx: Tx,
  claim: UploadClaim,
  owner?: DataKey,
): Promise<Upload> {
  const upload = await findUpload(tx, claim);
  const taken = await deleteUpload(tx, claim);
  if (taken.length === 0) throw new Problem('upload_unknown');
  if (owner) await ctx.files.transfer(tx, claim.fileRef, owner);
  return upload;
}

const selectUpload = prepared((db, claim: Slots<UploadClaim>) =>
  db
    .select({ fileRef: uploads.fileRef, sha256: files.sha256, createdAt: uploads.createdAt })
    .from(uploads)
    .innerJoin(files, eq(files.id, uploads.fileRef))
    .where(matching(claim)),
);

const deleteUpload = prepared((db, claim: Slots<UploadClaim>) =>
  db.delete(uploads).where(matching(claim)).returning({ fileRef: uploads.fileRef }),
);
