import type { Device } from '@notary/core/contract/accounts';
import type { Actor } from '@notary/core/policy';
import { and, desc, eq, exists, or, type SQL } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { found, type Db, type Tx } from '../platform/database/database';
import { readPerson, type Person } from './people';
import { textPerson } from './send-sms';
import { devices, sessions } from './tables';

const NEW_DEVICE_TEXT =
  'Tai khoan Cong chung so vua duoc mo tren mot thiet bi moi. Neu khong phai ban, hay thu hoi thiet bi do trong ung dung.';

export const deviceMark = (deviceId: string): string => deviceId.slice(0, 4).toUpperCase();

export const hasSession = (db: Db): SQL =>
  exists(db.select().from(sessions).where(eq(sessions.deviceId, devices.id)));

const deviceOf = (userId: string, deviceId: string): SQL | undefined =>
  and(eq(devices.userId, userId), eq(devices.id, deviceId));

export async function listDevices(ctx: Context, actor: Actor): Promise<Device[]> {
  const key = await ctx.keys.open(ctx.db, actor.id);
  const rows = await ctx.db
    .select({ device: devices, signedIn: hasSession(ctx.db).mapWith(Boolean) })
    .from(devices)
    .where(and(eq(devices.userId, actor.id), or(eq(devices.known, true), hasSession(ctx.db))))
    .orderBy(desc(devices.lastSeenAt));
  return rows.map(({ device: { id, name, known, lastSeenAt }, signedIn }) => ({
    id,
    name: key.decrypt(devices.name, id, name),
    mark: deviceMark(id),
    known,
    current: id === actor.deviceId,
    signedIn,
    lastSeenAt: lastSeenAt.toISOString(),
  }));
}

/** Unlocks a device of a verified account, and tells the owner. */
export async function approveDevice(
  ctx: Context,
  tx: Tx,
  userId: string,
  deviceId: string,
): Promise<void> {
  const thisDevice = deviceOf(userId, deviceId);
  if (found(await tx.select().from(devices).where(thisDevice).for('update')).known) return;
  await tx.update(devices).set({ known: true }).where(thisDevice);
  await textPerson(ctx, tx, await readPerson(ctx, tx, userId), NEW_DEVICE_TEXT);
}

export async function revokeDevice(tx: Tx, userId: string, deviceId: string): Promise<void> {
  found(await tx.delete(devices).where(deviceOf(userId, deviceId)).returning());
}

/** The device stays known. */
export async function signOutDevice(db: Db, deviceId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.deviceId, deviceId));
}

/** Its sessions go with it, so the tokens that it holds now act for the other account. */
export async function moveDevice(tx: Tx, id: string, from: Person, to: Person): Promise<void> {
  const device = found(await tx.select().from(devices).where(deviceOf(from.id, id)));
  const name = to.key.encrypt(devices.name, id, from.key.decrypt(devices.name, id, device.name));
  await tx.update(devices).set({ userId: to.id, name }).where(eq(devices.id, id));
}
