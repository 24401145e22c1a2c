import { Problem } from '@notary/core/problem';
import { DAY, HOUR, later } from '@notary/core/time';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Sweep } from '../capability';
import type { Context } from '../context';
import { found } from '../database/database';
import { prepared, rowsOf, type Slots } from '../database/prepared';
import { type DataKey } from '../keys/data-key';
import { dataKeys, idempotencyRecords as records } from '../tables';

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

  const recall = async (): Promise<{ userKey: DataKey; earlier?: { reply: unknown } }> => {
    const { wrapped, outcome } = found(await selectRecord(ctx.db, id));
    const userKey = ctx.keys.unwrap(wrapped);
    if (!outcome) return { userKey };
    const earlier = userKey.decrypt(records.outcome, keyToken, outcome);
    if (earlier.request !== request) throw new Problem('idempotency_key_reused');
    return { userKey, earlier };
  };

  const { userKey, earlier } = await recall();
  if (earlier) return earlier.reply;

  const commit: Context['commit'] = work =>
    ctx.commit(async tx => {
      const reply = await work(tx);
      const outcome = userKey.encrypt(records.outcome, keyToken, { request, reply });
      // A twin of this request waits here until this transaction ends, and is then rolled back.
      await insertRecord(tx, { ...id, outcome, createdAt: ctx.clock.now() });
      return reply;
    });

  let committed = false;
  try {
    return await handle({
      ...ctx,
      commit: work => commit(work).then(reply => ((committed = true), reply)),
    });
  } catch (error) {
    const twin = committed ? undefined : (await recall()).earlier;
    if (twin) return twin.reply;
    throw error;
  }
}

interface RecordId {
  userId: string;
  keyToken: string;
}

const selectRecord = prepared((db, { userId, keyToken }: Slots<RecordId>) =>
  db
    .select({ wrapped: dataKeys, outcome: records.outcome })
    .from(dataKeys)
    .leftJoin(records, and(eq(records.userId, userId), eq(records.keyToken, keyToken)))
    .where(eq(dataKeys.ownerId, userId)),
);

/** Nothing is recorded for someone who has just been erased. */
const insertRecord = prepared((db, record: Slots<typeof records.$inferSelect>) =>
  db
    .insert(records)
    .select(
      sql`${rowsOf(records, record, {})} from ${dataKeys} where ${eq(dataKeys.ownerId, record.userId)}`,
    ),
);

export const forgetOldRequests: Sweep = {
  name: 'forget-old-requests',
  everyMs: HOUR,
  async run({ db, clock }) {
    await db.delete(records).where(lt(records.createdAt, later(clock.now(), -KEPT_FOR)));
  },
};
