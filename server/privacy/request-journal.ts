import { and, eq, or } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { defineEntry, replayEntry } from '../platform/journal/entry';
import { deletionRequests as requests } from './tables';

export type RequestRow = typeof requests.$inferSelect;

type Times = 'createdAt' | 'dueAt' | 'startedAt' | 'endedAt';
type StoredRequest = Omit<RequestRow, Times> & Record<Times, number>;

const requestEntry = defineEntry<{ id: string; state: StoredRequest | null }>('deletion-request');

/**
 * `row` is null for a withdrawal. Without its entry, a restore would bring the request back and
 * erase someone who had changed their mind.
 */
export async function journalRequest(
  ctx: Context,
  tx: Tx,
  id: string,
  row: RequestRow | null,
): Promise<void> {
  const state = row && {
    ...row,
    createdAt: Number(row.createdAt),
    dueAt: Number(row.dueAt),
    startedAt: Number(row.startedAt),
    endedAt: Number(row.endedAt),
  };
  await ctx.journal.record(tx, requestEntry, { id, state });
}

export const replayRequest = replayEntry(requestEntry, ({ db }, { id, state }) =>
  db.transaction(async tx => {
    // A person has one open request. If the backup holds a later one, its own entry brings it back.
    const laterOpen =
      state?.status === 'open'
        ? and(eq(requests.userId, state.userId), eq(requests.status, 'open'))
        : undefined;
    await tx.delete(requests).where(or(eq(requests.id, id), laterOpen));
    if (!state) return;
    await tx.insert(requests).values({
      ...state,
      createdAt: new Date(state.createdAt),
      dueAt: new Date(state.dueAt),
      startedAt: state.startedAt ? new Date(state.startedAt) : null,
      endedAt: state.endedAt ? new Date(state.endedAt) : null,
    });
  }),
);
