import { Problem } from '@notary/core/problem';
import { issueCertificate } from '../pades/certificates';
import type { Signer } from '../pades/signing-key';
import type { Context } from '../platform/context';
import { currentAuthority, revocationListUrl } from './authority';
import { isSoundNow } from './check-trust';
import { pathOf, toCredential } from './credential';
import { keyHolder } from './key-holder';
import type { certificates, StoredCredential } from './tables';

export interface CertifiedSigner extends Signer {
  serial: string;
}

export interface NewCredential {
  signer: CertifiedSigner;
  stored: StoredCredential;
  /** For the transaction that keeps the credential. */
  record: typeof certificates.$inferInsert;
}

type Subject = { ownerId: string; commonName: string } & (
  { profile: 'signer'; pin: string } | { profile: 'seal'; pin?: undefined }
);

/** Makes a key and its certificate, and stores nothing. */
export async function issueCredential(ctx: Context, subject: Subject): Promise<NewCredential> {
  const { ownerId, commonName, profile, pin } = subject;
  const [{ generation, issuer }, { handle, publicKey, key }] = await Promise.all([
    currentAuthority(ctx, ctx.db),
    keyHolder(ctx).create(pin),
  ]);
  const now = ctx.clock.now();
  const { certificate, serial, notAfter } = await issueCertificate(issuer, {
    profile,
    commonName,
    publicKey,
    specimen: ctx.mode === 'demo',
    now,
    revocationListUrl: revocationListUrl(ctx, generation),
  });
  const signer = { key, certificate, chain: pathOf(issuer), serial };
  if (!(await isSoundNow(ctx, signer))) throw new Problem('authority_expired');
  return {
    signer,
    stored: toCredential(handle, signer),
    record: { serial, generation, ownerId, issuedAt: now, expiresAt: notAfter },
  };
}
