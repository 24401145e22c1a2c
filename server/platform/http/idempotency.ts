import { Problem } from '@notary/core/problem';
import { DAY, HOUR, later } from '@notary/core/time';
import { and, eq, lt, type SQL } from 'drizzle-orm';
import type { Sweep } from '../capability';
import type { Context } from '../context';
import { prepared, type Slots } from '../database/prepared';
import { idempotencyRecords as records } from '../tables';

/** Long enough for a phone that stays offline for weeks to send its queue again. */
const KEPT_FOR = 30 * DAY;

interface Attempt {
  userId: string;
  key: string;
  /** A digest of the request without its secrets. */
  request: string;
}

/** Runs a write once for each key. Its record commits with its effect, or not at all. */
export async function runOnce(
  ctx: Context,
  { userId, key, request }: Attempt,
  handle: (ctx: Context) => Promise<unknown>,
): Promise<unknown> {
  const keyToken = ctx.keys.token('idempotency', `${userId} ${key}`);
  const id = { userId, keyToken };

  const replay = async (): Promise<{ reply: unknown } | undefined> => {
    const [record] = await selectRecord(ctx.db, id);
    if (!record?.outcome) return undefined;
    const userKey = await ctx.keys.open(ctx.db, userId);
    const outcome = userKey.decrypt(records.outcome, keyToken, record.outcome);
    if (outcome.request !== request) throw new Problem('idempotency_key_reused');
    return outcome;
  };

  const commit: Context['commit'] = work =>
    ctx.commit(async tx => {
      // A twin of this request waits here until this transaction ends, and then fails.
      await insertRecord(tx, { ...id, createdAt: ctx.clock.now() });
      const userKey = await ctx.keys.open(tx, userId);
      const reply = await work(tx);
      const outcome = userKey.encrypt(records.outcome, keyToken, { request, reply });
      await setOutcome(tx, { ...id, outcome });
      return reply;
    });

  const earlier = await replay();
  if (earlier) return earlier.reply;
  let committed = false;
  try {
    return await handle({
      ...ctx,
      commit: work => commit(work).then(reply => ((committed = true), reply)),
    });
  } catch (error) {
    const twin = committed ? undefined : await replay();
    if (twin) return twin.reply;
    throw error;
  }
}

interface RecordId {
  userId: string;
  keyToken: string;
}

const thisRecord = ({ userId, keyToken }: Slots<RecordId>): SQL | undefined =>
  and(eq(records.userId, userId), eq(records.keyToken, keyToken));

const selectRecord = prepared((db, id: Slots<RecordId>) =>
  db.select().from(records).where(thisRecord(id)),
);

const insertRecord = prepared((db, record: Slots<RecordId & { createdAt: Date }>) =>
  db.insert(records).values(record),
);

const setOutcome = prepared((db, record: Slots<RecordId & { outcome: Buffer }>) =>
  db.update(records).set({ outcome: record.outcome }).where(thisRecord(record)),
);

export const forgetOldRequests: Sweep = {
  name: 'forget-old-requests',
  everyMs: HOUR,
  async run({ db, clock }) {
    await db.delete(records).where(lt(records.createdAt, later(clock.now(), -KEPT_FOR)));
  },
};
