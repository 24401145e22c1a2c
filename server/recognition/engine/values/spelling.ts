import { foldAccents } from '@notary/core/formats/text';

const ONSET = '(?:ngh|ng|nh|ch|gh|gi|kh|ph|qu|th|tr|[bcdđghklmnprstvx])?';
const OPEN_RIME =
  '(?:a[iouy]?|â[uy]|eo?|êu?|i[au]?|iêu|yêu|oa[ioy]?|oeo?|oi?|ôi?|ơi?|u[aêiơ]?|uây|uôi|uy[au]?|ư[aiu]?|ươ[iu]|y)';
const CLOSED_RIME =
  '(?:(?:[aăâeêioôơuư]|[iy]ê|o[aăeo]|u[âô]|uyê|ươ)(?:ng|[cmnpt])|(?:[aêiy]|oa|u[êy])(?:ch|nh)|u?y[nt]|[ăâư]k)';
const SYLLABLE = new RegExp(`^${ONSET}(?:${OPEN_RIME}|${CLOSED_RIME})$`);
const TONES = /[\u0300\u0301\u0303\u0309\u0323]/g;
export const SHARP = '\u0301';
export const TILDE = '\u0303';
export const HOOK = '\u0309';
export const HEAVY = '\u0323';

/** Lower case without accents, letter for letter, so that places in the text stay the same. */
export function fold(text: string): string {
  return text.replace(/[^ -~\s]/g, letter => foldAccents(letter)[0] ?? '?').toLowerCase();
}

/** A syllable's letters (â, ơ and đ are letters) and, apart from them, its tone marks. */
export function splitTone(syllable: string): { letters: string; tone: string } {
  const marks = syllable.toLowerCase().normalize('NFD');
  return {
    letters: marks.replace(TONES, '').normalize('NFC'),
    tone: marks.match(TONES)?.join('') ?? '',
  };
}

export function isSyllable(word: string): boolean {
  const { letters, tone } = splitTone(word);
  if (tone.length > 1 || !SYLLABLE.test(letters)) return false;
  // A syllable that ends in a stop has the sharp or the heavy tone.
  return !/(?:[cpt]|ch)$/.test(letters) || tone === SHARP || tone === HEAVY;
}

export function editDistance(a: string, b: string): number {
  let row = Array.from({ length: b.length + 1 }, (_, index) => index);
  for (let i = 0; i < a.length; i++) {
    const next = [i + 1];
    for (let j = 0; j < b.length; j++) {
      const replace = (row[j] ?? 0) + Number(a[i] !== b[j]);
      next.push(Math.min(replace, (row[j + 1] ?? 0) + 1, (next[j] ?? 0) + 1));
    }
    row = next;
  }
  return row[b.length] ?? 0;
}
