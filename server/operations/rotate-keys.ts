import { and, eq, gt, ne, sql } from 'drizzle-orm';
import type { Db } from '../platform/database/database';
import { newKey } from '../platform/keys/cipher';
import { readKeyFile, writeMasterKeys } from '../platform/keys/key-file';
import { Keyring } from '../platform/keys/keyring';
import { MasterKeys, idOf } from '../platform/keys/master-keys';
import { dataKeys } from '../platform/tables';

const BATCH = 1000;

export interface Rotation {
  masterId: string;
  rewrapped: number;
  /** Backups made before the rotation open only with the keys in these files. */
  retiredFiles: string[];
}

/**
 * Wraps every data key under a new master key. The file holds both keys until the last one is done,
 * so everything opens at any moment, and a file with several keys means a rotation to finish.
 */
export async function rotateKeys(db: Db, keyFile: string): Promise<Rotation> {
  const [first, ...others] = await readKeyFile(keyFile);
  await Keyring.load(db, new MasterKeys(first, others));
  const [current, earlier] = others.length > 0 ? [first, others] : [newKey(), [first]];
  await writeMasterKeys(keyFile, [current, ...earlier]);

  const masters = new MasterKeys(current, earlier);
  const rewrapped = await rewrapAll(db, masters);

  const retiredFiles = [];
  for (const key of earlier) {
    retiredFiles.push(`${keyFile}.retired-${idOf(key)}`);
    await writeMasterKeys(`${keyFile}.retired-${idOf(key)}`, [key]);
  }
  await writeMasterKeys(keyFile, [current]);
  return { masterId: masters.currentId, rewrapped, retiredFiles };
}

/** The server's own key has the lowest id and goes first, which keeps old key files from starting. */
async function rewrapAll(db: Db, masters: MasterKeys): Promise<number> {
  let total = 0;
  for (let last: string | undefined; ;) {
    const rows = await db
      .select()
      .from(dataKeys)
      .where(
        and(
          ne(dataKeys.masterId, masters.currentId),
          last ? gt(dataKeys.ownerId, last) : undefined,
        ),
      )
      .orderBy(dataKeys.ownerId)
      .limit(BATCH);
    if (rows.length === 0) return total;
    const values = rows.map(row => {
      const { wrapped } = masters.wrap(row.ownerId, masters.unwrap(row));
      return sql`(${row.ownerId}::uuid, ${wrapped}::bytea)`;
    });
    // An update, never an insert: a key that was destroyed meanwhile must stay so.
    await db
      .update(dataKeys)
      .set({ masterId: masters.currentId, wrapped: sql`fresh.wrapped` })
      .from(sql`(values ${sql.join(values, sql`, `)}) as fresh (owner_id, wrapped)`)
      .where(eq(dataKeys.ownerId, sql`fresh.owner_id`));
    total += rows.length;
    last = rows.at(-1)?.ownerId;
  }
}
