import { cleanLine } from '@notary/core/formats/text';
import { parse } from 'mrz';
import type { ReadField } from '../../recognizer';
import { TRUST } from '../values/reading';
import { isoDate } from '../values/shapes';
import { isGivenName, isSurname } from '../values/settle-words';
import { fold } from '../values/spelling';

const MRZ_LINE = 30;

/** A card's QR code: ID number, old number, name, birth, sex, residence and issue, between bars. */
export function parseCardQr(text: string): ReadField[] | null {
  const [idNumber = '', , fullName, birth = '', sex = '', address, issue = ''] = text
    .split('|')
    .map(cleanLine);
  const date = (read: string): string | null =>
    isoDate(read.slice(4), read.slice(2, 4), read.slice(0, 2));
  const dateOfBirth = date(birth);
  if (!/^\d{12}$/.test(idNumber) || !fullName || !dateOfBirth) return null;
  return fields({
    idNumber,
    fullName,
    dateOfBirth,
    sex: /^nam$/i.test(sex) ? 'male' : /^nữ$/i.test(sex) ? 'female' : null,
    address,
    issuedOn: date(issue),
  });
}

/** The three lines on a card's back (ICAO 9303, TD1). Null unless every check digit holds. */
export function parseCardMrz(read: string[]): ReadField[] | null {
  const packed = read.map(line => digitsOf(line.toUpperCase().replace(/[^A-Z\d]/g, '')));
  const first = packed.map(line => /VNM(\d{22})(\d)$/.exec(line)).find(Boolean);
  const second = packed.map(line => /^(\d{7}[MF]\d{7})VNM(\d)$/.exec(line)).find(Boolean);
  if (!first?.[1] || !second?.[1]) return null;

  // Readers miscount a run of fillers, so the lines are rebuilt around what the fillers part.
  const name = likeliestName(read);
  const { fields: zone, details } = parse([
    `IDVNM${first[1]}<<${first[2]}`,
    `${second[1]}VNM`.padEnd(MRZ_LINE - 1, '<') + second[2],
    ''.padEnd(MRZ_LINE, '<'),
  ]);
  if (details.some(({ field, valid }) => field?.endsWith('CheckDigit') && !valid)) return null;

  const idNumber = first[1].slice(10);
  const date = (century: number, yymmdd?: string | null): string | null =>
    yymmdd ? isoDate(`${century}${yymmdd.slice(0, 2)}`, yymmdd.slice(2, 4), yymmdd.slice(4)) : null;
  return [
    ...fields({
      idNumber,
      dateOfBirth: date(centuryOf(idNumber), zone.birthDate),
      sex: zone.sex,
      expiresOn: date(20, zone.expirationDate),
    }),
    // The name has no accents and no check digit.
    ...fields({ fullName: name }, TRUST.disputed),
  ];
}

/** A reading of the third line that holds only known names, or none at all. */
function likeliestName(read: string[]): string | undefined {
  return read
    .map(line => fold(line).toUpperCase().replaceAll('0', 'O').replace(/<<<.*/, ''))
    .map(line => line.match(/[A-Z\d]+/g) ?? [])
    .find(
      ([surname = '', ...given]) =>
        isSurname(surname) && given.length > 0 && given.every(isGivenName),
    )
    ?.join(' ');
}

/** The fourth digit of an ID number gives the century of birth, and by its parity the sex. */
function centuryOf(idNumber: string): number {
  return 19 + Math.floor(Number(idNumber.charAt(3)) / 2);
}

function digitsOf(line: string): string {
  return line.replace(/[OQ]/g, '0').replace(/(?<=\d)I|I(?=\d)/g, '1');
}

function fields(
  values: Record<string, string | null | undefined>,
  confidence: number = TRUST.proven,
): ReadField[] {
  return Object.entries(values).flatMap(([key, value]) =>
    value ? { key, value, confidence, region: null } : [],
  );
}
