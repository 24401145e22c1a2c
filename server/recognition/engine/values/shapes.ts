import { plateKindOf } from '@notary/core/formats/assets';
import { parseArea, parseMoney } from '@notary/core/formats/numbers';
import { fold } from './spelling';

export interface Shape {
  /** Loose enough to find the value in a poor first reading. */
  looksLike: RegExp;
  maxWords: number;
  /** The canonical value of a reading, or null if it breaks the shape's rules. */
  parse(text: string): string | null;
}

const AS_DIGIT: Record<string, string> = {
  O: '0',
  D: '0',
  Q: '0',
  U: '0',
  I: '1',
  L: '1',
  Z: '2',
  S: '5',
  G: '6',
  B: '8',
};
const AS_LETTER: Record<string, string> = {
  0: 'O',
  1: 'I',
  2: 'Z',
  4: 'A',
  5: 'S',
  6: 'G',
  8: 'B',
};

const PLATE = {
  looksLike:
    /^(?:\S\d|\d\S) ?[-–]? ?[\p{Lu}\d][\p{L}\d]?[-– ]{0,3}[\dOS]{3,4}[., ]{0,2}[\dOS]{1,3}$/u,
  maxWords: 5,
};

export const SHAPES = {
  idNumber: {
    looksLike: /^(?:[\dOo][\d\p{L})\]|/ .]{7,14}\d|\d{10,11}\S{1,2})$/u,
    maxWords: 4,
    parse: text => matching(digits(code(text)), /^(?:\d{9}|\d{12})$/),
  },
  date: {
    looksLike:
      /^(?:ng\S+ )?[\dOl]{1,2}(?: ?[-/.1lI7!] ?| th\S+ )[\dOl]{1,3}(?: ?[-/.1lI7!] ?| n\S+ )[12][\dO]{3}$/u,
    maxWords: 6,
    parse: parseDate,
  },
  sex: {
    looksLike: /^n(?:am|[ữưũừứửựuủ])(?:\/[mf])?$/iu,
    maxWords: 1,
    parse: text =>
      /^\W*nam/.test(fold(text)) ? 'male' : /^\W*nu/.test(fold(text)) ? 'female' : null,
  },
  count: {
    looksLike: /^(?:\d[\dOoSlI]{0,4}|\p{L}\d{1,3})[a-z]?$/u,
    maxWords: 1,
    parse: text => matching(code(text).replace(/^.|[OIL]/g, digits), /^\d{1,5}[A-E]?$/),
  },
  area: {
    looksLike: /^\d[\dO.,]*(?: \d+)?(?:m.?)?$/u,
    maxWords: 2,
    parse: text => {
      const figure =
        /\d(?:[\d.,]*\d)?/.exec(text.replaceAll(' ', '').replaceAll('O', '0'))?.[0] ?? '';
      // A misread comma: the last mark is the decimal one unless three digits follow it.
      return numeric(parseArea(figure.replace(/[.,](?=\d{3}(?!\d))/g, '').replace('.', ',')));
    },
  },
  money: {
    looksLike:
      /^(?:\d{1,3}(?:[., ]{1,2}[\dO]{3}){2,}\p{L}{0,4}|\d{7,13}\p{L}{0,4}|(?:\d{1,3}(?:,\d+)? (?:tri.u|t[ỷỉýy]|ngh.n|ng.n) ?)+)$/u,
    maxWords: 6,
    parse: text => {
      const inMultiples = /(?:\d[\d,]* ?(?:trieu|t[yi]|nghin|ngan) ?)+/.exec(fold(text))?.[0];
      const figure = /\d[\do., ]*/.exec(fold(text))?.[0] ?? '';
      return numeric(parseMoney(inMultiples ?? digits(code(figure))));
    },
  },
  serial: {
    looksLike: /^(?:\p{Lu}{2}\p{L}{0,2}|[A-ZĐ][0l1]|[A-ZĐ] [A-Z]) ?[\dOS](?: ?[\dO]){5,8}$/u,
    maxWords: 4,
    parse: text => {
      const read = code(text).replace(
        /^(\D)DD|^D(D\D)/,
        (_, first = '', rest = 'D') => `${first}${rest}`,
      );
      const series = read.slice(0, 2).replace(/\d/g, digit => AS_LETTER[digit] ?? digit);
      return matching(series + digits(read.slice(2)), /^[A-Z]{2}(?:\d{6}|\d{8})$/);
    },
  },
  plate: { ...PLATE, parse: parsePlate },
  plateKind: { ...PLATE, parse: parsePlateKind },
  chassis: {
    looksLike: /^(?=.*\d.*\d)(?!.*\p{Ll}{2})\S{3,}(?: \S*[\dA-Z]{2}\S*)*(?<=.{6})$/u,
    maxWords: 3,
    // ISO 3779 leaves I, O and Q out of a vehicle identification number.
    parse: text => matching(code(text).replace(/[IOQ]/g, digits), /^[A-Z\d]{6,17}$/),
  },
  engine: {
    looksLike: /^(?=.*\d.*\d)(?!.*\p{Ll}{2})\S{2,}(?: -| \S*[\dA-Z]{2}\S*)*(?<=.{6})$/u,
    maxWords: 3,
    parse: text => matching(code(text).replace(/[IO]/g, digits), /^[A-Z\d]{5,20}$/),
  },
  brand: {
    looksLike: /^\p{Lu}[\p{L}\d-]+(?: (?:BENZ|Benz|ROVER|Rover|DAVIDSON|Davidson))?$/u,
    maxWords: 2,
    parse: text => /[A-Z][A-Z -]*[A-Z]/.exec(fold(text).toUpperCase())?.[0] ?? null,
  },
} satisfies Record<string, Shape>;

