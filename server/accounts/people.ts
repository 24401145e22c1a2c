import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { found, type Db } from '../platform/database/database';
import { isAnyOf, prepared, type Slots } from '../platform/database/prepared';
import type { DataKey } from '../platform/keys/data-key';
import { dataKeys } from '../platform/tables';
import { users, type Personal } from './tables';

export type Person = Omit<typeof users.$inferSelect, 'personal'> & Personal & { key: DataKey };

export const phoneToken = (ctx: Context, phone: string): string => ctx.keys.token('phone', phone);

export const idToken = (ctx: Context, idNumber: string): string => ctx.keys.token('id', idNumber);

/** Erased people are missing from the result. */
export async function readPeople(
  ctx: Context,
  db: Db,
  ids: string[],
): Promise<Map<string, Person>> {
  if (ids.length === 0) return new Map();
  const rows = await selectPeople(db, { ids });
  return new Map(
    rows.map(({ user: { personal, ...user }, wrapped }) => {
      const key = ctx.keys.unwrap(wrapped);
      return [user.id, { ...user, ...key.decrypt(users.personal, user.id, personal), key }];
    }),
  );
}

export async function readPerson(ctx: Context, db: Db, id: string): Promise<Person> {
  return found([...(await readPeople(ctx, db, [id])).values()]);
}

const selectPeople = prepared((db, { ids }: Slots<{ ids: string[] }>) =>
  db
    .select({ user: users, wrapped: dataKeys })
    .from(users)
    .innerJoin(dataKeys, eq(dataKeys.ownerId, users.id))
    .where(isAnyOf(users.id, ids)),
);
