import type { Alert } from '@notary/core/contract/alerts';
import type { Paged } from '@notary/core/contract/shapes';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { cases } from '../cases/tables';
import { offices } from '../offices/tables';
import type { Context } from '../platform/context';
import type { Db, Tx } from '../platform/database/database';
import { newestFirst, toPage } from '../platform/database/paging';
import { alerts } from './tables';

export function readInbox(db: Db, userId: string, cursor?: string): Promise<Paged<Alert>> {
  return readPage(db, eq(alerts.userId, userId), cursor);
}

export async function readUnread(
  db: Db,
  userId: string,
): Promise<{ count: number; newest: Alert[] }> {
  const { items, nextCursor } = await readPage(db, unreadBy(userId));
  const count = nextCursor ? await db.$count(alerts, unreadBy(userId)) : items.length;
  return { count, newest: items };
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

async function readPage(db: Db, which: SQL | undefined, cursor?: string): Promise<Paged<Alert>> {
  const page = newestFirst(alerts.createdAt, alerts.id, cursor);
  const rows = await db
    .select({ alert: alerts, caseType: cases.type, officeName: offices.name })
    .from(alerts)
    .leftJoin(cases, eq(cases.id, alerts.caseId))
    .leftJoin(offices, eq(offices.id, cases.officeId))
    .where(and(which, page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  const { items, nextCursor } = toPage(rows, ({ alert }) => [alert.createdAt, alert.id]);
  return {
    nextCursor,
    items: items.map(({ alert: { id, kind, caseId, status, readAt, createdAt }, ...ofCase }) => ({
      id,
      kind,
      caseId,
      ...ofCase,
      status,
      read: readAt !== null,
      createdAt: createdAt.toISOString(),
    })),
  };
}