export type ShapeName = keyof typeof SHAPES;

/** `YYYY-MM-DD`, or null if there is no such day. */
export function isoDate(year: string, month: string, day: string): string | null {
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const time = Date.parse(date);
  return !Number.isNaN(time) && new Date(time).toISOString().startsWith(date) ? date : null;
}

function parseDate(text: string): string | null {
  const read = fold(text).replace(/(?<=[\d/])o|o(?=\d)/g, '0');
  const [, day, month, year] =
    /(\d\d?)\D+(\d\d?)\D+((?:19|20)\d\d)/.exec(read) ??
    /(\d\d).?(\d\d).?((?:19|20)\d\d)/.exec(read) ??
    [];
  return year && month && day ? isoDate(year, month, day) : null;
}

function parsePlate(text: string): string | null {
  const read = code(text);
  const series = read.charAt(2).replace(/\d/, digit => AS_LETTER[digit] ?? digit);
  const second = read.charAt(3).replace(/[IO]/, digits);
  return matching(
    digits(read.slice(0, 2)) + series + second + digits(read.slice(4)),
    /^\d{2}[A-Z][A-Z\d]?\d{4,5}$/,
  );
}

/** A car's series is one letter, and a motorcycle's has a digit too. Both may have two letters. */
function parsePlateKind(text: string): string | null {
  const plate = parsePlate(text);
  if (!plate) return null;
  const printed = text.replace(/^\W+|\W+$/g, '');
  if (/^..[A-Z]{2}/.test(plate)) return /^.. ?[-–]/.test(printed) ? 'motorcycle' : null;
  if (plate.length === 8) return plateKindOf(printed);
  return plate.length < 8 ? 'car' : 'motorcycle';
}

function code(text: string): string {
  return text
    .normalize('NFD')
    .toUpperCase()
    .replace(/[ĐÐ]/g, 'D')
    .replace(/[^A-Z\d]/g, '');
}

function digits(read: string): string {
  return read.replace(/[A-Z]/g, letter => AS_DIGIT[letter] ?? letter);
}

function matching(value: string, pattern: RegExp): string | null {
  return pattern.test(value) ? value : null;
}

function numeric(value: number | string): string | null {
  return typeof value === 'number' && value > 0 ? String(value) : null;
}
