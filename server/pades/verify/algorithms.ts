import { constants, createHash, verify, type KeyObject } from 'node:crypto';
import { RSASSAPSSParams, type AlgorithmIdentifier } from 'pkijs';
import { OID } from '../oids';

export class UnsupportedFormat extends Error {
  override readonly name = 'UnsupportedFormat';
}

/** By the identifier of the hash, or of a signature algorithm that uses it. */
const HASHES: Record<string, string> = {
  '1.3.14.3.2.26': 'sha1',
  '1.2.840.113549.1.1.5': 'sha1',
  '1.2.840.10045.4.1': 'sha1',
  '2.16.840.1.101.3.4.2.4': 'sha224',
  [OID.sha256]: 'sha256',
  [OID.sha256WithRsa]: 'sha256',
  [OID.ecdsaWithSha256]: 'sha256',
  '2.16.840.1.101.3.4.2.2': 'sha384',
  '1.2.840.113549.1.1.12': 'sha384',
  '1.2.840.10045.4.3.3': 'sha384',
  '2.16.840.1.101.3.4.2.3': 'sha512',
  '1.2.840.113549.1.1.13': 'sha512',
  '1.2.840.10045.4.3.4': 'sha512',
  '2.16.840.1.101.3.4.2.8': 'sha3-256',
  '2.16.840.1.101.3.4.2.9': 'sha3-384',
  '2.16.840.1.101.3.4.2.10': 'sha3-512',
};

export function hashNameOf({ algorithmId }: AlgorithmIdentifier): string {
  const name = HASHES[algorithmId];
  if (!name) throw new UnsupportedFormat(algorithmId);
  return name;
}

export function hashParts(name: string, parts: Uint8Array[]): Buffer {
  return parts.reduce((hash, part) => hash.update(part), createHash(name)).digest();
}

/** `hash` is given where the signature algorithm may not name one, as in CMS. */
export function verifySignature(
  key: KeyObject,
  algorithm: AlgorithmIdentifier,
  signed: { data: Uint8Array; signature: Uint8Array; hash?: string },
): boolean {
  const { data, signature } = signed;
  if (key.asymmetricKeyType?.startsWith('ed')) return verify(null, data, key, signature);
  if (algorithm.algorithmId !== OID.rsaPss) {
    return verify(signed.hash ?? hashNameOf(algorithm), data, key, signature);
  }
  const { hashAlgorithm, saltLength } = new RSASSAPSSParams({ schema: algorithm.algorithmParams });
  const padding = constants.RSA_PKCS1_PSS_PADDING;
  return verify(hashNameOf(hashAlgorithm), data, { key, padding, saltLength }, signature);
}

export function isWeakHash({ algorithmId }: AlgorithmIdentifier): boolean {
  return HASHES[algorithmId] === 'sha1';
}

export function isWeakKey(key: KeyObject): boolean {
  const { modulusLength = Infinity, namedCurve = '' } = key.asymmetricKeyDetails ?? {};
  return modulusLength < 2048 || /1[1-9]\d|22\d|23\d/.test(namedCurve);
}
