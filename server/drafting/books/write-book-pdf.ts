import { setImmediate as breathe } from 'node:timers/promises';
import type { BookLine } from '@notary/core/contract/books';
import { formatNumber } from '@notary/core/formats/numbers';
import { formatInstant } from '@notary/core/time';
import { finishPdf, markPage, startPdf, type Pdf } from '../pdf-file';
import { FONTS, codePointName, unprintableIn } from '../typeface';
import type { Column } from './columns';

interface BookPrint {
  heading: [office: string, book: string];
  columns: Column[];
  lines: AsyncIterable<BookLine>;
  specimen: boolean;
  createdAt: Date;
}

const MARGIN = 42;
const SIZE = 8.5;
const LINE = 10.5;
const PADDING = 3;

/** A book as a ruled table on landscape pages. A line taller than the page goes on overleaf. */
export async function writeBookPdf(print: BookPrint): Promise<Buffer> {
  const { heading, columns, specimen, createdAt } = print;
  const doc = startPdf(heading[1], createdAt);
  let pages = 0;
  const addPage = (): void => {
    doc.flushPages();
    doc.addPage({ size: 'A4', layout: 'landscape', margin: MARGIN });
    markPage(doc, `Trang ${++pages}`, { specimen });
    doc.y = MARGIN;
    if (pages === 1) writeHeading(doc, heading);
    doc.font(FONTS.bold).fontSize(SIZE);
    drawRow(
      doc,
      columns,
      wrapRow(
        doc,
        columns,
        columns.map(column => column.heading),
      ),
    );
    doc.font(FONTS.regular);
  };

  addPage();
  let count = 0;
  for await (const line of print.lines) {
    const values = columns.map(column => column.cell(line));
    const texts = values.map(value => (typeof value === 'number' ? formatNumber(value) : value));
    drawAcrossPages(doc, columns, wrapRow(doc, columns, texts), addPage);
    count += 1;
    await breathe();
  }
  if (roomInLines(doc) < 3) addPage();
  const closing = `Sổ có ${count} mục, tính đến ${formatInstant(createdAt)}.`;
  doc.fontSize(11).text(closing, MARGIN, doc.y + LINE);
  return finishPdf(doc);
}

function writeHeading(doc: Pdf, [office, book]: BookPrint['heading']): void {
  doc.font(FONTS.bold).fontSize(11).text(printable(office), MARGIN, MARGIN);
  doc.fontSize(15).text(book, { align: 'center' }).moveDown(0.5);
}

function drawAcrossPages(doc: Pdf, columns: Column[], row: string[][], addPage: () => void): void {
  const height = Math.max(...row.map(cell => cell.length));
  if (roomInLines(doc) < Math.min(height, 20)) addPage();
  for (let done = 0; done < height;) {
    if (done > 0) addPage();
    const [from, to] = [done, done + roomInLines(doc)];
    drawRow(
      doc,
      columns,
      row.map(cell => cell.slice(from, to)),
    );
    done = to;
  }
}

const roomInLines = (doc: Pdf): number =>
  Math.floor((doc.page.maxY() - doc.y - 2 * PADDING) / LINE);

function widthsOf(doc: Pdf, columns: Column[]): number[] {
  const total = columns.reduce((sum, { share }) => sum + share, 0);
  return columns.map(({ share }) => ((doc.page.width - 2 * MARGIN) * share) / total);
}

function drawRow(doc: Pdf, columns: Column[], row: string[][]): void {
  const top = doc.y;
  const height = Math.max(...row.map(cell => cell.length)) * LINE + 2 * PADDING;
  let left = MARGIN;
  widthsOf(doc, columns).forEach((width, index) => {
    doc.rect(left, top, width, height).lineWidth(0.4).stroke('black');
    row[index]?.forEach((text, line) => {
      doc.text(text, left + PADDING, top + PADDING + line * LINE, { lineBreak: false });
    });
    left += width;
  });
  doc.y = top + height;
}

/** pdfkit's own tables cut off a cell that is taller than the page, so cells are wrapped here. */
function wrapRow(doc: Pdf, columns: Column[], texts: string[]): string[][] {
  return widthsOf(doc, columns).map((width, index) =>
    printable(texts[index] ?? '')
      .split('\n')
      .flatMap(text => wrap(doc, text, width - 2 * PADDING)),
  );
}

function wrap(doc: Pdf, text: string, width: number): string[] {
  const fits = (line: string): boolean => doc.widthOfString(line.trimEnd()) <= width;
  const parts = text.split(/(?<= )/).flatMap(word => (fits(word) ? word : [...word]));
  const lines: string[] = [];
  let line = '';
  for (const part of parts) {
    if (!fits(line + part)) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += part;
  }
  return [...lines, line];
}

/** A book must print whatever was entered, so a character that the font lacks shows as its code. */
function printable(text: string): string {
  return unprintableIn(text).reduce(
    (result, character) => result.replaceAll(character, `[${codePointName(character)}]`),
    text,
  );
}
