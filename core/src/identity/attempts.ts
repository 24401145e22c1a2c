import { addDays, startOfDay, vietnamDay } from '../time';

export const ATTEMPTS_PER_DAY = 3;

/** Anyone who holds the number can present new devices, so together they have a limit too. */
export const UNKNOWN_DEVICES_ATTEMPTS_PER_DAY = 3 * ATTEMPTS_PER_DAY;

/** For all new accounts together that claim one ID number, since a match takes its account over. */
export const CLAIMS_PER_DAY = 3 * ATTEMPTS_PER_DAY;

/** When daily limits start again: the next midnight in Vietnam. */
export function nextMidnight(now: Date): Date {
  return startOfDay(addDays(vietnamDay(now), 1));
}
