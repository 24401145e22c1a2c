import { DAY, HOUR, later } from '@notary/core/time';
import { and, eq, isNull, lt, not, or } from 'drizzle-orm';
import type { Sweep } from '../platform/capability';
import { hasSession } from './devices';
import { codes, devices, sessions } from './tables';

export const sweepSignIns: Sweep = {
  name: 'old-sign-ins',
  everyMs: HOUR,
  async run({ db, clock }) {
    const yesterday = later(clock.now(), -DAY);
    await db.delete(codes).where(lt(codes.createdAt, yesterday));
    await db.delete(sessions).where(lt(sessions.expiresAt, clock.now()));
    const neverRecognized = or(eq(devices.known, false), isNull(devices.keyToken));
    await db
      .delete(devices)
      .where(and(neverRecognized, lt(devices.lastSeenAt, yesterday), not(hasSession(db))));
  },
};
