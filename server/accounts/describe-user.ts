import type { User } from '@notary/core/contract/user';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/database';
import { countAttempts, type Caller } from './count-attempts';
import type { Person } from './people';

/** An unknown device gets the role, which picks the home screen, and nothing about the person. */
export async function describeUser(
  ctx: Context,
  db: Db,
  person: Person,
  caller: Caller,
): Promise<User> {
  const { deviceKnown } = caller;
  const identity = deviceKnown ? person.identity : null;
  return {
    id: person.id,
    authId: person.authId,
    phone: person.phone,
    phoneReleased: person.phoneToken === null,
    fullName: identity?.fullName ?? null,
    idNumber: identity?.idNumber ?? null,
    dateOfBirth: identity?.dateOfBirth ?? null,
    address: identity?.address ?? null,
    role: person.role,
    officeId: deviceKnown ? person.officeId : null,
    ekycStatus: person.ekycStatus,
    ekycAttemptsToday: (await countAttempts(ctx, db, caller)).used,
    deviceKnown,
    createdAt: person.createdAt.toISOString(),
  };
}
