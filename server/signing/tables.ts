import type { SignatureStatus, SignerRole } from '@notary/core/model';
import { boolean, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { documents } from '../drafting/tables';
import { offices } from '../offices/tables';
import { encrypted, instant } from '../platform/database/columns';

/** A private key, as its key holder names it, with its certificate. Certificates are base64 DER. */
export interface StoredCredential {
  keyHandle: string;
  certificate: string;
  /** The issuer first, the root last. */
  chain: string[];
}

/** The newest one issues certificates. Earlier ones still sign their own revocation lists. */
export const authorities = pgTable('authorities', {
  generation: integer().primaryKey(),
  /** Under the server's key, like the next column. */
  credential: encrypted<StoredCredential>()().notNull(),
  timestampCredential: encrypted<StoredCredential>()().notNull(),
});

/** Every certificate issued to a signer or an office. It holds no name, so it outlives erasure. */
export const certificates = pgTable(
  'certificates',
  {
    serial: text().primaryKey(),
    generation: integer()
      .notNull()
      .references(() => authorities.generation),
    ownerId: uuid().notNull(),
    issuedAt: instant().notNull(),
    expiresAt: instant().notNull(),
    revokedAt: instant(),
  },
  table => [index().on(table.ownerId), index().on(table.revokedAt)],
);

/** A person who has chosen a PIN. */
export const signers = pgTable('signers', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  certSerial: text()
    .notNull()
    .references(() => certificates.serial),
  /** Under the person's data key. */
  credential: encrypted<StoredCredential>()().notNull(),
  /** Tries since the last right PIN or the end of the last lock, with the one being checked. */
  pinTries: integer().notNull().default(0),
  lockedUntil: instant(),
  /** Set while a PIN is being checked, so that a person's tries take turns. */
  checkingUntil: instant(),
});

export const officeSeals = pgTable('office_seals', {
  officeId: uuid()
    .primaryKey()
    .references(() => offices.id),
  certSerial: text()
    .notNull()
    .references(() => certificates.serial),
  /** Under the office's data key. */
  credential: encrypted<StoredCredential>()().notNull(),
});

/** One sealing at a time in an office. The token grows with each holder. */
export const sealingLeases = pgTable('sealing_leases', {
  officeId: uuid()
    .primaryKey()
    .references(() => offices.id),
  token: integer().notNull(),
  heldUntil: instant(),
});

const ofDocument = [() => documents.id, { onDelete: 'cascade' }] as const;

export const witnessings = pgTable(
  'witnessings',
  {
    id: uuid().primaryKey(),
    documentId: uuid()
      .notNull()
      .references(...ofDocument),
    notaryId: uuid().notNull(),
    presentSignerIds: uuid().array().notNull(),
    originalsCompared: boolean().notNull(),
    noConflict: boolean().notNull(),
    photoRef: uuid(),
    startedAt: instant().notNull(),
  },
  table => [index().on(table.documentId)],
);

export interface SignatureDetails {
  signerName: string;
}

/** A document's rows are its round. Those of a void document stay as history. */
export const signatures = pgTable(
  'signatures',
  {
    id: uuid().primaryKey(),
    documentId: uuid()
      .notNull()
      .references(...ofDocument),
    signerId: uuid().notNull(),
    role: text().$type<SignerRole>().notNull(),
    position: integer().notNull(),
    /** The PDF's signature field. */
    slot: text().notNull(),
    status: text().$type<SignatureStatus>().notNull(),
    /** Under the case's data key. */
    details: encrypted<SignatureDetails>()().notNull(),
    /** The start of the latest witnessing at which this signer was present. */
    witnessedAt: instant(),
    certSerial: text(),
    signedAt: instant(),
    /** The bytes that this signature added, and their place among the additions, from 1. */
    fileRef: uuid(),
    revision: integer(),
  },
  table => [
    unique().on(table.documentId, table.signerId),
    unique().on(table.documentId, table.revision),
    index().on(table.signerId),
  ],
);

/** The registry: one row for each number given. Rows outlive erasure, so a number is never reused. */
export const seals = pgTable(
  'seals',
  {
    documentId: uuid().primaryKey(),
    caseId: uuid().notNull().unique('seals_case_unique'),
    officeId: uuid()
      .notNull()
      .references(() => offices.id),
    year: integer().notNull(),
    sequence: integer().notNull(),
    certSerial: text().notNull(),
    sealedAt: instant().notNull(),
  },
  table => [unique('seals_number_unique').on(table.officeId, table.year, table.sequence)],
);
