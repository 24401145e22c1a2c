import { PAGE_SIZE, type Paged } from '@notary/core/contract/shapes';
import { Problem } from '@notary/core/problem';
import { desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

const CURSOR = /^(\d{1,14})_([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

interface PageQuery {
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
}

/** The parts of a query for one page, newest first. It asks for one row more, for `toPage`. */
export function newestFirst(at: PgColumn, id: PgColumn, cursor: string | undefined): PageQuery {
  const query = { orderBy: [desc(at), desc(id)], limit: PAGE_SIZE + 1 };
  if (cursor === undefined) return { ...query, where: undefined };
  const [, time, lastId] = CURSOR.exec(cursor) ?? [];
  if (!lastId) throw new Problem('invalid_request');
  const lastAt = new Date(Number(time)).toISOString();
  return { ...query, where: sql`(${at}, ${id}) < (${lastAt}::timestamptz, ${lastId}::uuid)` };
}

export function toPage<Row>(rows: Row[], position: (row: Row) => [Date, string]): Paged<Row> {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  const [at, id] = last ? position(last) : [];
  return { items: rows.slice(0, PAGE_SIZE), nextCursor: at ? `${at.getTime()}_${id}` : null };
}
