import { isSurname } from '../values/settle-words';
import { found, type Finding } from './finding';
import { valuesOf, type Matcher } from './labels';
import { address, personName, shaped } from './matchers';
import { flowFrom, textOf, type PageText, type Token } from './page-text';

const NAME = [
  'ho va ten',
  'ho ten',
  'ho chu dem va ten khai sinh',
  'ho va ten khai sinh',
  'full name',
];
const BIRTH = ['ngay sinh', 'sinh ngay', 'ngay thang nam sinh', 'date of birth'];
const SEX = ['gioi tinh', 'sex'];
const RESIDENCE = ['noi thuong tru', 'noi cu tru', 'thuong tru', 'place of residence'];
const EXPIRY = ['co gia tri den', 'gia tri den', 'het han', 'date of expiry'];
const ISSUE = ['ngay thang nam cap', 'ngay cap', 'date of issue', 'date month year'];

export function extractCardFront(page: PageText): Finding[] {
  const idNumber = page.tokens
    .filter(({ text }) => /\d{3}/.test(text) && !/\d\d[/-]\d/.test(text))
    .map(token => shaped('idNumber')(flowFrom(token)))
    .find(tokens => tokens !== null);
  return [
    ...found('idNumber', 'idNumber', idNumber),
    ...found('fullName', 'name', valuesOf(page, NAME, personName)[0] ?? unlabelledName(page)),
    ...found('dateOfBirth', 'date', valuesOf(page, BIRTH, shaped('date'))[0]),
    ...found('sex', 'sex', valuesOf(page, SEX, shaped('sex'))[0]),
    ...onEitherSide(page),
  ];
}

export function extractCardBack(page: PageText): Finding[] {
  const others = onEitherSide(page);
  // Older cards print the date of issue with no label but `Ngày ... tháng ... năm`.
  const unclaimed = page.tokens
    .map(token => shaped('date')(flowFrom(token)))
    .filter(tokens => !others.some(other => other.tokens.at(-1) === tokens?.at(-1)));
  const issuedOn =
    valuesOf(page, ISSUE, shaped('date'))[0] ?? unclaimed.find(tokens => tokens !== null);
  return [...found('issuedOn', 'date', issuedOn), ...others];
}

/** The 2021 card has these on its front, and the 2024 card on its back. */
function onEitherSide(page: PageText): Finding[] {
  const first = (labels: string[], matcher: Matcher): Token[] | undefined =>
    valuesOf(page, labels, matcher)[0];
  return [
    ...found('address', 'address', first(RESIDENCE, address)),
    ...found('expiresOn', 'date', first(EXPIRY, shaped('date'))),
  ];
}

function unlabelledName(page: PageText): Token[] | undefined {
  return page.lines
    .map(({ tokens }) => tokens)
    .find(
      tokens =>
        isSurname(tokens[0]?.text ?? '') &&
        /^[\p{Lu} ]+$/u.test(textOf(tokens)) &&
        personName(tokens)?.length === tokens.length,
    );
}
