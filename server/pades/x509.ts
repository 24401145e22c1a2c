import { factsOf } from './certificate-facts';
import { TRUE, bits, octets, oid, sequence, tagged } from './der';
import { OID } from './oids';
import { algorithmOf, type SigningKey } from './signing-key';

export function extension(id: string, value: Buffer): Buffer {
  return sequence(oid(id), octets(value));
}

export function criticalExtension(id: string, value: Buffer): Buffer {
  return sequence(oid(id), TRUE, octets(value));
}

/** Empty for an issuer whose certificate does not name its key. */
export function issuerKeyExtensions(issuerCertificate: Buffer): Buffer[] {
  const { keyIdentifier } = factsOf(issuerCertificate);
  if (!keyIdentifier) return [];
  return [extension(OID.authorityKeyIdentifier, sequence(tagged(0x80, keyIdentifier)))];
}

/** The envelope of both certificates and revocation lists. */
export async function signedBy(key: SigningKey, content: Buffer): Promise<Buffer> {
  return sequence(content, algorithmOf(key), bits(await key.sign(content)));
}
