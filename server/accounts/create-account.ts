import { randomUUID } from 'node:crypto';
import type { Identity } from '@notary/core/contract/user';
import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { idToken, phoneToken, readPerson } from './people';
import { users } from './tables';

/** Opens an empty citizen's account and returns its id. */
export async function createAccount(ctx: Context, tx: Tx, phone: string): Promise<string> {
  const id = randomUUID();
  const key = await ctx.keys.create(tx, id);
  await tx.insert(users).values({
    id,
    authId: randomUUID(),
    role: 'citizen',
    ekycStatus: 'unverified',
    phoneToken: phoneToken(ctx, phone),
    personal: key.encrypt(users.personal, id, { phone, identity: null }),
    createdAt: ctx.clock.now(),
  });
  return id;
}

/** Records an identity that the population database has just matched. */
export async function markVerified(
  ctx: Context,
  tx: Tx,
  userId: string,
  identity: Identity,
): Promise<void> {
  const { key, phone } = await readPerson(ctx, tx, userId);
  await tx
    .update(users)
    .set({
      ekycStatus: 'verified',
      checkedAt: ctx.clock.now(),
      idToken: idToken(ctx, identity.idNumber),
      personal: key.encrypt(users.personal, userId, { phone, identity }),
    })
    .where(eq(users.id, userId));
}
