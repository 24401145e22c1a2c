import { editDistance } from '../values/spelling';
import { flowFrom, type PageText, type Span, type Token } from './page-text';

/** A label as found, with the last of its tokens. */
export interface Label extends Span {
  phrase: string;
  first: Token;
  last: Token;
}

/** Picks the tokens of a value from the start of a flow, or none if it has another shape. */
export type Matcher = (flow: Token[]) => Token[] | null;

const AREA_UNIT = /^(?:m\W*\d?|met)\W*$/;
const FILLER = /^(?:\W*|\(?(?:so|s6|la|tai|no|n)\W*|\(m.?\)\W*)$/;

/**
 * Each place where one of the phrases stands, in reading order. Phrases are written without
 * accents. Spaces and punctuation do not count, and one letter in seven may be misread.
 */
export function findLabels(page: PageText, phrases: readonly string[]): Label[] {
  const words = page.tokens.map(({ folded }) => bare(folded));
  const likenesses = words.map(alike);
  const matches: (Label & { score: number })[] = [];
  for (const phrase of phrases) {
    const letters = bare(phrase);
    const likeness = alike(letters);
    const slack = Math.floor((letters.length - 1) / 7);
    page.tokens.forEach((first, index) => {
      let [read, seen] = ['', ''];
      for (let at = index; words[index] && read.length < letters.length + slack; at++) {
        const last = page.tokens[at];
        if (!last) break;
        read += words[at];
        seen += likenesses[at];
        if (Math.abs(read.length - letters.length) > slack) continue;
        const errors =
          letters.length < 5 ? Number(read !== letters) : misreadLetters(seen, likeness, slack);
        // A label may wrap, but `Tờ bản đồ` does not take the `Số` of the next cell.
        const score = letters.length - 3 * errors - (last.line === first.line ? 0 : 3);
        if (errors <= slack)
          matches.push({ phrase, first, last, start: first.start, end: last.end, score });
      }
    });
  }
  // Of matches that overlap, the longest and least misread stays.
  const labels: Label[] = [];
  for (const match of matches.sort((a, b) => b.score - a.score)) {
    if (labels.every(({ start, end }) => end <= match.start || start >= match.end))
      labels.push(match);
  }
  return labels.sort((a, b) => a.start - b.start);
}

export function hasLabel(page: PageText, phrases: readonly string[]): boolean {
  return findLabels(page, phrases).length > 0;
}

/** The value that a label names: later in its line, or else in the cell beside or below it. */
export function valueAt({ last }: Label, matcher: Matcher): Token[] | null {
  const { line } = last;
  const [next] = withoutGloss(line.tokens.slice(line.tokens.indexOf(last) + 1));
  const starts = next
    ? [next]
    : [line.beside, line.below].map(cell => cell && withoutGloss(cell.tokens)[0]);
  for (const start of starts) {
    const value = start && matcher(flowFrom(start));
    if (value) return value;
  }
  return null;
}

export function valuesOf(page: PageText, phrases: readonly string[], matcher: Matcher): Token[][] {
  return findLabels(page, phrases)
    .map(label => valueAt(label, matcher))
    .filter(value => value !== null);
}

/** With those that follow a value: in a list such as `12, 13 và 14`, or on in its row or column. */
export function listAt(label: Label, matcher: Matcher): Token[][] {
  const first = valueAt(label, matcher);
  const way = first?.[0]?.line === label.last.line.beside ? 'beside' : 'below';
  const values: Token[][] = [];
  for (let value = first; value;) {
    values.push(value);
    value = nextListed(value, matcher) ?? nextCell(value, way, matcher);
  }
  return values;
}

export function listsOf(page: PageText, phrases: readonly string[], matcher: Matcher): Token[][] {
  return findLabels(page, phrases).flatMap(label => listAt(label, matcher));
}

function nextListed(value: Token[], matcher: Matcher): Token[] | null {
  const last = value.at(-1);
  const after = last ? flowFrom(last).slice(1) : [];
  const hasJoiner = /^(?:va|[&+,])$/.test(after[0]?.folded ?? '');
  if (!hasJoiner && !/,$/.test(last?.text ?? '')) return null;
  const flow = after.slice(Number(hasJoiner));
  const next = matcher(flow);
  // In `thửa 12, 80 m2` the second number is no parcel.
  return next && !AREA_UNIT.test(flow[next.length]?.folded ?? '') ? next : null;
}

function nextCell(value: Token[], way: 'beside' | 'below', matcher: Matcher): Token[] | null {
  const line = value[0]?.line;
  const cell = line?.[way];
  if (!cell || line.tokens[0] !== value[0]) return null;
  const next = matcher(cell.tokens);
  return next?.length === cell.tokens.length ? next : null;
}

/** Any count above the slack is as good as another, which spares most comparisons. */
function misreadLetters(seen: string, wanted: string, slack: number): number {
  if (seen === wanted) return 0;
  let strangers = 0;
  for (const letter of seen) if (!wanted.includes(letter)) strangers++;
  return slack === 0 || strangers > slack ? slack + 1 : editDistance(seen, wanted);
}

/** Tesseract takes the round `a` of italics and of many modern fonts for `o` or `g`. */
function alike(letters: string): string {
  return letters.replace(/[og]/g, 'a');
}

/** Drops what stands between a label and its value: a colon, `số`, or a translation. */
function withoutGloss(tokens: Token[]): Token[] {
  const [first] = tokens;
  if (!first) return [];
  if (/^[(/]/.test(first.text) && !/\d{2}/.test(first.text)) {
    const close = tokens.slice(0, 7).findIndex(({ text }) => /[:)]\W*$/.test(text));
    if (close >= 0) return withoutGloss(tokens.slice(close + 1));
  }
  // `Số 12` begins an address, where `số: 12` and `số 12` end a label.
  const isFiller = FILLER.test(first.folded) && !/^(?:Số|Sô|SỐ|La|Tài)$/.test(first.text);
  return isFiller ? withoutGloss(tokens.slice(1)) : tokens;
}

function bare(folded: string): string {
  // Torn between two accents, Tesseract prints the vowel twice.
  return folded.replace(/[^a-z0-9]/g, '').replace(/([aeiou])\1/g, '$1');
}
