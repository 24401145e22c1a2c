import type { Context } from '../context';

/** Something that must still have happened after the database goes back to a backup. */
export interface EntryKind<Payload> {
  name: string;
  /** Never set: it only carries the type. */
  payload?: Payload;
}

export interface Entry {
  id: string;
  name: string;
  payload: unknown;
}

export interface EntryReplay {
  name: string;
  run(ctx: Context, payload: unknown): Promise<void>;
}

/** The journal is never erased, so a payload holds only ids and what the law keeps for ever. */
export function defineEntry<Payload>(name: string): EntryKind<Payload> {
  return { name };
}

/** A replay may run twice, and on a database that never had the rows that its entry names. */
export function replayEntry<Payload>(
  { name }: EntryKind<Payload>,
  run: (ctx: Context, payload: Payload) => Promise<void>,
): EntryReplay {
  return { name, run: (ctx, payload) => run(ctx, payload as Payload) };
}
