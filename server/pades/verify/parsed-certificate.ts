import { X509Certificate } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { Certificate, type Extension, type RelativeDistinguishedNames } from 'pkijs';
import { sha256 } from '../../platform/sha256';

/** pkijs reads a certificate's fields. OpenSSL, through Node, checks its issuer and signature. */
export interface ParsedCertificate {
  fields: Certificate;
  x509: X509Certificate;
}

/** Every signature and timestamp repeats its chain, and parsing is most of a check's cost. */
const recent = new LRUCache<string, ParsedCertificate>({ max: 100 });

export function parseCertificate(der: Uint8Array): ParsedCertificate {
  const key = sha256(der);
  const parsed = recent.get(key) ?? {
    fields: Certificate.fromBER(new Uint8Array(der)),
    x509: new X509Certificate(der),
  };
  recent.set(key, parsed);
  return parsed;
}

export function extensionOf({ fields }: ParsedCertificate, id: string): Extension | undefined {
  return fields.extensions?.find(extension => extension.extnID === id);
}

export function nameParts(name: RelativeDistinguishedNames, type: string): string[] {
  return name.typesAndValues
    .filter(part => part.type === type)
    .map(part => part.value.valueBlock.value);
}
