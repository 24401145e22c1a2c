import type { SignatureStatus, SignerRole } from '../model';
import { HOUR, later } from '../time';

/** How long those whom the notary saw may sign. */
export const WITNESSING_LASTS = HOUR;

export interface RoundPlace {
  signerId: string;
  role: SignerRole;
  status: SignatureStatus;
  witnessedAt: Date | null;
}

export type TurnRefusal = 'already_signed' | 'not_witnessed' | 'parties_unsigned';

/** Why this signer may not sign now, or null. */
export function turnRefusal(
  own: RoundPlace,
  round: readonly RoundPlace[],
  now: Date,
): TurnRefusal | null {
  if (own.status === 'signed') return 'already_signed';
  // Decree 104/2025, article 52: the notary signs after every party.
  if (own.role === 'notary') return unsignedParties(round).length > 0 ? 'parties_unsigned' : null;
  // Law on Notarization, article 65: nobody signs without a notary present.
  return own.witnessedAt && now < witnessingEnd(own.witnessedAt) ? null : 'not_witnessed';
}

export function unsignedParties<Place extends Pick<RoundPlace, 'role' | 'status'>>(
  round: readonly Place[],
): Place[] {
  return round.filter(({ role, status }) => role === 'party' && status !== 'signed');
}

export function witnessingEnd(startedAt: Date): Date {
  return later(startedAt, WITNESSING_LASTS);
}
