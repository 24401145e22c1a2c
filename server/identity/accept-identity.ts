import type { Identity } from '@notary/core/contract/user';
import { Problem } from '@notary/core/problem';
import { and, eq, ne } from 'drizzle-orm';
import type { Caller } from '../accounts/count-attempts';
import { markVerified } from '../accounts/create-account';
import { approveDevice } from '../accounts/devices';
import { lockCaller } from '../accounts/lock-caller';
import { lockToken } from '../accounts/lock-token';
import { idToken, phoneToken, readPerson, type Person } from '../accounts/people';
import { devices, users } from '../accounts/tables';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { recoverAccount } from './recover-account';

/**
 * Acts on a match, for the person at this device, and returns the account that is now theirs:
 * the one they signed in to, or the one that their ID number already has.
 */
export async function acceptIdentity(
  ctx: Context,
  tx: Tx,
  caller: Pick<Caller, 'id' | 'deviceId'>,
  matched: Identity,
): Promise<Person> {
  const token = idToken(ctx, matched.idNumber);
  await lockToken(tx, token);
  await lockToken(tx, phoneToken(ctx, (await readPerson(ctx, tx, caller.id)).phone));
  const { person, deviceId } = await lockCaller(ctx, tx, caller);

  if (person.identity) {
    if (person.idToken !== token) throw new Problem('identity_differs');
    await markVerified(ctx, tx, person.id, merge(person.identity, matched));
    await approveDevice(ctx, tx, person.id, deviceId);
    return person;
  }

  const [holder] = await tx.select({ id: users.id }).from(users).where(eq(users.idToken, token));
  const account = holder
    ? await recoverAccount(ctx, tx, { empty: person, ownerId: holder.id, deviceId })
    : person;
  await markVerified(ctx, tx, account.id, merge(account.identity, matched));
  // Whoever else signed in with this number has not shown that they are this person.
  await tx.delete(devices).where(and(eq(devices.userId, account.id), ne(devices.id, deviceId)));
  await tx.update(devices).set({ known: true }).where(eq(devices.id, deviceId));
  return account;
}

/** A check without a card says nothing about the address and dates, so those on record stay. */
function merge(recorded: Identity | null, matched: Identity): Identity {
  if (!recorded) return matched;
  const card = matched.issuedOn || matched.expiresOn ? matched : recorded;
  return {
    ...matched,
    sex: matched.sex ?? recorded.sex,
    address: matched.address ?? recorded.address,
    issuedOn: card.issuedOn,
    expiresOn: card.expiresOn,
  };
}
