import type { CaseFacts } from '@notary/core/cases/facts';
import type { BlockedEntry } from '@notary/core/contract/risk-blocks';
import { entryState, identifiedBy } from '@notary/core/risk/blocked-list-rules';
import { subjectOf, type Subject } from '@notary/core/risk/subject';
import { termsOf } from '@notary/core/risk/terms';
import { vietnamDay } from '@notary/core/time';
import { and, arrayOverlaps, eq, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/database';
import { prepared, type Query, type Slots } from '../platform/database/prepared';
import type { DataKey } from '../platform/keys/data-key';
import { type WrappedKey } from '../platform/keys/master-keys';
import { dataKeys } from '../platform/tables';
import { blockedEntries } from '../risk/tables';
import { holdsText, officeTokens } from './tokens';

/** The official blocks in force that name one of the case's assets, or a party's ID number. */
export async function officialBlocksOn(
  ctx: Context,
  db: Db,
  facts: CaseFacts,
  photographed: Subject['assets'],
): Promise<BlockedEntry[]> {
  const own = subjectOf(facts);
  const subject = { ...own, assets: [...own.assets, ...photographed] };
  const entries = await findEntries(ctx, db, facts.office.id, subject, []);
  return entries.filter(entry => entry.kind === 'block' && identifiedBy(entry, subject));
}

/** The entries in force on an office's list that may concern the subject or the keywords. */
export async function findEntries(
  ctx: Context,
  db: Db,
  officeId: string,
  { people, assets }: Subject,
  keywords: string[],
): Promise<BlockedEntry[]> {
  const idNumbers = people.map(person => person.idNumber);
  const names = people.flatMap(person => person.fullName ?? []);
  const tokens = officeTokens(ctx, officeId, termsOf({ idNumbers, assets, names, keywords: [] }));
  const named = keywords.map(keyword => holdsText(ctx, blockedEntries.terms, officeId, keyword));
  const rows = await (named.length > 0
    ? selectEntries(db, officeId, sql.param(tokens).getSQL(), named)
    : selectByTokens(db, { officeId, tokens }));
  return rows
    .map(({ row, wrapped }) => openEntry(ctx, ctx.keys.unwrap(wrapped), row))
    .filter(entry => entry.state === 'in_force');
}

export function openEntry(
  { clock }: Context,
  key: DataKey,
  { id, kind, issuedOn, endsOn, details, release, createdAt }: typeof blockedEntries.$inferSelect,
): BlockedEntry {
  return {
    id,
    kind,
    state: entryState({ endsOn, released: release !== null }, vietnamDay(clock.now())),
    issuedOn,
    endsOn,
    ...key.decrypt(blockedEntries.details, id, details),
    release: release && key.decrypt(blockedEntries.release, id, release),
    createdAt: createdAt.toISOString(),
  };
}

interface Joined {
  row: typeof blockedEntries.$inferSelect;
  wrapped: WrappedKey;
}

function selectEntries(
  db: Db,
  officeId: string | SQL,
  tokens: SQL,
  named: SQL[],
): Promise<Joined[]> & Query<Joined[]> {
  const concerned = or(arrayOverlaps(blockedEntries.terms, tokens), ...named);
  return db
    .select({ row: blockedEntries, wrapped: dataKeys })
    .from(blockedEntries)
    .innerJoin(dataKeys, eq(dataKeys.ownerId, blockedEntries.officeId))
    .where(and(eq(blockedEntries.officeId, officeId), concerned));
}

const selectByTokens = prepared(
  (db, { officeId, tokens }: Slots<{ officeId: string; tokens: string[] }>) =>
    selectEntries(db, officeId, tokens, []),
);
