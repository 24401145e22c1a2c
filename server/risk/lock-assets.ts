import { assetsOf } from '@notary/core/formats/assets';
import { sql } from 'drizzle-orm';
import type { LoadedCase } from '../cases/load-case';
import { loadFields } from '../cases/load-facts';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { assetTokens } from '../search/tokens';

/**
 * Holds the case's assets until the transaction ends, against every office and server. A check
 * that follows sees any deed sealed on them before. Lock the case first.
 */
export async function lockAssets(ctx: Context, tx: Tx, theCase: LoadedCase): Promise<void> {
  // Taken in one order, so that two cases that share several assets cannot wait for each other.
  const tokens = assetTokens(ctx, assetsOf(await loadFields(tx, theCase))).sort();
  for (const token of tokens) {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${token}, 0))`);
  }
}
