import type { Tokens } from '@notary/core/contract/accounts';
import { Problem } from '@notary/core/problem';
import { later } from '@notary/core/time';
import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { devices, sessions } from './tables';
import { SESSION_LIFETIME, issueTokens, readToken, type TokenClaims } from './tokens';

export async function refreshSession(ctx: Context, refreshToken: string): Promise<Tokens> {
  const claims = await readToken(ctx, 'refresh', refreshToken);
  const next = claims && (await ctx.db.transaction(tx => rotate(ctx, tx, claims)));
  if (!next) throw new Problem('signed_out');
  const { deviceId, ...nextClaims } = next;
  // Outside the session's lock: revoking a device locks the two in the opposite order.
  await ctx.db.update(devices).set({ lastSeenAt: ctx.clock.now() }).where(eq(devices.id, deviceId));
  return issueTokens(ctx, nextClaims);
}

/**
 * A token that comes back before its successor was ever used means that the reply was lost, and
 * gets that successor again. Any other old token means that two clients hold the session: it ends.
 */
async function rotate(
  ctx: Context,
  tx: Tx,
  { sessionId, generation }: TokenClaims,
): Promise<(TokenClaims & { deviceId: string }) | null> {
  const thisSession = eq(sessions.id, sessionId);
  const [session] = await tx.select().from(sessions).where(thisSession).for('update');
  if (!session) return null;
  const replyWasLost = generation === session.generation - 1 && !session.delivered;
  if (generation !== session.generation && !replyWasLost) {
    await tx.delete(sessions).where(thisSession);
    return null;
  }
  const expiresAt = later(ctx.clock.now(), SESSION_LIFETIME);
  await tx
    .update(sessions)
    .set({ generation: generation + 1, delivered: false, expiresAt })
    .where(thisSession);
  return { sessionId, generation: generation + 1, deviceId: session.deviceId };
}
