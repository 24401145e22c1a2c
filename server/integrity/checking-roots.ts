import type { Context } from '../platform/context';
import type { Db } from '../platform/database/database';
import { trustedRoots } from '../signing/authority';

/** The platform's own roots, and those of the operator's timestamp service. */
export async function checkingRoots(ctx: Context, db: Db): Promise<Buffer[]> {
  return [...(await trustedRoots(ctx, db)), ...(ctx.timestamps?.roots ?? [])];
}
