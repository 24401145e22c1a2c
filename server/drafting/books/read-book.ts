import type { BookLine } from '@notary/core/contract/books';
import { PAGE_SIZE, type Paged } from '@notary/core/contract/shapes';
import type { Book } from '@notary/core/law/books';
import { and, asc, desc, eq, gt, inArray, isNotNull, lt, type SQL } from 'drizzle-orm';
import { cases } from '../../cases/tables';
import type { Context } from '../../platform/context';
import { entryId } from '../record-in-book';
import { bookEntries } from '../tables';

export interface BookYear {
  officeId: string;
  book: Book;
  year: number;
}

const BATCH = 500;

/** A page of a book, newest line first. */
export async function readBook(
  ctx: Context,
  volume: BookYear,
  cursor?: string,
): Promise<Paged<BookLine>> {
  const before = cursor === undefined ? undefined : lt(bookEntries.sequence, Number(cursor));
  const items = await loadLines(ctx, volume, before, desc(bookEntries.sequence), PAGE_SIZE);
  // Lines are numbered from 1 without gaps.
  const last = items.at(-1)?.sequence ?? 1;
  return { items, nextCursor: last > 1 ? String(last) : null };
}

/** Every line of a book in order, read a batch at a time. */
export async function* allLines(ctx: Context, volume: BookYear): AsyncGenerator<BookLine> {
  for (let after = 0; ; after += BATCH) {
    const next = gt(bookEntries.sequence, after);
    const lines = await loadLines(ctx, volume, next, asc(bookEntries.sequence), BATCH);
    yield* lines;
    if (lines.length < BATCH) return;
  }
}

async function loadLines(
  ctx: Context,
  { officeId, book, year }: BookYear,
  range: SQL | undefined,
  order: SQL,
  limit: number,
): Promise<BookLine[]> {
  const key = await ctx.keys.open(ctx.db, officeId);
  const rows = await ctx.db
    .select()
    .from(bookEntries)
    .where(
      and(
        eq(bookEntries.officeId, officeId),
        eq(bookEntries.book, book),
        eq(bookEntries.year, year),
        range,
      ),
    )
    .orderBy(order)
    .limit(limit);
  const corrections =
    book === 'requests'
      ? []
      : await correctionsOf(
          ctx,
          rows.map(row => row.caseId),
        );
  return rows.map(row => {
    const { notes, ...details } = key.decrypt(bookEntries.details, entryId(row), row.details);
    const { sequence, caseId, at } = row;
    const later = corrections
      .filter(({ correctsCaseId }) => correctsCaseId === caseId)
      .map(({ bookNumber }) => `Đã được sửa đổi, bổ sung theo văn bản số ${bookNumber}`);
    return { ...details, sequence, caseId, at: at.toISOString(), notes: [...notes, ...later] };
  });
}

/** A line is never rewritten, so the note of a later correction is added as it is read. */
function correctionsOf(
  { db }: Context,
  caseIds: string[],
): Promise<{ correctsCaseId: string | null; bookNumber: string | null }[]> {
  return db
    .select({ correctsCaseId: cases.correctsCaseId, bookNumber: cases.bookNumber })
    .from(cases)
    .where(and(inArray(cases.correctsCaseId, caseIds), isNotNull(cases.bookNumber)));
}
