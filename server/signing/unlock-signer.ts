import type { Done } from '@notary/core/contract/shapes';
import { Problem } from '@notary/core/problem';
import type { SigningKey } from '../pades/signing-key';
import type { Context } from '../platform/context';
import { checkPin } from './check-pin';
import { toSigner } from './credential';
import type { CertifiedSigner } from './issue-credential';
import { keyHolder } from './key-holder';
import type { LoadedSigner } from './load-signer';
import { holdCertificates, issueSignerCredential, replaceCredential } from './signer-credential';
import { certificates } from './tables';

/** The person's key, for one signature. A certificate near its end is renewed on the way. */
export function unlockSigner(ctx: Context, userId: string, pin: string): Promise<CertifiedSigner> {
  return withKey(ctx, userId, pin, async (key, { row, credential, state }) => {
    if (state === 'expired') throw new Problem('certificate_expired');
    if (state === 'expiring') return renew(ctx, row, pin);
    return { ...toSigner(key, credential), serial: row.certSerial };
  });
}

export function renewCertificate(ctx: Context, userId: string, pin: string): Promise<Done> {
  return withKey(ctx, userId, pin, async (_, { row, state }) => {
    if (state !== 'valid') await renew(ctx, row, pin);
    return {};
  });
}

/** `use` runs within the PIN's turn, so two requests at once renew one certificate. */
function withKey<Result>(
  ctx: Context,
  userId: string,
  pin: string,
  use: (key: SigningKey, signer: LoadedSigner) => Promise<Result>,
): Promise<Result> {
  return checkPin(
    ctx,
    userId,
    ({ credential }) => keyHolder(ctx).openWithPin(credential.keyHandle, pin),
    (key, signer) => {
      if (signer.state === 'revoked') throw new Problem('certificate_revoked');
      return use(key, signer);
    },
  );
}

async function renew(
  ctx: Context,
  row: LoadedSigner['row'],
  pin: string,
): Promise<CertifiedSigner> {
  const { signer, record, columns } = await issueSignerCredential(ctx, row.userId, pin);
  await ctx.db.transaction(async tx => {
    await holdCertificates(tx, [row.certSerial]);
    await tx.insert(certificates).values(record);
    await replaceCredential(tx, columns, row);
  });
  return signer;
}
