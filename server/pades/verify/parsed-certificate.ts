import { X509Certificate } from 'node:crypto';
import { Certificate, type Extension, type RelativeDistinguishedNames } from 'pkijs';

/** pkijs reads a certificate's fields. OpenSSL, through Node, checks its issuer and signature. */
export interface ParsedCertificate {
  fields: Certificate;
  x509: X509Certificate;
}

export function parseCertificate(der: Uint8Array): ParsedCertificate {
  return { fields: Certificate.fromBER(new Uint8Array(der)), x509: new X509Certificate(der) };
}

export function extensionOf({ fields }: ParsedCertificate, id: string): Extension | undefined {
  return fields.extensions?.find(extension => extension.extnID === id);
}

export function nameParts(name: RelativeDistinguishedNames, type: string): string[] {
  return name.typesAndValues
    .filter(part => part.type === type)
    .map(part => part.value.valueBlock.value);
}
