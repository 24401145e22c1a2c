import type { PhotoPurpose } from '@notary/core/photos';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';
import { files } from '../platform/tables';

/** Photos that their uploader has not used yet. */
export const uploads = pgTable(
  'uploads',
  {
    fileRef: uuid()
      .primaryKey()
      .references(() => files.id, { onDelete: 'cascade' }),
    userId: uuid().notNull(),
    purpose: text().$type<PhotoPurpose>().notNull(),
    createdAt: instant().notNull(),
  },
  table => [index().on(table.createdAt), index().on(table.userId)],
);
