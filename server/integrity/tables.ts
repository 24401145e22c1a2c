import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { offices } from '../offices/tables';
import { instant } from '../platform/database/columns';

// Nothing here is personal or refers to a case by foreign key, so all of it outlives erasure.

/** The signed head of each office's Merkle log. */
export const ledgers = pgTable('ledgers', {
  officeId: uuid()
    .primaryKey()
    .references(() => offices.id),
  size: integer().notNull(),
  rootHash: text().notNull(),
  issuedAt: instant().notNull(),
  signature: text().notNull(),
});

export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    officeId: uuid().notNull(),
    /** From 0. */
    position: integer().notNull(),
    caseId: uuid().notNull().unique('ledger_entries_case_unique'),
    documentId: uuid().notNull().unique('ledger_entries_document_unique'),
    documentSha256: text().notNull(),
    registryNumber: text().notNull(),
    chainHash: text().notNull(),
    sealedAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.officeId, table.position] })],
);

/** The hash of every full subtree, so that a proof takes one query. */
export const ledgerSubtrees = pgTable(
  'ledger_subtrees',
  {
    officeId: uuid().notNull(),
    start: integer().notNull(),
    end: integer().notNull(),
    hash: text().notNull(),
  },
  table => [primaryKey({ columns: [table.officeId, table.start, table.end] })],
);

/** Tells the audit that a case's rows and files are gone by erasure. */
export const tombstones = pgTable('tombstones', {
  caseId: uuid().primaryKey(),
  erasedAt: instant().notNull(),
  /** A keyed hash, so that writing to the database is not enough to excuse a removal. */
  proof: text().notNull(),
});

/** Tells the audit that a restore kept a case's numbers, but could not bring back its later steps. */
export const lostCases = pgTable('lost_cases', {
  caseId: uuid().primaryKey(),
  /** A keyed hash, like a tombstone's. */
  proof: text().notNull(),
});
