import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, encrypted, instant } from './database/columns';

/** One row, which says whether this database holds specimens or real records. */
export const installation = pgTable('installation', {
  single: boolean().primaryKey().default(true),
  mode: text().$type<'demo' | 'serve'>().notNull(),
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
