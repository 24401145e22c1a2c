import { isCertification } from '../cases/transactions';
import type { CaseType } from '../model';
import { addDays, vietnamDay, vietnamTime, type Day } from '../time';
import {
  CERTIFICATION_CUTOFF,
  FIXED_HOLIDAYS,
  LUNAR_HOLIDAYS,
  WEEKEND,
  WORKING_DAYS,
  type Holiday,
} from './figures';

/** The last day for a request that the office accepted at this instant. */
export function dueDate(
  type: CaseType,
  acceptedAt: Date,
  holidays: readonly Day[],
  complex = false,
): Day {
  const day = vietnamDay(acceptedAt);
  if (!isCertification(type)) {
    return addWorkingDays(day, WORKING_DAYS[complex ? 'complex' : 'ordinary'], holidays);
  }
  const inTime = isWorkingDay(day, holidays) && vietnamTime(acceptedAt) <= CERTIFICATION_CUTOFF;
  return inTime ? day : addWorkingDays(day, 1, holidays);
}

export function addWorkingDays(from: Day, count: number, holidays: readonly Day[]): Day {
  let day = from;
  for (let left = count; left > 0;) {
    day = addDays(day, 1);
    if (isWorkingDay(day, holidays)) left -= 1;
  }
  return day;
}

export function isWorkingDay(day: Day, holidays: readonly Day[]): boolean {
  return !WEEKEND.includes(new Date(`${day}T00:00:00Z`).getUTCDay()) && !holidays.includes(day);
}

/**
 * A year's holidays until an office edits them. The government fixes the exact days of Tết and the
 * second day of National Day each year, so those are the usual choice and no more.
 */
export function statutoryHolidays(year: number): Holiday[] {
  const holidays: Holiday[] = [
    ...Object.entries(FIXED_HOLIDAYS).map(([date, name]) => ({ day: `${year}-${date}`, name })),
    ...lunarHolidays(year),
    { day: `${year}-09-03`, name: FIXED_HOLIDAYS['09-02'] },
  ];
  // Labour Code, article 111(3): a holiday on a weekend is made up on the next working day.
  for (const { day, name } of holidays.filter(holiday => !isWorkingDay(holiday.day, []))) {
    const taken = holidays.map(holiday => holiday.day);
    holidays.push({ day: addWorkingDays(day, 1, taken), name: `Nghỉ bù ${name}` });
  }
  return holidays.sort((a, b) => a.day.localeCompare(b.day));
}

function lunarHolidays(year: number): Holiday[] {
  const dates = LUNAR_HOLIDAYS[year];
  if (!dates) return [];
  return [
    ...[-1, 0, 1, 2, 3].map(offset => ({ day: addDays(dates.tet, offset), name: 'Tết Âm lịch' })),
    { day: dates.hungKings, name: 'Giỗ Tổ Hùng Vương' },
  ];
}
