export interface Clock {
  now(): Date;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Asia/Ho_Chi_Minh has kept UTC+7, without summer time, since 1975. */
const VIETNAM_OFFSET = 7 * HOUR;

/** A calendar day as `YYYY-MM-DD`. */
export type Day = string;

export function later(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}

const wallClock = (instant: Date): string => later(instant, VIETNAM_OFFSET).toISOString();

export function vietnamDay(instant: Date): Day {
  return wallClock(instant).slice(0, 10);
}

export function vietnamYear(instant: Date): number {
  return Number(wallClock(instant).slice(0, 4));
}

/** The time of day as `HH:mm:ss`. */
export function vietnamTime(instant: Date): string {
  return wallClock(instant).slice(11, 19);
}

export function startOfDay(day: Day): Date {
  return new Date(`${day}T00:00:00+07:00`);
}

export function addDays(day: Day, days: number): Day {
  return vietnamDay(later(startOfDay(day), days * DAY));
}

/** `dd/mm/yyyy`, as Vietnamese papers print it. */
export function formatDay(day: Day): string {
  return day.split('-').reverse().join('/');
}

/** `HH:mm dd/mm/yyyy`, in Vietnam time. */
export function formatInstant(instant: Date): string {
  return `${vietnamTime(instant).slice(0, 5)} ${formatDay(vietnamDay(instant))}`;
}
