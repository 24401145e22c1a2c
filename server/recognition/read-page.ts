import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { prepared, type Slots } from '../platform/database/prepared';
import { pageReadings } from './tables';

const underWay = new Map<string, Promise<void>>();

/** Reads a queued page unless it has been read. A job and a request share one reading. */
export function readPage(ctx: Context, fileRef: string): Promise<void> {
  const reading =
    underWay.get(fileRef) ?? readAndStore(ctx, fileRef).finally(() => underWay.delete(fileRef));
  underWay.set(fileRef, reading);
  return reading;
}

async function readAndStore(ctx: Context, fileRef: string): Promise<void> {
  const { db } = ctx;
  const [page] = await selectUnread(db, { fileRef });
  if (!page) return;
  try {
    const read = await ctx.recognizer.readPage(await ctx.files.read(db, fileRef));
    const key = await ctx.keys.open(db, page.caseId);
    const reading = key.encrypt(pageReadings.reading, fileRef, read);
    await storeReading(db, { fileRef, reading });
  } catch (err) {
    ctx.log.warn({ err, fileRef }, 'page could not be read');
    await db.update(pageReadings).set({ state: 'failed' }).where(unread(fileRef));
  }
}

const unread = (fileRef: string | SQL): SQL | undefined =>
  and(eq(pageReadings.fileRef, fileRef), ne(pageReadings.state, 'read'));

const selectUnread = prepared((db, { fileRef }: Slots<{ fileRef: string }>) =>
  db.select({ caseId: pageReadings.caseId }).from(pageReadings).where(unread(fileRef)),
);

const storeReading = prepared(
  (db, { fileRef, reading }: Slots<{ fileRef: string; reading: Buffer }>) =>
    db.update(pageReadings).set({ state: 'read', reading }).where(unread(fileRef)),
);
