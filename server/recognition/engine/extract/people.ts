import { isSurname } from '../values/settle-words';
import { fold } from '../values/spelling';
import { found, type Finding } from './finding';
import { findLabels, valueAt } from './labels';
import { isPlaceUnit, personName, shaped } from './matchers';
import { flowFrom, textBefore, textOf, type PageText, type Span, type Token } from './page-text';

export interface Person extends Span {
  name: Token[];
  idNumber: Token[] | null;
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
const TITLES = ['ong', 'ba', 'ong ba', 'anh', 'chi', 'vo', 'chong'];
const ID_LABEL = /cccd|cc[cd]\b|cm[nt]|can cuoc|chung minh|dinh danh|tuy than|\bid\b/;
const OTHER_NUMBER = /(?:tai khoan|dien thoai|so thue|\bs?dt|\bstk|\bmst|doanh nghiep|vao so)\D*$/;
const ID_REACH = 260;

/** The people that a page names, each once, with the ID number that follows the name. */
export function findPeople(page: PageText): Person[] {
  const labelled = findLabels(page, NAME_LABELS).map(label => valueAt(label, personName));
  const titled = findLabels(page, TITLES)
    .filter(({ first }) => !isInsidePlaceName(page, first))
    .map(label => valueAt(label, personName));
  const bare = page.tokens
    .filter((token, at) => isSurname(token.text) && opensEntry(token, page.tokens[at - 1]))
    .map(token => personName(flowFrom(token)));

  const mentions = [...labelled, ...titled, ...bare]
    .flatMap(tokens => {
      const name = tokens && withoutTitle(tokens);
      const [first, last] = [name?.[0], name?.at(-1)];
      if (!name || !first || !last || isPlace(page, last)) return [];
      const isAnnounced =
        labelled.includes(tokens) || (titled.includes(tokens) && isSurname(first.text));
      return { name, start: first.start, end: last.end, isAnnounced };
    })
    .sort((a, b) => a.start - b.start)
    .filter((mention, at, all) => all.slice(0, at).every(({ end }) => end <= mention.start));

  const people = mentions.flatMap(({ isAnnounced, ...mention }, at) => {
    const end = Math.min(mentions[at + 1]?.start ?? Infinity, mention.end + ID_REACH);
    const idNumber = idNumberWithin(page, { start: mention.end, end });
    return isAnnounced || idNumber ? { ...mention, idNumber } : [];
  });
  return people.filter(person => person === people.find(other => isSamePerson(other, person)));
}

/** `owner.*` for the first, then `owner2.*` and so on. */
export function peopleAs(role: string, people: Person[]): Finding[] {
  return people.flatMap(({ name, idNumber }, at) => {
    const prefix = at === 0 ? role : `${role}${at + 1}`;
    return [
      ...found(`${prefix}.fullName`, 'name', name),
      ...found(`${prefix}.idNumber`, 'idNumber', idNumber),
    ];
  });
}

function idNumberWithin(page: PageText, { start, end }: Span): Token[] | null {
  const numbers = page.tokens
    .filter(token => token.start >= start && token.start < end && /\d{3}/.test(token.text))
    .flatMap(token => {
      const tokens = shaped('idNumber')(flowFrom(token));
      const lead = textBefore(page, token, 45);
      if (!tokens || OTHER_NUMBER.test(lead) || /\d\/\d\d\//.test(token.text)) return [];
      const length = textOf(tokens).replace(/\D/g, '').length;
      return (ID_LABEL.test(lead) && length >= 8) || length === 12 ? { tokens, length } : [];
    });
  // Where the old nine-digit number is given too, the present one is wanted.
  return (numbers.find(({ length }) => length > 10) ?? numbers[0])?.tokens ?? null;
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

function withoutTitle(name: Token[]): Token[] {
  const [first, second] = name;
  const hasTitle = first && second && TITLES.includes(first.folded) && name.length > 2;
  return hasTitle && (isSurname(second.text) || name.length > 3) ? name.slice(1) : name;
}

function opensEntry(token: Token, previous?: Token): boolean {
  return previous?.line !== token.line || /[:)]$|^[-+•]$|^\d\.$|^là$/.test(previous.text);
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

/** A street named after someone is followed by its ward. */
function isPlace(page: PageText, last: Token): boolean {
  const next = page.tokens[page.tokens.indexOf(last) + 1];
  return (
    next?.line === last.line &&
    isPlaceUnit(next) &&
    /^(?:phuong|xa|quan|huyen|tinh|tp)/.test(next.folded)
  );
}
