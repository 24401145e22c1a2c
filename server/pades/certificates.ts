import { X509Certificate, createHash, randomBytes } from 'node:crypto';
import { DAY, later } from '@notary/core/time';
import { factsOf } from './certificate-facts';
import * as der from './der';
import { OID } from './oids';
import { algorithmOf, type Signer, type SigningKey } from './signing-key';
import { criticalExtension, extension, issuerKeyExtensions, signedBy } from './x509';

export const SPECIMEN_UNIT = 'MẪU – không có giá trị pháp lý';
/** Tells an office's certificate from a person's. */
export const SEAL_UNIT = 'Con dấu điện tử';

const SIGNS_DOCUMENTS = criticalExtension(OID.keyUsage, der.bits(Buffer.of(0b1100_0000), 6));
const SIGNS_CERTIFICATES = criticalExtension(OID.keyUsage, der.bits(Buffer.of(0b0000_0110), 1));
const NOT_AN_AUTHORITY = criticalExtension(OID.basicConstraints, der.sequence());
const AN_AUTHORITY = criticalExtension(OID.basicConstraints, der.sequence(der.TRUE));
const TIMESTAMPS = criticalExtension(OID.extendedKeyUsage, der.sequence(der.oid(OID.timestamping)));

/** Signers' certificates may last 3 years. Those that vouch for them must outlive a 30-year file. */
const PROFILES = {
  root: { years: 40, extensions: [AN_AUTHORITY, SIGNS_CERTIFICATES] },
  authority: { years: 35, extensions: [AN_AUTHORITY, SIGNS_CERTIFICATES] },
  timestamp: { years: 35, extensions: [NOT_AN_AUTHORITY, SIGNS_DOCUMENTS, TIMESTAMPS] },
  signer: { years: 3, extensions: [NOT_AN_AUTHORITY, SIGNS_DOCUMENTS] },
  seal: { years: 3, extensions: [NOT_AN_AUTHORITY, SIGNS_DOCUMENTS] },
  tls: { years: 1, extensions: [NOT_AN_AUTHORITY] },
};

export interface CertificateSubject {
  commonName: string;
  organization?: string;
  /** SPKI. */
  publicKey: Buffer;
  specimen: boolean;
  now: Date;
}

export interface CertificateRequest extends CertificateSubject {
  profile: Exclude<keyof typeof PROFILES, 'root'>;
  revocationListUrl?: string;
  moreExtensions?: Buffer[];
}

export interface IssuedCertificate {
  certificate: Buffer;
  /** In upper-case hexadecimal. */
  serial: string;
  notAfter: Date;
}

export function createRootCertificate(
  key: SigningKey,
  subject: CertificateSubject,
): Promise<IssuedCertificate> {
  return certify(key, null, { ...subject, profile: 'root' });
}

/** A certificate never outlasts its issuer's. */
export function issueCertificate(
  issuer: Signer,
  request: CertificateRequest,
): Promise<IssuedCertificate> {
  return certify(issuer.key, issuer.certificate, request);
}

export function toPem(certificate: Buffer): string {
  return new X509Certificate(certificate).toString();
}

export function fromPem(text: string): Buffer[] {
  const blocks = text.match(/-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g) ?? [];
  return blocks.map(block => new X509Certificate(block).raw);
}

type AnyRequest = Omit<CertificateRequest, 'profile'> & { profile: keyof typeof PROFILES };

async function certify(
  key: SigningKey,
  issuerCertificate: Buffer | null,
  request: AnyRequest,
): Promise<IssuedCertificate> {
  const { years, extensions } = PROFILES[request.profile];
  const issuer = issuerCertificate && factsOf(issuerCertificate);
  const serial = randomSerial();
  const subject = nameOf(request);
  // Starting a day early spares a new certificate from a verifier whose clock is behind.
  const notBefore = later(request.now, -DAY);
  const fullTerm = new Date(notBefore);
  fullTerm.setUTCFullYear(notBefore.getUTCFullYear() + years);
  fullTerm.setUTCMilliseconds(0);
  const notAfter = issuer && issuer.notAfter < fullTerm ? issuer.notAfter : fullTerm;

  const content = der.sequence(
    der.context(0, der.integer(2)),
    der.integer(BigInt(`0x${serial}`)),
    algorithmOf(key),
    issuer?.subject ?? subject,
    der.sequence(der.certificateTime(notBefore), der.certificateTime(notAfter)),
    subject,
    request.publicKey,
    der.context(
      3,
      der.sequence(
        ...extensions,
        ...(request.moreExtensions ?? []),
        extension(OID.subjectKeyIdentifier, der.octets(identifierOf(request.publicKey))),
        ...(issuerCertificate ? issuerKeyExtensions(issuerCertificate) : []),
        ...(request.revocationListUrl ? [revocationListLocation(request.revocationListUrl)] : []),
      ),
    ),
  );
  return { certificate: await signedBy(key, content), serial, notAfter };
}

/** Always positive, and always 32 digits. */
function randomSerial(): string {
  const serial = randomBytes(16);
  serial.writeUInt8((serial.readUInt8() & 0x3f) | 0x40);
  return serial.toString('hex').toUpperCase();
}

function nameOf({ commonName, organization, specimen, profile }: AnyRequest): Buffer {
  const part = (id: string, value: Buffer): Buffer => der.set(der.sequence(der.oid(id), value));
  const texts = [
    [OID.organization, organization],
    [OID.unit, specimen && SPECIMEN_UNIT],
    [OID.unit, profile === 'seal' && SEAL_UNIT],
    [OID.commonName, commonName],
  ] as const;
  return der.sequence(
    part(OID.country, der.printable('VN')),
    ...texts.flatMap(([id, text]) => (text ? [part(id, der.utf8(text.normalize('NFC')))] : [])),
  );
}

function identifierOf(publicKey: Buffer): Buffer {
  return createHash('sha256').update(publicKey).digest().subarray(0, 20);
}

function revocationListLocation(url: string): Buffer {
  const fullName = der.context(0, der.tagged(0x86, Buffer.from(url)));
  return extension(
    OID.revocationListLocations,
    der.sequence(der.sequence(der.context(0, fullName))),
  );
}
