import type { FileReply } from '@notary/core/contract/endpoint';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { logCaseView } from '../cases/log-view';
import { sealedHashOf } from '../integrity/sealed-hash';
import type { Context } from '../platform/context';
import { accessDocument } from '../signing/access-document';
import { readRound } from '../signing/read-document';

/** The file must match its stored hash and, once final, that hash must be the one that was sealed. */
export async function openDocument(ctx: Context, actor: Actor, id: string): Promise<FileReply> {
  const { theCase, ...round } = await accessDocument(ctx, actor, id);
  const { state, sha256, version } = round.document;
  const [bytes, sealedHash] = await Promise.all([
    readRound(ctx, ctx.db, round),
    sealedHashOf(ctx, ctx.db, id),
  ]);
  const sealed = state === 'final' || sealedHash !== null;
  if (sealed && sealedHash !== sha256) throw new Problem('integrity_failed');
  await logCaseView(ctx, ctx.db, actor, theCase, 'document');
  const name = (sealed && theCase.registryNumber) || `du-thao-${version}`;
  return { bytes, contentType: 'application/pdf', fileName: `${name}.pdf` };
}
