import type { Context } from './context';
import { only, type Db } from './database/database';
import { OperatorError } from './operator-error';
import { installation } from './tables';

/** Marks a new database as this mode's, and refuses one of the other mode. */
export async function claimDatabase(db: Db, mode: Context['mode']): Promise<void> {
  await db.insert(installation).values({ mode }).onConflictDoNothing();
  const owner = only(await db.select().from(installation)).mode;
  if (owner !== mode) {
    throw new OperatorError(
      `This database belongs to "notary ${owner}". Specimens and real records never mix: give "notary ${mode}" an empty one.`,
    );
  }
}
