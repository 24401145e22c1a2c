import { statutoryHolidays } from '@notary/core/law/deadline';
import type { Holiday } from '@notary/core/law/figures';
import type { Day } from '@notary/core/time';
import { and, eq, type SQL } from 'drizzle-orm';
import { only, type Db, type Tx } from '../platform/database/database';
import { holidayYears } from './tables';

const ofYear = (officeId: string, year: number): SQL | undefined =>
  and(eq(holidayYears.officeId, officeId), eq(holidayYears.year, year));

/** The days off that a period starting in `year` can meet: that year's and the next's. */
export async function loadHolidays(db: Db, officeId: string, year: number): Promise<Day[]> {
  const years = [await holidaysIn(db, officeId, year), await holidaysIn(db, officeId, year + 1)];
  return years.flatMap(({ holidays }) => holidays.map(holiday => holiday.day));
}

export async function holidaysIn(
  db: Db,
  officeId: string,
  year: number,
): Promise<{ holidays: Holiday[]; edited: boolean }> {
  const [row] = await db.select().from(holidayYears).where(ofYear(officeId, year));
  return { holidays: row?.holidays ?? statutoryHolidays(year), edited: row !== undefined };
}

/** Makes the day a holiday of this name or, without one, a working day. */
export async function changeHoliday(
  tx: Tx,
  officeId: string,
  day: Day,
  name: string | null,
): Promise<void> {
  const year = Number(day.slice(0, 4));
  await tx
    .insert(holidayYears)
    .values({ officeId, year, holidays: statutoryHolidays(year) })
    .onConflictDoNothing();
  const row = only(
    await tx.select().from(holidayYears).where(ofYear(officeId, year)).for('update'),
  );
  const holidays = row.holidays
    .filter(holiday => holiday.day !== day)
    .concat(name === null ? [] : { day, name })
    .sort((a, b) => a.day.localeCompare(b.day));
  await tx.update(holidayYears).set({ holidays }).where(ofYear(officeId, year));
}
