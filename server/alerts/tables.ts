import type { CaseStatus } from '@notary/core/model';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';

export type AlertKind = 'invited' | 'status_changed' | 'turn_to_sign';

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
  table => [index().on(table.userId, table.createdAt, table.id)],
);
