import { HEAVY, editDistance, fold, isSyllable, splitTone } from './spelling';

/** How usual each syllable is at some place in a name, by its letters without accents. */
export type Vocabulary = Map<string, Map<string, number>>;

export interface Choice {
  syllable: string;
  /** The chance that it is right, given the readings and how usual it is. */
  chance: number;
}

const UNLISTED = 0.02;
const MALFORMED = 0.00002;
/** Views of one photo share their faults, so together they count as this many readings. */
const INDEPENDENT_READINGS = 1.5;

export function vocabulary(...groups: [weight: number, syllables: string[]][]): Vocabulary {
  const byLetters: Vocabulary = new Map();
  for (const [weight, syllables] of groups) {
    for (const syllable of syllables) {
      const variants = byLetters.get(fold(syllable)) ?? new Map<string, number>();
      byLetters.set(fold(syllable), variants.set(syllable, weight + (variants.get(syllable) ?? 0)));
    }
  }
  return byLetters;
}

/** Weighs the readings of one syllable against the known syllables that they could stand for. */
export function chooseSyllable(readings: string[], known: Vocabulary): Choice {
  const read = readings.flatMap(reading => withoutStutter(reading.toLowerCase()));
  const priors = new Map(read.flatMap(reading => [...(known.get(fold(reading)) ?? [])]));
  for (const reading of read) {
    // `hoà` is the listed `hòa`, and is kept as it was printed.
    const listed = [...priors.keys()].find(syllable => misreadChance(syllable, reading) === 1);
    if (listed !== undefined && read.includes(listed)) continue;
    const prior = priors.get(listed ?? '') ?? (isSyllable(reading) ? UNLISTED : MALFORMED);
    priors.delete(listed ?? '');
    priors.set(reading, prior);
  }
  const scored = [...priors].map(([syllable, prior]) => {
    const fit = read.reduce((product, reading) => product * misreadChance(syllable, reading), 1);
    return { syllable, score: prior * fit ** (INDEPENDENT_READINGS / read.length) };
  });
  const best = scored.reduce((a, b) => (b.score > a.score ? b : a));
  // Some syllable that nobody read or listed may be the true one.
  const total = scored.reduce((sum, { score }) => sum + score, UNLISTED * 0.1);
  return { syllable: best.syllable, chance: best.score / total };
}

/** Torn between two accents, Tesseract prints both: `xuâần` is half `xuân` and half `xuần`. */
function withoutStutter(reading: string): [string, string] {
  const at = /([aeiouyd])\1/.exec(fold(reading))?.index;
  if (at === undefined || isSyllable(reading)) return [reading, reading];
  const without = (index: number): string => reading.slice(0, index) + reading.slice(index + 1);
  return [without(at + 1), without(at)];
}

/** How readily Tesseract takes one for the other. It errs most on a tone above another mark. */
function misreadChance(printed: string, read: string): number {
  const [truth, seen] = [splitTone(printed), splitTone(read)];
  const wrongLetters = editDistance(fold(printed), fold(read));
  const wrongMarks = editDistance(truth.letters, seen.letters) - wrongLetters;
  const chance = 0.01 ** wrongLetters * 0.04 ** wrongMarks;
  if (truth.tone === seen.tone) return chance;
  if (seen.tone === HEAVY) return chance * 0.01;
  if (/[âăêô]/.test(truth.letters) && truth.tone !== '' && truth.tone !== HEAVY)
    return chance * 0.2;
  return chance * (truth.tone === '' ? 0.02 : 0.05);
}
