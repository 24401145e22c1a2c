import { retainedUntil } from '@notary/core/law/retention';
import { Problem } from '@notary/core/problem';
import { formatDay, vietnamDay } from '@notary/core/time';
import { sql } from 'drizzle-orm';
import type { LoadedCase } from '../cases/load-case';
import { loadFacts } from '../cases/load-facts';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';

/**
 * The only way past the database's guards on a final document: it lets this transaction delete the
 * rows of one locked case, once the law no longer keeps it (Law on Notarization, article 68).
 */
export async function allowErasure(ctx: Context, tx: Tx, theCase: LoadedCase): Promise<void> {
  const { id, notarizedAt } = theCase;
  const until = notarizedAt && retainedUntil(await loadFacts(tx, theCase), notarizedAt);
  if (until && vietnamDay(ctx.clock.now()) <= until) {
    throw new Problem('still_retained', { values: { until: formatDay(until) } });
  }
  await tx.execute(sql`select set_config('notary.erasing_case', ${id}, true)`);
}
