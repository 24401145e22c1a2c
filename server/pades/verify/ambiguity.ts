import type { PdfView } from './pdf-view';

interface Row {
  object: number;
  /** Null for a free object. */
  offset: number | null;
}

/** What ends a revision that has a classic cross-reference table (ISO 32000-1, 7.5.4). */
interface Tail {
  at: number;
  rows: Row[];
  trailer: string;
}

const END = '%%EOF';
const TABLE = /\bxref\s([\d\snf]+)trailer/g;
const TAIL = /^xref\s([\d\snf]+)trailer([^]*?)startxref\s+\d+\s+%%EOF\s*$/;
const STREAM_RANGES = /\/Index\s*\[([\d\s]+)\]/g;
const DEFINITION = /(?<!\d)(\d+)[\0\s]+\d+[\0\s]*obj/g;

/**
 * Readers differ in how they repair a file, merge a table with a stream of cross-references, and
 * choose between two entries for one object. So what was added after `signedEnd` may show them what
 * this parser does not see. A deed is held to the one plain form in which it is written.
 */
export function isAmbiguous(
  pdf: Buffer,
  view: PdfView,
  { signedEnd, isDeed }: { signedEnd: number; isDeed: boolean },
): boolean {
  const added = withPlainNames(pdf.toString('latin1', signedEnd));
  if (added === '') return false;
  if (view.wasRepaired || added.includes('/XRefStm') || listsAnObjectTwice(added)) return true;
  return isDeed && !hasOnlyPlainRevisions(pdf.toString('latin1'), signedEnd);
}

function listsAnObjectTwice(added: string): boolean {
  const inTables = [...added.matchAll(TABLE)].some(([, table = '']) => {
    const objects = readRows(table).map(({ object }) => object);
    return new Set(objects).size < objects.length;
  });
  const inStreams = [...added.matchAll(STREAM_RANGES)].some(([, ranges = '']) => {
    const numbers = wordsOf(ranges).map(Number);
    const spans = numbers
      .flatMap((first, at) => (at % 2 ? [] : { first, end: first + (numbers[at + 1] ?? 0) }))
      .sort((a, b) => a.first - b.first);
    return spans.some(({ first }, index) => first < (spans[index - 1]?.end ?? 0));
  });
  return inTables || inStreams;
}

/** Each revision lists just the objects that it defines, and builds on the one before it. */
function hasOnlyPlainRevisions(file: string, signedEnd: number): boolean {
  let tail = readTail(file, file.length);
  while (tail && tail.at >= signedEnd) {
    const start = file.lastIndexOf(END, tail.at) + END.length;
    const before = readTail(file, start);
    if (!before || !buildsOn(tail, before) || !listsItsBody(tail, file, start)) return false;
    tail = before;
  }
  return tail !== null;
}

function buildsOn({ trailer }: Tail, before: Tail): boolean {
  const links = numbersOf(trailer, 'Prev');
  const least = Math.max(...numbersOf(before.trailer, 'Size'));
  const keepsObjects = numbersOf(trailer, 'Size').every(size => size >= least);
  return keepsObjects && links.length === 1 && links[0] === before.at;
}

function listsItsBody({ at, rows, trailer }: Tail, file: string, start: number): boolean {
  const body = file.slice(start, at);
  const defined = new Map(
    [...body.matchAll(DEFINITION)].map(({ index, 1: object }) => [start + index, Number(object)]),
  );
  const used = rows.filter(row => row.offset !== null);
  return (
    used.length === defined.size &&
    used.every(({ object, offset }) => defined.get(offset ?? NaN) === object) &&
    !body.includes('trailer') &&
    trailer.search(DEFINITION) < 0
  );
}

function readTail(file: string, end: number): Tail | null {
  const [, pointer] = /startxref\s+(\d+)\s+%%EOF\s*$/.exec(file.slice(0, end).slice(-64)) ?? [];
  const at = Number(pointer ?? end);
  const [, table, trailer] = TAIL.exec(file.slice(at, end)) ?? [];
  return table && trailer ? { at, rows: readRows(table), trailer: withPlainNames(trailer) } : null;
}

/** Two words begin a run of objects, and three make a row. */
function readRows(table: string): Row[] {
  const words = wordsOf(table);
  const rows: Row[] = [];
  for (let at = 0, object = 0; at < words.length;) {
    const [first, , kind] = words.slice(at, at + 3);
    const isRow = kind === 'n' || kind === 'f';
    if (isRow) rows.push({ object: object++, offset: kind === 'n' ? Number(first) : null });
    else object = Number(first);
    at += isRow ? 3 : 2;
  }
  return rows;
}

function numbersOf(dictionary: string, key: string): number[] {
  const entries = dictionary.matchAll(new RegExp(`/${key}\\b\\s*(\\d*)`, 'g'));
  return [...entries].map(([, value]) => Number(value));
}

function wordsOf(text: string): string[] {
  return text.trim().split(/\s+/);
}

function withPlainNames(text: string): string {
  return text.replace(/#([\da-f]{2})/gi, (_, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  );
}
