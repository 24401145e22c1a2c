import type { FindingCode } from '@notary/core/proofs/findings';
import { UnsupportedFormat } from './algorithms';
import { checkSignature, checkToken, type CheckedCms, type CheckedToken } from './check-cms';
import type { ClaimedSignature } from './signed-ranges';

const FORMATS = ['ETSI.CAdES.detached', 'adbe.pkcs7.detached', 'adbe.pkcs7.sha1', 'ETSI.RFC3161'];

export interface CheckedClaim extends ClaimedSignature {
  cms: CheckedCms | null;
  /** A signature's timestamp, or the document timestamp itself. */
  token: CheckedToken | null;
  /** Why it does not match the bytes that it claims. */
  fault: FindingCode | null;
}

export function checkClaim(claim: ClaimedSignature): CheckedClaim {
  const unread = { ...claim, cms: null, token: null };
  if (!claim.covered) return { ...unread, fault: 'range_invalid' };
  if (!FORMATS.includes(claim.format ?? '')) return { ...unread, fault: 'format_unsupported' };
  try {
    if (claim.isTimestamp) {
      const token = checkToken(claim.value, claim.covered.parts);
      return { ...claim, cms: token, token, fault: token.matches ? null : 'signature_broken' };
    }
    const { token, ...cms } = checkSignature(claim.value, claim.covered.parts);
    if (!cms.matches) return { ...claim, cms, token, fault: 'signature_broken' };
    return { ...claim, cms, token, fault: token?.matches === false ? 'timestamp_broken' : null };
  } catch (error) {
    const fault = error instanceof UnsupportedFormat ? 'format_unsupported' : 'signature_broken';
    return { ...unread, fault };
  }
}
