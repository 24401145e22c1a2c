import type { Office } from '@notary/core/contract/case-view';
import { certificateState } from '@notary/core/signing/certificates';
import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { dataKeys } from '../platform/tables';
import { isSoundNow } from './check-trust';
import { openCredential } from './credential';
import { issueCredential, type CertifiedSigner } from './issue-credential';
import type { SealingLease } from './sealing-lease';
import { certificates, officeSeals } from './tables';

/** The office's key opens only for the holder of its lease. It is made or renewed when needed. */
export async function openOfficeSeal(
  ctx: Context,
  lease: SealingLease,
  office: Office,
): Promise<CertifiedSigner> {
  const [row] = await ctx.db
    .select({ seal: officeSeals, certificate: certificates, wrapped: dataKeys })
    .from(officeSeals)
    .innerJoin(certificates, eq(certificates.serial, officeSeals.certSerial))
    .innerJoin(dataKeys, eq(dataKeys.ownerId, officeSeals.officeId))
    .where(eq(officeSeals.officeId, lease.officeId));
  if (!row || certificateState(row.certificate, ctx.clock.now()) !== 'valid') {
    return issueOfficeSeal(ctx, office);
  }
  const key = ctx.keys.unwrap(row.wrapped);
  const stored = key.decrypt(officeSeals.credential, lease.officeId, row.seal.credential);
  const seal = { ...(await openCredential(ctx, stored)), serial: row.seal.certSerial };
  return (await isSoundNow(ctx, seal)) ? seal : issueOfficeSeal(ctx, office);
}

async function issueOfficeSeal(ctx: Context, { id, name }: Office): Promise<CertifiedSigner> {
  const issued = await issueCredential(ctx, { profile: 'seal', ownerId: id, commonName: name });
  await ctx.db.transaction(async tx => {
    const key = await ctx.keys.open(tx, id);
    const credential = key.encrypt(officeSeals.credential, id, issued.stored);
    const set = { certSerial: issued.signer.serial, credential };
    await tx.insert(certificates).values(issued.record);
    await tx
      .insert(officeSeals)
      .values({ officeId: id, ...set })
      .onConflictDoUpdate({ target: officeSeals.officeId, set });
  });
  return issued.signer;
}
