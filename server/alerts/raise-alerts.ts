import { sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { prepared, rowsOf, type Slots } from '../platform/database/prepared';
import { alerts } from './tables';

type NewAlert = Pick<typeof alerts.$inferInsert, 'kind' | 'caseId' | 'status'>;

export async function raiseAlerts(
  ctx: Context,
  tx: Tx,
  recipients: (string | null)[],
  { kind, caseId, status = null }: NewAlert,
): Promise<void> {
  const userIds = [...new Set(recipients)].filter(userId => userId !== null);
  if (userIds.length === 0) return;
  await insertAlerts(tx, { userIds, kind, caseId, status, createdAt: ctx.clock.now() });
}

type Alerts = Required<NewAlert> & { userIds: string[]; createdAt: Date };

const insertAlerts = prepared((db, { userIds, ...shared }: Slots<Alerts>) =>
  db.insert(alerts).select(
    rowsOf(alerts, shared, {
      id: sql`gen_random_uuid()`,
      userId: sql`unnest(${userIds}::uuid[])`,
    }),
  ),
);
