import { Problem } from '@notary/core/problem';
import { pinWeakness } from '@notary/core/signing/pin';
import { and, eq } from 'drizzle-orm';
import { readPerson } from '../accounts/people';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { isAnyOf, prepared, type Slots } from '../platform/database/prepared';
import { issueCredential, type NewCredential } from './issue-credential';
import { certificates, signers } from './tables';

export interface SignerCredential extends NewCredential {
  columns: Pick<typeof signers.$inferSelect, 'userId' | 'certSerial' | 'credential'>;
}

export async function requireStrongPin(ctx: Context, userId: string, pin: string): Promise<void> {
  const { identity } = await readPerson(ctx, ctx.db, userId);
  const weakness = pinWeakness(pin, identity?.dateOfBirth ?? null);
  if (weakness) throw new Problem(weakness, { fields: [{ path: 'pin', code: weakness }] });
}

/** A new key under this PIN, certified in the name that eKYC proved. */
export async function issueSignerCredential(
  ctx: Context,
  userId: string,
  pin: string,
): Promise<SignerCredential> {
  const { identity, key } = await readPerson(ctx, ctx.db, userId);
  if (!identity) throw new Problem('identity_unverified');
  const subject = { ownerId: userId, commonName: identity.fullName, pin };
  const issued = await issueCredential(ctx, { profile: 'signer', ...subject });
  const credential = key.encrypt(signers.credential, userId, issued.stored);
  return { ...issued, columns: { userId, certSerial: issued.signer.serial, credential } };
}

/**
 * Overwrites the person's key, which destroys the old one. It refuses if `previous`, when given, is
 * no longer theirs.
 */
export async function replaceCredential(
  tx: Tx,
  columns: SignerCredential['columns'],
  previous?: SignerCredential['columns'],
): Promise<void> {
  const unchanged = previous && eq(signers.credential, previous.credential);
  const replaced = await tx
    .update(signers)
    .set(columns)
    .where(and(eq(signers.userId, columns.userId), unchanged))
    .returning({ userId: signers.userId });
  if (replaced.length === 0) throw new Problem('stale');
}

/**
 * Keeps these certificates from being revoked until the transaction ends. Take this before a case's
 * lock, which is the order in which a revocation takes them.
 */
export async function holdCertificates(tx: Tx, serials: string[]): Promise<void> {
  const rows = await shareRows(tx, { serials });
  if (rows.some(row => row.revokedAt)) throw new Problem('certificate_revoked');
}

const shareRows = prepared((db, { serials }: Slots<{ serials: string[] }>) =>
  db
    .select({ revokedAt: certificates.revokedAt })
    .from(certificates)
    .where(isAnyOf(certificates.serial, serials))
    .for('share'),
);
