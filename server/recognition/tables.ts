import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { cases } from '../cases/tables';
import { encrypted } from '../platform/database/columns';
import { files } from '../platform/tables';
import type { PageReading } from './recognizer';

/** What the recognizer made of a page's photo. It goes when the photo does. */
export const pageReadings = pgTable(
  'page_readings',
  {
    fileRef: uuid()
      .primaryKey()
      .references(() => files.id, { onDelete: 'cascade' }),
    caseId: uuid()
      .notNull()
      .references(() => cases.id, { onDelete: 'cascade' }),
    state: text().$type<'waiting' | 'read' | 'failed'>().notNull(),
    reading: encrypted<PageReading>()(),
  },
  table => [index().on(table.caseId)],
);
