import { PROVINCE_NAMES } from '../values/lexicon';
import { isGivenName, isSurname } from '../values/settle-words';
import { fold } from '../values/spelling';
import { found, type Finding } from './finding';
import { findLabels, valueAt } from './labels';
import { personName, shaped } from './matchers';
import { flowFrom, textBefore, textOf, type PageText, type Span, type Token } from './page-text';

export interface Person extends Span {
  name: Token[];
  idNumber: Token[] | null;
  /** A second ID number follows the name, so either may be someone else's. */
  hasRivalNumber: boolean;
}

const NAME_LABELS = [
  'ho va ten',
  'ho ten',
  'ho chu dem va ten',
  'ten toi la',
  'toi ten la',
  'ten chu xe',
  'chu xe',
  'full name',
  'owners full name',
];
const TITLES = [
  'ong',
  'ba',
  'ong ba',
  'anh',
  'chi',
  'vo',
  'chong',
  'chu so huu',
  'nguoi su dung dat',
  'chu su dung',
];
const ID_LABEL = /c[ce][ce][dp]\b|cm[nt]|can ?cu|chung ?minh|[dn]h ?danh|tuy than|\bid\b/;
const OTHER_NUMBER = /(?:tai khoan|dien thoai|so thue|\bs?dt|\bstk|\bmst|doanh nghiep|vao so)\D*$/;
const ID_REACH = 260;

/** The people that a page names, each once, with the ID number that follows the name. */
export function findPeople(page: PageText): Person[] {
  const labelled = findLabels(page, NAME_LABELS).map(label => valueAt(label, personName));
  const titled = findLabels(page, TITLES)
    // Without its accents the family name Võ is the word for wife.
    .filter(({ first }) => !/^V[ÕÔÖOõôo]$/.test(first.text) && !isInsidePlaceName(page, first))
    .map(label => valueAt(label, personName));
  const bare = page.tokens
    .filter((token, at) => opensEntry(token, page.tokens[at - 1]))
    .map(token => personName(flowFrom(token)))
    .filter(name => name && soundsLikeName(name));

  const mentions = [...labelled, ...titled, ...bare]
    .flatMap(name => {
      const [first, last] = [name?.[0], name?.at(-1)];
      if (!name || !first || !last || isPlace(page, name)) return [];
      const isAnnounced =
        labelled.includes(name) || (titled.includes(name) && soundsLikeName(name));
      return { name, start: first.start, end: last.end, isAnnounced };
    })
    .sort((a, b) => a.start - b.start)
    .filter((mention, at, all) => all.slice(0, at).every(({ end }) => end <= mention.start));

  const people = mentions.flatMap(({ isAnnounced, ...mention }, at) => {
    const end = Math.min(mentions[at + 1]?.start ?? Infinity, mention.end + ID_REACH);
    const numbers = idNumbersWithin(page, { start: mention.end, end });
    // Where the old nine-digit number is followed at once by the present one, that is wanted.
    const [first = [], second = []] = numbers;
    const isReplaced =
      digitCount(first) < 11 &&
      digitCount(second) >= 11 &&
      (second[0]?.start ?? 0) - (first[0]?.end ?? 0) < 50;
    const [idNumber = null, next] = numbers.slice(isReplaced ? 1 : 0);
    const rival = idNumber && next && digitCount(next) >= digitCount(idNumber) ? next : undefined;
    return isAnnounced || idNumber
      ? { ...mention, idNumber, hasRivalNumber: rival !== undefined }
      : [];
  });
  return people.filter(person => person === people.find(other => isSamePerson(other, person)));
}

/** `owner.*` for the first, then `owner2.*` and so on. */
export function peopleAs(role: string, people: Person[]): Finding[] {
  // Among people with ID numbers, one without may be a relative or an earlier owner.
  const areNumbered = people.some(({ idNumber }) => idNumber);
  return people.flatMap(({ name, idNumber, hasRivalNumber }, at) => {
    const prefix = at === 0 ? role : `${role}${at + 1}`;
    return [
      ...found(`${prefix}.fullName`, 'name', name, areNumbered && !idNumber),
      ...found(`${prefix}.idNumber`, 'idNumber', idNumber, hasRivalNumber),
    ];
  });
}

function idNumbersWithin(page: PageText, { start, end }: Span): Token[][] {
  const numbers: Token[][] = [];
  for (const token of page.tokens) {
    if (token.start < start || token.start >= end || !/\d{3}/.test(token.text)) continue;
    const tokens = shaped('idNumber')(flowFrom(token));
    const lead = textBefore(page, token, 45);
    if (!tokens || numbers.at(-1)?.includes(token) || /\d\/\d\d\//.test(token.text)) continue;
    const isLabelled = ID_LABEL.test(lead) && digitCount(tokens) >= 8;
    const isClose = token.start - start < 40 && digitCount(tokens) === 12;
    if ((isLabelled || isClose) && !OTHER_NUMBER.test(lead)) numbers.push(tokens);
  }
  return numbers;
}

function digitCount(tokens: Token[]): number {
  return textOf(tokens).replace(/[^\dOo]/g, '').length;
}

function isSamePerson(first: Person, later: Person): boolean {
  if (first === later) return true;
  const isNamesake =
    first.idNumber &&
    later.idNumber &&
    textOf(first.idNumber).slice(0, 12) !== textOf(later.idNumber).slice(0, 12);
  const letters = ({ name }: Person): string => fold(textOf(name)).replace(/\W/g, '');
  return letters(first) === letters(later) && !isNamesake;
}

/** A known family name, or else given names that are all known. */
function soundsLikeName([first, ...given]: Token[]): boolean {
  const isKnown = ({ text }: Token): boolean => isGivenName(text.replace(/\P{L}/gu, ''));
  return isSurname(first?.text ?? '') || ([2, 3].includes(given.length) && given.every(isKnown));
}

function opensEntry(token: Token, previous?: Token): boolean {
  return (
    previous?.line !== token.line || /[:)]$|^[-+•]$|^\d\.$|^là$|^b\p{Ll}$/u.test(previous.text)
  );
}

/** `quận Hai Bà Trưng`, `12 Bà Triệu`, and the Anh of a longer name. */
function isInsidePlaceName(page: PageText, token: Token): boolean {
  const previous = page.tokens[page.tokens.indexOf(token) - 1];
  if (previous?.line !== token.line || !/^\p{Lu}/u.test(token.text) || token.text.endsWith(':'))
    return false;
  return (
    /^(?:\d+|\p{Lu}\p{Ll}+)$/u.test(previous.text) &&
    !/^(?:ho|va|cung|vo|chong)$/.test(previous.folded)
  );
}

/** A province, or a street named after someone, which is followed by its ward. */
function isPlace(page: PageText, name: Token[]): boolean {
  const letters = fold(textOf(name)).replace(/[^a-z ]/g, '');
  const last = name.at(-1);
  const next = last && page.tokens[page.tokens.indexOf(last) + 1];
  const ward =
    next?.line === last?.line && /^(?:phuong|xa|quan|huyen|tinh|tp\.?)$/.test(next?.folded ?? '');
  return ward || PROVINCE_NAMES.some(province => fold(province) === letters);
}
