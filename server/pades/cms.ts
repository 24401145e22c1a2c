import { createHash } from 'node:crypto';
import { factsOf } from './certificate-facts';
import { context, integer, octets, oid, sequence, set } from './der';
import { OID } from './oids';
import { algorithmOf, type Signer } from './signing-key';
import type { TimestampService } from './timestamp-service';

export const SHA256 = sequence(oid(OID.sha256));

export function digestOf(...parts: Uint8Array[]): Buffer {
  return parts.reduce((hash, part) => hash.update(part), createHash('sha256')).digest();
}

/** A CAdES signature with its timestamp. PAdES keeps the signing time in the PDF, not here. */
export function signDigest(
  signer: Signer,
  digest: Buffer,
  timestamps: TimestampService,
): Promise<Buffer> {
  return signedData(signer, { type: OID.data, digest }, timestamps);
}

export function signTimestampInfo(signer: Signer, info: Buffer): Promise<Buffer> {
  return signedData(signer, { type: OID.timestampInfo, digest: digestOf(info), enclosed: info });
}

/** RFC 5652, section 5. */
async function signedData(
  { key, certificate, chain }: Signer,
  { type, digest, enclosed }: { type: string; digest: Buffer; enclosed?: Buffer },
  timestamps?: TimestampService,
): Promise<Buffer> {
  const { issuer, serialNumber } = factsOf(certificate);
  const attributes = set(
    attribute(OID.contentType, oid(type)),
    attribute(OID.messageDigest, octets(digest)),
    attribute(OID.signingCertificate, sequence(sequence(sequence(octets(digestOf(certificate)))))),
  );
  const signature = await key.sign(attributes);
  const token = await timestamps?.stamp(digestOf(signature));
  const signerInfo = sequence(
    integer(1),
    sequence(issuer, serialNumber),
    SHA256,
    asFirstChoice(attributes),
    algorithmOf(key),
    octets(signature),
    ...(token ? [context(1, attribute(OID.signatureTimestamp, token))] : []),
  );
  const content = sequence(
    integer(enclosed ? 3 : 1),
    set(SHA256),
    sequence(oid(type), ...(enclosed ? [context(0, octets(enclosed))] : [])),
    asFirstChoice(set(certificate, ...chain)),
    set(signerInfo),
  );
  return sequence(oid(OID.signedData), context(0, content));
}

function attribute(id: string, value: Buffer): Buffer {
  return sequence(oid(id), set(value));
}

/** A SET under the tag `[0] IMPLICIT`. */
function asFirstChoice(encodedSet: Buffer): Buffer {
  return Buffer.concat([Buffer.of(0xa0), encodedSet.subarray(1)]);
}
