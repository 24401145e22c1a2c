import { eq } from 'drizzle-orm';
import type { Authenticate } from '../platform/http/mount-route';
import { devices, users } from './tables';

export const authenticate: Authenticate = async ({ db }, accessToken) => {
  const { id, role, officeId, ekycStatus } = users;
  const [actor] = await db
    .select({ id, role, officeId, ekycStatus, deviceId: devices.id, deviceKnown: devices.known })
    .from(devices)
    .innerJoin(users, eq(users.id, devices.userId))
    .where(eq(devices.id, accessToken));
  return actor ?? null;
};
