import { provinceOfAddress } from '@notary/core/formats/provinces';
import { nameKey } from '@notary/core/formats/text';
import {
  VERY_COMMON,
  chooseSyllable,
  vocabulary,
  type Choice,
  type Vocabulary,
} from './choose-syllable';
import {
  COMMON_SURNAMES,
  NAME_SYLLABLES,
  OTHER_SURNAMES,
  PLACE_SYLLABLES,
  PLACE_UNITS,
  PROVINCE_NAMES,
} from './lexicon';
import { TRUST, type Reading, type Settled } from './reading';
import { editDistance, fold } from './spelling';

const SURNAMES = vocabulary([VERY_COMMON, COMMON_SURNAMES], [0.3, OTHER_SURNAMES]);
const GIVEN_NAMES = vocabulary(
  [1, NAME_SYLLABLES],
  [0.2, COMMON_SURNAMES],
  [VERY_COMMON, ['thị', 'văn']],
);
const UNITS = vocabulary([VERY_COMMON, PLACE_UNITS]);
const PLACES = vocabulary(
  [0.5, NAME_SYLLABLES],
  [0.5, PLACE_SYLLABLES],
  [0.5, COMMON_SURNAMES],
  [0.1, PLACE_UNITS],
);
const ABBREVIATION = /^(?:T[PTX]|[PQHXT]|KP)$/i;
const SURE = 0.9;

export function isSurname(word: string): boolean {
  return SURNAMES.has(fold(word).replace(/[^a-z]/g, ''));
}

export function isGivenName(word: string): boolean {
  return GIVEN_NAMES.has(fold(word));
}

/** A person's name from several readings of it. */
export function settleName(readings: Reading[]): Settled {
  const columns = align(
    readings.map(
      ({ text }) =>
        text
          .replaceAll('0', 'O')
          .replaceAll('1', 'I')
          .match(/[\p{L}'’]+/gu) ?? [],
    ),
  );
  const letters = columns.flat().join('');
  const isShouted = letters.replace(/\P{Lu}/gu, '').length > 0.7 * letters.length;
  const choices = columns.map((column, at) => chooseSyllable(column, at ? GIVEN_NAMES : SURNAMES));
  const words = choices.map(({ syllable }) =>
    isShouted ? syllable.toUpperCase() : titled(syllable),
  );
  return { value: words.join(' '), confidence: trustIn(choices, columns, readings) };
}

/** An address from several readings of it. */
export function settleAddress(readings: Reading[]): Settled {
  const columns = align(readings.map(({ text }) => text.match(/[\p{L}\d/]+|[,.–-]/gu) ?? []));
  while (/^[,.–-]$/.test(commonest(columns.at(-1) ?? ['']))) columns.pop();
  // A speck after the opening word, as in `Ấp. 9`.
  if (/^[,.]$/.test(columns[1]?.[0] ?? '') && UNITS.has(fold(columns[0]?.[0] ?? '')))
    columns.splice(1, 1);
  const read = columns.map(commonest);
  // A full stop that closes no abbreviation is a comma that lost its tail.
  read.forEach((word, at) => {
    if (word === '.' && !ABBREVIATION.test(read[at - 1] ?? '')) read[at] = ',';
  });
  const choices = columns.map((column, at) => {
    const word = read[at] ?? '';
    if (!/^\p{L}{2,}$/u.test(word) || ABBREVIATION.test(word)) {
      return {
        syllable: word,
        chance: word === ',' ? 1 : column.filter(other => other === word).length / column.length,
      };
    }
    const { syllable, chance } = chooseSyllable(column, vocabularyAt(read, at));
    const isShouted = word === word.toUpperCase() && word.length > 2;
    const cased = isShouted
      ? syllable.toUpperCase()
      : /^\p{Lu}/u.test(word)
        ? titled(syllable)
        : syllable;
    return { syllable: cased, chance };
  });
  const mended = withProvince(choices);
  const value = mended
    .map(({ syllable }) => syllable)
    .join(' ')
    .replace(/ ([,.])/g, '$1');
  // One that stops short of its province may have lost a line.
  const limit = provinceOfAddress(value) ? 1 : TRUST.unsupported;
  return { value, confidence: Math.min(limit, trustIn(mended, columns, readings)) };
}

/** A unit is written in lower case, or opens its part of the address: `Tổ 7`, `Xã Tân An`. */
function vocabularyAt(words: string[], at: number): Vocabulary {
  const word = words[at] ?? '';
  if (/^\p{Ll}/u.test(word)) return UNITS;
  if (!UNITS.has(fold(word))) return PLACES;
  const opensPart = at === 0 || words[at - 1] === ',';
  const [next = ',', afterNext = ','] = words.slice(at + 1);
  return opensPart && (/^[\d\p{Ll}]/u.test(next) || afterNext !== ',') ? UNITS : PLACES;
}

/** The provinces are a closed list, and no two differ only in their accents. */
function withProvince(choices: Choice[]): Choice[] {
  for (const name of PROVINCE_NAMES) {
    const words = name.split(' ');
    const tail = choices
      .slice(-words.length)
      .map(({ syllable }) => syllable)
      .join(' ');
    if (fold(tail) !== fold(name)) continue;
    const mended = words.map((word, at) => {
      const read = choices.at(at - words.length)?.syllable ?? word;
      return { syllable: nameKey(read) === nameKey(word) ? read : word, chance: 1 };
    });
    return [...choices.slice(0, -words.length), ...mended];
  }
  return choices;
}

function trustIn(choices: Choice[], columns: string[][], readings: Reading[]): number {
  const chance = choices.reduce((product, choice) => product * choice.chance, 1);
  const isWhole = columns.every(column => column.length === readings.length);
  const weakest = Math.min(...choices.map(choice => choice.chance));
  if (isWhole && weakest >= SURE) return Math.min(TRUST.agreed, chance);
  return Math.max(TRUST.doubtful, Math.min(TRUST.unsupported, chance));
}

/** The readings of each word. The reading most like the others says how many words there are. */
function align(readings: string[][]): string[][] {
  const apart = (a: string[], b: string[]): number =>
    editDistance(fold(a.join(' ')), fold(b.join(' ')));
  const oddness = (words: string[]): number =>
    readings.reduce((sum, other) => sum + apart(words, other), 0);
  const typical = readings.reduce((a, b) => (oddness(b) < oddness(a) ? b : a));
  return typical.map((word, at) =>
    readings.flatMap(words => {
      const near =
        words.length === typical.length ? [words[at]] : [words[at], words[at - 1], words[at + 1]];
      const match = near.find(
        other =>
          other &&
          editDistance(fold(other), fold(word)) <= (word.length > 1 || near.length === 1 ? 1 : 0),
      );
      return match ?? [];
    }),
  );
}

function commonest(words: string[]): string {
  const count = (word: string): number => words.filter(other => other === word).length;
  return words.reduce((a, b) => (count(b) > count(a) ? b : a));
}

function titled(syllable: string): string {
  return syllable.charAt(0).toUpperCase() + syllable.slice(1);
}
