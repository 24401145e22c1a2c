import type { Identity } from '@notary/core/contract/user';
import type { EkycStatus, Role } from '@notary/core/model';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { offices } from '../offices/tables';
import { encrypted, instant } from '../platform/database/columns';

export interface Personal {
  phone: string;
  /** Null until eKYC passes. */
  identity: Identity | null;
}

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    authId: uuid().notNull(),
    role: text().$type<Role>().notNull(),
    officeId: uuid().references(() => offices.id),
    /** An optional label by which statistics group an office's staff. */
    unit: text(),
    ekycStatus: text().$type<EkycStatus>().notNull(),
    /** When the population database last matched this person. */
    checkedAt: instant(),
    phoneToken: text().unique('users_phone_unique'),
    idToken: text().unique('users_id_number_unique'),
    personal: encrypted<Personal>()().notNull(),
    createdAt: instant().notNull(),
  },
  table => [index().on(table.officeId)],
);

export const devices = pgTable('devices', {
  id: uuid().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  known: boolean().notNull(),
  createdAt: instant().notNull(),
});
