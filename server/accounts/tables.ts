import type { Identity } from '@notary/core/contract/user';
import type { EkycStatus, Role } from '@notary/core/model';
import { boolean, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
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
    /** Null once the number's next holder has taken it. `personal.phone` is then out of date. */
    phoneToken: text().unique('users_phone_unique'),
    idToken: text().unique('users_id_number_unique'),
    personal: encrypted<Personal>()().notNull(),
    createdAt: instant().notNull(),
  },
  table => [index().on(table.officeId)],
);

export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null for a client that sent no key. It cannot be recognized at its next sign-in. */
    keyToken: text(),
    name: encrypted<string | null>()().notNull(),
    known: boolean().notNull(),
    /** When it last proved, by a code, that it holds the account's number. */
    signedInAt: instant().notNull(),
    lastSeenAt: instant().notNull(),
  },
  table => [unique().on(table.userId, table.keyToken)],
);

/** One family of tokens. A session acts for whichever account its device belongs to. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    deviceId: uuid()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    /** Goes up at each refresh. */
    generation: integer().notNull(),
    /** Whether the client has shown that it got this generation's tokens. */
    delivered: boolean().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.deviceId), index().on(table.expiresAt)],
);

export type CodePurpose = 'sign_in' | 'pin_reset';

/** Spent codes stay until their day is over, since the daily caps count them. */
export const codes = pgTable(
  'codes',
  {
    id: uuid().primaryKey(),
    purpose: text().$type<CodePurpose>().notNull(),
    phoneToken: text().notNull(),
    addressToken: text().notNull(),
    codeToken: text().notNull(),
    tries: integer().notNull(),
    /** Used, or replaced by a newer code. */
    spent: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.phoneToken, table.createdAt),
    index().on(table.addressToken, table.createdAt),
  ],
);
