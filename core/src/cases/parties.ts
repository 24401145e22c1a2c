import { DAY } from '../time';

export const MAX_PARTIES = 20;

/** Each invitation is an SMS to a number that the sender chose. */
export const INVITATIONS_PER_DAY = { citizen: 30, staff: 200 };

/** Whether a population check that passed at `checkedAt` still verifies the person for a case. */
export function isRecentCheck(checkedAt: Date | null, now: Date): boolean {
  return checkedAt !== null && now.getTime() - checkedAt.getTime() < DAY;
}
