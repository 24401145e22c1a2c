import { amountInWords } from '../values/number-words';
import type { Finding } from './finding';
import { findLabels, type Label } from './labels';
import { extractLand } from './land';
import { shaped } from './matchers';
import { flowFrom, textBefore, type PageText } from './page-text';
import { findPeople, peopleAs, type Person } from './people';
import { extractVehicle } from './vehicle';

type Role = 'seller' | 'buyer' | 'neither';

const ROLES: Record<Role, string[]> = {
  seller: [
    'ben a',
    'ben ban',
    'ben chuyen nhuong',
    'ben sang nhuong',
    'ben tang cho',
    'ben cho',
    'nguoi ban',
    'nguoi chuyen nhuong',
    'nguoi tang cho',
  ],
  buyer: [
    'ben b',
    'ben mua',
    'ben nhan',
    'ben nhan chuyen nhuong',
    'ben duoc tang cho',
    'nguoi mua',
    'nguoi nhan',
    'nguoi nhan chuyen nhuong',
    'nguoi duoc tang cho',
    'ban cho',
    'ban lai cho',
    'chuyen nhuong cho',
    'chuyen nhuong lai cho',
  ],
  neither: [
    'lam chung',
    'cong chung vien',
    'phien dich',
    'nguoi dai dien',
    'dai dien boi',
    'dai dien theo',
    'ben c',
    'moi gioi',
    'dieu 1',
    'dieu 2',
  ],
};
const BY_LETTER = ['ben a', 'ben b'];
const PRICE_WORDS = /\bgia\b|tong so tien|thanh tien|so tien (?:mua|ban|chuyen nhuong)/g;
const OTHER_SUMS =
  /dat coc|tien coc|tra truoc|con lai|le phi|\bthue\b|\bphat\b|\bdot \d|don gia|tam ung|thu lao/g;

export function extractContract(page: PageText): Finding[] {
  const people = findPeople(page);
  const roleOf = assignRoles(page, people);
  const vehicle = extractVehicle(page);
  return [
    ...peopleAs(
      'seller',
      people.filter(person => roleOf(person) === 'seller'),
    ),
    ...peopleAs(
      'buyer',
      people.filter(person => roleOf(person) === 'buyer'),
    ),
    ...(vehicle.length > 1 ? vehicle : extractLand(page, people)),
    ...findPrice(page),
  ];
}

/** A role heads its people, or follows them as in `(sau đây gọi là Bên A)`. */
function assignRoles(page: PageText, people: Person[]): (person: Person) => Role {
  const labels = findLabels(page, Object.values(ROLES).flat());
  // In `Bên A (bên mua)` the word outranks the letter.
  const markers = labels.filter(
    label =>
      !BY_LETTER.includes(label.phrase) ||
      !labels.some(
        other =>
          other.phrase.startsWith('ben ') &&
          !BY_LETTER.includes(other.phrase) &&
          other.first.line === label.first.line &&
          Math.abs(other.start - label.start) < 45,
      ),
  );
  const parties = markers.filter(marker => roleIn(marker) !== 'neither');
  const first = people.find(({ idNumber }) => idNumber) ?? people[0];
  const areHeadings = (parties[0]?.start ?? 0) < (first?.start ?? 0);
  const areTrailing =
    !areHeadings &&
    parties.some(marker =>
      /goi (?:tat )?la\W*$|\($/.test(
        textBefore(page, marker, 14) + marker.first.text.charAt(0).replace(/[^(]/, ''),
      ),
    );
  return person => {
    const before = markers.findLast(({ start }) => start < person.start);
    if (!areTrailing)
      return before ? roleIn(before) : parties.length > 0 && person.idNumber ? 'seller' : 'neither';
    if (
      !person.idNumber ||
      (before && roleIn(before) === 'neither' && person.start - before.end < 40)
    )
      return 'neither';
    const after = markers.find(({ start }) => start > person.start);
    return after ? roleIn(after) : 'neither';
  };
}

function roleIn({ phrase }: Label): Role {
  return ROLES.seller.includes(phrase)
    ? 'seller'
    : ROLES.buyer.includes(phrase)
      ? 'buyer'
      : 'neither';
}

/** The first sum that is spoken of as the price, rather than as a deposit, fee or instalment. */
function findPrice(page: PageText): Finding[] {
  for (const token of page.tokens.filter(({ text }) => /^\W?[1-9]/.test(text))) {
    const tokens = shaped('money')(flowFrom(token));
    const end = tokens?.at(-1)?.end;
    if (!tokens || !end) continue;
    const lead = textBefore(page, token, 220);
    const lastEnd = (words: RegExp): number =>
      Math.max(-1, ...[...lead.matchAll(words)].map(match => match.index + match[0].length));
    const after = page.folded.slice(end, end + 200);
    const isMoney =
      /[.,]\d{3}|[a-z]/.test(tokens.map(({ folded }) => folded).join('')) ||
      /^ (?:dong|vnd|d\b)/.test(after);
    if (!isMoney || lastEnd(PRICE_WORDS) <= lastEnd(OTHER_SUMS) || /^.{0,6}\/ ?m/.test(after))
      continue;
    const inWords = amountInWords(after);
    return [
      { key: 'priceVnd', shape: 'money', tokens, restated: inWords ? String(inWords) : undefined },
    ];
  }
  return [];
}
