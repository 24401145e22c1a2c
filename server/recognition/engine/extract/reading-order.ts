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

const MIN_COLUMN_ROWS = 3;
const HEADING = /^\W*(?:(?:[ivl1]{1,3}|\d)[.)] |ben |dieu \d|nguoi (?:ban|mua)|thua dat,)/;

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
    const isLevel = (other: PlacedLine): boolean =>
      line.y - other.y < 0.55 * Math.max(line.height, other.height);
    if (row?.every(isLevel)) row.push(line);
    else rows.push([line]);
  }
  return rows.map(row => row.sort((a, b) => a.left - b.left));
}

function columnsAtTop(rows: Row[]): { gutter: number; depth: number } | undefined {
  return rows
    .slice(0, MIN_COLUMN_ROWS)
    .flat()
    .map(line => {
      const gutter = line.left - line.height;
      const crossed = rows.findIndex(row => row.some(l => l.left < gutter && l.right > gutter));
      return { gutter, depth: crossed < 0 ? rows.length : crossed };
    })
    .find(({ gutter, depth }) => {
      const [left, right] = sides(rows.slice(0, depth), gutter);
      if (Math.min(left.length, right.length) < MIN_COLUMN_ROWS) return false;
      return right.slice(0, 3).some(isHeading) || (isProse(left) && isProse(right));
    });
}

function sides(rows: Row[], gutter: number): [PlacedLine[], PlacedLine[]] {
  const lines = rows.flat();
  return [lines.filter(({ left }) => left < gutter), lines.filter(({ left }) => left >= gutter)];
}

function isHeading({ words }: PlacedLine): boolean {
  return HEADING.test(fold(words.map(({ text }) => text).join(' ')));
}

function isProse(lines: PlacedLine[]): boolean {
  return lines.filter(({ words }) => words.length >= 7).length >= Math.max(4, lines.length / 3);
}
