import type { SyncStatus } from '@notary/core/model';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { cases } from '../cases/tables';
import { instant } from '../platform/database/columns';

export const syncJobs = pgTable(
  'sync_jobs',
  {
    id: uuid().primaryKey(),
    caseId: uuid()
      .notNull()
      .unique('sync_jobs_case_unique')
      .references(() => cases.id),
    officeId: uuid().notNull(),
    status: text().$type<SyncStatus>().notNull(),
    attempts: integer().notNull().default(0),
    /** Failures since the job was queued or last retried by hand. They pick the next pause. */
    failures: integer().notNull().default(0),
    lastError: text(),
    /** When the sweep next queues the job. Null when it has ended or waits for the manager. */
    dueAt: instant(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  table => [index().on(table.officeId, table.createdAt, table.id), index().on(table.dueAt)],
);
