const DIGITS = new Map(
  Object.entries({
    khong: 0,
    mot: 1,
    hai: 2,
    ba: 3,
    bon: 4,
    tu: 4,
    nam: 5,
    lam: 5,
    sau: 6,
    bay: 7,
    tam: 8,
    chin: 9,
  }),
);
const SCALES = new Map(Object.entries({ nghin: 1e3, ngan: 1e3, trieu: 1e6, ty: 1e9, ti: 1e9 }));
const JOINERS = ['muoi', 'tram', 'linh', 'le', 'phay'];
const UNIT = /^(?:dong|met|viet|vnd|chan)$/;

/**
 * The amount that the folded text spells out after at most a few other words, as in
 * `dong (bang chu: hai ty dong)`. Null unless every word up to the unit is a number word.
 */
export function amountInWords(folded: string): number | null {
  const words = folded.replace(/\d\S*/g, 'x').match(/[a-z]+/g) ?? [];
  const start = words.findIndex(word => DIGITS.has(word) || word === 'muoi');
  const end = words.findIndex((word, at) => at > start && !isNumberWord(word));
  if (start < 0 || start > 6 || !UNIT.test(words[end] ?? '')) return null;

  const [whole = '', fraction] = words.slice(start, end).join(' ').split(' phay ');
  if (fraction === undefined) return wholeNumber(whole.split(' '));
  const decimals = fraction.split(' ');
  const spelled = decimals.every(word => DIGITS.has(word))
    ? decimals.map(word => DIGITS.get(word)).join('')
    : wholeNumber(decimals);
  return Number(`${wholeNumber(whole.split(' '))}.${spelled}`);
}

function isNumberWord(word: string): boolean {
  return DIGITS.has(word) || SCALES.has(word) || JOINERS.includes(word);
}

function wholeNumber(words: string[]): number {
  let [total, group, digit] = [0, 0, 0];
  for (const word of words) {
    const scale = SCALES.get(word);
    if (scale) {
      // In `một nghìn hai trăm tỷ` the larger scale takes in the smaller one before it.
      const smaller = total % scale;
      total += (smaller + group + digit) * scale - smaller;
      [group, digit] = [0, 0];
    } else if (word === 'tram' || word === 'muoi') {
      group += word === 'tram' ? digit * 100 : (digit || 1) * 10;
      digit = 0;
    } else if (DIGITS.has(word)) {
      // `hai lăm` is short for `hai mươi lăm`.
      group += digit * 10;
      digit = DIGITS.get(word) ?? 0;
    }
  }
  return total + group + digit;
}
