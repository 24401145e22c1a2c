import type { Session } from '@notary/core/contract/accounts';
import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { checkCode } from './check-code';
import { createAccount } from './create-account';
import { lockToken } from './lock-token';
import { phoneToken } from './people';
import { startSession } from './start-session';
import { users } from './tables';

interface SignIn {
  phone: string;
  code: string;
  deviceKey?: string;
  deviceName?: string;
}

export async function signIn(
  ctx: Context,
  { phone, code, deviceKey, deviceName }: SignIn,
): Promise<Session> {
  await checkCode(ctx, { phone, purpose: 'sign_in', code });
  // Not `ctx.commit`: tokens never go into an idempotency record.
  return ctx.db.transaction(async tx => {
    const token = phoneToken(ctx, phone);
    await lockToken(tx, token);
    const [user] = await tx.select({ id: users.id }).from(users).where(eq(users.phoneToken, token));
    const userId = user?.id ?? (await createAccount(ctx, tx, phone));
    return startSession(ctx, tx, userId, { deviceKey, deviceName });
  });
}
