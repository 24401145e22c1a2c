import { provinceOfAddress } from '@notary/core/formats/provinces';
import { amountInWords } from '../values/number-words';
import { findingsOfAssets, partOf, type Part } from './assets';
import { contestedIf, type Finding } from './finding';
import { findLabels, listAt, listsOf, valueAt } from './labels';
import { address, shaped } from './matchers';
import {
  flowFrom,
  textAfter,
  textBefore,
  textOf,
  type PageText,
  type Span,
  type Token,
} from './page-text';
import { findPeople, peopleAs, type Person } from './people';

const PARCEL = [
  'thua dat so',
  'thua so',
  'so thua',
  'so thua dat',
  'so hieu thua',
  'so hieu thua dat',
  'thua dat',
  'thua',
];
const SHEET = [
  'to ban do so',
  'to ban do',
  'so to ban do',
  'ban do so',
  'ban do dia chinh so',
  'to so',
  'so to',
  'so hieu to ban do',
];
const AREA = [
  'dien tich',
  'dien tich dat',
  'dien tich thua dat',
  'dien tich su dung',
  'dien tich dat o',
  'dien tich chuyen nhuong',
  'dien tich tang cho',
];
const LAND_ADDRESS = [
  'dia chi thua dat',
  'vi tri thua dat',
  'dia chi khu dat',
  'dia chi lo dat',
  'toa lac',
  'dat tai',
];
const ANY_ADDRESS = ['dia chi', 'vi tri', 'dia diem', 'tai', 'thuoc', 'o'];
const LAND_TOPIC = ['thua dat', 'thua so', 'so thua', 'to ban do', 'dien tich', 'lo dat'];
const LAND_RIGHT = 'su dung dat';
const NOT_A_SERIES = /^(?:o[o0]\w*|so|s6|cmt|cmnd|cccd|gcn|stk|sdt|mst|(?:tk|dt)[.:])\W*$/;
/** Hectares, the old units, or a width that a length follows. */
const OTHER_MEASURE = /^ (?:ha|hec ?-?ta|sao|cong|(?:m )?x)\b/;
/** A neighbour, or the house number in `địa chỉ thửa đất: số 33`. */
const NOT_THE_PARCEL = /(?:giap\W*(?:voi )?|dia chi )$/;
const CHANGES = ['nhung thay doi sau khi cap', 'noi dung thay doi'];

export function extractLandCertificate(page: PageText): Finding[] {
  const people = findPeople(page);
  const changes = findLabels(page, CHANGES)[0]?.start ?? Infinity;
  const owners = people.filter(({ start }) => start < changes);
  // Someone named among the later changes may be the owner now.
  const contested = owners.length < people.length;
  return [...peopleAs('owner', owners).map(contestedIf(contested)), ...extractLand(page, people)];
}

/** The parcels that a certificate or a contract describes. */
export function extractLand(page: PageText, people: Person[]): Finding[] {
  const numbers = findLabels(page, PARCEL)
    .filter(label => !NOT_THE_PARCEL.test(textBefore(page, label, 12)))
    .flatMap(label => listAt(label, unmarkedCount));
  const parcel = partOf('parcel', 'count', numbers);
  const sheet = partOf('sheet', 'count', listsOf(page, SHEET, unmarkedCount), true);
  const serial = partOf('serial', 'serial', findSerials(page), true);
  const place = partOf('address', 'address', findAddresses(page, people), true);
  return findingsOfAssets('land', [serial, parcel, sheet, findAreas(page), place], parcel, sheet);
}

/** Not the `1.` that numbers the next line. */
function unmarkedCount(flow: Token[]): Token[] | null {
  const [first] = flow;
  const opensLine = first && first === first.line.tokens[0] && first.line.tokens.length > 1;
  return opensLine && /[.)]$/.test(first.text) && !/^\d{2}/.test(first.text)
    ? null
    : shaped('count')(flow);
}

/** Two letters and six or eight digits, but not the number in the register of certificates. */
function findSerials(page: PageText): Token[][] {
  const isOtherNumber = (token: Token): boolean => {
    const lead = textBefore(page, token, 55);
    const standsAlone = token === token.line.tokens[0] && !/[:o] $/.test(lead);
    return !standsAlone && /v[aou]o s[o6](?:(?!\d{3})[^,;]){0,45}$|ho chieu\D{0,8}$/.test(lead);
  };
  return page.tokens
    .filter(token => /^\W?\p{Lu}/u.test(token.text) && !NOT_A_SERIES.test(token.folded))
    .filter(token => !isOtherNumber(token))
    .map(token => shaped('serial')(flowFrom(token)))
    .filter(tokens => tokens !== null);
}

function findAreas(page: PageText): Part {
  const labelled = listsOf(page, AREA, shaped('area'));
  const unlabelled = labelled.length === 0 && unlabelledArea(page);
  const places = (unlabelled ? [unlabelled] : labelled).map(tokens => {
    const after = textAfter(page, tokens);
    const restated = amountInWords(after)?.toString();
    return { shape: 'area' as const, tokens, restated, contested: OTHER_MEASURE.test(after) };
  });
  return { name: 'areaM2', places };
}

function unlabelledArea(page: PageText): Token[] | null | undefined {
  return page.tokens
    .filter(({ start }) =>
      /^\d[\d.,]* ?(?:m[^a-z ,.;]|mét vuông)/.test(page.text.slice(start, start + 24)),
    )
    .filter(token => !/xay dung|\bsan\b|\bnha\W*$/.test(textBefore(page, token, 25)))
    .map(token => shaped('area')(flowFrom(token)))[0];
}

/** A plain "address" is the land's when the land, not a person, was the last thing spoken of. */
function findAddresses(page: PageText, people: Person[]): Token[][] {
  // Before the people, these words are the title, and the address after it is the place of signing.
  const topics = findLabels(page, [...LAND_TOPIC, LAND_RIGHT]).filter(
    ({ phrase, start }) => phrase !== LAND_RIGHT || start > (people[0]?.start ?? Infinity),
  );
  const isAboutLand = (label: Span): boolean => {
    const topic = topics.findLast(({ start }) => start < label.start);
    if (!topic || /(?:tru|cap|lap|ky|chung) $/.test(textBefore(page, label, 8))) return false;
    return (
      label.start - topic.end < 250 &&
      !people.some(({ start }) => start > topic.start && start < label.start)
    );
  };
  const labelled = [
    ...findLabels(page, LAND_ADDRESS),
    ...findLabels(page, ANY_ADDRESS).filter(isAboutLand),
  ]
    .map(label => valueAt(label, address))
    .filter(tokens => tokens !== null);
  if (labelled.length > 0) return labelled;
  // Where the label is misread, a whole address after a colon or in a cell still shows by its shape.
  return page.tokens
    .filter(
      (token, at) =>
        page.tokens[at - 1]?.text.endsWith(':') ||
        page.tokens[at - 1]?.line.beside?.tokens[0] === token,
    )
    .filter(
      token => isAboutLand(token) && !/\btru\b|\bcap\b|lien he/.test(textBefore(page, token, 24)),
    )
    .map(token => address(flowFrom(token)))
    .filter(tokens => tokens !== null)
    .filter(tokens => tokens.length > 6 && provinceOfAddress(textOf(tokens)));
}
