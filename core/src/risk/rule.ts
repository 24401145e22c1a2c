import { isSealed } from '../cases/status';
import { TRANSACTIONS } from '../cases/transactions';
import type { RiskRule } from '../contract/risk';
import { maskIdNumber } from '../formats/person';
import type { Capacity, Severity, Transaction } from '../model';
import { formatDay } from '../time';
import { fillWording, type Wording, type WordingValues } from '../wording';
import type { CaseRecord, Evidence, RiskQuery } from './evidence';
import type { Person, Subject } from './subject';

/** What every rule is given. */
export interface Situation extends RiskQuery, Omit<Evidence, 'onAssets'> {
  now: Date;
  /** The other cases on the assets that dispose or disposed of something, newest first. */
  history: CaseRecord[];
}

export interface Finding {
  rule: RiskRule;
  severity: Severity;
  /** With the rule, the warning's identity. A justification holds for as long as this is the same. */
  match: string[];
  /** It names people of the case under check alone, never those of a match. */
  wording: Wording;
  record?: CaseRecord;
  entryId?: string;
}

export type Rule = (situation: Situation) => Finding[];

const TRANSFERS: readonly (Transaction | null)[] = ['land_sale', 'vehicle_sale', 'gift'];
/** A power of attorney over an asset is a common disguise for its sale. */
const GIVING: readonly (Capacity | null)[] = [
  'seller',
  'donor',
  'mortgagor',
  'lessor',
  'principal',
];
const TAKING: readonly (Capacity | null)[] = ['buyer', 'donee'];

export const isTransfer = ({ transaction }: Subject): boolean => TRANSFERS.includes(transaction);

export const isSealedTransfer = ({ status, subject }: CaseRecord): boolean =>
  isSealed(status) && isTransfer(subject);

export const gives = ({ capacity }: Person): boolean => GIVING.includes(capacity);

export const takes = ({ capacity }: Person): boolean => TAKING.includes(capacity);

/** Those who act as owners. Until the clerk sets a party's capacity, that party may be one. */
export function disposers({ nature, people }: Subject): Person[] {
  if (nature !== 'deed') return [];
  return people.filter(person => gives(person) || (person.isParty && !person.capacity));
}

export const idsOf = (people: readonly Person[]): string[] =>
  people.map(person => person.idNumber).sort();

export const nameOf = ({ fullName, idNumber }: Pick<Person, 'fullName' | 'idNumber'>): string =>
  fullName ?? maskIdNumber(idNumber);

export const namesOf = (people: readonly Person[]): string => people.map(nameOf).join(', ');

/** A matched case in a sentence, by no more than another office may learn. */
export function cite({ shown }: CaseRecord): Wording {
  const { officeName: office, registryNumber: number, transaction } = shown;
  const kind = transaction ? TRANSACTIONS[transaction].name : { vi: 'Hồ sơ', en: 'Case' };
  const values = { kind, office, number: number ?? '', day: formatDay(shown.on) };
  const sealed = {
    vi: '{kind}, số {number}, ngày {day}, {office}',
    en: '{kind}, no. {number}, {day}, {office}',
  };
  const open = { vi: '{kind}, nộp ngày {day}, {office}', en: '{kind}, submitted {day}, {office}' };
  return fillWording(number ? sealed : open, values);
}

/** Fills `{deed}` with the matched case. */
export function citing(record: CaseRecord, wording: Wording, values?: WordingValues): Wording {
  return fillWording(wording, { ...values, deed: cite(record) });
}
