import type { PartyPhoto } from '@notary/core/contract/case-view';
import type { FileReply } from '@notary/core/contract/endpoint';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { and, eq } from 'drizzle-orm';
import { logPaperView } from '../offices/paper-views';
import type { Context } from '../platform/context';
import { found } from '../platform/database/database';
import { openPhoto } from '../platform/open-photo';
import { findParty, type PartRef } from './edit-parties';
import { accessCase } from './load-case';
import { logCaseView } from './log-view';
import { pages } from './tables';

const THUMBNAIL_WIDTH = 360;

export async function readPageImage(
  ctx: Context,
  actor: Actor,
  { id, partId }: PartRef,
  size: 'full' | 'thumbnail',
): Promise<FileReply> {
  const theCase = await accessCase(ctx, ctx.db, actor, id);
  const ofCase = and(eq(pages.caseId, id), eq(pages.id, partId));
  const page = found(await ctx.db.select().from(pages).where(ofCase));
  await logCaseView(ctx, ctx.db, actor, theCase, 'pages');
  const photo = await ctx.files.read(ctx.db, page.fileRef);
  const bytes =
    size === 'full' ? photo : await openPhoto(photo).resize(THUMBNAIL_WIDTH).jpeg().toBuffer();
  return { bytes, contentType: 'image/jpeg' };
}

/** Faces are sensitive data, and only a notary has to compare them. */
export async function readPartyPhoto(
  ctx: Context,
  actor: Actor,
  { id, partId, photo }: PartRef & { photo: PartyPhoto },
): Promise<FileReply> {
  const theCase = await accessCase(ctx, ctx.db, actor, id);
  if (!theCase.standings.includes('notary')) throw new Problem('role_forbidden');
  const { userId, cardRef, selfieRef } = findParty(theCase, partId);
  const fileRef = photo === 'card' ? cardRef : selfieRef;
  if (!fileRef) throw new Problem('not_found');
  await logPaperView(ctx, ctx.db, actor, { kind: 'identity', userIds: [userId], caseId: id });
  return { bytes: await ctx.files.read(ctx.db, fileRef), contentType: 'image/jpeg' };
}
