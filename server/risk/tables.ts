import type { Justification, RiskRule, RiskWarning, Searched } from '@notary/core/contract/risk';
import type { BlockedEntry, EntryKind } from '@notary/core/contract/risk-blocks';
import type { Severity, Transaction } from '@notary/core/model';
import { boolean, date, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { cases } from '../cases/tables';
import { offices } from '../offices/tables';
import { encrypted, instant } from '../platform/database/columns';

/** The last check of each case. */
export const riskChecks = pgTable('risk_checks', {
  caseId: uuid()
    .primaryKey()
    .references(() => cases.id, { onDelete: 'cascade' }),
  /** That of the case's index row when the check ran. */
  fingerprint: text().notNull(),
  searched: encrypted<Searched>()().notNull(),
  checkedAt: instant().notNull(),
});

export type WarningDetails = Pick<
  RiskWarning,
  'wording' | 'matchedCaseId' | 'matchedCase' | 'matchedEntryId'
>;

export interface StoredJustification extends Justification {
  /** The kind of transaction for which it was given. Null if none had been chosen yet. */
  transaction: Transaction | null;
}

export const riskWarnings = pgTable(
  'risk_warnings',
  {
    id: uuid().primaryKey(),
    caseId: uuid()
      .notNull()
      .references(() => cases.id, { onDelete: 'cascade' }),
    officeId: uuid().notNull(),
    rule: text().$type<RiskRule>().notNull(),
    /** A keyed hash of the rule and its match, by which a recheck knows the warning again. */
    identity: text().notNull(),
    severity: text().$type<Severity>().notNull(),
    details: encrypted<WarningDetails>()().notNull(),
    justification: encrypted<StoredJustification>()(),
    /** A justified warning that no longer fires is kept, in case it returns. */
    standing: boolean().notNull(),
    raisedAt: instant().notNull(),
  },
  table => [unique().on(table.caseId, table.identity), index().on(table.officeId, table.raisedAt)],
);

export type EntryDetails = Pick<
  BlockedEntry,
  'issuer' | 'reference' | 'assetIds' | 'idNumber' | 'fullName' | 'note' | 'addedBy'
>;

/** Encrypted under the office's data key. Entries are released, never deleted. */
export const blockedEntries = pgTable(
  'blocked_entries',
  {
    id: uuid().primaryKey(),
    officeId: uuid()
      .notNull()
      .references(() => offices.id),
    kind: text().$type<EntryKind>().notNull(),
    issuedOn: date().notNull(),
    endsOn: date(),
    terms: text().array().notNull(),
    details: encrypted<EntryDetails>()().notNull(),
    release: encrypted<NonNullable<BlockedEntry['release']>>()(),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.officeId, table.createdAt, table.id),
    index().using('gin', table.terms).with({ fastupdate: 'off' }),
  ],
);
