import type { EventKind } from '@notary/core/cases/events';
import type { CorrectedTerms } from '@notary/core/cases/facts';
import { OPEN_STATUSES } from '@notary/core/cases/status';
import type { Region } from '@notary/core/contract/case-view';
import type { Identity } from '@notary/core/contract/user';
import type {
  Capacity,
  CaseStatus,
  CaseType,
  Invitation,
  Transaction,
  Verification,
} from '@notary/core/model';
import { sql, type SQL } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  real,
  text,
  unique,
  uuid,
  type PgColumn,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { offices } from '../offices/tables';
import { encrypted, instant } from '../platform/database/columns';

// All that is encrypted here is under the case's data key. Columns that name a user have no foreign
// key, because a case outlives an account.

export interface CaseNotes {
  creatorName: string;
  returnNote: string | null;
  /** Set on a correction, from the deed that it corrects. */
  corrects?: CorrectedTerms;
  /** Set from the first submission on. A case stored by release 0.1.0 has none until it changes. */
  contentsHash?: string;
}

/** Written with literals, so that the planner can match a query to the partial index. */
export function isOpen(status: PgColumn): SQL {
  return sql`${status} in (${sql.raw(OPEN_STATUSES.map(name => `'${name}'`).join(', '))})`;
}

/** The six digits that end a registry number. */
export const registrySequence = (number: PgColumn): SQL => sql`right(${number}, 6)`;

/** The digits that start a book number, without leading zeros. */
export const bookSequence = (number: PgColumn): SQL =>
  sql`ltrim(split_part(${number}, '/', 1), '0')`;

export const cases = pgTable(
  'cases',
  {
    id: uuid().primaryKey(),
    officeId: uuid()
      .notNull()
      .references(() => offices.id),
    type: text().$type<CaseType>().notNull(),
    transaction: text().$type<Transaction>(),
    status: text().$type<CaseStatus>().notNull(),
    revision: integer().notNull().default(0),
    createdBy: uuid().notNull(),
    assignedClerk: uuid(),
    assignedNotary: uuid(),
    correctsCaseId: uuid(),
    notes: encrypted<CaseNotes>()().notNull(),
    registryNumber: text(),
    bookNumber: text(),
    dueOn: date(),
    createdAt: instant().notNull(),
    /** The first submission. Before it, the case is its creator's alone. */
    submittedAt: instant(),
    notarizedAt: instant(),
  },
  table => [
    unique().on(table.registryNumber),
    index().on(table.officeId, table.createdAt, table.id),
    index().on(table.officeId, table.submittedAt, table.id),
    index().on(table.officeId, table.status, table.submittedAt, table.id),
    index().on(table.officeId, table.type, table.submittedAt, table.id),
    index('cases_open_index')
      .on(table.officeId, table.submittedAt, table.id)
      .where(isOpen(table.status)),
    index().on(table.officeId, table.notarizedAt, table.id),
    index().on(table.officeId, table.type, table.notarizedAt, table.id),
    index('cases_registry_sequence_index').on(
      table.officeId,
      registrySequence(table.registryNumber),
    ),
    index('cases_book_sequence_index').on(table.officeId, bookSequence(table.bookNumber)),
    index().on(table.correctsCaseId),
  ],
);

const ofCase = [() => cases.id, { onDelete: 'cascade' }] as const;

export interface PartyDetails {
  idNumber: string;
  phone: string;
  /** The case's own copy, taken when the person joins. */
  identity: Identity | null;
  /** The notary who verified the person at the counter. */
  verifiedByName?: string | null;
}

export const parties = pgTable(
  'parties',
  {
    id: uuid().primaryKey(),
    caseId: uuid()
      .notNull()
      .references(...ofCase),
    position: integer().notNull(),
    userId: uuid(),
    idToken: text().notNull(),
    phoneToken: text().notNull(),
    details: encrypted<PartyDetails>()().notNull(),
    capacity: text().$type<Capacity>(),
    invitation: text().$type<Invitation>().notNull(),
    verification: text().$type<Verification>().notNull(),
    verifiedAt: instant(),
    /** When the invitation went out. Those of a draft wait for its submission. */
    invitedAt: instant(),
    /** The case's own copies of the photos behind the verification. */
    cardRef: uuid(),
    selfieRef: uuid(),
  },
  table => [
    unique('parties_once_per_case').on(table.caseId, table.idToken),
    index().on(table.idToken),
    index().on(table.userId),
  ],
);

/** How many invitations each person sent on the last day that they sent any. */
export const invitationCounts = pgTable('invitation_counts', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  day: date().notNull(),
  count: integer().notNull(),
});

export const pages = pgTable(
  'pages',
  {
    id: uuid().primaryKey(),
    caseId: uuid()
      .notNull()
      .references(...ofCase),
    order: integer().notNull(),
    fileRef: uuid().notNull().unique('pages_file_unique'),
    sha256: text().notNull(),
  },
  table => [index().on(table.caseId)],
);

export const extractedFields = pgTable(
  'extracted_fields',
  {
    id: uuid().primaryKey(),
    caseId: uuid()
      .notNull()
      .references(...ofCase),
    key: text().notNull(),
    /** Empty when a person removed the field, so that a rerun does not bring it back. */
    value: encrypted<string>()().notNull(),
    confidence: real().notNull(),
    editedBy: uuid(),
    pageId: uuid().references(() => pages.id, { onDelete: 'set null' }),
    region: jsonb().$type<Region>(),
  },
  table => [unique().on(table.caseId, table.key), index().on(table.pageId)],
);

export interface EventDetails {
  actorName: string | null;
  note: string | null;
}

/** A hash chain for each case, taken over ciphertext so that it still checks after erasure. */
export const caseEvents = pgTable(
  'case_events',
  {
    caseId: uuid().notNull(),
    sequence: integer().notNull(),
    kind: text().$type<EventKind>().notNull(),
    actorId: uuid(),
    at: instant().notNull(),
    details: encrypted<EventDetails>()().notNull(),
    hash: text().notNull(),
  },
  table => [primaryKey({ columns: [table.caseId, table.sequence] })],
);

/** A keyed hash of each chain's last link, so that the database alone cannot shorten or rehash it. */
export const caseEventHeads = pgTable('case_event_heads', {
  caseId: uuid().primaryKey(),
  proof: text().notNull(),
});
