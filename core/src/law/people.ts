import type { CaseFacts, PartyFacts } from '../cases/facts';
import type { Identity } from '../contract/user';

/** A witness or an interpreter: one who signs, but is on neither side (Law, article 49). */
export function isAssistant({ capacity }: Pick<PartyFacts, 'capacity'>): boolean {
  return capacity === 'witness' || capacity === 'interpreter';
}

export function isReady({ identity, verification }: PartyFacts): boolean {
  return identity !== null && verification === 'verified';
}

/**
 * What the testimony prints from a party's card. Where registration did not record it, a confirmed
 * `card` field of the same ID number does.
 */
export function cardDetails(
  { fields }: Pick<CaseFacts, 'fields'>,
  { identity, idNumber }: PartyFacts,
): Pick<Identity, 'address' | 'issuedOn' | 'expiresOn'> {
  const confirmed = fields.filter(field => field.confirmed);
  const prefixes = confirmed
    .filter(({ key, value }) => /^card\d*\.idNumber$/.test(key) && value === idNumber)
    .map(({ key }) => key.split('.')[0]);
  const detail = (member: 'address' | 'issuedOn' | 'expiresOn'): string | null =>
    identity?.[member] ??
    confirmed.find(({ key }) => prefixes.some(prefix => key === `${prefix}.${member}`))?.value ??
    null;
  return {
    address: detail('address'),
    issuedOn: detail('issuedOn'),
    expiresOn: detail('expiresOn'),
  };
}
