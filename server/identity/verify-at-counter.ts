import {
  COUNTER_CODE_LENGTH,
  type CardValues,
  type CheckOutcome,
  type ClaimedDetails,
} from '@notary/core/contract/identity';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { HOUR, MINUTE, later } from '@notary/core/time';
import { and, eq, gt, lt, type SQL } from 'drizzle-orm';
import { idToken } from '../accounts/people';
import { randomCode } from '../accounts/random-code';
import { devices, users } from '../accounts/tables';
import type { Sweep } from '../platform/capability';
import type { Context } from '../platform/context';
import { only } from '../platform/database/database';
import { acceptIdentity } from './accept-identity';
import { askPopulation } from './ask-population';
import { recordCounterCheck } from './check-at-counter';
import { claimedIdentity } from './claimed-identity';
import { cardScans, counterCodes } from './tables';

/** Short, since it is meant to be read from the person's own phone, at the counter. */
const CODE_LASTS = 30 * MINUTE;

const tokenOf = (ctx: Context, code: string): string => ctx.keys.token('counter code', code);

/** Replaces any code that this device had. */
export async function requestCounterCheck(
  ctx: Context,
  { deviceId }: Actor,
): Promise<{ code: string; expiresAt: string }> {
  const code = randomCode(COUNTER_CODE_LENGTH);
  const row = { codeToken: tokenOf(ctx, code), expiresAt: later(ctx.clock.now(), CODE_LASTS) };
  await ctx.db
    .insert(counterCodes)
    .values({ deviceId, ...row })
    .onConflictDoUpdate({ target: counterCodes.deviceId, set: row });
  return { code, expiresAt: row.expiresAt.toISOString() };
}

/** Human review of eKYC: the notary's eyes replace the selfie, and the details are still checked. */
export async function verifyAtCounter(
  ctx: Context,
  notary: Actor,
  {
    code,
    ...details
  }: ClaimedDetails & Pick<CardValues, 'issuedOn' | 'expiresOn'> & { code: string },
): Promise<CheckOutcome> {
  const identity = claimedIdentity(ctx, details, details);
  const liveCode = and(
    eq(counterCodes.codeToken, tokenOf(ctx, code)),
    gt(counterCodes.expiresAt, ctx.clock.now()),
  );
  const visitor = await findVisitor(ctx, liveCode);
  await refuseWrongPerson(ctx, notary, visitor, idToken(ctx, identity.idNumber));

  const outcome = await askPopulation(ctx, identity, null);
  return ctx.commit(async tx => {
    let userId = visitor.id;
    if (outcome.result === 'match') {
      userId = (await acceptIdentity(ctx, tx, visitor, identity)).id;
      const used = await tx.delete(counterCodes).where(liveCode).returning();
      if (used.length === 0) throw new Problem('counter_code_unknown');
      await tx.delete(cardScans).where(eq(cardScans.deviceId, visitor.deviceId));
    }
    await recordCounterCheck(ctx, tx, notary, userId, outcome);
    return outcome;
  });
}

export const sweepCounterCodes: Sweep = {
  name: 'old-counter-codes',
  everyMs: HOUR,
  async run({ db, clock }) {
    await db.delete(counterCodes).where(lt(counterCodes.expiresAt, clock.now()));
  },
};

interface Visitor {
  id: string;
  deviceId: string;
  idToken: string | null;
}

async function findVisitor(ctx: Context, liveCode: SQL | undefined): Promise<Visitor> {
  const [visitor] = await ctx.db
    .select({ id: users.id, deviceId: devices.id, idToken: users.idToken })
    .from(counterCodes)
    .innerJoin(devices, eq(devices.id, counterCodes.deviceId))
    .innerJoin(users, eq(users.id, devices.userId))
    .where(liveCode);
  if (!visitor) throw new Problem('counter_code_unknown');
  return visitor;
}

async function refuseWrongPerson(
  ctx: Context,
  notary: Actor,
  visitor: Visitor,
  cardToken: string,
): Promise<void> {
  const own = only(
    await ctx.db.select({ idToken: users.idToken }).from(users).where(eq(users.id, notary.id)),
  );
  if (own.idToken === cardToken) throw new Problem('counter_own_identity');
  if (visitor.idToken && visitor.idToken !== cardToken) throw new Problem('identity_differs');
}
