import { isDeviceKnown } from '@notary/core/policy';
import { and, eq } from 'drizzle-orm';
import { prepared, type Slots } from '../platform/database/prepared';
import type { Authenticate } from '../platform/http/mount-route';
import { devices, sessions, users } from './tables';
import { readToken } from './tokens';

export const authenticate: Authenticate = async (ctx, accessToken) => {
  const claims = await readToken(ctx, 'access', accessToken);
  if (!claims) return null;
  const [row] = await selectSession(ctx.db, claims);
  if (!row) return null;

  const { user, device, session } = row;
  if (!session.delivered && session.generation === claims.generation) {
    await ctx.db
      .update(sessions)
      .set({ delivered: true })
      .where(and(eq(sessions.id, claims.sessionId), eq(sessions.generation, claims.generation)));
  }
  return { ...user, deviceId: device.id, deviceKnown: isDeviceKnown(user, device) };
};

const selectSession = prepared((db, { sessionId }: Slots<{ sessionId: string }>) => {
  const { id, role, officeId, ekycStatus } = users;
  return db
    .select({
      user: { id, role, officeId, ekycStatus },
      device: { id: devices.id, known: devices.known },
      session: { generation: sessions.generation, delivered: sessions.delivered },
    })
    .from(sessions)
    .innerJoin(devices, eq(devices.id, sessions.deviceId))
    .innerJoin(users, eq(users.id, devices.userId))
    .where(eq(sessions.id, sessionId));
});
