import type { Certificate } from 'pkijs';
import { OID } from './oids';
import { parseCertificate } from './verify/parsed-certificate';

/** What signing and issuing need to know of a certificate. Names and the serial number are DER. */
export interface CertificateFacts {
  issuer: Uint8Array;
  subject: Uint8Array;
  serialNumber: Uint8Array;
  serial: string;
  keyIdentifier: Uint8Array | null;
  notBefore: Date;
  notAfter: Date;
}

export function factsOf(der: Buffer): CertificateFacts {
  return readFacts(parseCertificate(der).fields);
}

export function serialOf(certificate: Certificate): string {
  const digits = Buffer.from(certificate.serialNumber.valueBlock.valueHexView);
  return digits.toString('hex').toUpperCase();
}

function readFacts(certificate: Certificate): CertificateFacts {
  const identifier = certificate.extensions?.find(one => one.extnID === OID.subjectKeyIdentifier);
  return {
    issuer: new Uint8Array(certificate.issuer.valueBeforeDecode),
    subject: new Uint8Array(certificate.subject.valueBeforeDecode),
    serialNumber: certificate.serialNumber.valueBeforeDecodeView,
    serial: serialOf(certificate),
    // The extension holds one short OCTET STRING, whose header is two bytes.
    keyIdentifier: identifier?.extnValue.valueBlock.valueHexView.subarray(2) ?? null,
    notBefore: certificate.notBefore.value,
    notAfter: certificate.notAfter.value,
  };
}
