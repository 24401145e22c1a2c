import type { CaseFacts, PartyFacts } from '@notary/core/cases/facts';
import { TRANSACTIONS } from '@notary/core/cases/transactions';
import { assetsIn, fieldsFor, formatFieldValue, type FieldDefinition } from '@notary/core/fields';
import { formatPlate } from '@notary/core/fields/values';
import { formatMoney, formatNumber } from '@notary/core/formats/numbers';
import { provinceByCode, provinceTitle } from '@notary/core/formats/provinces';
import { contentsOf, type DeedFacts } from '@notary/core/law/draft-rules';
import { feeOf, valueOf } from '@notary/core/law/fee';
import { cardDetails } from '@notary/core/law/people';
import type { Capacity } from '@notary/core/model';
import { formatDay, vietnamDay } from '@notary/core/time';
import type { CorrectedDeed } from '../documents';
import { countInWords, moneyInWords, numberInWords } from '../in-words';
import type { Arrangement } from '../tables';

type Values = Record<string, string | null>;

const HONORIFICS = { male: 'Ông', female: 'Bà' };
const ORDINALS: Record<number, string> = { 1: 'nhất', 4: 'tư' };

/** All that a template may print, already in words. docs/templates.md lists it. */
export function deedView(
  facts: DeedFacts,
  arrangement: Arrangement | null,
  corrected: CorrectedDeed | null,
): object {
  const { office, transaction } = facts;
  const [sideA, sideB] = TRANSACTIONS[transaction].sides;
  const people = (capacity: Capacity | undefined): Values[] =>
    facts.parties.filter(party => party.capacity === capacity).map(party => person(facts, party));
  const province = provinceByCode(office.provinceCode);
  const value = valueOf(facts);
  const fee = feeOf(facts);
  return {
    ...printedFields(facts, null),
    ...assets(facts),
    office: { ...office, province: province && provinceTitle(province) },
    place: arrangement?.offSite?.address ?? office.name,
    offSite: arrangement?.offSite ?? null,
    officer: arrangement?.notaryName ?? '(chưa phân công)',
    officerTitle:
      office.type === 'notary_office' ? 'công chứng viên' : 'người thực hiện chứng thực',
    sideA: people(sideA),
    sideB: people(sideB),
    witnesses: people('witness'),
    hasWitnesses: people('witness').length > 0,
    interpreters: people('interpreter'),
    hasInterpreters: people('interpreter').length > 0,
    value: value === null ? null : moneyInWords(value),
    fee: fee === null ? null : formatMoney(fee),
    embeddedPages: countInWords(facts.pageCount),
    corrected: corrected && { ...corrected, day: formatDay(vietnamDay(corrected.notarizedAt)) },
  };
}

function person(facts: CaseFacts, party: PartyFacts): Values {
  const { identity, idNumber } = party;
  const { address, issuedOn } = cardDetails(facts, party);
  return {
    honorific: identity?.sex ? HONORIFICS[identity.sex] : 'Ông (bà)',
    name: identity?.fullName ?? null,
    born: identity && formatDay(identity.dateOfBirth),
    idNumber,
    issuedOn: issuedOn && formatDay(issuedOn),
    residence: address && withoutFinalStop(address),
  };
}

function assets(facts: DeedFacts): object {
  const all = assetsIn(facts.transaction, contentsOf(facts).keys);
  const ofGroup = (group: string): Values[] =>
    all
      .filter(({ name }) => name === group)
      .map(({ prefix }, index, { length }) => ({
        ...printedFields(facts, prefix),
        ordinal: length > 1 ? (ORDINALS[index + 1] ?? numberInWords(index + 1)) : null,
      }));
  const [lands, vehicles] = [ofGroup('land'), ofGroup('vehicle')];
  const hasHouse = lands.some(land => land.house);
  const landName = `quyền sử dụng đất${hasHouse ? ' và tài sản gắn liền với đất' : ''}`;
  return {
    lands,
    vehicles,
    hasLand: lands.length > 0,
    hasHouse,
    hasAssets: all.length > 0,
    assetsName: vehicles.length === 0 ? landName : lands.length === 0 ? 'xe' : 'tài sản',
  };
}

/** The fields of one asset by their member names or, without a prefix, the terms. */
function printedFields(facts: DeedFacts, prefix: string | null): Values {
  const stored = new Map(facts.fields.map(({ key, value }) => [key, value]));
  const entries = fieldsFor(facts.transaction, contentsOf(facts))
    .filter(({ group }) => (group?.prefix ?? null) === prefix)
    .map((field): [string, string | null] => {
      const value = stored.get(field.key);
      const name = field.key.slice(field.key.indexOf('.') + 1);
      return [
        name,
        value === undefined ? null : printed(field, value, stored.get(`${prefix}.kind`)),
      ];
    });
  return Object.fromEntries(entries);
}

function printed({ key, kind }: FieldDefinition, value: string, vehicle?: string): string | null {
  if (key === 'costsPaidBy' && value === 'by_law') return null;
  switch (kind) {
    case 'money':
      return moneyInWords(Number(value));
    case 'area':
      return `${formatNumber(Number(value))} m² (bằng chữ: ${numberInWords(Number(value))} mét vuông)`;
    case 'months':
      return countInWords(Number(value));
    case 'plate':
      return formatPlate(value, vehicle);
    case 'line':
      return withoutFinalStop(value);
    case 'text':
      return /[.!?…;:]["”')]?$/.test(value) ? value : `${value}.`;
    default:
      return formatFieldValue(key, value);
  }
}

/** The template ends the sentence. */
const withoutFinalStop = (line: string): string => line.replace(/(?<=[^.])[.;]$/, '');
