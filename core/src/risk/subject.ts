import type { CaseFacts, FieldFacts } from '../cases/facts';
import { isCertification } from '../cases/transactions';
import type { SearchTerms } from '../contract/risk';
import { assetsOf, parseAsset, type Asset } from '../formats/assets';
import type { Capacity, Transaction } from '../model';
import type { Day } from '../time';
import { keywordsOf } from './terms';

export interface Person {
  idNumber: string;
  capacity: Capacity | null;
  fullName: string | null;
  dateOfBirth: Day | null;
  /** False for someone whom the clerk only looks up. */
  isParty: boolean;
}

/** An owner as a title names them. A value that is not `sure` may be misread. */
export interface TitleOwner {
  fullName: { value: string; sure: boolean } | null;
  idNumber: { value: string; sure: boolean } | null;
}

/** All that the risk rules know of one case, or of one search that belongs to no case. */
export interface Subject {
  /** A certification attests a paper and disposes of nothing. */
  nature: 'deed' | 'certification' | 'search';
  transaction: Transaction | null;
  people: Person[];
  assets: Asset[];
  priceVnd: number | null;
  titleOwners: TitleOwner[];
  maritalStated: boolean;
}

export function subjectOf({ type, transaction, parties, fields }: CaseFacts): Subject {
  const price = Number(fields.find(field => field.key === 'priceVnd')?.value);
  return {
    nature: isCertification(type) ? 'certification' : 'deed',
    transaction,
    people: parties.map(({ idNumber, capacity, identity }) => ({
      idNumber,
      capacity,
      fullName: identity?.fullName ?? null,
      dateOfBirth: identity?.dateOfBirth ?? null,
      isParty: true,
    })),
    assets: assetsOf(fields),
    priceVnd: Number.isFinite(price) ? price : null,
    titleOwners: titleOwnersOf(fields),
    maritalStated: fields.some(field => field.key === 'maritalStatement' && field.confirmed),
  };
}

export function subjectOfSearch({ partyIds, assetIds }: SearchTerms): Subject {
  return {
    nature: 'search',
    transaction: null,
    people: [...new Set(partyIds)].map(idNumber => ({
      idNumber,
      capacity: null,
      fullName: null,
      dateOfBirth: null,
      isParty: false,
    })),
    assets: assetIds.flatMap(typed => parseAsset(typed) ?? []),
    priceVnd: null,
    titleOwners: [],
    maritalStated: false,
  };
}

/** The owners under `owner.*`, `owner2.*` and so on. */
export function titleOwnersOf(fields: readonly Omit<FieldFacts, 'confidence'>[]): TitleOwner[] {
  const groups = new Set(fields.flatMap(({ key }) => /^owner\d*(?=\.)/.exec(key) ?? []));
  const read = (key: string): TitleOwner['fullName'] => {
    const field = fields.find(field => field.key === key);
    return field ? { value: field.value, sure: field.confirmed } : null;
  };
  return [...groups]
    .map(group => ({ fullName: read(`${group}.fullName`), idNumber: read(`${group}.idNumber`) }))
    .filter(owner => owner.fullName ?? owner.idNumber);
}

const NAME_KEY = /\.fullName$/;
const SHORT_TEXT_KEY = /address|brand/i;

/** The whole names and the words by which a case is found. Names come first, then places. */
export function wordsOf({ parties, fields }: CaseFacts): { names: string[]; keywords: string[] } {
  const values = (wanted: (key: string) => boolean): string[] =>
    fields.filter(({ key }) => wanted(key)).map(({ value }) => value);
  const names = [
    ...parties.flatMap(party => party.identity?.fullName ?? []),
    ...values(key => NAME_KEY.test(key)),
  ];
  const places = values(key => SHORT_TEXT_KEY.test(key));
  // A value without a space is a code, a number or a date.
  const prose = values(() => true).filter(value => value.includes(' '));
  return { names, keywords: keywordsOf([...names, ...places, ...prose]) };
}
