import type { SignatureReceipt } from '@notary/core/contract/signing';
import { Problem } from '@notary/core/problem';
import { and, eq } from 'drizzle-orm';
import { documents } from '../drafting/tables';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import type { StagedFile } from '../platform/files/files';
import type { Turn } from './open-turn';
import { signatures } from './tables';

export interface MadeSignature {
  /** The bytes added to the document. */
  file: StagedFile;
  /** Of the whole document with them. */
  sha256: string;
  certSerial: string;
  signedAt: Date;
}

/**
 * Attaches a signature to the document of a locked case. It throws `stale` unless the document is
 * still the open one that was signed. The notary's signature makes it final.
 */
export async function keepSignature(
  ctx: Context,
  tx: Tx,
  { document, signatures: round, theCase, own }: Turn,
  { file, sha256, certSerial, signedAt }: MadeSignature,
): Promise<SignatureReceipt> {
  const thisDocument = eq(documents.id, document.id);
  const extended = await tx
    .update(documents)
    .set({ sha256 })
    .where(and(thisDocument, eq(documents.state, 'frozen'), eq(documents.sha256, document.sha256)))
    .returning({ id: documents.id });
  if (extended.length === 0) throw new Problem('stale');

  const revision = round.filter(({ fileRef }) => fileRef).length + 1;
  await ctx.files.keep(tx, file, theCase.key);
  await tx
    .update(signatures)
    .set({ status: 'signed', certSerial, signedAt, fileRef: file.id, revision })
    .where(eq(signatures.id, own.id));
  if (own.role === 'notary') await tx.update(documents).set({ state: 'final' }).where(thisDocument);
  return { certSerial, signedAt: signedAt.toISOString() };
}

/**
 * Commits with a staged file, and drops the file if the commit is refused. After any other failure
 * the commit may have gone through, so the file stays: without a kept key nobody can read it.
 */
export async function commitWith<T>(
  ctx: Context,
  file: StagedFile,
  work: (tx: Tx) => Promise<T>,
): Promise<T> {
  try {
    return await ctx.commit(work);
  } catch (error) {
    if (error instanceof Problem) await ctx.files.blobs.delete(file.id);
    throw error;
  }
}
