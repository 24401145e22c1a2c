import { fold } from '../values/spelling';
import { readingOrder, type PlacedLine } from './reading-order';

export interface Word {
  text: string;
  confidence: number;
}

export interface Token extends Word {
  folded: string;
  /** Its place in the page's text. */
  start: number;
  end: number;
  line: Line;
}

export interface Line {
  /** Its index among the lines that the page was made from. */
  source: number;
  tokens: Token[];
  text: string;
  folded: string;
  /** The next line in the same row, and the nearest one straight under it. */
  beside: Line | null;
  below: Line | null;
}

export interface PageText {
  text: string;
  /** The text in lower case and without accents, letter for letter. */
  folded: string;
  lines: Line[];
  tokens: Token[];
}

/** A stretch of the page's text. */
export interface Span {
  start: number;
  end: number;
}

/** Where a reading may have glued two words together. */
const WORD_BREAK = new RegExp(
  [
    /(?<=[:;])/u,
    /(?<=\p{L}[,.])(?=\p{L}{2}|[\dO]{3})/u,
    /(?<=\d,)(?=\p{L})/u,
    /(?<=\p{L})(?=[/(]+\p{L})/u,
    /(?<=BKS|CCCD|CMND|[Ss]ố)(?=\d)/u,
    /(?<=\.\.)(?!\.)|(?<!\.)(?=\.\.)/u,
  ]
    .map(({ source }) => source)
    .join('|'),
  'u',
);

/** Sets the lines of a page in reading order, and links each to its neighbours. */
export function layOut(placed: PlacedLine[]): PageText {
  const lineOf = new Map<PlacedLine, Line>();
  let text = '';
  const rows = readingOrder(placed.filter(({ words }) => words.flatMap(splitGlued).length > 0));
  for (const row of rows) {
    for (const found of row) {
      const line = toLine(found.words, placed.indexOf(found), text.length);
      lineOf.set(found, line);
      text += line.text + (found === row.at(-1) ? '\n' : '\t');
    }
  }
  rows.forEach((row, index) => {
    row.forEach((found, column) => {
      const line = lineOf.get(found);
      const [beside, below] = [row[column + 1], lineBelow(found, rows.slice(index + 1, index + 4))];
      if (line && beside) line.beside = lineOf.get(beside) ?? null;
      if (line && below) line.below = lineOf.get(below) ?? null;
    });
  });
  const lines = [...lineOf.values()];
  return {
    text: text.trimEnd(),
    folded: fold(text).replace(/\s/g, ' '),
    lines,
    tokens: lines.flatMap(({ tokens }) => tokens),
  };
}

/** The tokens from this one on, through the end of its line and into those below. */
export function flowFrom(token: Token): Token[] {
  const { tokens, below } = token.line;
  return [
    ...tokens.slice(tokens.indexOf(token)),
    ...(below?.tokens ?? []),
    ...(below?.below?.tokens ?? []),
  ];
}

export function textOf(tokens: readonly Word[]): string {
  return tokens.map(({ text }) => text).join(' ');
}

/** The folded text that leads up to a place. */
export function textBefore(page: PageText, { start }: Span, length: number): string {
  return page.folded.slice(Math.max(0, start - length), start);
}

/** The folded text that follows a value, far enough to hold the value again in words. */
export function textAfter(page: PageText, value: Token[]): string {
  const end = value.at(-1)?.end ?? 0;
  return page.folded.slice(end, end + 200);
}

function toLine(words: Word[], source: number, offset: number): Line {
  const line: Line = { source, tokens: [], text: '', folded: '', beside: null, below: null };
  let start = offset;
  for (const word of words.flatMap(splitGlued)) {
    const end = start + word.text.length;
    line.tokens.push({ ...word, folded: fold(word.text), start, end, line });
    start = end + 1;
  }
  line.text = textOf(line.tokens);
  line.folded = fold(line.text);
  return line;
}

/** `số:123` and `AN,sinh` are two words each. Bars and brackets are what is left of a table. */
function splitGlued(word: Word): Word[] {
  return word.text
    .replace(/[[\]|_{}]/g, '')
    .split(WORD_BREAK)
    .flatMap(text => (text ? { ...word, text } : []));
}

function lineBelow(line: PlacedLine, rows: PlacedLine[][]): PlacedLine | undefined {
  return rows
    .flat()
    .find(
      other =>
        other.y - line.y < 2.6 * Math.max(line.height, other.height) &&
        Math.min(line.right, other.right) - Math.max(line.left, other.left) > 0,
    );
}
