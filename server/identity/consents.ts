import { randomUUID } from 'node:crypto';
import { EKYC_CONSENT_VERSION } from '@notary/core/contract/identity';
import { Problem } from '@notary/core/problem';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { Caller } from '../accounts/count-attempts';
import type { Context } from '../platform/context';
import type { Db, Tx } from '../platform/database/database';
import { consents } from './tables';

export async function recordConsent(
  ctx: Context,
  tx: Tx,
  caller: Caller,
  { purpose, version }: { purpose: 'ekyc'; version: number },
): Promise<void> {
  if (version !== EKYC_CONSENT_VERSION) throw new Problem('consent_outdated');
  if (await hasConsented(tx, caller)) return;
  const { id: userId, deviceId } = caller;
  const givenAt = ctx.clock.now();
  await tx
    .insert(consents)
    .values({ id: randomUUID(), userId, deviceId, purpose, version, givenAt });
}

/** Per device, since the person at a new one may not be the person who agreed before. */
export async function hasConsented(db: Db, { id, deviceId }: Caller): Promise<boolean> {
  const current = and(
    eq(consents.userId, id),
    eq(consents.deviceId, deviceId),
    eq(consents.version, EKYC_CONSENT_VERSION),
    isNull(consents.withdrawnAt),
  );
  return (await db.$count(consents, current)) > 0;
}

export async function requireConsent(db: Db, caller: Caller): Promise<void> {
  if (!(await hasConsented(db, caller))) throw new Problem('consent_required');
}

/**
 * A real server compares no face without a consent that it can prove. The demo, whose people are
 * specimens, also takes a request that no consent came before, but not one after a withdrawal.
 */
export async function requireFaceConsent({ mode }: Context, db: Db, caller: Caller): Promise<void> {
  const withdrawn = and(eq(consents.userId, caller.id), isNotNull(consents.withdrawnAt));
  if (mode === 'demo' && (await db.$count(consents, withdrawn)) === 0) return;
  await requireConsent(db, caller);
}
