import { createPrivateKey, generateKeyPairSync, sign } from 'node:crypto';
import { NULL, oid, sequence } from './der';
import { OID } from './oids';

/** All that is asked of a key's holder, so that an HSM can be one. */
export interface SigningKey {
  algorithm: 'ecdsa' | 'rsa';
  /** Hashes with SHA-256. An ECDSA signature is DER, an RSA one PKCS #1 v1.5. */
  sign(data: Uint8Array): Promise<Buffer>;
}

/** Certificates are DER. */
export interface Signer {
  key: SigningKey;
  certificate: Buffer;
  /** The issuer first and the root last. Empty for a root. */
  chain: Buffer[];
}

/** P-256, as SPKI and PKCS #8. */
export function generateKeyPair(): { publicKey: Buffer; privateKey: Buffer } {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'der' },
    privateKeyEncoding: { type: 'pkcs8', format: 'der' },
  });
}

export function softwareKey(privateKey: Buffer): SigningKey {
  const key = createPrivateKey({ key: privateKey, format: 'der', type: 'pkcs8' });
  const type = key.asymmetricKeyType;
  if (type !== 'ec' && type !== 'rsa') throw new Error('A signing key must be ECDSA or RSA');
  return {
    algorithm: type === 'ec' ? 'ecdsa' : 'rsa',
    sign: async data => sign('sha256', data, key),
  };
}

const ALGORITHMS = {
  ecdsa: sequence(oid(OID.ecdsaWithSha256)),
  rsa: sequence(oid(OID.sha256WithRsa), NULL),
};

export function algorithmOf(key: SigningKey): Buffer {
  return ALGORITHMS[key.algorithm];
}
