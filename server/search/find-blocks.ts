import type { CaseFacts } from '@notary/core/cases/facts';
import type { BlockedEntry } from '@notary/core/contract/risk-blocks';
import { entryState, identifiedBy } from '@notary/core/risk/blocked-list-rules';
import { subjectOf, type Subject } from '@notary/core/risk/subject';
import { termsOf } from '@notary/core/risk/terms';
import { vietnamDay } from '@notary/core/time';
import { and, arrayOverlaps, eq, or } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/database';
import type { DataKey } from '../platform/keys/data-key';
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
  const concerned = or(
    tokens.length > 0 ? arrayOverlaps(blockedEntries.terms, tokens) : undefined,
    ...keywords.map(keyword => holdsText(ctx, blockedEntries.terms, officeId, keyword)),
  );
  if (!concerned) return [];
  const rows = await db
    .select({ row: blockedEntries, wrapped: dataKeys })
    .from(blockedEntries)
    .innerJoin(dataKeys, eq(dataKeys.ownerId, blockedEntries.officeId))
    .where(and(eq(blockedEntries.officeId, officeId), concerned));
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
