import { LRUCache } from 'lru-cache';
import type { Signer, SigningKey } from '../pades/signing-key';
import type { Context } from '../platform/context';
import { keyHolder } from './key-holder';
import type { StoredCredential } from './tables';

export function toCredential(keyHandle: string, { certificate, chain }: Signer): StoredCredential {
  return {
    keyHandle,
    certificate: certificate.toString('base64'),
    chain: chain.map(issuer => issuer.toString('base64')),
  };
}

export function toSigner(key: SigningKey, credential: StoredCredential): Signer {
  return { key, ...certificatesOf(credential) };
}

export function certificatesOf({ certificate, chain }: StoredCredential): Omit<Signer, 'key'> {
  return {
    certificate: Buffer.from(certificate, 'base64'),
    chain: chain.map(issuer => Buffer.from(issuer, 'base64')),
  };
}

/** Reading a key and its certificate costs far more than signing with them. */
const opened = new LRUCache<string, Signer>({ max: 1000 });

/** For the keys that have no PIN: an authority's, its timestamp service's and an office's. */
export async function openCredential(ctx: Context, credential: StoredCredential): Promise<Signer> {
  const id = JSON.stringify(credential);
  const signer =
    opened.get(id) ?? toSigner(await keyHolder(ctx).open(credential.keyHandle), credential);
  opened.set(id, signer);
  return signer;
}

/** The signer's own certificate, then its issuers'. */
export function pathOf({ certificate, chain }: Signer): Buffer[] {
  return [certificate, ...chain];
}
