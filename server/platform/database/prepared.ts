import { getTableColumns, sql, type Column, type SQL, type Table } from 'drizzle-orm';
import type { Db } from './database';

/** Stands for each value while the query is written. Values reach the driver as they are. */
export type Slots<Values> = { [Name in keyof Values]-?: SQL };

export interface Query<Result> {
  prepare(name: string): Statement<Result>;
}

interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

let count = 0;

/**
 * A query that is built, parsed and planned once for each connection, since that costs more than
 * running it. It is for frequent queries by key, where one plan suits every value.
 */
export function prepared<Values extends object, Result>(
  build: (db: Db, slots: Slots<Values>) => Query<Result>,
): (db: Db, values: Values) => Promise<Result> {
  const name = `notary_${++count}`;
  const bySession = new WeakMap<object, Statement<Result>>();
  return (db, values) => {
    const statement = bySession.get(db._.session) ?? build(db, slotsFor(values)).prepare(name);
    bySession.set(db._.session, statement);
    return statement.execute(values as Record<string, unknown>);
  };
}

function slotsFor<Values extends object>(values: Values): Slots<Values> {
  const slots = Object.keys(values).map(name => [name, sql`${sql.placeholder(name)}`]);
  return Object.fromEntries(slots) as Slots<Values>;
}

/** `inArray` for a slot that holds a list. */
export const isAnyOf = (column: Column, list: SQL): SQL => sql`(${column} = any(${list}))`;

/** For `insert().select()`. A column in `own` may `unnest` a list into rows. Others are null. */
export function rowsOf(table: Table, shared: Record<string, SQL>, own: Record<string, SQL>): SQL {
  const values = Object.keys(getTableColumns(table)).map(
    name => own[name] ?? shared[name] ?? sql`null`,
  );
  return sql`select ${sql.join(values, sql`, `)}`;
}
