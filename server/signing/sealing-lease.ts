import { Problem } from '@notary/core/problem';
import { SECOND, later } from '@notary/core/time';
import { and, eq, isNull, lte, or, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/database';
import { sealingLeases as leases } from './tables';
import { waitTurn } from './wait-turn';

/** How long a server that died while sealing holds up its office. */
export const LEASE_LASTS = 60 * SECOND;

export interface SealingLease {
  officeId: string;
  token: number;
}

/**
 * Runs `work` as the only sealing in the office. The lease is a row and not an open transaction,
 * so a slow timestamp service holds no lock. `work` must commit through `endLease`.
 */
export async function withSealingLease<T>(
  ctx: Context,
  officeId: string,
  work: (lease: SealingLease) => Promise<T>,
): Promise<T> {
  const lease = await waitTurn(() => takeLease(ctx, officeId));
  try {
    return await work(lease);
  } catch (error) {
    await release(ctx.db, lease);
    throw error;
  }
}

/** The fence: it refuses if the lease ran out and another sealing has taken it since. */
export async function endLease(db: Db, lease: SealingLease): Promise<void> {
  if (!(await release(db, lease))) throw new Problem('signing_busy');
}

async function takeLease(ctx: Context, officeId: string): Promise<SealingLease | undefined> {
  const now = ctx.clock.now();
  const heldUntil = later(now, LEASE_LASTS);
  const [lease] = await ctx.db
    .insert(leases)
    .values({ officeId, token: 1, heldUntil })
    .onConflictDoUpdate({
      target: leases.officeId,
      set: { token: sql`${leases.token} + 1`, heldUntil },
      setWhere: or(isNull(leases.heldUntil), lte(leases.heldUntil, now)),
    })
    .returning();
  return lease;
}

async function release(db: Db, { officeId, token }: SealingLease): Promise<boolean> {
  const released = await db
    .update(leases)
    .set({ heldUntil: null })
    .where(and(eq(leases.officeId, officeId), eq(leases.token, token)))
    .returning({ token: leases.token });
  return released.length > 0;
}
