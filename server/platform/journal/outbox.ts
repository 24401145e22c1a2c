import { desc, eq, sql } from 'drizzle-orm';
import { only, type Db, type Tx } from '../database/database';
import { prepared, type Slots } from '../database/prepared';
import { installation, journalOutbox as outbox } from '../tables';

// The database's side of the journal: entries that wait to be copied out, and a count of the rest.

type Row = typeof outbox.$inferSelect;

export const addWaiting = prepared((db, row: Slots<Pick<Row, 'id' | 'entry'>>) =>
  db.insert(outbox).values(row),
);

export async function firstWaiting(db: Db): Promise<Row | undefined> {
  return (await selectFirst(db, {}))[0];
}

export async function isWaiting(db: Db, id: string): Promise<boolean> {
  return (await db.$count(outbox, eq(outbox.id, id))) > 0;
}

export const markNext = prepared((db, { id }: Slots<{ id: string }>) =>
  db.update(outbox).set({ isNext: true }).where(eq(outbox.id, id)),
);

/** Tells whether it was waiting. */
export async function removeWaiting(tx: Tx, id: string): Promise<boolean> {
  return (await deleteRow(tx, { id })).length > 0;
}

export async function journalLength(db: Db): Promise<number> {
  return only(await db.select().from(installation)).journalLength;
}

/** One step at a time across all servers. `step` tells whether it dealt with that position. */
export function advance(
  db: Db,
  step: (tx: Tx, position: number) => Promise<boolean>,
): Promise<void> {
  return db.transaction(async tx => {
    const length = only(await lockLength(tx, {})).journalLength;
    if (await step(tx, length + 1)) await countOne(tx, {});
  });
}

const selectFirst = prepared(db =>
  db.select().from(outbox).orderBy(desc(outbox.isNext), outbox.turn).limit(1),
);

const deleteRow = prepared((db, { id }: Slots<{ id: string }>) =>
  db.delete(outbox).where(eq(outbox.id, id)).returning({ id: outbox.id }),
);

const lockLength = prepared(db => db.select().from(installation).for('no key update'));

const countOne = prepared(db =>
  db.update(installation).set({ journalLength: sql`${installation.journalLength} + 1` }),
);
