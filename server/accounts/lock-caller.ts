import { isDeviceKnown } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { prepared, type Slots } from '../platform/database/prepared';
import type { Caller } from './count-attempts';
import { readPerson, type Person } from './people';
import { devices, users } from './tables';

export interface LockedCaller extends Caller {
  person: Person;
  signedInAt: Date;
}

/** Changes to an account's attempts, number and devices take turns on its row. */
export async function lockAccount(tx: Tx, userId: string): Promise<void> {
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
}

/**
 * Keeps an erasure from ending before `tx` does, so that it sees whatever `tx` makes the person's.
 * Take it before any case's lock.
 */
export async function holdAccount(tx: Tx, userId: string): Promise<void> {
  const held = await shareKey(tx, { userId });
  if (held.length === 0) throw new Problem('signed_out');
}

const shareKey = prepared((db, { userId }: Slots<{ userId: string }>) =>
  db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('key share'),
);

/** Locks the account and reads the caller again: a parallel request may have changed either. */
export async function lockCaller(
  ctx: Context,
  tx: Tx,
  { id, deviceId }: Pick<Caller, 'id' | 'deviceId'>,
): Promise<LockedCaller> {
  await lockAccount(tx, id);
  const [device] = await tx
    .select()
    .from(devices)
    .where(and(eq(devices.id, deviceId), eq(devices.userId, id)));
  if (!device) throw new Problem('signed_out');
  const person = await readPerson(ctx, tx, id);
  const { signedInAt } = device;
  return { id, deviceId, deviceKnown: isDeviceKnown(person, device), person, signedInAt };
}
