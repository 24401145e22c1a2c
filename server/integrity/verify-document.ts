import type { Receipt, VerificationReport } from '@notary/core/contract/integrity';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { verifyPdf } from '../pades/verify/verify-pdf';
import type { Context } from '../platform/context';
import { accessDocument } from '../signing/access-document';
import { checkingRoots } from '../signing/authority';
import type { Round } from '../signing/load-round';
import { readRound } from '../signing/read-document';
import { receiptOf } from './prove-entry';

/** The same check as `notary verify`, on the stored deed and with this platform's roots. */
export async function verifyStoredDeed(
  ctx: Context,
  actor: Actor,
  id: string,
): Promise<VerificationReport> {
  const round = await accessDocument(ctx, actor, id);
  await sealedReceipt(ctx, round);
  const [pdf, roots] = await Promise.all([
    readRound(ctx, ctx.db, round),
    checkingRoots(ctx, ctx.db),
  ]);
  return verifyPdf(pdf, { roots, now: ctx.clock.now() });
}

export async function readReceipt(ctx: Context, actor: Actor, id: string): Promise<Receipt> {
  return sealedReceipt(ctx, await accessDocument(ctx, actor, id));
}

/** The receipt of a final document, whose stored hash must be the one that was sealed. */
export async function sealedReceipt(
  ctx: Context,
  { document }: Pick<Round, 'document'>,
): Promise<Receipt> {
  const receipt = await receiptOf(ctx, ctx.db, document.id);
  if (!receipt && document.state !== 'final') throw new Problem('wrong_status');
  if (receipt?.entry.documentSha256 !== document.sha256) throw new Problem('integrity_failed');
  return receipt;
}
