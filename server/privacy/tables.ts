import type { DeletionStatus } from '@notary/core/contract/privacy';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';

/** A row outlives the account, as the proof of its erasure. A withdrawn request is deleted. */
export const deletionRequests = pgTable(
  'deletion_requests',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    status: text().$type<DeletionStatus>().notNull(),
    receiptToken: text().notNull().unique('deletion_requests_receipt_unique'),
    announced: boolean().notNull().default(false),
    retainedUntil: date(),
    lastManager: boolean().notNull().default(false),
    sharedDeeds: integer().notNull().default(0),
    createdAt: instant().notNull(),
    dueAt: instant().notNull(),
    /** From then on it cannot be withdrawn, whatever another server's clock says. */
    startedAt: instant(),
    endedAt: instant(),
  },
  table => [
    index().on(table.userId, table.createdAt),
    uniqueIndex('deletion_requests_one_open')
      .on(table.userId)
      .where(sql`status = 'open'`),
  ],
);
