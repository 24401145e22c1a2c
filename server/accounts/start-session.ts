import { randomUUID } from 'node:crypto';
import type { Session } from '@notary/core/contract/accounts';
import { isDeviceKnown } from '@notary/core/policy';
import { later } from '@notary/core/time';
import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { only, type Tx } from '../platform/database/database';
import { describeUser } from './describe-user';
import { readPerson, type Person } from './people';
import { devices, sessions } from './tables';
import { SESSION_LIFETIME, issueTokens } from './tokens';

export interface DeviceClaim {
  deviceKey?: string;
  deviceName?: string;
  /** Makes the device known without a check. Only the demo's account list does this. */
  trusted?: boolean;
}

export async function startSession(
  ctx: Context,
  tx: Tx,
  userId: string,
  claim: DeviceClaim,
): Promise<Session> {
  const person = await readPerson(ctx, tx, userId);
  const device = await recordDevice(ctx, tx, person, claim);
  const sessionId = randomUUID();
  await tx.insert(sessions).values({
    id: sessionId,
    deviceId: device.id,
    generation: 0,
    delivered: true,
    expiresAt: later(ctx.clock.now(), SESSION_LIFETIME),
  });
  const caller = { id: userId, deviceId: device.id, deviceKnown: isDeviceKnown(person, device) };
  return {
    ...(await issueTokens(ctx, { sessionId, generation: 0 })),
    user: await describeUser(ctx, tx, person, caller),
  };
}

async function recordDevice(
  ctx: Context,
  tx: Tx,
  { id: userId, key }: Person,
  { deviceKey, deviceName, trusted = false }: DeviceClaim,
): Promise<{ id: string; known: boolean }> {
  const id = randomUUID();
  const seen = { signedInAt: ctx.clock.now(), lastSeenAt: ctx.clock.now() };
  const named = (rowId: string): Pick<typeof devices.$inferInsert, 'name'> => ({
    name: key.encrypt(devices.name, rowId, deviceName || null),
  });
  const keyToken = deviceKey ? ctx.keys.token('device', deviceKey) : null;
  const device = only(
    await tx
      .insert(devices)
      .values({ id, userId, keyToken, known: trusted, ...named(id), ...seen })
      .onConflictDoUpdate({
        target: [devices.userId, devices.keyToken],
        set: { ...seen, ...(trusted && { known: true }) },
      })
      .returning({ id: devices.id, known: devices.known }),
  );
  if (device.id !== id && deviceName) {
    await tx.update(devices).set(named(device.id)).where(eq(devices.id, device.id));
  }
  return device;
}
