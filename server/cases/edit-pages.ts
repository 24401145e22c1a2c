import { randomUUID } from 'node:crypto';
import type { Done } from '@notary/core/contract/shapes';
import { MAX_PAGES } from '@notary/core/photos';
import { Problem } from '@notary/core/problem';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { found, type Tx } from '../platform/database/database';
import { prepared, type Slots } from '../platform/database/prepared';
import { claimUpload } from '../uploads/claim-upload';
import type { LoadedCase } from './load-case';
import { loadPages } from './load-facts';
import { extractedFields, pages } from './tables';

// Each of these takes a locked case, which is what keeps the count and the order right.

export interface Photo {
  userId: string;
  fileRef: string;
}

export async function appendPage(
  ctx: Context,
  tx: Tx,
  theCase: LoadedCase,
  photo: Photo,
): Promise<{ id: string }> {
  const count = (await loadPages(tx, theCase.id)).length;
  if (count >= MAX_PAGES) throw new Problem('too_many_pages');
  return insertPage(ctx, tx, theCase, photo, count + 1);
}

export async function replacePage(
  ctx: Context,
  tx: Tx,
  theCase: LoadedCase,
  pageId: string,
  photo: Photo,
): Promise<{ id: string }> {
  return insertPage(ctx, tx, theCase, photo, await deletePage(ctx, tx, theCase, pageId));
}

export async function dropPage(
  ctx: Context,
  tx: Tx,
  theCase: LoadedCase,
  pageId: string,
): Promise<Done> {
  const order = await deletePage(ctx, tx, theCase, pageId);
  await tx
    .update(pages)
    .set({ order: sql`${pages.order} - 1` })
    .where(and(eq(pages.caseId, theCase.id), gt(pages.order, order)));
  return {};
}

/** A list that is not exactly the case's pages was made before someone else changed them. */
export async function orderPages(tx: Tx, theCase: LoadedCase, pageIds: string[]): Promise<Done> {
  const current = await loadPages(tx, theCase.id);
  if (pageIds.length !== current.length || current.some(({ id }) => !pageIds.includes(id))) {
    throw new Problem('stale');
  }
  for (const page of current) {
    const order = pageIds.indexOf(page.id) + 1;
    if (order !== page.order) await tx.update(pages).set({ order }).where(eq(pages.id, page.id));
  }
  return {};
}

async function insertPage(
  ctx: Context,
  tx: Tx,
  theCase: LoadedCase,
  photo: Photo,
  order: number,
): Promise<{ id: string }> {
  const claim = { ...photo, purpose: 'page' } as const;
  const { fileRef, sha256 } = await claimUpload(ctx, tx, claim, theCase.key);
  const id = randomUUID();
  await insertRow(tx, { id, caseId: theCase.id, order, fileRef, sha256 });
  return { id };
}

/**
 * Returns the place that the page had. What was only read from it goes too. A person's edits of
 * those readings stay, but unconfirmed: the next photo may be of another paper.
 */
async function deletePage(
  ctx: Context,
  tx: Tx,
  theCase: LoadedCase,
  pageId: string,
): Promise<number> {
  const page = found((await loadPages(tx, theCase.id)).filter(({ id }) => id === pageId));
  const fromPage = eq(extractedFields.pageId, pageId);
  await tx.delete(extractedFields).where(and(fromPage, isNull(extractedFields.editedBy)));
  const unconfirmed = { pageId: null, region: null, editedBy: null, confidence: 0 };
  await tx.update(extractedFields).set(unconfirmed).where(fromPage);
  await tx.delete(pages).where(eq(pages.id, pageId));
  await ctx.files.destroy(tx, [page.fileRef]);
  return page.order;
}

const insertRow = prepared((db, page: Slots<typeof pages.$inferSelect>) =>
  db.insert(pages).values(page),
);
