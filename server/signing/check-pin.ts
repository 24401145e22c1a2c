import { Problem } from '@notary/core/problem';
import { MAX_PIN_TRIES, PIN_LOCK } from '@notary/core/signing/pin';
import { SECOND, later } from '@notary/core/time';
import { and, eq, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/database';
import { prepared, type Slots } from '../platform/database/prepared';
import { loadSigner, type LoadedSigner } from './load-signer';
import { signers } from './tables';
import { waitTurn } from './wait-turn';

/** How long a server that died while checking holds up the person's next try. */
const TURN_LASTS = 10 * SECOND;

interface Charge {
  pinTries: number;
  lockedUntil: Date | null;
  turnEnd: Date;
}

/**
 * Runs `open`, which gives null for a wrong PIN, and then `use`. The try is charged first, so
 * neither a crash nor a flood of requests gets a free guess. A person's tries take turns, so a right
 * PIN sent twice clears its own charge before the next is made.
 */
export async function checkPin<Opened, Result>(
  ctx: Context,
  userId: string,
  open: (signer: LoadedSigner) => Promise<Opened | null>,
  use: (opened: Opened, signer: LoadedSigner) => Promise<Result>,
): Promise<Result> {
  const { pinTries, lockedUntil, turnEnd } = await waitTurn(() => charge(ctx, userId));
  let opened: Opened | null = null;
  try {
    const signer = await loadSigner(ctx, ctx.db, userId);
    opened = await open(signer);
    if (opened !== null) return await use(opened, signer);
  } finally {
    await (opened === null ? endTurn : endTurnAndClear)(ctx.db, { userId, turnEnd });
  }
  if (lockedUntil) throw locked(lockedUntil);
  throw new Problem('pin_wrong', { values: { triesLeft: MAX_PIN_TRIES - pinTries } });
}

/** Undefined while another of the person's tries is being checked. */
async function charge(ctx: Context, userId: string): Promise<Charge | undefined> {
  const now = ctx.clock.now();
  const turnEnd = later(now, TURN_LASTS);
  const [charged] = await chargeTry(ctx.db, {
    userId,
    now,
    turnEnd,
    lockEnd: later(now, PIN_LOCK),
  });
  if (charged) return { ...charged, turnEnd };

  const [signer] = await ctx.db.select().from(signers).where(eq(signers.userId, userId));
  if (!signer) throw new Problem('pin_not_set');
  const { lockedUntil, checkingUntil } = signer;
  const checking = checkingUntil !== null && checkingUntil > now;
  if (!checking && lockedUntil && lockedUntil > now) throw locked(lockedUntil);
  return undefined;
}

interface PinTurn {
  userId: string;
  turnEnd: Date;
}

const chargeTry = prepared(
  (db, { userId, now, turnEnd, lockEnd }: Slots<PinTurn & { now: Date; lockEnd: Date }>) => {
    const over = (column: PgColumn): SQL | undefined => or(isNull(column), lte(column, now));
    const tries = sql`case when ${signers.lockedUntil} is null then ${signers.pinTries} + 1 else 1 end`;
    return db
      .update(signers)
      .set({
        pinTries: tries,
        lockedUntil: sql`case when ${tries} >= ${MAX_PIN_TRIES} then ${lockEnd}::timestamptz end`,
        checkingUntil: turnEnd,
      })
      .where(
        and(eq(signers.userId, userId), over(signers.lockedUntil), over(signers.checkingUntil)),
      )
      .returning({ pinTries: signers.pinTries, lockedUntil: signers.lockedUntil });
  },
);

const ending = (
  changes: Partial<LoadedSigner['row']>,
): ((db: Db, turn: PinTurn) => Promise<unknown>) =>
  prepared((db, { userId, turnEnd }: Slots<PinTurn>) =>
    db
      .update(signers)
      .set({ checkingUntil: null, ...changes })
      .where(and(eq(signers.userId, userId), eq(signers.checkingUntil, turnEnd))),
  );

const endTurn = ending({});
const endTurnAndClear = ending({ pinTries: 0, lockedUntil: null });

function locked(until: Date): Problem {
  return new Problem('pin_locked', { retryAt: until.toISOString() });
}
