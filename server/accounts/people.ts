import { eq, type SQL } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { found, type Db } from '../platform/database/database';
import { isAnyOf, prepared, type Query, type Slots } from '../platform/database/prepared';
import type { DataKey } from '../platform/keys/data-key';
import type { WrappedKey } from '../platform/keys/master-keys';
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
  const [id] = ids;
  if (id === undefined) return new Map();
  const rows = await (ids.length > 1 ? selectSeveral(db, { ids }) : selectPerson(db, { id }));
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

interface Joined {
  user: typeof users.$inferSelect;
  wrapped: WrappedKey;
}

function selectPeople(db: Db, condition: SQL): Promise<Joined[]> & Query<Joined[]> {
  return db
    .select({ user: users, wrapped: dataKeys })
    .from(users)
    .innerJoin(dataKeys, eq(dataKeys.ownerId, users.id))
    .where(condition);
}

/** PostgreSQL would plan a look-up by a list anew each time. */
const selectPerson = prepared((db, { id }: Slots<{ id: string }>) =>
  selectPeople(db, eq(users.id, id)),
);

const selectSeveral = prepared((db, { ids }: Slots<{ ids: string[] }>) =>
  selectPeople(db, isAnyOf(users.id, ids)),
);
