import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { DAY, later } from '@notary/core/time';
import { and, eq } from 'drizzle-orm';
import { consents, counterCodes } from '../identity/tables';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { createAccount } from './create-account';
import { moveDevice } from './devices';
import { lockCaller } from './lock-caller';
import { lockToken } from './lock-token';
import { phoneToken, readPerson } from './people';
import { devices, users } from './tables';

/** An older sign-in no longer shows who holds the number. */
const PROOF_LASTS = DAY;

/**
 * Gives a recycled number's new holder an empty account. The earlier holder loses only the number:
 * their records and known devices stay, and eKYC from their new number brings them back.
 */
export async function disownAccount(ctx: Context, tx: Tx, actor: Actor): Promise<void> {
  await lockToken(tx, phoneToken(ctx, (await readPerson(ctx, tx, actor.id)).phone));
  const { person: owner, deviceKnown, signedInAt } = await lockCaller(ctx, tx, actor);
  if (deviceKnown) throw new Problem('device_already_known');
  if (later(signedInAt, PROOF_LASTS) < ctx.clock.now()) throw new Problem('sign_in_too_old');

  await tx.update(users).set({ phoneToken: null }).where(eq(users.id, owner.id));
  const newcomer = await readPerson(ctx, tx, await createAccount(ctx, tx, owner.phone));
  await moveDevice(tx, actor.deviceId, owner, newcomer);
  await tx
    .update(consents)
    .set({ userId: newcomer.id })
    .where(eq(consents.deviceId, actor.deviceId));
  await tx.delete(counterCodes).where(eq(counterCodes.deviceId, actor.deviceId));
  await tx.delete(devices).where(and(eq(devices.userId, owner.id), eq(devices.known, false)));
}
