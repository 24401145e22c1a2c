import { MINUTE, type Day } from '../time';

export const PIN_LENGTH = 6;
export const MAX_PIN_TRIES = 3;
export const PIN_LOCK = 15 * MINUTE;

export type PinWeakness = 'pin_repeats' | 'pin_is_run' | 'pin_is_birth_date';

/** Six digits as typed on any keyboard, spaces and dashes aside, or null. */
export function parsePin(typed: string): string | null {
  const digits = typed.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}]/gu, '');
  return /^\d+$/.test(digits) && digits.length === PIN_LENGTH ? digits : null;
}

/** Why a new PIN would be among a thief's first three guesses, or null. */
export function pinWeakness(pin: string, dateOfBirth: Day | null): PinWeakness | null {
  if (repeats(pin)) return 'pin_repeats';
  if (isRun(pin)) return 'pin_is_run';
  return dateOfBirth && spellings(dateOfBirth).includes(pin) ? 'pin_is_birth_date' : null;
}

/** 111111, 121212, 123123, 112233 and 111222. */
function repeats(pin: string): boolean {
  return /^(\d{1,3})\1+$/.test(pin) || /^(?:(\d)\1+)+$/.test(pin);
}

/** Counting up or down, also through zero: 123456, 654321, 890123. */
function isRun(pin: string): boolean {
  return '012345678901234'.includes(pin) || '987654321098765'.includes(pin);
}

/** The six-digit ways of writing a date. */
function spellings(day: Day): string[] {
  const [yyyy, mm, dd] = [day.slice(0, 4), day.slice(5, 7), day.slice(8)];
  const yy = yyyy.slice(2);
  const unpadded = `${Number(dd)}${Number(mm)}${yyyy}`;
  return [dd + mm + yy, mm + dd + yy, yy + mm + dd, mm + yyyy, dd + yyyy, yyyy + mm, unpadded];
}
