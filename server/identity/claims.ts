import { CLAIMS_PER_DAY, nextMidnight } from '@notary/core/identity/attempts';
import { Problem } from '@notary/core/problem';
import { DAY, HOUR, later } from '@notary/core/time';
import { and, eq, isNotNull, lt } from 'drizzle-orm';
import { countsToday } from '../accounts/count-attempts';
import { lockToken } from '../accounts/lock-token';
import type { Sweep } from '../platform/capability';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { identityChecks as checks } from './tables';

/**
 * Returns the token with which a new account's attempt must be stored in this transaction. Numbers
 * without an account are limited alike, so that the refusal does not tell which have one.
 */
export async function chargeClaim(ctx: Context, tx: Tx, idNumber: string): Promise<string> {
  const token = ctx.keys.token('claimed id', idNumber);
  await lockToken(tx, token);
  const now = ctx.clock.now();
  const used = await tx.$count(checks, and(eq(checks.claimToken, token), countsToday(now)));
  if (used >= CLAIMS_PER_DAY) {
    throw new Problem('ekyc_claims_used', { retryAt: nextMidnight(now).toISOString() });
  }
  return token;
}

/** A claim may name someone else, whose erasure would not reach it. */
export const forgetOldClaims: Sweep = {
  name: 'old-claims',
  everyMs: HOUR,
  async run({ db, clock }) {
    const old = and(isNotNull(checks.claimToken), lt(checks.createdAt, later(clock.now(), -DAY)));
    await db.update(checks).set({ claimToken: null }).where(old);
  },
};
