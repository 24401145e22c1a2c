import type { AlertKind } from '@notary/core/contract/alerts';
import type { CaseStatus } from '@notary/core/model';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';

/** The inbox. An alert names a case and holds none of its content. */
export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    kind: text().$type<AlertKind>().notNull(),
    caseId: uuid().notNull(),
    status: text().$type<CaseStatus>(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  table => [
    index().on(table.userId, table.createdAt, table.id),
    index('alerts_unread')
      .on(table.userId)
      .where(sql`read_at is null`),
    index().on(table.caseId),
  ],
);
