import { fold } from '../values/spelling';
import type { Word } from './page-text';

/** A run of print on the levelled page. */
export interface PlacedLine {
  words: Word[];
  left: number;
  right: number;
  y: number;
  height: number;
}

type Row = PlacedLine[];

const MIN_COLUMN_ROWS = 2;
const OPENING_ROWS = 3;
const HEADING =
  /^\W*(?:(?:[ivl1]{1,3}|\d)[-.)] |ben ?[abcmn]|dieu \d|nguoi ?(?:ban|mua|nhan)|thua dat,)/;

/**
 * Rows from the top, each from the left. Where the right side is a text of its own, as on a spread
 * or with the parties side by side, the left column is read to its end first.
 */
export function readingOrder(lines: PlacedLine[]): Row[] {
  const rows = intoRows(lines);
  const ordered: Row[] = [];
  while (rows.length > 0) {
    const columns = columnsAtTop(rows);
    const taken = rows.splice(0, columns?.depth ?? 1);
    if (!columns) ordered.push(...taken);
    else ordered.push(...sides(taken, columns.gutter).flatMap(intoRows));
  }
  return ordered;
}

function intoRows(lines: PlacedLine[]): Row[] {
  const rows: Row[] = [];
  for (const line of lines.toSorted((a, b) => a.y - b.y)) {
    const row = rows.at(-1);
    if (row?.every(other => areLevel(other, line))) row.push(line);
    else rows.push([line]);
  }
  return rows.map(row => row.sort((a, b) => a.left - b.left));
}

/** On a curled page, cells drift further from one level the further apart they are. */
function areLevel(a: PlacedLine, b: PlacedLine): boolean {
  const height = Math.max(a.height, b.height);
  const gap = Math.max(a.left - b.right, b.left - a.right, 0);
  return Math.abs(a.y - b.y) < Math.min(0.5 * height + 0.02 * gap, 0.85 * height);
}

function columnsAtTop(rows: Row[]): { gutter: number; depth: number } | undefined {
  return rows
    .slice(0, OPENING_ROWS)
    .flat()
    .map(line => {
      const gutter = line.left - line.height;
      const crossed = rows.findIndex(row => row.some(l => l.left < gutter && l.right > gutter));
      return { gutter, depth: crossed < 0 ? rows.length : crossed };
    })
    .sort((a, b) => b.depth - a.depth)
    .find(({ gutter, depth }) => {
      const [left, right] = sides(rows.slice(0, depth), gutter);
      if (Math.min(left.length, right.length) < MIN_COLUMN_ROWS) return false;
      return (
        isHeading(right.find(({ words }) => words.length > 1)) || (isProse(left) && isProse(right))
      );
    });
}

function sides(rows: Row[], gutter: number): [PlacedLine[], PlacedLine[]] {
  const lines = rows.flat();
  return [lines.filter(({ left }) => left < gutter), lines.filter(({ left }) => left >= gutter)];
}

function isHeading(line?: PlacedLine): boolean {
  return HEADING.test(fold(line?.words.map(({ text }) => text).join(' ') ?? ''));
}

function isProse(lines: PlacedLine[]): boolean {
  return lines.filter(({ words }) => words.length >= 7).length >= Math.max(4, lines.length / 3);
}
