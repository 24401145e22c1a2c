import type { Subject } from '@notary/core/risk/subject';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { cases } from '../cases/tables';
import { encrypted } from '../platform/database/columns';

/** One row for each case, so that a search reads a match in one step. */
export const caseIndex = pgTable(
  'case_index',
  {
    caseId: uuid()
      .primaryKey()
      .references(() => cases.id, { onDelete: 'cascade' }),
    /** Keyed hashes of ID numbers, assets, whole names and keywords, under the office's own key. */
    terms: text().array().notNull(),
    subject: encrypted<Subject>()().notNull(),
    /** Changes whenever something that the risk rules read changes. */
    fingerprint: text().notNull(),
  },
  // Without a pending list, a look-up costs the same right after many writes.
  table => [index().using('gin', table.terms).with({ fastupdate: 'off' })],
);

/** Keyed hashes of assets and page images, which are matched across offices. */
export const caseMarks = pgTable(
  'case_marks',
  {
    token: text().notNull(),
    caseId: uuid()
      .notNull()
      .references(() => cases.id, { onDelete: 'cascade' }),
  },
  table => [primaryKey({ columns: [table.token, table.caseId] }), index().on(table.caseId)],
);
