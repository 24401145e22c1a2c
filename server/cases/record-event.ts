import type { EventKind } from '@notary/core/cases/events';
import { desc, eq } from 'drizzle-orm';
import { readPeople } from '../accounts/people';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { prepared, type Slots } from '../platform/database/prepared';
import { sha256 } from '../platform/sha256';
import type { LoadedCase } from './load-case';
import { caseEventHeads, caseEvents } from './tables';

export interface NewEvent {
  kind: EventKind;
  /** Null for the server's own steps. */
  actorId: string | null;
  note?: string;
  at?: Date;
}

export type ChainLink = Omit<typeof caseEvents.$inferSelect, 'hash'>;

export function linkHash(previousHash: string | null, link: ChainLink): string {
  const { caseId, sequence, kind, actorId, at, details } = link;
  const content = [previousHash, caseId, sequence, kind, actorId, at, details.toString('base64')];
  return sha256(JSON.stringify(content));
}

export const headProof = (ctx: Context, hash: string): string =>
  ctx.keys.token('event chain', hash);

/** Adds a step to the timeline of a locked case, and returns the chain's new head. */
export async function recordEvent(
  ctx: Context,
  tx: Tx,
  { id: caseId, key }: Pick<LoadedCase, 'id' | 'key'>,
  { kind, actorId, note, at = ctx.clock.now() }: NewEvent,
): Promise<{ sequence: number; hash: string }> {
  const [last] = await selectLast(tx, { caseId });
  const sequence = (last?.sequence ?? 0) + 1;
  const [actor] = (await readPeople(ctx, tx, actorId ? [actorId] : [])).values();
  const details = key.encrypt(caseEvents.details, `${caseId}/${sequence}`, {
    actorName: actor?.identity?.fullName ?? null,
    note: note ?? null,
  });
  const link = { caseId, sequence, kind, actorId, at, details };
  const hash = linkHash(last?.hash ?? null, link);
  await insertLink(tx, { ...link, hash, proof: headProof(ctx, hash) });
  return { sequence, hash };
}

const selectLast = prepared((db, { caseId }: Slots<{ caseId: string }>) =>
  db
    .select({ sequence: caseEvents.sequence, hash: caseEvents.hash })
    .from(caseEvents)
    .where(eq(caseEvents.caseId, caseId))
    .orderBy(desc(caseEvents.sequence))
    .limit(1),
);

const insertLink = prepared((db, link: Slots<ChainLink & { hash: string; proof: string }>) =>
  db
    .with(db.$with('link').as(db.insert(caseEvents).values(link)))
    .insert(caseEventHeads)
    .values(link)
    .onConflictDoUpdate({ target: caseEventHeads.caseId, set: { proof: link.proof } }),
);
