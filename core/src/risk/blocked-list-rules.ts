import type { BlockedEntry } from '../contract/risk-blocks';
import { parseAsset, shareAsset } from '../formats/assets';
import { formatDay, type Day } from '../time';
import { fillWording, type Wording } from '../wording';
import { nameOf, type Rule } from './rule';
import type { Subject } from './subject';
import { keywordsOf, matchesText, nameTerm, termsOf } from './terms';

type Listed = Pick<
  BlockedEntry,
  'issuer' | 'reference' | 'assetIds' | 'idNumber' | 'fullName' | 'note'
>;

export const blockedList: Rule = ({ subject, keywords, entries }) =>
  entries.flatMap(entry => {
    const ground = groundOf(entry, subject, keywords);
    if (!ground) return [];
    const { id, kind, issuer, reference, issuedOn } = entry;
    const list =
      kind === 'block'
        ? { vi: 'lệnh ngăn chặn', en: 'an official block' }
        : { vi: 'cảnh báo trong danh sách ngăn chặn', en: 'a caution on the blocked list' };
    const wording = fillWording(
      {
        vi: '{ground} có trong {list}: {reference}, {issuer}, ngày {day}.',
        en: '{ground} is named in {list}: {reference}, {issuer}, {day}.',
      },
      { ground, list, reference, issuer, day: formatDay(issuedOn) },
    );
    const rule = kind === 'block' && identifiedBy(entry, subject) ? 'official_block' : 'caution';
    return [{ rule, severity: 'high', match: [id], wording, entryId: id }];
  });

/** How an entry identifies the subject beyond doubt. Only such a match makes a block a bar. */
export function identifiedBy(entry: Listed, subject: Subject): 'asset' | 'person' | null {
  if (shareAsset(assetsOn(entry), subject.assets)) return 'asset';
  return subject.people.some(person => person.idNumber === entry.idNumber) ? 'person' : null;
}

export function entryTerms(entry: Listed): string[] {
  const { idNumber, fullName, reference, issuer, note, assetIds } = entry;
  return termsOf({
    idNumbers: idNumber ? [idNumber] : [],
    assets: assetsOn(entry),
    names: fullName ? [fullName] : [],
    keywords: keywordsOf([fullName ?? '', reference, ...assetIds, note ?? '', issuer]),
  });
}

export function entryState(
  { endsOn, released }: { endsOn: Day | null; released: boolean },
  today: Day,
): BlockedEntry['state'] {
  if (released) return 'released';
  return endsOn !== null && endsOn < today ? 'expired' : 'in_force';
}

const assetsOn = ({ assetIds }: Listed): Subject['assets'] =>
  assetIds.flatMap(typed => parseAsset(typed) ?? []);

function groundOf(entry: Listed, subject: Subject, keywords: string[]): Wording | string | null {
  if (identifiedBy(entry, subject) === 'asset') return { vi: 'Tài sản này', en: 'This asset' };
  const person = subject.people.find(({ idNumber }) => idNumber === entry.idNumber);
  if (person) return nameOf(person);
  // An entry with an ID number means that person alone, and none of their namesakes.
  const listedName = entry.idNumber === null && entry.fullName && nameTerm(entry.fullName);
  const name = subject.people.find(({ fullName }) => fullName && nameTerm(fullName) === listedName);
  if (name) return { vi: `Họ tên ${nameOf(name)}`, en: `The name ${nameOf(name)}` };
  const keyword = keywords.find(keyword => matchesText(entryTerms(entry), keyword));
  return keyword ? `“${keyword}”` : null;
}
