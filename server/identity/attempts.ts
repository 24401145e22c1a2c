import { randomUUID } from 'node:crypto';
import type { CheckOutcome } from '@notary/core/contract/identity';
import { nextMidnight } from '@notary/core/identity/attempts';
import { Problem } from '@notary/core/problem';
import { MINUTE, later } from '@notary/core/time';
import { and, eq, isNull, lt, ne } from 'drizzle-orm';
import { countAttempts, type Caller } from '../accounts/count-attempts';
import { lockAccount, lockCaller } from '../accounts/lock-caller';
import { users } from '../accounts/tables';
import type { Sweep } from '../platform/capability';
import type { Context } from '../platform/context';
import type { Db, Tx } from '../platform/database/database';
import type { PopulationQuery } from '../providers/population';
import { claimUpload } from '../uploads/claim-upload';
import { askPopulation } from './ask-population';
import { chargeClaim } from './claims';
import { requireFaceConsent } from './consents';
import { identityChecks as checks } from './tables';

/** Well past the provider's timeout. An attempt whose server died is free again after this. */
const RESERVED_FOR = 2 * MINUTE;
const SELFIE_FRESH_FOR = 15 * MINUTE;

export interface Attempt {
  id: string;
  userId: string;
  selfieRef: string;
  outcome: CheckOutcome;
}

/**
 * Reserves one of today's attempts, uses the selfie up and asks the population database. A
 * mismatch is charged here. The caller ends a match with `closeAttempt`, along with its effect.
 */
export async function makeAttempt(
  ctx: Context,
  caller: Caller,
  details: Omit<PopulationQuery, 'selfie'>,
  selfieRef: string,
): Promise<Attempt> {
  const { id, selfie, ownIdNumber } = await ctx.db.transaction(tx =>
    reserve(ctx, tx, caller, details.idNumber, selfieRef),
  );
  const answer = await askPopulation(ctx, details, selfie);
  const isOwner = answer.result === 'match' && details.idNumber === ownIdNumber;
  const isStranger = !caller.deviceKnown && answer.result !== 'unavailable' && !isOwner;
  const outcome: CheckOutcome = isStranger ? { result: 'mismatch', reason: 'not_owner' } : answer;
  const attempt = { id, userId: caller.id, selfieRef, outcome };
  if (outcome.result !== 'match') await ctx.db.transaction(tx => fail(ctx, tx, attempt));
  return attempt;
}

export async function closeAttempt(tx: Tx, { id, outcome }: Attempt): Promise<void> {
  const closed = { result: outcome.result, selfieRef: null, expiresAt: null };
  await tx.update(checks).set(closed).where(eq(checks.id, id));
}

export async function refuseIfNoAttemptLeft(ctx: Context, db: Db, caller: Caller): Promise<void> {
  const now = ctx.clock.now();
  const { left, unreserved } = await countAttempts(ctx, db, caller);
  if (left === 0) {
    throw new Problem('ekyc_attempts_used', { retryAt: nextMidnight(now).toISOString() });
  }
  if (unreserved === 0) {
    throw new Problem('ekyc_in_progress', { retryAt: later(now, RESERVED_FOR).toISOString() });
  }
}

async function reserve(
  ctx: Context,
  tx: Tx,
  caller: Caller,
  idNumber: string,
  selfieRef: string,
): Promise<{ id: string; selfie: Buffer; ownIdNumber?: string }> {
  const { person } = await lockCaller(ctx, tx, caller);
  await refuseIfNoAttemptLeft(ctx, tx, caller);
  await requireFaceConsent(ctx, tx, caller);
  const claimToken = person.identity ? null : await chargeClaim(ctx, tx, idNumber);
  const now = ctx.clock.now();
  const userId = caller.id;
  const upload = await claimUpload(ctx, tx, { userId, fileRef: selfieRef, purpose: 'selfie' });
  if (later(upload.createdAt, SELFIE_FRESH_FOR) < now) throw new Problem('selfie_too_old');

  const id = randomUUID();
  await tx.insert(checks).values({
    id,
    userId,
    unknownDeviceId: caller.deviceKnown ? null : caller.deviceId,
    claimToken,
    selfieRef,
    createdAt: now,
    expiresAt: later(now, RESERVED_FOR),
  });
  await setUnlessVerified(tx, userId, 'pending');
  const selfie = await ctx.files.read(tx, selfieRef);
  return { id, selfie, ownIdNumber: person.identity?.idNumber };
}

/** A face that did not match may be anyone's, so it is not kept. */
async function fail(ctx: Context, tx: Tx, attempt: Attempt): Promise<void> {
  await lockAccount(tx, attempt.userId);
  await closeAttempt(tx, attempt);
  await ctx.files.destroy(tx, [attempt.selfieRef]);
  if (attempt.outcome.result === 'mismatch') await setUnlessVerified(tx, attempt.userId, 'failed');
}

async function setUnlessVerified(
  tx: Tx,
  userId: string,
  ekycStatus: 'pending' | 'failed',
): Promise<void> {
  await tx
    .update(users)
    .set({ ekycStatus })
    .where(and(eq(users.id, userId), ne(users.ekycStatus, 'verified')));
}

export const sweepAbandonedAttempts: Sweep = {
  name: 'abandoned-attempts',
  everyMs: 10 * MINUTE,
  run: ({ db, clock, files }) =>
    db.transaction(async tx => {
      const expired = and(isNull(checks.result), lt(checks.expiresAt, clock.now()));
      const abandoned = await tx.delete(checks).where(expired).returning();
      await files.destroy(
        tx,
        abandoned.flatMap(({ selfieRef }) => selfieRef ?? []),
      );
    }),
};
