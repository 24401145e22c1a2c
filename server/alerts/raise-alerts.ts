import { randomUUID } from 'node:crypto';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { alerts } from './tables';

type NewAlert = Pick<typeof alerts.$inferInsert, 'kind' | 'caseId' | 'status'>;

export async function raiseAlerts(
  ctx: Context,
  tx: Tx,
  userIds: (string | null)[],
  alert: NewAlert,
): Promise<void> {
  const createdAt = ctx.clock.now();
  const rows = [...new Set(userIds)]
    .filter(userId => userId !== null)
    .map(userId => ({ ...alert, id: randomUUID(), userId, createdAt }));
  if (rows.length > 0) await tx.insert(alerts).values(rows);
}
