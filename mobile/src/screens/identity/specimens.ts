import { SPECIMEN_PEOPLE, type Specimen } from '@notary/core/contract/demo';
import type { User } from '@notary/core/contract/user';

const PEOPLE = ['seller', 'buyer'] as const;

/** The demo's photos of the specimen person who is signed in. Anyone else may use either's. */
export function specimensFor(
  user: User | null,
  photo: 'id-front' | 'id-back' | 'selfie',
): Specimen[] {
  const own = PEOPLE.find(name => SPECIMEN_PEOPLE[name].phone === user?.phone);
  const people = own ? [own] : photo === 'selfie' ? [PEOPLE[0]] : PEOPLE;
  return people.map(name => `${name}-${photo}` as const);
}
