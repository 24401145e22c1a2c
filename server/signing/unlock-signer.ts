import type { Done } from '@notary/core/contract/shapes';
import { Problem } from '@notary/core/problem';
import { readPerson } from '../accounts/people';
import { OID } from '../pades/oids';
import type { SigningKey } from '../pades/signing-key';
import { nameParts, parseCertificate } from '../pades/verify/parsed-certificate';
import type { Context } from '../platform/context';
import { inAdvance } from '../platform/in-advance';
import { checkPin } from './check-pin';
import { isSoundNow } from './check-trust';
import { certificatesOf, toSigner } from './credential';
import type { CertifiedSigner } from './issue-credential';
import { keyHolder } from './key-holder';
import type { LoadedSigner } from './load-signer';
import { holdCertificates, issueSignerCredential, replaceCredential } from './signer-credential';
import { certificates } from './tables';

/** The person's key, for one signature. A certificate that is due is renewed on the way. */
export function unlockSigner(ctx: Context, userId: string, pin: string): Promise<CertifiedSigner> {
  return withKey(ctx, userId, pin, async ({ key, due }, signer) => {
    const { row, credential, state } = signer;
    if (state === 'expired') throw new Problem('certificate_expired');
    if (await due) return renew(ctx, row, pin);
    return { ...toSigner(key, credential), serial: row.certSerial };
  });
}

export function renewCertificate(ctx: Context, userId: string, pin: string): Promise<Done> {
  return withKey(ctx, userId, pin, async ({ due }, signer) => {
    if (await due) await renew(ctx, signer.row, pin);
    return {};
  });
}

interface Opened {
  key: SigningKey;
  due: Promise<boolean>;
}

/** `use` runs within the PIN's turn, so two requests at once renew one certificate. */
function withKey<Result>(
  ctx: Context,
  userId: string,
  pin: string,
  use: (opened: Opened, signer: LoadedSigner) => Promise<Result>,
): Promise<Result> {
  return checkPin(
    ctx,
    userId,
    async signer => {
      // The certificate is examined while another thread hashes the PIN.
      const opening = keyHolder(ctx).openWithPin(signer.credential.keyHandle, pin);
      const due = inAdvance(isDue(ctx, signer));
      const key = await opening;
      return key && { key, due };
    },
    (opened, signer) => {
      if (signer.state === 'revoked') throw new Problem('certificate_revoked');
      return use(opened, signer);
    },
  );
}

/** Near or past its end, from a revoked authority, or in a name that the person no longer has. */
async function isDue(ctx: Context, { row, credential, state }: LoadedSigner): Promise<boolean> {
  const signer = certificatesOf(credential);
  if (state !== 'valid' || !(await isSoundNow(ctx, signer))) return true;
  const { identity } = await readPerson(ctx, ctx.db, row.userId);
  const { fields } = parseCertificate(signer.certificate);
  return nameParts(fields.subject, OID.commonName)[0] !== identity?.fullName.normalize('NFC');
}

async function renew(
  ctx: Context,
  row: LoadedSigner['row'],
  pin: string,
): Promise<CertifiedSigner> {
  const { signer, record, columns } = await issueSignerCredential(ctx, row.userId, pin);
  await ctx.db.transaction(async tx => {
    await tx.insert(certificates).values(record);
    // The signer's row before the certificate, which is the order that a revocation takes.
    await replaceCredential(tx, columns, row);
    await holdCertificates(tx, [row.certSerial]);
  });
  return signer;
}
