import { randomUUID } from 'node:crypto';
import { CODE_LENGTH } from '@notary/core/contract/accounts';
import { nextMidnight } from '@notary/core/identity/attempts';
import { Problem } from '@notary/core/problem';
import { MINUTE, later, startOfDay, vietnamDay } from '@notary/core/time';
import { and, eq, gte } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { CODE_LIFETIME, codeToken, liveCode } from './check-code';
import { lockToken } from './lock-token';
import { networkOf } from '../platform/network-of';
import { phoneToken } from './people';
import { randomCode } from './random-code';
import { codes, type CodePurpose } from './tables';

const RESEND_AFTER = MINUTE;
const PER_NUMBER_A_DAY = 10;
/** Mobile carriers put many subscribers behind one address. */
const PER_ADDRESS_A_DAY = 200;

/** Without accents, which would cut a message from 160 characters to 70. */
const USES: Record<CodePurpose, string> = { sign_in: 'dang nhap', pin_reset: 'dat lai PIN ky' };

export interface CodeRequest {
  phone: string;
  purpose: CodePurpose;
  /** The caller's network address. */
  address: string;
}

type CodeRow = typeof codes.$inferSelect;

/** Sends a new code and voids the one before. It never looks at accounts, so it reveals none. */
export async function issueCode(
  ctx: Context,
  { phone, purpose, address }: CodeRequest,
): Promise<{ resendAt: string }> {
  const id = randomUUID();
  const code = randomCode(CODE_LENGTH);
  const row: CodeRow = {
    id,
    purpose,
    phoneToken: phoneToken(ctx, phone),
    addressToken: ctx.keys.token('address', networkOf(address)),
    codeToken: codeToken(ctx, id, code),
    tries: 0,
    spent: false,
    createdAt: ctx.clock.now(),
  };
  await ctx.db.transaction(async tx => {
    await lockToken(tx, row.addressToken);
    await lockToken(tx, row.phoneToken);
    await refuseOverLimit(tx, row);
    await tx.update(codes).set({ spent: true }).where(liveCode(row.phoneToken, purpose));
    await tx.insert(codes).values(row);
  });

  const minutes = CODE_LIFETIME / MINUTE;
  const text = `${code} la ma ${USES[purpose]} Cong chung so, hieu luc ${minutes} phut. Khong cung cap ma cho bat ky ai.`;
  try {
    await ctx.sms.send(phone, text);
  } catch (cause) {
    await ctx.db.delete(codes).where(eq(codes.id, id));
    throw new Problem('sms_unavailable', {}, { cause });
  }
  return { resendAt: later(row.createdAt, RESEND_AFTER).toISOString() };
}

async function refuseOverLimit(tx: Tx, row: CodeRow): Promise<void> {
  const now = row.createdAt;
  const today = gte(codes.createdAt, startOfDay(vietnamDay(now)));
  const toNumber = and(eq(codes.phoneToken, row.phoneToken), eq(codes.purpose, row.purpose), today);
  const fromAddress = and(eq(codes.addressToken, row.addressToken), today);
  if (
    (await tx.$count(codes, toNumber)) >= PER_NUMBER_A_DAY ||
    (await tx.$count(codes, fromAddress)) >= PER_ADDRESS_A_DAY
  ) {
    throw new Problem('too_many_codes', { retryAt: nextMidnight(now).toISOString() });
  }
  const [unused] = await tx.select().from(codes).where(liveCode(row.phoneToken, row.purpose));
  const resendAt = unused && later(unused.createdAt, RESEND_AFTER);
  if (resendAt && resendAt > now) {
    throw new Problem('code_too_soon', { retryAt: resendAt.toISOString() });
  }
}
