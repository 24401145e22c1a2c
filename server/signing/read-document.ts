import { Problem } from '@notary/core/problem';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/database';
import { sha256 } from '../platform/sha256';
import type { Round } from './load-round';

/**
 * The PDF so far: the frozen content, then what each signature added. Checks no access, and throws
 * `integrity_failed`.
 */
export async function readRound(ctx: Context, db: Db, round: Round): Promise<Buffer> {
  const additions = round.signatures
    .flatMap(({ fileRef, revision }) => (fileRef && revision ? { fileRef, revision } : []))
    .sort((a, b) => a.revision - b.revision);
  const pieces: Buffer[] = [];
  for (const { fileRef } of [round.document, ...additions]) {
    pieces.push(await ctx.files.read(db, fileRef));
  }
  const pdf = Buffer.concat(pieces);
  if (sha256(pdf) !== round.document.sha256) throw new Problem('integrity_failed');
  return pdf;
}
