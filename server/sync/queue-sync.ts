import { randomUUID } from 'node:crypto';
import type { LoadedCase } from '../cases/load-case';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { defineJob } from '../platform/jobs/job';
import { syncJobs } from './tables';

export const sendDeedJob = defineJob<{ id: string }>('send-deed');

/** Called in the transaction that seals the case. */
export async function queueSync(ctx: Context, tx: Tx, theCase: LoadedCase): Promise<void> {
  const id = randomUUID();
  const now = ctx.clock.now();
  await tx.insert(syncJobs).values({
    id,
    caseId: theCase.id,
    officeId: theCase.officeId,
    status: 'queued',
    dueAt: now,
    createdAt: now,
    updatedAt: now,
  });
  await ctx.jobs.enqueue(tx, sendDeedJob, { id });
}
