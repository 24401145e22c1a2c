import type { Region } from '@notary/core/contract/case-view';
import type { FileReply } from '@notary/core/contract/endpoint';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { and, eq } from 'drizzle-orm';
import { accessCaseAsStaff } from '../cases/load-case';
import { logCaseView } from '../cases/log-view';
import { extractedFields, pages } from '../cases/tables';
import type { Context } from '../platform/context';
import { found } from '../platform/database/database';
import { openPhoto } from '../platform/open-photo';
import { pageReadings } from './tables';

const STRIP_WIDTH = 900;

/** The part of its page that a field was read from, set upright. */
export async function cutStrip(
  ctx: Context,
  actor: Actor,
  caseId: string,
  fieldId: string,
): Promise<FileReply> {
  const { db } = ctx;
  const theCase = await accessCaseAsStaff(ctx, db, actor, caseId);
  const { region, fileRef, reading } = found(
    await db
      .select({
        region: extractedFields.region,
        fileRef: pages.fileRef,
        reading: pageReadings.reading,
      })
      .from(extractedFields)
      .innerJoin(pages, eq(pages.id, extractedFields.pageId))
      .innerJoin(pageReadings, eq(pageReadings.fileRef, pages.fileRef))
      .where(and(eq(extractedFields.caseId, caseId), eq(extractedFields.id, fieldId))),
  );
  if (!region || !reading) throw new Problem('not_found');
  await logCaseView(ctx, db, actor, theCase, 'pages');

  const page = openPhoto(await ctx.files.read(db, fileRef));
  const bytes = await page
    .extract(withMargin(region, await page.metadata()))
    .resize(STRIP_WIDTH, STRIP_WIDTH, { fit: 'inside', withoutEnlargement: true })
    .rotate(theCase.key.decrypt(pageReadings.reading, fileRef, reading).turn)
    .jpeg()
    .toBuffer();
  return { bytes, contentType: 'image/jpeg' };
}

/** In pixels, with room for the accents above and below the line. */
function withMargin(region: Region, page: { width: number; height: number }): Region {
  const margin = 0.012 * Math.max(page.width, page.height);
  const span = (start: number, length: number, size: number): [number, number] => {
    const from = Math.min(size - 1, Math.max(0, Math.round(start * size - margin)));
    const to = Math.min(size, Math.round((start + length) * size + margin));
    return [from, Math.max(1, to - from)];
  };
  const [left, width] = span(region.left, region.width, page.width);
  const [top, height] = span(region.top, region.height, page.height);
  return { left, top, width, height };
}
