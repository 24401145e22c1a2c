import type { Finding } from '@notary/core/contract/integrity';
import { fromBER } from 'asn1js';
import { SEAL_UNIT } from '../certificates';
import { NOTARY_SLOT, SEAL_SLOT, TIMESTAMP_SLOT } from '../layout';
import { OID } from '../oids';
import type { CheckedClaim } from './check-claim';
import { nameParts } from './parsed-certificate';
import type { PdfView } from './pdf-view';

/** Decree 104/2025, article 52: the parties sign, then the notary, then the office. */
const CLOSING_ORDER = [NOTARY_SLOT, SEAL_SLOT, TIMESTAMP_SLOT];

/** What a deed must have beyond sound signatures. A deed that was cut back fails here. */
export function deedFindings(view: PdfView, claims: CheckedClaim[], length: number): Finding[] {
  const reserved = view.fields.filter(field => field.isSignature).map(field => field.name);
  const findings = [...new Set([...reserved, ...CLOSING_ORDER])]
    .filter(slot => !claims.some(claim => claim.slot === slot))
    .map((slot): Finding => ({ code: 'signature_missing', slot }));

  const ranks = claims.map(rankOf);
  const early = claims.find((_, index) => Math.min(...ranks.slice(index)) !== ranks[index]);
  if (early) findings.push({ code: 'out_of_order', slot: early.slot });

  for (const { slot, cms, token, isTimestamp, fault } of claims) {
    // Every signature of a deed is in a supported format, so any other has been tampered with.
    if (fault === 'format_unsupported') findings.push({ code: 'signature_broken', slot });
    if (!cms) continue;
    // The timestamp's slot is reserved last. Only renewals of it can follow.
    const holdsTimestamp = reserved.indexOf(slot) >= reserved.indexOf(TIMESTAMP_SLOT);
    if (!token || isTimestamp !== holdsTimestamp)
      findings.push({ code: 'signature_missing', slot });
    const units = nameParts(cms.signer.fields.subject, OID.unit);
    if (slot === SEAL_SLOT && !units.includes(SEAL_UNIT))
      findings.push({ code: 'not_a_seal', slot });
  }

  const last = claims.at(-1);
  // Tools that renew a timestamp add its validation data after it, where nothing can sign it.
  const isRenewed = last?.isTimestamp && last.slot !== TIMESTAMP_SLOT;
  const hasTail = !isRenewed && (last?.covered?.end ?? length) < length;
  if (hasTail || (last?.covered && !isPaddedWithZeros(last.value))) {
    findings.push({ code: 'unsigned_addition', slot: null });
  }
  return findings;
}

function rankOf({ slot, isTimestamp }: CheckedClaim): number {
  return CLOSING_ORDER.indexOf(isTimestamp ? TIMESTAMP_SLOT : slot);
}

/** Nothing signs the spare room of the last signature. */
function isPaddedWithZeros(value: Uint8Array): boolean {
  return value.subarray(Math.max(fromBER(value).offset, 0)).every(byte => byte === 0);
}
