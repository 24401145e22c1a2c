import type { Alert } from '@notary/core/contract/alerts';
import { PAGE_SIZE, type Paged } from '@notary/core/contract/shapes';
import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Db, Tx } from '../platform/database/database';
import { newestFirst, toPage } from '../platform/database/paging';
import { alerts } from './tables';

export async function readInbox(db: Db, userId: string, cursor?: string): Promise<Paged<Alert>> {
  const page = newestFirst(alerts.createdAt, alerts.id, cursor);
  const rows = await db
    .select()
    .from(alerts)
    .where(and(eq(alerts.userId, userId), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  const { items, nextCursor } = toPage(rows, row => [row.createdAt, row.id]);
  return { items: items.map(toAlert), nextCursor };
}

export async function readUnread(
  db: Db,
  userId: string,
): Promise<{ count: number; newest: Alert[] }> {
  const rows = await db
    .select()
    .from(alerts)
    .where(unreadBy(userId))
    .orderBy(desc(alerts.createdAt), desc(alerts.id))
    .limit(PAGE_SIZE);
  const count = rows.length < PAGE_SIZE ? rows.length : await db.$count(alerts, unreadBy(userId));
  return { count, newest: rows.map(toAlert) };
}

export async function markRead(
  ctx: Context,
  tx: Tx,
  userId: string,
  caseId?: string,
): Promise<void> {
  await tx
    .update(alerts)
    .set({ readAt: ctx.clock.now() })
    .where(and(unreadBy(userId), caseId ? eq(alerts.caseId, caseId) : undefined));
}

function unreadBy(userId: string): SQL | undefined {
  return and(eq(alerts.userId, userId), isNull(alerts.readAt));
}

function toAlert({ id, kind, caseId, status, ...row }: typeof alerts.$inferSelect): Alert {
  const createdAt = row.createdAt.toISOString();
  return { id, kind, caseId, status, read: row.readAt !== null, createdAt };
}
