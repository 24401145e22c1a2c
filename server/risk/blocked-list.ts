import { randomUUID } from 'node:crypto';
import type { BlockedEntry, NewEntry } from '@notary/core/contract/risk-blocks';
import type { Paged } from '@notary/core/contract/shapes';
import type { StaffActor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { entryTerms } from '@notary/core/risk/blocked-list-rules';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { found, type Tx } from '../platform/database/database';
import { newestFirst, toPage } from '../platform/database/paging';
import { openEntry } from '../search/find-blocks';
import { holdsText, officeTokens } from '../search/tokens';
import { authorName } from './justify-warning';
import { blockedEntries } from './tables';

export async function listEntries(
  ctx: Context,
  { officeId }: StaffActor,
  { text, cursor }: { text?: string; cursor?: string },
): Promise<Paged<BlockedEntry>> {
  const page = newestFirst(blockedEntries.createdAt, blockedEntries.id, cursor);
  const matching = text ? holdsText(ctx, blockedEntries.terms, officeId, text) : undefined;
  const rows = await ctx.db
    .select()
    .from(blockedEntries)
    .where(and(eq(blockedEntries.officeId, officeId), matching, page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  const key = await ctx.keys.open(ctx.db, officeId);
  const { items, nextCursor } = toPage(rows, row => [row.createdAt, row.id]);
  return { items: items.map(row => openEntry(ctx, key, row)), nextCursor };
}

export async function readEntry(
  ctx: Context,
  actor: StaffActor,
  id: string,
): Promise<BlockedEntry> {
  const row = found(await ctx.db.select().from(blockedEntries).where(ownEntry(actor, id)));
  return openEntry(ctx, await ctx.keys.open(ctx.db, actor.officeId), row);
}

export async function addEntry(
  ctx: Context,
  tx: Tx,
  actor: StaffActor,
  { kind, issuedOn, endsOn, idNumber, fullName, note, ...given }: NewEntry,
): Promise<{ id: string }> {
  const id = randomUUID();
  const { officeId } = actor;
  const key = await ctx.keys.open(tx, officeId);
  const details = {
    ...given,
    idNumber: idNumber ?? null,
    fullName: fullName ?? null,
    note: note ?? null,
    addedBy: await authorName(ctx, tx, actor),
  };
  await tx.insert(blockedEntries).values({
    id,
    officeId,
    kind,
    issuedOn,
    endsOn,
    terms: officeTokens(ctx, officeId, entryTerms(details)).sort(),
    details: key.encrypt(blockedEntries.details, id, details),
    createdAt: ctx.clock.now(),
  });
  return { id };
}

export async function releaseEntry(
  ctx: Context,
  tx: Tx,
  actor: StaffActor,
  id: string,
  reason: string,
): Promise<void> {
  const entry = ownEntry(actor, id);
  const row = found(await tx.select().from(blockedEntries).where(entry).for('update'));
  if (row.release) throw new Problem('entry_released');
  const key = await ctx.keys.open(tx, actor.officeId);
  const release = key.encrypt(blockedEntries.release, id, {
    reason,
    by: await authorName(ctx, tx, actor),
    at: ctx.clock.now().toISOString(),
  });
  await tx.update(blockedEntries).set({ release }).where(entry);
}

function ownEntry({ officeId }: StaffActor, id: string): SQL | undefined {
  return and(eq(blockedEntries.id, id), eq(blockedEntries.officeId, officeId));
}
