import type { BookLine } from '@notary/core/contract/books';
import type { OffSite } from '@notary/core/contract/drafting';
import type { Book } from '@notary/core/law/books';
import type { Holiday } from '@notary/core/law/figures';
import type { DocumentState } from '@notary/core/model';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { cases } from '../cases/tables';
import { offices } from '../offices/tables';
import type { SlotLayout } from '../pades/layout';
import { encrypted, instant } from '../platform/database/columns';

/** What forwarding settled, as the testimony prints it. */
export interface Arrangement {
  notaryId: string;
  notaryName: string;
  /** Null when signing is at the office. */
  offSite: OffSite | null;
  checkCode: string;
}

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
    /** The case's nth party, counting from 1 in order of position, signs in `partySlot(n)`. */
    layout: jsonb().$type<SlotLayout>().notNull(),
    /** The keyed hash of the check code. Null for a draft, like the next column. */
    checkToken: text().unique('documents_check_token_unique'),
    /** Under the case's data key. */
    arrangement: encrypted<Arrangement>()(),
    createdAt: instant().notNull(),
  },
  table => [unique().on(table.caseId, table.version)],
);

/** What a case's due date is counted from, so that it can be counted again. */
export const deadlines = pgTable('deadlines', {
  caseId: uuid()
    .primaryKey()
    .references(() => cases.id, { onDelete: 'cascade' }),
  startedAt: instant().notNull(),
  complex: boolean().notNull().default(false),
});

/** A year without a row has the statutory holidays. */
export const holidayYears = pgTable(
  'holiday_years',
  {
    officeId: uuid()
      .notNull()
      .references(() => offices.id),
    year: integer().notNull(),
    holidays: jsonb().$type<Holiday[]>().notNull(),
  },
  table => [primaryKey({ columns: [table.officeId, table.year] })],
);

export type BookDetails = Omit<BookLine, 'sequence' | 'at' | 'caseId'>;

/** The law keeps the books for ever, so an entry is under the office's key and outlives its case. */
export const bookEntries = pgTable(
  'book_entries',
  {
    officeId: uuid()
      .notNull()
      .references(() => offices.id),
    book: text().$type<Book>().notNull(),
    year: integer().notNull(),
    sequence: integer().notNull(),
    caseId: uuid().notNull(),
    at: instant().notNull(),
    details: encrypted<BookDetails>()().notNull(),
  },
  table => [
    primaryKey({ columns: [table.officeId, table.book, table.year, table.sequence] }),
    index().on(table.caseId),
  ],
);
