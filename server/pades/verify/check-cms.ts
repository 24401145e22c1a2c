import { Constructed, OctetString, Sequence, type AsnType } from 'asn1js';
import {
  ContentInfo,
  IssuerAndSerialNumber,
  AlgorithmIdentifier,
  SignedData,
  TSTInfo,
  CertificateRevocationList,
  type SignedAndUnsignedAttributes,
  type SignerInfo,
} from 'pkijs';
import { OID } from '../oids';
import { hashNameOf, hashParts, isWeakHash, isWeakKey, verifySignature } from './algorithms';
import { extensionOf, parseCertificate, type ParsedCertificate } from './parsed-certificate';
import { readDer } from './read-der';

/** What mathematics alone says of a signature. Whom to believe is decided elsewhere. */
export interface CheckedCms {
  signer: ParsedCertificate;
  certificates: ParsedCertificate[];
  revocationLists: CertificateRevocationList[];
  matches: boolean;
  isWeak: boolean;
}

export interface CheckedToken extends CheckedCms {
  time: Date;
}

export interface CheckedSignature extends CheckedCms {
  token: CheckedToken | null;
}

interface Envelope {
  signedData: SignedData;
  signerInfo: SignerInfo;
  certificates: ParsedCertificate[];
  enclosed: Uint8Array | null;
}

const MAX_CERTIFICATES = 20;
const CONTEXT_CLASS = 3;

/** Throws on a value that is not CMS. `parts` are the signed bytes of the file. */
export function checkSignature(value: Uint8Array, parts: Uint8Array[]): CheckedSignature {
  const envelope = open(value);
  const { signerInfo, enclosed } = envelope;
  const checked = checkSignerInfo(envelope, enclosed ? [enclosed] : parts);
  const token = attributeOf(signerInfo.unsignedAttrs, OID.signatureTimestamp);
  return {
    ...checked,
    // The old adbe.pkcs7.sha1 form signs a SHA-1 digest of the file, which it encloses.
    matches: checked.matches && (!enclosed || hashParts('sha1', parts).equals(enclosed)),
    isWeak: checked.isWeak || enclosed !== null,
    token: token
      ? checkToken(token.valueBeforeDecodeView, [signerInfo.signature.valueBlock.valueHexView])
      : null,
  };
}

/** An RFC 3161 token over `parts`. Throws on a value that is not one. */
export function checkToken(value: Uint8Array, parts: Uint8Array[]): CheckedToken {
  const { info, ...checked } = openToken(value);
  const { hashAlgorithm, hashedMessage } = info.messageImprint;
  const digest = hashParts(hashNameOf(hashAlgorithm), parts);
  return {
    ...checked,
    matches: checked.matches && digest.equals(hashedMessage.valueBlock.valueHexView),
    isWeak: checked.isWeak || isWeakHash(hashAlgorithm),
    time: info.genTime,
  };
}

/** Checks a token's own signature, and not what it was given for. */
export function openToken(value: Uint8Array): CheckedCms & { info: TSTInfo } {
  const envelope = open(value);
  const { signedData, enclosed } = envelope;
  if (!enclosed || signedData.encapContentInfo.eContentType !== OID.timestampInfo) {
    throw new Error('The value is not a timestamp token');
  }
  const info = TSTInfo.fromBER(new Uint8Array(enclosed));
  return { ...checkSignerInfo(envelope, [enclosed]), info };
}

function open(value: Uint8Array): Envelope {
  const schema = new ContentInfo({ schema: readDer(value) }).content as Sequence;
  // The certificates are taken out as bytes. Through pkijs they would be parsed and encoded anew.
  const bag = schema.valueBlock.value.find(
    ({ idBlock }) => idBlock.tagClass === CONTEXT_CLASS && idBlock.tagNumber === 0,
  );
  schema.valueBlock.value = schema.valueBlock.value.filter(part => part !== bag);
  const certificates = (bag instanceof Constructed ? bag.valueBlock.value : [])
    .filter(item => item instanceof Sequence)
    .slice(0, MAX_CERTIFICATES)
    .map(item => parseCertificate(item.valueBeforeDecodeView));

  const signedData = new SignedData({ schema });
  const [signerInfo, ...others] = signedData.signerInfos;
  if (!signerInfo || others.length > 0) throw new Error('A PDF signature has exactly one signer');
  const content = signedData.encapContentInfo.eContent?.getValue();
  const enclosed = content?.byteLength ? new Uint8Array(content) : null;
  return { signedData, signerInfo, certificates, enclosed };
}

/** RFC 5652, section 5.6. */
function checkSignerInfo(
  { signedData, signerInfo: info, certificates }: Envelope,
  parts: Uint8Array[],
): CheckedCms {
  const signer = certificates.find(candidate => identifies(info, candidate));
  if (!signer) throw new Error("The signer's certificate is missing");

  const hash = hashNameOf(info.digestAlgorithm);
  const attributes = info.signedAttrs;
  const claimed = attributeOf(attributes, OID.messageDigest);
  const coversContent =
    !attributes ||
    (claimed instanceof OctetString &&
      hashParts(hash, parts).equals(claimed.valueBlock.valueHexView));
  const key = signer.x509.publicKey;
  const isSigned = verifySignature(key, info.signatureAlgorithm, {
    data: attributes ? new Uint8Array(attributes.encodedValue) : Buffer.concat(parts),
    signature: info.signature.valueBlock.valueHexView,
    hash,
  });
  return {
    signer,
    certificates,
    revocationLists: (signedData.crls ?? []).filter(
      item => item instanceof CertificateRevocationList,
    ),
    matches: coversContent && isSigned && bindsCertificate(attributes, signer),
    isWeak: isWeakHash(info.digestAlgorithm) || isWeakKey(key),
  };
}

function identifies(info: SignerInfo, certificate: ParsedCertificate): boolean {
  const id: unknown = info.sid;
  const { issuer, serialNumber } = certificate.fields;
  if (id instanceof IssuerAndSerialNumber) {
    return id.issuer.isEqual(issuer) && id.serialNumber.isEqual(serialNumber);
  }
  const own = extensionOf(certificate, OID.subjectKeyIdentifier)?.extnValue.valueBlock.valueHexView;
  const named = (id as OctetString).valueBlock.valueHexView;
  return own !== undefined && Buffer.compare(own.subarray(2), named) === 0;
}

/** RFC 5035: the signed attributes name the certificate, so no other can be put in its place. */
function bindsCertificate(
  attributes: SignedAndUnsignedAttributes | undefined,
  signer: ParsedCertificate,
): boolean {
  const attribute = attributeOf(attributes, OID.signingCertificate);
  if (!attribute) return true;
  const [first, second] = itemsOf(itemsOf(itemsOf(attribute)[0])[0]);
  const namesHash = first instanceof Sequence;
  const hash = namesHash ? hashNameOf(new AlgorithmIdentifier({ schema: first })) : 'sha256';
  const digest = namesHash ? second : first;
  return (
    digest instanceof OctetString &&
    hashParts(hash, [signer.x509.raw]).equals(digest.valueBlock.valueHexView)
  );
}

function attributeOf(
  attributes: SignedAndUnsignedAttributes | undefined,
  type: string,
): AsnType | undefined {
  return attributes?.attributes.find(one => one.type === type)?.values[0] as AsnType | undefined;
}

function itemsOf(value: unknown): unknown[] {
  return value instanceof Sequence ? value.valueBlock.value : [];
}
