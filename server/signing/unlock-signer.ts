import type { Done } from '@notary/core/contract/shapes';
import { Problem } from '@notary/core/problem';
import type { CertificateState } from '@notary/core/signing/certificates';
import type { Context } from '../platform/context';
import { checkPin } from './check-pin';
import { toSigner } from './credential';
import type { CertifiedSigner } from './issue-credential';
import { keyHolder } from './key-holder';
import { loadSigner } from './load-signer';
import { holdCertificates, issueSignerCredential, replaceCredential } from './signer-credential';
import { certificates } from './tables';

/** The person's key, for one signature. A certificate near its end is renewed on the way. */
export async function unlockSigner(
  ctx: Context,
  userId: string,
  pin: string,
): Promise<CertifiedSigner> {
  const { signer, state } = await openAndRenew(ctx, userId, pin, ['expiring']);
  if (state === 'expired') throw new Problem('certificate_expired');
  return signer;
}

export async function renewCertificate(ctx: Context, userId: string, pin: string): Promise<Done> {
  await openAndRenew(ctx, userId, pin, ['expiring', 'expired']);
  return {};
}

/** Renews within the PIN's turn, so that two requests at once make one certificate. */
async function openAndRenew(
  ctx: Context,
  userId: string,
  pin: string,
  renewWhen: CertificateState[],
): Promise<{ signer: CertifiedSigner; state: CertificateState }> {
  const opened = await checkPin(ctx, userId, async () => {
    const { row, credential, state } = await loadSigner(ctx, ctx.db, userId);
    const key = await keyHolder(ctx).openWithPin(credential.keyHandle, pin);
    if (!key) return null;
    if (!renewWhen.includes(state)) {
      return { signer: { ...toSigner(key, credential), serial: row.certSerial }, state };
    }
    const { signer, record, columns } = await issueSignerCredential(ctx, userId, pin);
    await ctx.db.transaction(async tx => {
      await holdCertificates(tx, [row.certSerial]);
      await tx.insert(certificates).values(record);
      await replaceCredential(tx, columns, row);
    });
    return { signer, state: 'valid' as const };
  });
  if (opened.state === 'revoked') throw new Problem('certificate_revoked');
  return opened;
}
