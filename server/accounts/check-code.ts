import { Problem } from '@notary/core/problem';
import { MINUTE, later } from '@notary/core/time';
import { and, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { phoneToken } from './people';
import { codes, type CodePurpose } from './tables';

export const CODE_LIFETIME = 5 * MINUTE;
const TRIES = 5;

export interface CodeAnswer {
  phone: string;
  purpose: CodePurpose;
  code: string;
}

/**
 * Uses the code up, or throws. Call it outside any transaction: the try is charged first, in a
 * statement of its own, so that neither parallel guesses nor a rollback give a free one.
 */
export async function checkCode(ctx: Context, { phone, purpose, code }: CodeAnswer): Promise<void> {
  const live = liveCode(phoneToken(ctx, phone), purpose);
  const fresh = gt(codes.createdAt, later(ctx.clock.now(), -CODE_LIFETIME));
  const [charged] = await ctx.db
    .update(codes)
    .set({ tries: sql`${codes.tries} + 1` })
    .where(and(live, fresh, lt(codes.tries, TRIES)))
    .returning();
  if (!charged) throw new Problem('code_expired');
  if (charged.codeToken !== codeToken(ctx, charged.id, code)) {
    throw new Problem('code_wrong', { values: { triesLeft: TRIES - charged.tries } });
  }
  const used = await ctx.db
    .update(codes)
    .set({ spent: true })
    .where(and(eq(codes.id, charged.id), live))
    .returning({ id: codes.id });
  if (used.length === 0) throw new Problem('code_expired');
}

/** Keyed, since a plain hash of six digits is undone by trying them all. */
export function codeToken(ctx: Context, id: string, code: string): string {
  return ctx.keys.token('code', `${id} ${code}`);
}

export function liveCode(numberToken: string, purpose: CodePurpose): SQL | undefined {
  return and(eq(codes.phoneToken, numberToken), eq(codes.purpose, purpose), eq(codes.spent, false));
}
