import { HEAVY, HOOK, SHARP, TILDE, editDistance, fold, isSyllable, splitTone } from './spelling';

/** How usual each syllable is at some place in a name, by its letters without accents. */
export type Vocabulary = Map<string, Map<string, number>>;

export interface Choice {
  syllable: string;
  /** The chance that it is right, given the readings and how usual it is. */
  chance: number;
}

export const VERY_COMMON = 10;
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
  // A reading that is no syllable at all may have a wrong letter too.
  const folded = [...new Set(read.map(fold))];
  const spellings = read.some(isSyllable)
    ? folded
    : [...known.keys()].filter(letters => folded.some(one => editDistance(one, letters) <= 1));
  const priors = new Map(spellings.flatMap(letters => [...(known.get(letters) ?? [])]));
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
  // A guess that no reading gave, or a spelling that no list knows, has only one source.
  const prior = priors.get(best.syllable) ?? 0;
  const isBorneOut = read.includes(best.syllable) ? prior > UNLISTED : prior >= VERY_COMMON;
  const hasRival = read.some(
    other => other !== best.syllable && (priors.get(other) ?? 0) > prior / 2,
  );
  return {
    syllable: best.syllable,
    chance: Math.min(best.score / total, isBorneOut && !hasRival ? 1 : 0.8),
  };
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
  if (!/[âăêô]/.test(truth.letters) || truth.tone === '' || truth.tone === HEAVY) {
    return chance * (truth.tone === '' ? 0.02 : 0.05);
  }
  // Two marks run together look like a tilde, and a hook on a hat like a sharp tone.
  if (seen.tone === TILDE && wrongMarks === 1) return chance * 4;
  if (truth.tone === HOOK && seen.tone === SHARP) return chance * 0.4;
  return chance * (seen.tone === HOOK ? 0.06 : 0.2);
}
