import { randomUUID } from 'node:crypto';
import type { Session } from '@notary/core/contract/accounts';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { readPerson } from './people';
import { devices } from './tables';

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
  const id = randomUUID();
  const known = claim.trusted ?? false;
  await tx.insert(devices).values({ id, userId, known, createdAt: ctx.clock.now() });
  const { identity, ...person } = await readPerson(ctx, tx, userId);
  const user = {
    ...person,
    fullName: identity?.fullName ?? null,
    idNumber: identity?.idNumber ?? null,
    dateOfBirth: identity?.dateOfBirth ?? null,
    address: identity?.address ?? null,
    ekycAttemptsToday: 0,
    deviceKnown: known,
    createdAt: person.createdAt.toISOString(),
  };
  return { accessToken: id, refreshToken: id, user };
}
