import { randomUUID } from 'node:crypto';
import type { CheckOutcome } from '@notary/core/contract/identity';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { eq } from 'drizzle-orm';
import { readPerson } from '../accounts/people';
import { users } from '../accounts/tables';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { askPopulation } from './ask-population';
import { identityChecks } from './tables';

/**
 * Checks the details of a verified person whose face this notary has compared with their card.
 * It costs the person no attempt. A match sets `checkedAt`. Call it outside any transaction.
 */
export async function checkAtCounter(
  ctx: Context,
  notary: Actor,
  userId: string,
): Promise<CheckOutcome> {
  if (notary.id === userId) throw new Problem('counter_own_identity');
  const { identity } = await readPerson(ctx, ctx.db, userId);
  if (!identity) throw new Problem('identity_unverified');
  const outcome = await askPopulation(ctx, identity, null);
  await ctx.db.transaction(async tx => {
    await recordCounterCheck(ctx, tx, notary, userId, outcome);
    if (outcome.result !== 'match') return;
    await tx.update(users).set({ checkedAt: ctx.clock.now() }).where(eq(users.id, userId));
  });
  return outcome;
}

export async function recordCounterCheck(
  ctx: Context,
  tx: Tx,
  notary: Actor,
  userId: string,
  { result }: CheckOutcome,
): Promise<void> {
  await tx
    .insert(identityChecks)
    .values({ id: randomUUID(), userId, notaryId: notary.id, result, createdAt: ctx.clock.now() });
}
