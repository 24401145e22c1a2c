import { eq } from 'drizzle-orm';
import { readPeople, type Person } from '../accounts/people';
import { codes, users } from '../accounts/tables';
import { alerts } from '../alerts/tables';
import { offices, paperViews } from '../offices/tables';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { defineEntry, replayEntry } from '../platform/journal/entry';
import { idempotencyRecords } from '../platform/tables';
import { lockUnlessErased } from '../privacy/destroy-case';
import { dropInvitation, dropPartyPhotos } from '../privacy/leave-case';
import { casesNaming, placesOf } from '../privacy/plan-erasure';
import { setRole } from './change-staff';

const accountEntry = defineEntry<{ userId: string }>('account-erased');

/**
 * Locks a person so that nothing new can become theirs, and their office so that its managers
 * cannot all leave at once. Null when the account is gone.
 */
export async function lockForErasure(ctx: Context, tx: Tx, userId: string): Promise<Person | null> {
  const thisUser = eq(users.id, userId);
  await tx
    .select({ id: offices.id })
    .from(offices)
    .innerJoin(users, eq(users.officeId, offices.id))
    .where(thisUser)
    .for('no key update', { of: offices });
  await tx.select({ id: users.id }).from(users).where(thisUser).for('update');
  return (await readPeople(ctx, tx, [userId])).get(userId) ?? null;
}

/** Destroys a locked account's rows, files and key. The cases that go with it are gone already. */
export async function eraseAccount(ctx: Context, tx: Tx, person: Person): Promise<void> {
  const { id, officeId, phoneToken } = person;
  if (officeId) await setRole(ctx, tx, { id: null, officeId }, { id, role: 'citizen' });
  for (const caseId of await casesNaming(tx, placesOf(person))) {
    const theCase = await lockUnlessErased(ctx, tx, caseId);
    if (!theCase) continue;
    await dropInvitation(ctx, tx, theCase, person);
    await dropPartyPhotos(ctx, tx, theCase, id);
  }
  for (const table of [alerts, paperViews, idempotencyRecords]) {
    await tx.delete(table).where(eq(table.userId, id));
  }
  if (phoneToken) await tx.delete(codes).where(eq(codes.phoneToken, phoneToken));
  await ctx.files.destroyOwnedBy(tx, id);
  await tx.delete(users).where(eq(users.id, id));
  await ctx.keys.destroy(tx, id);
  await ctx.journal.record(tx, accountEntry, { userId: id });
}

export const replayAccountErasure = replayEntry(accountEntry, (ctx, { userId }) =>
  ctx.db.transaction(async tx => {
    const person = await lockForErasure(ctx, tx, userId);
    if (person) await eraseAccount(ctx, tx, person);
  }),
);
