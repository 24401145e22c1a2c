import { and, eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Tx } from '../platform/database/database';

type Member = Pick<typeof users.$inferSelect, 'role' | 'idToken'>;

/**
 * A member of this office's staff, who stays one until the transaction ends. Take it before the
 * case's lock when assigning a case: a deactivation then either refuses the assignment or frees it.
 */
export async function lockStaff(tx: Tx, officeId: string, userId: string): Promise<Member | null> {
  const [member] = await tx
    .select({ role: users.role, idToken: users.idToken })
    .from(users)
    .where(and(eq(users.id, userId), eq(users.officeId, officeId)))
    .for('share');
  return member ?? null;
}
