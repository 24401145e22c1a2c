import type { PinState } from '@notary/core/contract/signing';
import { Problem } from '@notary/core/problem';
import { certificateState, type CertificateState } from '@notary/core/signing/certificates';
import { MAX_PIN_TRIES } from '@notary/core/signing/pin';
import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/database';
import { prepared, type Slots } from '../platform/database/prepared';
import type { DataKey } from '../platform/keys/data-key';
import { dataKeys } from '../platform/tables';
import { certificates, signers, type StoredCredential } from './tables';

export interface LoadedSigner {
  row: typeof signers.$inferSelect;
  credential: StoredCredential;
  state: CertificateState;
  expiresAt: Date;
  key: DataKey;
}

export async function loadSigner(ctx: Context, db: Db, userId: string): Promise<LoadedSigner> {
  const signer = await findSigner(ctx, db, userId);
  if (!signer) throw new Problem('pin_not_set');
  return signer;
}

export async function readPinState(ctx: Context, userId: string): Promise<PinState> {
  const signer = await findSigner(ctx, ctx.db, userId);
  const now = ctx.clock.now();
  const open = { triesLeft: MAX_PIN_TRIES, lockedUntil: null, certificate: null };
  if (!signer) return open;
  const { row, state, expiresAt } = signer;
  const certificate = { serial: row.certSerial, expiresAt: expiresAt.toISOString(), state };
  if (row.lockedUntil && row.lockedUntil <= now) return { ...open, certificate };
  const lockedUntil = row.lockedUntil?.toISOString() ?? null;
  return { triesLeft: MAX_PIN_TRIES - row.pinTries, lockedUntil, certificate };
}

async function findSigner(ctx: Context, db: Db, userId: string): Promise<LoadedSigner | null> {
  const [joined] = await selectSigner(db, { userId });
  if (!joined) return null;
  const { row, certificate, wrapped } = joined;
  const key = ctx.keys.unwrap(wrapped);
  return {
    row,
    credential: key.decrypt(signers.credential, userId, row.credential),
    state: certificateState(certificate, ctx.clock.now()),
    expiresAt: certificate.expiresAt,
    key,
  };
}

const selectSigner = prepared((db, { userId }: Slots<{ userId: string }>) =>
  db
    .select({ row: signers, certificate: certificates, wrapped: dataKeys })
    .from(signers)
    .innerJoin(certificates, eq(certificates.serial, signers.certSerial))
    .innerJoin(dataKeys, eq(dataKeys.ownerId, signers.userId))
    .where(eq(signers.userId, userId)),
);
