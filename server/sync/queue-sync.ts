import { randomUUID } from 'node:crypto';
import { MINUTE, later } from '@notary/core/time';
import { eq, lte, type SQL } from 'drizzle-orm';
import type { LoadedCase } from '../cases/load-case';
import type { Sweep } from '../platform/capability';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { defineJob } from '../platform/jobs/job';
import { syncJobs } from './tables';

export const sendDeedJob = defineJob<{ id: string }>('send-deed');

/** A job that stays queued or sending for this long has lost its server. */
export const STUCK_AFTER = 5 * MINUTE;

/** Called in the transaction that seals the case. */
export async function queueSync(ctx: Context, tx: Tx, theCase: LoadedCase): Promise<void> {
  const id = randomUUID();
  const now = ctx.clock.now();
  await tx.insert(syncJobs).values({
    id,
    caseId: theCase.id,
    officeId: theCase.officeId,
    status: 'queued',
    dueAt: later(now, STUCK_AFTER),
    createdAt: now,
    updatedAt: now,
  });
  await ctx.jobs.enqueue(tx, sendDeedJob, { id });
}

/** A retry by hand starts the pauses over, so that it never uses up the automatic ones. */
export async function queueAgain(ctx: Context, tx: Tx, id: string): Promise<void> {
  await requeue(ctx, tx, eq(syncJobs.id, id), { failures: 0 });
}

export const queueDueSyncs: Sweep = {
  name: 'queue-due-syncs',
  everyMs: 5000,
  run: ctx => ctx.db.transaction(tx => requeue(ctx, tx, lte(syncJobs.dueAt, ctx.clock.now()))),
};

async function requeue(
  ctx: Context,
  tx: Tx,
  which: SQL,
  changes: { failures?: number } = {},
): Promise<void> {
  const now = ctx.clock.now();
  const queued = await tx
    .update(syncJobs)
    .set({ ...changes, status: 'queued', dueAt: later(now, STUCK_AFTER), updatedAt: now })
    .where(which)
    .returning({ id: syncJobs.id });
  for (const payload of queued) await ctx.jobs.enqueue(tx, sendDeedJob, payload);
}
