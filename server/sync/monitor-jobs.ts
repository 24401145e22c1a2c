import type { Paged } from '@notary/core/contract/shapes';
import type { SyncJob } from '@notary/core/contract/sync';
import type { SyncStatus } from '@notary/core/model';
import { Problem } from '@notary/core/problem';
import { and, eq } from 'drizzle-orm';
import { cases } from '../cases/tables';
import type { Context } from '../platform/context';
import { found, type Db, type Tx } from '../platform/database/database';
import { newestFirst, toPage } from '../platform/database/paging';
import { queueAgain } from './queue-sync';
import { syncJobs } from './tables';

const canRetry = (status: SyncStatus): boolean => status === 'failed' || status === 'rejected';

export async function listJobs(
  db: Db,
  officeId: string,
  { status, cursor }: { status?: SyncStatus; cursor?: string },
): Promise<Paged<SyncJob>> {
  const page = newestFirst(syncJobs.createdAt, syncJobs.id, cursor);
  const rows = await db
    .select({ job: syncJobs, registryNumber: cases.registryNumber, transaction: cases.transaction })
    .from(syncJobs)
    .innerJoin(cases, eq(cases.id, syncJobs.caseId))
    .where(and(eq(syncJobs.officeId, officeId), status && eq(syncJobs.status, status), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  const { items, nextCursor } = toPage(rows, ({ job }) => [job.createdAt, job.id]);
  return {
    nextCursor,
    items: items.map(({ job, ...deed }) => ({
      id: job.id,
      caseId: job.caseId,
      ...deed,
      status: job.status,
      attempts: job.attempts,
      lastError: job.lastError,
      nextTryAt: job.status === 'failed' && job.dueAt ? job.dueAt.toISOString() : null,
      canRetry: canRetry(job.status),
      updatedAt: job.updatedAt.toISOString(),
    })),
  };
}

export async function retryJob(ctx: Context, tx: Tx, officeId: string, id: string): Promise<void> {
  const own = and(eq(syncJobs.id, id), eq(syncJobs.officeId, officeId));
  const { status } = found(await tx.select().from(syncJobs).where(own).for('update'));
  if (!canRetry(status)) throw new Problem('sync_not_retryable');
  await queueAgain(ctx, tx, id);
}
