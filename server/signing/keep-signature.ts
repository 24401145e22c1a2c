import type { SignatureReceipt } from '@notary/core/contract/signing';
import { Problem } from '@notary/core/problem';
import { and, eq } from 'drizzle-orm';
import { documents } from '../drafting/tables';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { prepared, type Slots } from '../platform/database/prepared';
import type { StagedFile } from '../platform/files/files';
import type { SignatureRow } from './load-round';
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
  const extended = await extend(tx, { id: document.id, from: document.sha256, to: sha256 });
  if (extended.length === 0) throw new Problem('stale');

  const revision = round.filter(({ fileRef }) => fileRef).length + 1;
  await ctx.files.keep(tx, file, theCase.key);
  await markSigned(tx, { id: own.id, certSerial, signedAt, fileRef: file.id, revision });
  if (own.role === 'notary') {
    await tx.update(documents).set({ state: 'final' }).where(eq(documents.id, document.id));
  }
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

const extend = prepared((db, { id, from, to }: Slots<{ id: string; from: string; to: string }>) =>
  db
    .update(documents)
    .set({ sha256: to })
    .where(and(eq(documents.id, id), eq(documents.state, 'frozen'), eq(documents.sha256, from)))
    .returning({ id: documents.id }),
);

type Signed = Pick<SignatureRow, 'id' | 'certSerial' | 'signedAt' | 'fileRef' | 'revision'>;

const markSigned = prepared((db, { id, ...signed }: Slots<Signed>) =>
  db
    .update(signatures)
    .set({ status: 'signed', ...signed })
    .where(eq(signatures.id, id)),
);
