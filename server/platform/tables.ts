import {
  bigserial,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytes, encrypted, instant } from './database/columns';
import type { Entry } from './journal/entry';

/** One row, which says whether this database holds specimens or real records. */
export const installation = pgTable('installation', {
  single: boolean().primaryKey().default(true),
  mode: text().$type<'demo' | 'serve'>().notNull(),
  /** How many entries of the journal this database has seen. */
  journalLength: integer().notNull().default(0),
});

/** Entries that have committed, and are not yet known to be in the journal. */
export const journalOutbox = pgTable('journal_outbox', {
  id: uuid().primaryKey(),
  turn: bigserial({ mode: 'number' }).notNull(),
  /** Settled before the write, so that a write that lands late cannot replace another entry. */
  isNext: boolean().notNull().default(false),
  /** Under the server's key. */
  entry: encrypted<Entry>()().notNull(),
});

/** One key for each person, case and office, under its owner's id, wrapped by a master key. */
export const dataKeys = pgTable('data_keys', {
  ownerId: uuid().primaryKey(),
  masterId: text().notNull(),
  wrapped: bytes().notNull(),
});

export const files = pgTable(
  'files',
  {
    id: uuid().primaryKey(),
    ownerId: uuid().notNull(),
    /** The file's own key, in base64, under its owner's data key. */
    key: encrypted<string>()().notNull(),
    sha256: text().notNull(),
    size: integer().notNull(),
  },
  table => [index().on(table.ownerId)],
);

/** Blobs that this database wrote and that no file holds: not yet kept, or destroyed. */
export const looseBlobs = pgTable(
  'loose_blobs',
  { id: uuid().primaryKey(), deleteAt: instant().notNull() },
  table => [index().on(table.deleteAt)],
);

/** Calls of one route by one caller in the current minute, over all servers. */
export const callCounts = pgTable('call_counts', {
  keyToken: text().primaryKey(),
  calls: integer().notNull(),
  endsAt: instant().notNull(),
});

export const idempotencyRecords = pgTable(
  'idempotency_records',
  {
    userId: uuid().notNull(),
    keyToken: text().notNull(),
    outcome: encrypted<{ request: string; reply: unknown }>()(),
    createdAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.keyToken] }), index().on(table.createdAt)],
);
