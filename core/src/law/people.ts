import type { CaseFacts, PartyFacts } from '../cases/facts';
import type { Identity } from '../contract/user';
import type { Day } from '../time';

/** A witness or an interpreter: one who signs, but is on neither side (Law, article 49). */
export function isAssistant({ capacity }: Pick<PartyFacts, 'capacity'>): boolean {
  return capacity === 'witness' || capacity === 'interpreter';
}

export function isReady({ identity, verification }: PartyFacts): boolean {
  return identity !== null && verification === 'verified';
}

/**
 * What the testimony prints from a party's card. Where registration did not record it, a confirmed
 * `card` field of the same ID number does. A card that expires later has replaced the recorded one.
 */
export function cardDetails(
  { fields }: Pick<CaseFacts, 'fields'>,
  { identity, idNumber }: PartyFacts,
): Pick<Identity, 'address' | 'issuedOn' | 'expiresOn'> {
  const confirmed = fields.filter(field => field.confirmed);
  const prefixes = confirmed
    .filter(({ key, value }) => /^card\d*\.idNumber$/.test(key) && value === idNumber)
    .map(({ key }) => key.split('.')[0]);
  const onCard = (member: 'address' | 'issuedOn' | 'expiresOn'): string[] =>
    confirmed
      .filter(({ key }) => prefixes.some(prefix => key === `${prefix}.${member}`))
      .map(field => field.value);
  const latest = (member: 'issuedOn' | 'expiresOn'): Day | null =>
    onCard(member).sort().at(-1) ?? null;
  const [address = null] = onCard('address');
  const [issuedOn, expiresOn] = [latest('issuedOn'), latest('expiresOn')];
  if (identity?.expiresOn && expiresOn && expiresOn > identity.expiresOn) {
    return { address: address ?? identity.address, issuedOn, expiresOn };
  }
  return {
    address: identity?.address ?? address,
    issuedOn: identity?.issuedOn ?? issuedOn,
    expiresOn: identity?.expiresOn ?? expiresOn,
  };
}
