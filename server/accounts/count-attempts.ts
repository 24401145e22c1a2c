import { ATTEMPTS_PER_DAY, UNKNOWN_DEVICES_ATTEMPTS_PER_DAY } from '@notary/core/identity/attempts';
import type { Actor } from '@notary/core/policy';
import { startOfDay, vietnamDay } from '@notary/core/time';
import { and, eq, gt, gte, isNotNull, isNull, or, type SQL } from 'drizzle-orm';
import { identityChecks as checks } from '../identity/tables';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/database';

export type Caller = Pick<Actor, 'id' | 'deviceId' | 'deviceKnown'>;

export interface Attempts {
  /** Today's mismatches. */
  used: number;
  left: number;
  /** What is left if every check under way ends in a mismatch. */
  unreserved: number;
}

/** Today's mismatches, and the checks under way that may become one. */
export function countsToday(now: Date): SQL | undefined {
  return and(
    gte(checks.createdAt, startOfDay(vietnamDay(now))),
    or(eq(checks.result, 'mismatch'), and(isNull(checks.result), gt(checks.expiresAt, now))),
  );
}

/** An unknown device has a count of its own, so a stranger cannot use up the owner's attempts. */
export async function countAttempts(ctx: Context, db: Db, caller: Caller): Promise<Attempts> {
  const now = ctx.clock.now();
  const rows = await db
    .select({ deviceId: checks.unknownDeviceId, result: checks.result })
    .from(checks)
    .where(
      and(
        eq(checks.userId, caller.id),
        isNull(checks.notaryId),
        caller.deviceKnown ? isNull(checks.unknownDeviceId) : isNotNull(checks.unknownDeviceId),
        countsToday(now),
      ),
    );
  const own = (counted: typeof rows): number =>
    counted.filter(({ deviceId }) => deviceId === null || deviceId === caller.deviceId).length;
  const leftAfter = (counted: typeof rows): number =>
    Math.max(
      0,
      Math.min(ATTEMPTS_PER_DAY - own(counted), UNKNOWN_DEVICES_ATTEMPTS_PER_DAY - counted.length),
    );
  const mismatches = rows.filter(({ result }) => result === 'mismatch');
  return { used: own(mismatches), left: leftAfter(mismatches), unreserved: leftAfter(rows) };
}
