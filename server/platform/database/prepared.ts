import { sql, type SQL } from 'drizzle-orm';
import type { Db } from './database';

/** Stands for each value while the query is written. Values reach the driver as they are. */
export type Slots<Values> = { [Name in keyof Values]-?: SQL };

interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

const slots = new Proxy({}, { get: (_, name: string) => sql`${sql.placeholder(name)}` });

let count = 0;

/**
 * A query that is built, parsed and planned once for each connection, since that costs more than
 * running it. It is for frequent queries by key, where one plan suits every value.
 */
export function prepared<Values extends object, Result>(
  build: (db: Db, slots: Slots<Values>) => { prepare(name: string): Statement<Result> },
): (db: Db, values: Values) => Promise<Result> {
  const name = `notary_${++count}`;
  const bySession = new WeakMap<object, Statement<Result>>();
  return (db, values) => {
    const statement =
      bySession.get(db._.session) ?? build(db, slots as Slots<Values>).prepare(name);
    bySession.set(db._.session, statement);
    return statement.execute(values as Record<string, unknown>);
  };
}
