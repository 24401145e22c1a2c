import type { CardReading, CardSide, CheckOutcome } from '@notary/core/contract/identity';
import type { ErrorCode } from '@notary/core/errors/codes';
import type { WordingValues } from '@notary/core/wording';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { devices, users } from '../accounts/tables';
import { encrypted, instant } from '../platform/database/columns';
import { files } from '../platform/tables';

const ofUser = [() => users.id, { onDelete: 'cascade' }] as const;
const ofFile = [() => files.id, { onDelete: 'cascade' }] as const;

/** Who agreed, when, on which device and to which text. */
export const consents = pgTable(
  'consents',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(...ofUser),
    /** No reference: the proof outlives the device. */
    deviceId: uuid().notNull(),
    purpose: text().$type<'ekyc'>().notNull(),
    version: integer().notNull(),
    givenAt: instant().notNull(),
    withdrawnAt: instant(),
  },
  table => [index().on(table.userId), index().on(table.deviceId)],
);

/** Every question put to the population database. One without a result is a reserved attempt. */
export const identityChecks = pgTable(
  'identity_checks',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(...ofUser),
    /** Set when the selfie came from a device that was not yet known. */
    unknownDeviceId: uuid(),
    /** The ID number that a new account claimed, while it counts against that number's day. */
    claimToken: text(),
    /** The notary who compared face and card at the counter, in place of a selfie. */
    notaryId: uuid(),
    /** The selfie, until the check ends. */
    selfieRef: uuid(),
    result: text().$type<CheckOutcome['result']>(),
    createdAt: instant().notNull(),
    expiresAt: instant(),
  },
  table => [
    index().on(table.userId, table.createdAt),
    index().on(table.expiresAt),
    index().on(table.claimToken),
  ],
);

export type IdentityPhotoKind = CardSide | 'selfie';

/** A verified person's card and latest matching selfie. Destroying the file removes the row. */
export const identityPhotos = pgTable(
  'identity_photos',
  {
    userId: uuid()
      .notNull()
      .references(...ofUser),
    kind: text().$type<IdentityPhotoKind>().notNull(),
    fileRef: uuid()
      .notNull()
      .unique('identity_photos_file_unique')
      .references(...ofFile),
    createdAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.kind] })],
);

export interface ScannedCard {
  reading: CardReading;
  /** The ID number came from the QR code, so it has no misreading. */
  numberIsExact: boolean;
  refusal: { code: ErrorCode; values?: WordingValues } | null;
}

/** The card that one device is registering with. Its photos are still unused uploads. */
export const cardScans = pgTable(
  'card_scans',
  {
    deviceId: uuid()
      .primaryKey()
      .references(() => devices.id, { onDelete: 'cascade' }),
    frontRef: uuid()
      .notNull()
      .references(...ofFile),
    backRef: uuid()
      .notNull()
      .references(...ofFile),
    card: encrypted<ScannedCard>()().notNull(),
  },
  table => [index().on(table.frontRef), index().on(table.backRef)],
);

/** The code by which a notary finds the device of the person at the counter. */
export const counterCodes = pgTable('counter_codes', {
  deviceId: uuid()
    .primaryKey()
    .references(() => devices.id, { onDelete: 'cascade' }),
  codeToken: text().notNull().unique('counter_codes_code_unique'),
  expiresAt: instant().notNull(),
});
