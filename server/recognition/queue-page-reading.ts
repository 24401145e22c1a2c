import { loadPages } from '../cases/load-facts';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { defineJob } from '../platform/jobs/job';
import { pageReadings } from './tables';

export const readPageJob = defineJob<{ fileRef: string }>('read-page');

/** Queues each page of a locked case that has not been queued before. */
export async function queuePageReading(ctx: Context, tx: Tx, caseId: string): Promise<void> {
  const pages = await loadPages(tx, caseId);
  if (pages.length === 0) return;
  const queued = await tx
    .insert(pageReadings)
    .values(pages.map(({ fileRef }) => ({ fileRef, caseId, state: 'waiting' as const })))
    .onConflictDoNothing()
    .returning({ fileRef: pageReadings.fileRef });
  for (const payload of queued) await ctx.jobs.enqueue(tx, readPageJob, payload);
}
