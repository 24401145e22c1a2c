import type { Finding, SignatureReport, VerificationReport } from '@notary/core/contract/integrity';
import { Problem } from '@notary/core/problem';
import { verdictOf, type FindingCode } from '@notary/core/proofs/findings';
import { serialOf } from '../certificate-facts';
import { OID } from '../oids';
import { isAmbiguous } from './ambiguity';
import { checkClaim, type CheckedClaim } from './check-claim';
import { onlyAddsSignatures } from './compare-revisions';
import { deedFindings } from './deed-rules';
import { judgeTrust } from './judge-trust';
import { narrowTables } from './narrow-tables';
import { nameParts, parseCertificate } from './parsed-certificate';
import { PdfView } from './pdf-view';
import { claimedSignatures, endsRevision, type ClaimedSignature } from './signed-ranges';
import { readValidationData } from './validation-data';

const MAX_SIGNATURES = 200;

export interface VerifyOptions {
  /** DER. Nothing else is trusted, and nothing is fetched. */
  roots: Buffer[];
  now: Date;
}

/** Checks any signed PDF. Throws `pdf_unreadable` for a file that is not one. */
export async function verifyPdf(pdf: Buffer, options: VerifyOptions): Promise<VerificationReport> {
  const parsable = readOrRefuse(() => narrowTables(pdf));
  const view = await PdfView.open(parsable);
  if (!view) throw new Problem('pdf_unreadable');
  const roots = options.roots.map(parseCertificate);
  const claims = readOrRefuse(() => claimedSignatures(pdf, view));
  if (claims.length > MAX_SIGNATURES) throw new Problem('pdf_unreadable');

  const checked = claims.map(checkClaim);
  const { changedAfter, isDeed } = await followRevisions(parsable, view, claims);
  const evidence = { roots, ...readOrRefuse(() => readValidationData(view)) };
  const doubts = judgeTrust(checked, evidence, { now: options.now, isDeed });

  const findings: Finding[] = [];
  const reports = checked.map((claim, index) => {
    const isChanged = claim.covered !== null && claim.covered.end <= changedAfter;
    const fault = claim.fault ?? (isChanged ? 'changed_after_signing' : null);
    const ownDoubts = doubts[index] ?? [];
    const codes = new Set([...(fault ? [fault] : []), ...ownDoubts]);
    findings.push(...[...codes].map(code => ({ code, slot: claim.slot })));
    return { claim, report: describe(claim, fault, ownDoubts) };
  });
  if (checked.every(claim => claim.isTimestamp)) findings.push({ code: 'unsigned', slot: null });
  const signedEnd = claims.find(claim => claim.covered)?.covered?.end ?? pdf.length;
  if (isAmbiguous(pdf, view, { signedEnd, isDeed })) {
    findings.push({ code: 'structure_ambiguous', slot: null });
  }
  if (isDeed) findings.push(...deedFindings(view, checked, pdf.length));

  return {
    verdict: verdictOf(findings.map(finding => finding.code)),
    signatures: reports.filter(({ claim }) => !claim.isTimestamp).map(({ report }) => report),
    timestamps: reports.filter(({ claim }) => claim.isTimestamp).map(({ report }) => report),
    findings,
  };
}

/**
 * Compares each signed revision with the next, and the last with the whole file. `changedAfter` is
 * the length of the latest revision that its successor altered, or 0.
 */
async function followRevisions(
  pdf: Buffer,
  whole: PdfView,
  claims: ClaimedSignature[],
): Promise<{ changedAfter: number; isDeed: boolean }> {
  const signedEnds = claims.flatMap(claim => claim.covered?.end ?? []);
  let previous: { view: PdfView | null; end: number } | undefined;
  let changedAfter = 0;
  let { isDeed } = whole;
  for (const end of new Set([...signedEnds, pdf.length])) {
    const bytes = pdf.subarray(0, end);
    const view = end === pdf.length ? whole : await PdfView.open(bytes);
    const signedEnd = signedEnds.includes(end) ? end : null;
    const before = previous?.view;
    const isKept =
      before && view && endsRevision(bytes) && onlyAddsSignatures(before, view, signedEnd);
    if (previous && !isKept) changedAfter = previous.end;
    isDeed ||= view?.isDeed ?? false;
    previous = { view, end };
  }
  return { changedAfter, isDeed };
}

function describe(
  { slot, cms, token, claimedTime }: CheckedClaim,
  fault: FindingCode | null,
  doubts: FindingCode[],
): SignatureReport {
  const certificate = cms?.signer.fields;
  const commonName = (name: 'subject' | 'issuer'): string | null =>
    [OID.commonName, OID.organization].flatMap(type =>
      certificate ? nameParts(certificate[name], type) : [],
    )[0] ?? null;
  return {
    slot,
    signer: commonName('subject'),
    issuer: commonName('issuer'),
    certSerial: certificate ? serialOf(certificate) : null,
    signedAt: (token?.matches ? token.time : claimedTime)?.toISOString() ?? null,
    timestamped: token?.matches ?? false,
    intact: fault === null,
    trusted: cms !== null && doubts.every(code => code === 'revocation_unknown'),
  };
}

/** The parser reads an object when it is first reached, so damage can show late. */
function readOrRefuse<T>(read: () => T): T {
  try {
    return read();
  } catch (cause) {
    throw new Problem('pdf_unreadable', {}, { cause });
  }
}
