import type { Party } from '../contract/case-view';
import type { ErrorCode } from '../errors/codes';

/** Why a request cannot be submitted yet, or null. */
export function submissionRefusal(
  pageCount: number,
  parties: Pick<Party, 'invitation'>[],
): ErrorCode | null {
  if (pageCount === 0) return 'pages_missing';
  return parties.some(party => party.invitation === 'declined') ? 'party_declined' : null;
}
