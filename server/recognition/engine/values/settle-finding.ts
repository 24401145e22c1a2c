import type { Finding } from '../extract/finding';
import { textOf, type Token } from '../extract/page-text';
import { VEHICLE_BRANDS } from './lexicon';
import { TRUST, type Reading, type Settled } from './reading';
import { settleAddress, settleName } from './settle-words';
import { SHAPES, type ShapeName } from './shapes';
import { editDistance, fold } from './spelling';

/** Reads the same print again. Each `view` of a reader, from 0, shows it a little differently. */
export type Reread = (tokens: Token[], reader: Reading['reader'], view: number) => Promise<Reading>;

interface Vote extends Reading {
  value: string;
}

/** Asked one at a time, and only until the two readers agree. */
export const SECOND_OPINIONS = [
  ['paddle', 0],
  ['tesseract', 0],
  ['paddle', 1],
  ['tesseract', 1],
] as const;

/** The value of a finding and the trust that it has earned, or null if it cannot be read. */
export async function settleFinding(finding: Finding, reread: Reread): Promise<Settled | null> {
  const { shape, tokens } = finding;
  const first: Reading = {
    reader: 'tesseract',
    text: textOf(tokens),
    confidence: Math.min(...tokens.map(({ confidence }) => confidence)),
  };
  const settled =
    shape === 'name' || shape === 'address'
      ? await settleText(finding, first, reread)
      : await settleShaped(finding, shape, first, reread);
  if (!settled?.value) return null;
  const spelled = shape === 'serial' ? await withStrokes(settled, tokens, reread) : settled;
  return finding.contested ? capped(spelled, TRUST.disputed) : spelled;
}

async function settleText(
  { shape, tokens, restated, roundA }: Finding,
  first: Reading,
  reread: Reread,
): Promise<Settled> {
  // A code knows the accents better than any reading of the print, but a name's letters must match.
  const letters = (text: string): string => fold(text).replace(/[^a-z\d]/g, '');
  const fromCode = (text: string): Settled | null => {
    const slack = shape === 'name' ? 0 : text.length / 8;
    if (!restated || editDistance(letters(restated), letters(text)) > slack) return null;
    const isShouted = shape === 'name' && !/\p{Ll}{2}/u.test(text);
    return { value: isShouted ? restated.toUpperCase() : restated, confidence: TRUST.proven };
  };
  const atOnce = fromCode(first.text);
  if (atOnce) return atOnce;

  const readings = [
    first,
    await reread(tokens, 'tesseract', 0),
    await reread(tokens, 'tesseract', 1),
  ];
  if (roundA)
    readings.push(...readings.map(reading => ({ ...reading, text: withAForO(reading.text) })));
  const settled = shape === 'name' ? settleName(readings) : settleAddress(readings);
  return restated ? (fromCode(settled.value) ?? capped(settled, TRUST.doubtful)) : settled;
}

function withAForO(text: string): string {
  return text
    .normalize('NFD')
    .replace(/o(?!\p{M}*[ae])\u031b?/gu, 'a')
    .normalize('NFC');
}

async function settleShaped(
  { tokens, restated }: Finding,
  shape: ShapeName,
  first: Reading,
  reread: Reread,
): Promise<Settled | null> {
  const votes: Vote[] = [];
  const count = (reading: Reading): Settled | null => {
    const value = SHAPES[shape].parse(reading.text);
    if (value === null) return null;
    votes.push({ ...reading, value });
    if (value === restated) return { value, confidence: TRUST.proven };
    if (shape === 'sex' || (shape === 'brand' && VEHICLE_BRANDS.includes(value))) {
      return { value, confidence: TRUST.agreed };
    }
    return agreement(votes);
  };
  let settled = count(first);
  for (const [reader, view] of SECOND_OPINIONS) {
    settled ??= count(await reread(tokens, reader, view));
  }
  settled ??= likeliest(votes);
  const isContradicted = restated !== undefined && settled?.value !== restated;
  return settled && isContradicted ? capped(settled, TRUST.doubtful) : settled;
}

/** A serial's D may be a Đ. Only Tesseract can tell, so all its readings must say the same. */
async function withStrokes(serial: Settled, tokens: Token[], reread: Reread): Promise<Settled> {
  if (!serial.value.includes('D')) return serial;
  const again = [await reread(tokens, 'tesseract', 0), await reread(tokens, 'tesseract', 1)];
  const series = [textOf(tokens), ...again.map(({ text }) => text)].map(
    text => text.match(/\p{L}/gu) ?? [],
  );
  let { confidence } = serial;
  const value = serial.value.replace(/D/g, (_, at: number) => {
    const letters = series.map(read => (at === 0 ? read[0] : read.slice(1, 3).join('')) ?? '');
    const stroked = letters.filter(letter => /[ĐÐđ]/.test(letter)).length;
    const plain = letters.filter(letter => /^D[^ĐÐ]?$/.test(letter)).length;
    if (Math.min(stroked, plain) > 0 || stroked + plain < 2)
      confidence = Math.min(confidence, TRUST.disputed);
    // A stroke is missed more often than it is imagined.
    return stroked > 0 ? 'Đ' : 'D';
  });
  return { value, confidence };
}

/** Both readers give one value, and Paddle, the better at digits, has given no other. */
function agreement(votes: Vote[]): Settled | null {
  const paddle = votes.filter(({ reader }) => reader === 'paddle');
  const backed = votes.find(
    ({ reader, value }) =>
      reader === 'tesseract' && paddle.length > 0 && paddle.every(vote => vote.value === value),
  );
  return backed ? { value: backed.value, confidence: TRUST.agreed } : null;
}

function likeliest(votes: Vote[]): Settled | null {
  const weight = (value: string): number =>
    votes
      .filter(vote => vote.value === value)
      .reduce(
        (sum, { reader, confidence }) => sum + (0.5 + confidence) * (reader === 'paddle' ? 2 : 1),
        0,
      );
  const [best] = votes.toSorted((a, b) => weight(b.value) - weight(a.value));
  if (!best) return null;
  const isUnopposed = votes.length > 1 && votes.every(({ value }) => value === best.value);
  return { value: best.value, confidence: isUnopposed ? TRUST.unsupported : TRUST.disputed };
}

function capped({ value, confidence }: Settled, limit: number): Settled {
  return { value, confidence: Math.min(confidence, limit) };
}
