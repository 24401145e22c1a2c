import type { Consents } from '@notary/core/contract/privacy';
import type { Done } from '@notary/core/contract/shapes';
import { IDENTITY_PHOTO_KEPT_FOR } from '@notary/core/privacy/schedule';
import { later } from '@notary/core/time';
import { and, desc, eq, isNull, lte } from 'drizzle-orm';
import { deviceMark } from '../accounts/devices';
import { lockAccount } from '../accounts/lock-caller';
import { users } from '../accounts/tables';
import { consents, identityPhotos } from '../identity/tables';
import type { Context } from '../platform/context';
import type { Db, Tx } from '../platform/database/database';
import { defineEntry, replayEntry } from '../platform/journal/entry';
import { destroyPhotos } from './destroy-photos';

const withdrawalEntry = defineEntry<{ userId: string; at: string }>('consent-withdrawn');

export async function listConsents(db: Db, userId: string): Promise<Consents> {
  const given = await db
    .select()
    .from(consents)
    .where(eq(consents.userId, userId))
    .orderBy(desc(consents.givenAt));
  const photos = await db
    .select()
    .from(identityPhotos)
    .where(eq(identityPhotos.userId, userId))
    .orderBy(desc(identityPhotos.kind));
  return {
    consents: given.map(({ id, purpose, version, deviceId, givenAt, withdrawnAt }) => ({
      ...{ id, purpose, version, deviceMark: deviceMark(deviceId) },
      givenAt: givenAt.toISOString(),
      withdrawnAt: withdrawnAt?.toISOString() ?? null,
    })),
    photos: photos.map(({ kind, createdAt }) => ({
      kind,
      keptUntil: later(createdAt, IDENTITY_PHOTO_KEPT_FOR[kind]).toISOString(),
    })),
  };
}

/** The account stays verified. Its next check needs a new consent, or a notary at the counter. */
export function withdrawConsent(ctx: Context, userId: string): Promise<Done> {
  return ctx.commit(async tx => {
    await lockAccount(tx, userId);
    const at = ctx.clock.now().toISOString();
    await markWithdrawn(tx, userId, new Date(at));
    await ctx.journal.record(tx, withdrawalEntry, { userId, at });
    await destroyPhotos(ctx, tx, { userId, purposes: ['id_front', 'id_back', 'selfie'], upTo: at });
    return {};
  });
}

export const replayWithdrawal = replayEntry(withdrawalEntry, ({ db }, { userId, at }) =>
  db.transaction(tx => markWithdrawn(tx, userId, new Date(at))),
);

async function markWithdrawn(tx: Tx, userId: string, at: Date): Promise<void> {
  const standing = and(isNull(consents.withdrawnAt), lte(consents.givenAt, at));
  await tx
    .update(consents)
    .set({ withdrawnAt: at })
    .where(and(eq(consents.userId, userId), standing));
  // A selfie that was checked under the consent must not verify the person for a further case.
  await tx
    .update(users)
    .set({ checkedAt: null })
    .where(and(eq(users.id, userId), lte(users.checkedAt, at)));
}
