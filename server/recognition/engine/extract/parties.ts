import { contestedIf, type Finding } from './finding';
import { findLabels, type Label } from './labels';
import { textBefore, type PageText } from './page-text';
import { peopleAs, type Person } from './people';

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
    'chung kien',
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
interface Marker extends Pick<Label, 'first' | 'start' | 'end'> {
  role: Role;
}

const BY_LETTER = ['ben a', 'ben b'];
const OTHER_HEADING = /^\W*(?:\w{1,3}\. )?(?:nguoi|ben) [a-z ]{3,30}:/;
const B_SELLS = /\bben b (?:dong y |tu nguyen )?(?:ban|chuyen nhuong|tang) (?:\w+ ){0,2}ben a\b/;

/** The sellers and buyers among the people. Witnesses and the notary are left out. */
export function findParties(page: PageText, people: Person[]): Finding[] {
  const markers = findMarkers(page);
  const roleOf = areTrailing(page, markers, people) ? roleAfter : roleBefore;
  const inRole = (role: Role): Person[] =>
    people.filter(person => roleOf(person, markers) === role);
  const [sellers, buyers] = [inRole('seller'), inRole('buyer')];
  // With several people on one side and none on the other, a heading was probably missed.
  const isOneSided = sellers.length * buyers.length === 0 && sellers.length + buyers.length > 1;
  return [...peopleAs('seller', sellers), ...peopleAs('buyer', buyers)].map(
    contestedIf(isOneSided),
  );
}

function findMarkers(page: PageText): Marker[] {
  // `Người bảo lãnh` and `người bạn` open within a letter of `người bán`.
  const labels = findLabels(page, Object.values(ROLES).flat()).filter(
    ({ phrase, last }) =>
      phrase !== 'nguoi ban' || (/n\W*$/.test(last.folded) && !/ạ/i.test(last.text)),
  );
  const isLetter = ({ phrase }: Label): boolean => BY_LETTER.includes(phrase);
  // In `Bên A (bên mua)` the word outranks the letter.
  const isExplained = (letter: Label): boolean =>
    labels.some(
      word =>
        word.phrase.startsWith('ben ') &&
        !isLetter(word) &&
        word.first.line === letter.first.line &&
        Math.abs(word.start - letter.start) < 45,
    );
  const sellingLetter = B_SELLS.test(page.folded) ? 'ben b' : 'ben a';
  const roleIn = (label: Label): Role => {
    if (isLetter(label)) return label.phrase === sellingLetter ? 'seller' : 'buyer';
    if (ROLES.seller.includes(label.phrase)) return 'seller';
    return ROLES.buyer.includes(label.phrase) ? 'buyer' : 'neither';
  };
  const known = labels
    .filter(label => !isLetter(label) || !isExplained(label))
    .map(label => ({ ...label, role: roleIn(label) }));
  // Whatever else a heading calls someone, it ends the list of the party before it.
  const unknown = page.lines
    .filter(
      line => OTHER_HEADING.test(line.folded) && labels.every(({ first }) => first.line !== line),
    )
    .flatMap(({ tokens: [first] }) => first ?? [])
    .map(first => ({ first, start: first.start, end: first.end, role: 'neither' as const }));
  return [...known, ...unknown].sort((a, b) => a.start - b.start);
}

/** A role heads its people, or follows them as in `(sau đây gọi là Bên A)`. */
function areTrailing(page: PageText, markers: Marker[], people: Person[]): boolean {
  const opening = markers.find(({ role }) => role !== 'neither');
  const first = people.find(({ idNumber }) => idNumber) ?? people[0];
  if (!opening || !first || opening.start < first.start) return false;
  return opening.first.text.startsWith('(') || /goi .{0,10}$/.test(textBefore(page, opening, 16));
}

function roleBefore({ start, idNumber }: Person, markers: Marker[]): Role {
  const heading = markers.findLast(marker => marker.start < start);
  // A private note of sale opens with its writer, who sells.
  const isWriter = idNumber !== null && markers.some(({ role }) => role === 'buyer');
  return heading?.role ?? (isWriter ? 'seller' : 'neither');
}

function roleAfter({ start, idNumber }: Person, markers: Marker[]): Role {
  const before = markers.findLast(marker => marker.start < start);
  if (!idNumber || (before?.role === 'neither' && start - before.end < 40)) return 'neither';
  return markers.find(marker => marker.start > start)?.role ?? 'neither';
}
