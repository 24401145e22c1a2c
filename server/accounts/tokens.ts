import type { Tokens } from '@notary/core/contract/accounts';
import { DAY, MINUTE, later } from '@notary/core/time';
import { SignJWT, errors, jwtVerify } from 'jose';
import type { Context } from '../platform/context';

const ACCESS_LIFETIME = 15 * MINUTE;

/** A session that is not refreshed for this long ends. */
export const SESSION_LIFETIME = 30 * DAY;

const HMAC = { name: 'HMAC', hash: 'SHA-256' };

type TokenKind = 'access' | 'refresh';

/** All that a token says. The role and the device are read from the database at each request. */
export interface TokenClaims {
  sessionId: string;
  generation: number;
}

const imported = new WeakMap<Buffer, Promise<CryptoKey>>();

/** jose would import a raw secret again for every request. */
function keyOf(ctx: Context, kind: TokenKind): Promise<CryptoKey> {
  const secret = ctx.keys.secret(`${kind} tokens`);
  const key =
    imported.get(secret) ??
    crypto.subtle.importKey('raw', new Uint8Array(secret), HMAC, false, ['sign', 'verify']);
  imported.set(secret, key);
  return key;
}

export async function issueTokens(ctx: Context, claims: TokenClaims): Promise<Tokens> {
  const sign = async (kind: TokenKind, lifetime: number): Promise<string> =>
    new SignJWT({ ...claims })
      .setProtectedHeader({ alg: 'HS256' })
      .setExpirationTime(later(ctx.clock.now(), lifetime))
      .sign(await keyOf(ctx, kind));
  return {
    accessToken: await sign('access', ACCESS_LIFETIME),
    refreshToken: await sign('refresh', SESSION_LIFETIME),
  };
}

/** Null for a token that is forged, of the other kind, or past its time. */
export async function readToken(
  ctx: Context,
  kind: TokenKind,
  token: string,
): Promise<TokenClaims | null> {
  try {
    const options = { algorithms: ['HS256'], currentDate: ctx.clock.now() };
    return (await jwtVerify<TokenClaims>(token, await keyOf(ctx, kind), options)).payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
