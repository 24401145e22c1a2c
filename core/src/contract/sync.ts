import { z } from 'zod';
import { SyncStatus, Transaction } from '../model';
import { endpoint } from './endpoint';
import { ById, Done, Id, Instant, Paging, paged } from './shapes';

/** Why a job failed on this side. A rejected job holds the authority's own code. */
export const SyncFailure = z.enum(['unreachable', 'integrity_failed', 'internal']);
export type SyncFailure = z.infer<typeof SyncFailure>;

export const SyncJob = z.object({
  id: Id,
  caseId: Id,
  registryNumber: z.string().nullable(),
  transaction: Transaction.nullable(),
  status: SyncStatus,
  attempts: z.int(),
  lastError: z.string().nullable(),
  /** When a failed job is sent again by itself. Null once it waits for the manager. */
  nextTryAt: Instant.nullable(),
  canRetry: z.boolean(),
  updatedAt: Instant,
});
export type SyncJob = z.infer<typeof SyncJob>;

export const listSyncJobs = endpoint({
  method: 'GET',
  path: '/sync-jobs',
  summary: "List the office's jobs for the authority, newest first",
  access: 'manager',
  query: Paging.extend({ status: SyncStatus.optional() }),
  reply: paged(SyncJob),
});

export const retrySyncJob = endpoint({
  method: 'POST',
  path: '/sync-jobs/:id/retry',
  summary: 'Send a failed or rejected job again now',
  access: 'manager',
  params: ById,
  reply: Done,
});
