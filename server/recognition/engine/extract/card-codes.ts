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

/**
 * The zone on a card's back (ICAO 9303, TD1), from any readings of its three lines. Null unless
 * every check digit holds.
 */
export function parseCardMrz(read: string[]): ReadField[] | null {
  const packed = read.map(line => digitsOf(line.toUpperCase().replace(/[^A-Z\d]/g, '')));
  const firsts = packed.flatMap(line => /VNM(\d{23})$/.exec(line)?.[1] ?? []);
  const seconds = packed.flatMap(line => {
    const [, birth, sex, expiry] = /^(\d{7})\D*([MF])\w?(\d{7})V/.exec(line) ?? [];
    return birth ? `${birth}${sex}${expiry}VNM` : [];
  });
  const lastDigits = packed.flatMap(line => /^\d{6}.*VNM.*(\d)$/.exec(line)?.[1] ?? []);

  // Readers miscount a run of fillers, so the lines are rebuilt around what the fillers part.
  const zone = firsts
    .filter(first => first.slice(0, 9) === first.slice(13, 22))
    .flatMap(first =>
      seconds.flatMap(second =>
        lastDigits.map(last =>
          parse([
            `IDVNM${first.slice(0, -1)}<<${first.slice(-1)}`,
            second.padEnd(MRZ_LINE - 1, '<') + last,
            '<'.repeat(MRZ_LINE),
          ]),
        ),
      ),
    )
    .find(({ details }) =>
      details.every(({ field, valid }) => valid || !field?.endsWith('CheckDigit')),
    )?.fields;
  const idNumber = zone?.optional1?.slice(0, 12);
  if (!zone || !idNumber) return null;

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
    ...fields({ fullName: likeliestName(read) }, TRUST.disputed),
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
