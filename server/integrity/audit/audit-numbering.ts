import { vietnamYear } from '@notary/core/time';
import { and, count, eq, max, min, sql } from 'drizzle-orm';
import { entryId } from '../../drafting/record-in-book';
import { bookEntries } from '../../drafting/tables';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/database';
import { seals } from '../../signing/tables';
import { attempt } from './attempt';
import { inPages, type Faults } from './fault';

interface Office {
  id: string;
  unitCode: string;
}

interface Run {
  first: number | null;
  last: number | null;
  total: number;
}

/** Numbers are unique by constraint, so a run from 1 to its own length has no gap. */
const hasGap = ({ first, last, total }: Run): boolean => first !== 1 || last !== total;
const describeGap = ({ last, total }: Run): string => `has ${total} numbers, but runs to ${last}`;

export async function* auditRegistry(db: Db, office: Office): Faults {
  const { year, sequence } = seals;
  const runs = await db
    .select({ year, first: min(sequence), last: max(sequence), total: count() })
    .from(seals)
    .where(eq(seals.officeId, office.id))
    .groupBy(year);
  for (const run of runs.filter(hasGap)) {
    const subject = `the ${run.year} registry of ${office.unitCode}`;
    yield { check: 'numbering', subject, problem: describeGap(run) };
  }
}

export async function* auditBooks(ctx: Context, db: Db, office: Office): Faults {
  const { book, year, sequence } = bookEntries;
  const ofOffice = eq(bookEntries.officeId, office.id);
  const nameOf = (place: { book: string; year: number }): string =>
    `the ${place.year} ${place.book} book of ${office.unitCode}`;
  const runs = await db
    .select({ book, year, first: min(sequence), last: max(sequence), total: count() })
    .from(bookEntries)
    .where(ofOffice)
    .groupBy(book, year);
  for (const run of runs.filter(hasGap)) {
    yield { check: 'numbering', subject: nameOf(run), problem: describeGap(run) };
  }

  const key = await attempt(() => ctx.keys.open(db, office.id));
  const lines = inPages<typeof bookEntries.$inferSelect>((last, limit) =>
    db
      .select()
      .from(bookEntries)
      .where(
        and(
          ofOffice,
          last &&
            sql`(${book}, ${year}, ${sequence}) > (${last.book}, ${last.year}, ${last.sequence})`,
        ),
      )
      .orderBy(book, year, sequence)
      .limit(limit),
  );
  for await (const page of lines) {
    for (const line of page) {
      // A line's ciphertext is bound to its place, so one that was moved does not open.
      const details = await attempt(() =>
        key?.decrypt(bookEntries.details, entryId(line), line.details),
      );
      if (details && vietnamYear(line.at) === line.year) continue;
      const problem = `line ${line.sequence} was changed or moved`;
      yield { check: 'numbering', subject: nameOf(line), problem };
    }
  }
}
