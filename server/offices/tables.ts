import type { PaperKind } from '@notary/core/contract/offices';
import type { OfficeType, Role } from '@notary/core/model';
import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';

export const offices = pgTable('offices', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  unitCode: text().notNull().unique('offices_unit_code_unique'),
  type: text().$type<OfficeType>().notNull(),
  provinceCode: text().notNull(),
  address: text().notNull(),
});

/** Each look that staff took at a person's papers. */
export const paperViews = pgTable(
  'paper_views',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    viewerId: uuid().notNull(),
    viewerRole: text().$type<Role>().notNull(),
    officeId: uuid()
      .notNull()
      .references(() => offices.id),
    caseId: uuid(),
    kind: text().$type<PaperKind>().notNull(),
    at: instant().notNull(),
    /** The span of the clock that holds `at`. Repeated looks within one span are one entry. */
    span: integer().notNull(),
  },
  table => [
    unique('paper_views_once_per_span')
      .on(table.userId, table.viewerId, table.caseId, table.kind, table.span)
      .nullsNotDistinct(),
    index().on(table.userId, table.at, table.id),
  ],
);
