import type { FastifyRateLimitStore, FastifyRateLimitStoreCtor } from '@fastify/rate-limit';
import { MINUTE, later } from '@notary/core/time';
import { lt, sql } from 'drizzle-orm';
import type { Sweep } from '../capability';
import type { Context } from '../context';
import { only } from '../database/database';
import { prepared, type Slots } from '../database/prepared';
import { callCounts } from '../tables';

export const DEFAULT_PER_MINUTE = 600;

/** On a route with the default limit, a server reports this many calls at a time. */
const BATCH = 20;

interface Tally {
  calls: number;
  unreported: number;
  endsAt: Date;
}

/**
 * Counts calls over all servers. A route with a tighter limit of its own waits for the exact count.
 * The others never wait, and a caller may overshoot their limit by a few batches.
 */
export function sharedCallCounts(ctx: Context): FastifyRateLimitStoreCtor {
  const tallies = new Map<string, Tally>();

  const tallyOf = (key: string, now: Date): Tally => {
    // A map keeps the order of insertion, so the oldest come first.
    for (const [oldKey, { endsAt }] of tallies) {
      if (endsAt > now) break;
      tallies.delete(oldKey);
    }
    const known = tallies.get(key);
    if (known && known.endsAt > now) return known;
    const tally = { calls: 0, unreported: 0, endsAt: later(now, MINUTE) };
    tallies.delete(key);
    tallies.set(key, tally);
    return tally;
  };

  const count = async (key: string, max: number): Promise<{ current: number; ttl: number }> => {
    const now = ctx.clock.now();
    const tally = tallyOf(key, now);
    let current = ++tally.calls;
    if (current <= max) {
      tally.unreported++;
      if (max < DEFAULT_PER_MINUTE) current = await report(ctx, key, tally);
      else if (tally.unreported >= BATCH) {
        report(ctx, key, tally).catch((err: unknown) => ctx.log.warn({ err }, 'calls not counted'));
      }
    }
    return { current, ttl: tally.endsAt.getTime() - now.getTime() };
  };

  return class implements FastifyRateLimitStore {
    incr(...[key, done, , max]: Parameters<FastifyRateLimitStore['incr']>): void {
      count(key, max).then(result => done(null, result), done);
    }

    child(): FastifyRateLimitStore {
      return this;
    }
  };
}

async function report({ db, keys, clock }: Context, key: string, tally: Tally): Promise<number> {
  const now = clock.now();
  const calls = tally.unreported;
  tally.unreported = 0;
  const keyToken = keys.token('caller', key);
  const shared = only(await addCalls(db, { keyToken, calls, endsAt: later(now, MINUTE), now }));
  tally.calls = Math.max(tally.calls, shared.calls);
  tally.endsAt = shared.endsAt;
  return shared.calls;
}

type Calls = typeof callCounts.$inferSelect & { now: Date };

const addCalls = prepared((db, { now, ...row }: Slots<Calls>) => {
  const isOver = sql`${callCounts.endsAt} <= ${now}`;
  return db
    .insert(callCounts)
    .values(row)
    .onConflictDoUpdate({
      target: callCounts.keyToken,
      set: {
        calls: sql`excluded.calls + case when ${isOver} then 0 else ${callCounts.calls} end`,
        endsAt: sql`case when ${isOver} then excluded.ends_at else ${callCounts.endsAt} end`,
      },
    })
    .returning();
});

export const forgetCallCounts: Sweep = {
  name: 'forget-call-counts',
  everyMs: MINUTE,
  async run({ db, clock }) {
    await db.delete(callCounts).where(lt(callCounts.endsAt, clock.now()));
  },
};
