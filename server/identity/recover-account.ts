import { eq } from 'drizzle-orm';
import { moveDevice } from '../accounts/devices';
import { lockAccount } from '../accounts/lock-caller';
import { lockToken } from '../accounts/lock-token';
import { phoneToken, readPerson, type Person } from '../accounts/people';
import { textPerson } from '../accounts/send-sms';
import { devices, users } from '../accounts/tables';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { consents, identityChecks } from './tables';

const NUMBER_CHANGED_TEXT =
  'Tai khoan Cong chung so cua so nay vua chuyen sang so khac. Neu khong phai ban, hay xac thuc lai hoac den to chuc hanh nghe cong chung.';

interface Recovery {
  /** The account that signing in with the new number opened. */
  empty: Person;
  ownerId: string;
  deviceId: string;
}

/** Moves the new number and its device to the person's old account, and signs the old devices out. */
export async function recoverAccount(
  ctx: Context,
  tx: Tx,
  { empty, ownerId, deviceId }: Recovery,
): Promise<Person> {
  // A sign-in with the old number must end before this, or find the number free after it.
  await lockToken(tx, phoneToken(ctx, (await readPerson(ctx, tx, ownerId)).phone));
  await lockAccount(tx, ownerId);
  const owner = await readPerson(ctx, tx, ownerId);
  await textPerson(ctx, tx, owner, NUMBER_CHANGED_TEXT);
  await tx.delete(devices).where(eq(devices.userId, ownerId));
  await moveDevice(tx, deviceId, empty, owner);
  for (const table of [consents, identityChecks]) {
    await tx.update(table).set({ userId: ownerId }).where(eq(table.userId, empty.id));
  }

  await ctx.files.destroyOwnedBy(tx, empty.id);
  await tx.delete(users).where(eq(users.id, empty.id));
  await ctx.keys.destroy(tx, empty.id);

  const { phone } = empty;
  const token = phoneToken(ctx, phone);
  const personal = owner.key.encrypt(users.personal, ownerId, { phone, identity: owner.identity });
  await tx.update(users).set({ phoneToken: token, personal }).where(eq(users.id, ownerId));
  return { ...owner, phone, phoneToken: token };
}
