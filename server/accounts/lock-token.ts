import { sql } from 'drizzle-orm';
import type { Tx } from '../platform/database/database';

/** Takes turns on a number or an address, which may have no row to lock, until `tx` ends. */
export async function lockToken(tx: Tx, token: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${token}, 0))`);
}
