import type { DocumentState } from '@notary/core/model';
import { integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { cases } from '../cases/tables';
import { instant } from '../platform/database/columns';

export const documents = pgTable(
  'documents',
  {
    id: uuid().primaryKey(),
    caseId: uuid()
      .notNull()
      .references(() => cases.id, { onDelete: 'cascade' }),
    version: integer().notNull(),
    state: text().$type<DocumentState>().notNull(),
    /** The frozen content. Each signature stores only the bytes that it adds. */
    fileRef: uuid().notNull(),
    contentSha256: text().notNull(),
    contentLength: integer().notNull(),
    /** Of the content with the signatures so far. */
    sha256: text().notNull(),
    pageCount: integer().notNull(),
    createdAt: instant().notNull(),
  },
  table => [unique().on(table.caseId, table.version)],
);
