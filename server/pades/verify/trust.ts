import type { FindingCode } from '@notary/core/proofs/findings';
import { BitString } from 'asn1js';
import { BasicConstraints, type CertificateRevocationList } from 'pkijs';
import { OID } from '../oids';
import { isWeakHash, isWeakKey, verifySignature } from './algorithms';
import { extensionOf, type ParsedCertificate } from './parsed-certificate';

export interface Evidence {
  roots: ParsedCertificate[];
  /** All that the file holds. */
  certificates: ParsedCertificate[];
  revocationLists: CertificateRevocationList[];
}

export interface Use {
  purpose: 'signature' | 'timestamp';
  at: Date;
  /** Whether a trusted timestamp gives `at`. Otherwise it is the time of checking. */
  isProven: boolean;
  needsRevocationList: boolean;
}

const LONGEST_CHAIN = 8;
const DIGITAL_SIGNATURE_OR_NON_REPUDIATION = 0b1100_0000;

/** RFC 5280, 4.2: a critical extension that is not understood rejects the certificate. */
const UNDERSTOOD: string[] = [
  OID.basicConstraints,
  OID.keyUsage,
  OID.extendedKeyUsage,
  OID.subjectAltName,
  OID.certificatePolicies,
];

/** Every reason not to believe a certificate for a use. */
export function trustFindings(
  certificate: ParsedCertificate,
  use: Use,
  evidence: Evidence,
): FindingCode[] {
  const chain = chainOf(certificate, evidence);
  if (!chain) return ['issuer_unknown'];
  const belowRoot = chain.slice(0, -1);
  const standings = belowRoot.map((link, index) =>
    revocationOf(link, chain[index + 1] ?? link, use.at, evidence.revocationLists),
  );
  const isOutOfDate = chain.some(
    ({ fields }) => use.at < fields.notBefore.value || use.at > fields.notAfter.value,
  );
  const isWeak = belowRoot.some(link => isWeakHash(link.fields.signatureAlgorithm));
  const needsList =
    use.needsRevocationList ||
    (use.purpose === 'signature' && extensionOf(certificate, OID.revocationListLocations));
  const checks: [unknown, FindingCode][] = [
    [isOutOfDate, use.isProven ? 'certificate_not_valid' : 'time_unproven'],
    [standings.includes('revoked'), use.isProven ? 'certificate_revoked' : 'time_unproven'],
    [needsList && standings[0] === 'unknown', 'revocation_unknown'],
    [!isFitFor(use.purpose, chain), 'certificate_unfit'],
    [isWeak || chain.some(link => isWeakKey(link.x509.publicKey)), 'algorithm_weak'],
  ];
  return checks.filter(([applies]) => applies).map(([, code]) => code);
}

/** From the certificate to a trusted root, or null. Each certificate is tried once. */
function chainOf(leaf: ParsedCertificate, evidence: Evidence): ParsedCertificate[] | null {
  const untried = new Set([...evidence.roots, ...evidence.certificates]);
  const chains = [[leaf]];
  for (const chain of chains) {
    const { x509 } = chain.at(-1) ?? leaf;
    if (evidence.roots.some(root => root.x509.raw.equals(x509.raw))) return chain;
    if (chain.length === LONGEST_CHAIN) continue;
    for (const issuer of untried) {
      const isIssuer =
        issuer.x509.ca && x509.checkIssued(issuer.x509) && x509.verify(issuer.x509.publicKey);
      if (!isIssuer) continue;
      untried.delete(issuer);
      chains.push([...chain, issuer]);
    }
  }
  return null;
}

function isFitFor(purpose: Use['purpose'], [leaf, ...issuers]: ParsedCertificate[]): boolean {
  if (!leaf) return false;
  const usage: unknown = extensionOf(leaf, OID.keyUsage)?.parsedValue;
  const maySign =
    !(usage instanceof BitString) ||
    ((usage.valueBlock.valueHexView[0] ?? 0) & DIGITAL_SIGNATURE_OR_NON_REPUDIATION) !== 0;
  // Node gives the extended key usages under this name, and undefined without the extension.
  const stamps = (leaf.x509.keyUsage as string[] | undefined)?.includes(OID.timestamping) ?? false;
  const keepsPathLengths = issuers.every((issuer, authoritiesBelow) => {
    const constraints: unknown = extensionOf(issuer, OID.basicConstraints)?.parsedValue;
    const limit = constraints instanceof BasicConstraints ? constraints.pathLenConstraint : null;
    return typeof limit !== 'number' || authoritiesBelow <= limit;
  });
  const isUnderstood = [leaf, ...issuers].every(({ fields }) =>
    (fields.extensions ?? []).every(one => !one.critical || UNDERSTOOD.includes(one.extnID)),
  );
  return maySign && stamps === (purpose === 'timestamp') && keepsPathLengths && isUnderstood;
}

function revocationOf(
  { fields }: ParsedCertificate,
  issuer: ParsedCertificate,
  at: Date,
  candidates: CertificateRevocationList[],
): 'good' | 'revoked' | 'unknown' {
  const lists = candidates.filter(list => isIssuedBy(list, issuer));
  const isRevoked = lists.some(list =>
    list.revokedCertificates?.some(
      entry =>
        entry.userCertificate.isEqual(fields.serialNumber) && entry.revocationDate.value <= at,
    ),
  );
  if (isRevoked) return 'revoked';
  return lists.some(list => (list.nextUpdate ?? list.thisUpdate).value >= at) ? 'good' : 'unknown';
}

function isIssuedBy(list: CertificateRevocationList, issuer: ParsedCertificate): boolean {
  if (!list.issuer.isEqual(issuer.fields.subject)) return false;
  const signed = { data: list.tbsView, signature: list.signatureValue.valueBlock.valueHexView };
  return verifySignature(issuer.x509.publicKey, list.signatureAlgorithm, signed);
}
