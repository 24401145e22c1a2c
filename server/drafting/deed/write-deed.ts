import type { SlotLayout } from '../../pades/layout';
import { SlotReserver } from '../../pades/reserve-slots';
import { countInWords } from '../in-words';
import { finishPdf, markPage, startPdf, type Pdf } from '../pdf-file';
import { FONTS } from '../typeface';
import {
  LEFT,
  WIDTH,
  addTextPage,
  heightOf,
  makeRoom,
  writeText,
  type Piece,
  type Style,
} from './page-flow';
import type { PageImage } from './shrink-page';
import {
  blankLine,
  officerArea,
  signatureRow,
  type CheckMark,
  type SignerPlace,
} from './signing-areas';
import type { Block, Mark } from './template';

export interface Deed {
  title: string;
  blocks: Block[];
  signerRows: (SignerPlace | undefined)[][];
  officerName: string;
  /** Null for a draft. */
  check: CheckMark | null;
  pages: PageImage[];
  specimen: boolean;
  createdAt: Date;
}

export interface WrittenDeed {
  pdf: Uint8Array;
  layout: SlotLayout;
  pageCount: number;
}

/** The state of one file while it is written. */
interface Sheet {
  doc: Pdf;
  slots: SlotReserver;
  deed: Deed;
  articles: number;
  /** Text that waits for the page count. */
  late: ((pageCount: number) => void)[];
}

const BODY: Style = { align: 'justify', indent: 28, after: 4 };
const STYLES: Partial<Record<Mark, Style>> = {
  '#': { size: 15, bold: true, align: 'center', after: 12 },
  '##': { bold: true, align: 'center', before: 2, after: 3 },
  '###': { bold: true, before: 2, after: 3 },
  '+': { bold: true, inset: 28 },
  '>': { inset: 28, align: 'justify', after: 4 },
  '-': { ...BODY, after: 2 },
  '@article': { bold: true, before: 7, after: 4 },
};
const THREE_LINES = 50;
const WIDEST_COUNT = 888;

/** Lays a filled template out as PDF/A-2b, with its signature fields reserved. */
export async function writeDeed(deed: Deed): Promise<WrittenDeed> {
  const doc = startPdf(deed.title, deed.createdAt);
  const sheet: Sheet = { doc, slots: new SlotReserver(doc), deed, articles: 0, late: [] };
  if (deed.blocks[0]?.mark !== '@pages') addTextPage(doc);
  for (const section of sections(deed.blocks)) writeSection(sheet, section);

  const pageCount = doc.bufferedPageRange().count;
  sheet.late.forEach(write => write(pageCount));
  for (let page = 0; page < pageCount; page++) {
    doc.switchToPage(page);
    markPage(doc, `Trang ${page + 1}/${pageCount}`, {
      specimen: deed.specimen,
      draft: !deed.check,
    });
  }
  const layout = sheet.slots.finish(deed.check?.url);
  return { pdf: await finishPdf(doc), layout, pageCount };
}

/** Splits at each mark that starts a page. */
function sections(blocks: Block[]): Block[][] {
  const starts = blocks.flatMap(({ mark }, index) =>
    index === 0 || mark.startsWith('@page') ? index : [],
  );
  return starts.map((start, index) => blocks.slice(start, starts[index + 1]));
}

function writeSection(sheet: Sheet, blocks: Block[]): void {
  const pieces: Piece[] = [];
  for (const [index, block] of blocks.entries()) {
    if (block.mark === '@page') addTextPage(sheet.doc);
    else if (block.mark === '@pages') embedPages(sheet, block.pieces.join(''));
    else pieces.push(...toPieces(sheet, block, blocks[index + 1]));
  }
  for (const [index, piece] of pieces.entries()) {
    makeRoom(sheet.doc, pieces, index);
    piece.draw();
  }
}

function toPieces(sheet: Sheet, { mark, pieces }: Block, next: Block | undefined): Piece[] {
  const { doc, slots, deed } = sheet;
  const text = pieces.join('');
  // No signature stands on a page without some of the text that it signs.
  const leadsToSigning = ['@signatures', '@blank'].includes(next?.mark ?? '');
  switch (mark) {
    case '@signatures':
      return deed.signerRows.map(row => signatureRow(doc, slots, row));
    case '@officer':
      return [officerArea(doc, slots, { capacity: text, name: deed.officerName }, deed.check)];
    case '@blank': {
      const [id = '', ...label] = text.split(' ');
      return [blankLine(doc, slots, id, label.join(' '))];
    }
    case '@motto':
      return [motto(doc, text)];
    case '@article':
      return [paragraph(sheet, mark, [`Điều ${++sheet.articles}. ${text}`], true)];
    case '#':
      return [paragraph(sheet, mark, [text.toUpperCase()], true)];
    case '-':
      return [paragraph(sheet, mark, [`- ${pieces[0]}`, ...pieces.slice(1)], leadsToSigning)];
    default:
      return [paragraph(sheet, mark, pieces, leadsToSigning || STYLES[mark]?.bold === true)];
  }
}

function paragraph({ doc, late }: Sheet, mark: Mark, pieces: string[], keep: boolean): Piece {
  const style = STYLES[mark] ?? BODY;
  const withCount = (count: number): string => pieces.join(countInWords(count));
  const height = heightOf(doc, withCount(WIDEST_COUNT), style);
  if (pieces.length === 1) {
    const draw = (): void => writeText(doc, pieces.join(''), style);
    return {
      height: keep || height < 1.5 * THREE_LINES ? height : THREE_LINES,
      keepWithNext: keep,
      draw,
    };
  }
  return {
    height,
    keepWithNext: keep,
    draw() {
      const [page, top] = [doc.bufferedPageRange().count - 1, doc.y];
      doc.y += height;
      late.push(count => {
        doc.switchToPage(page);
        doc.y = top;
        writeText(doc, withCount(count), style);
      });
    },
  };
}

function motto(doc: Pdf, text: string): Piece {
  const style: Style = { size: 14, bold: true, align: 'center' };
  return {
    height: heightOf(doc, text, style),
    draw() {
      writeText(doc, text, style);
      const width = doc.widthOfString(text);
      const left = LEFT + (WIDTH - width) / 2;
      doc
        .moveTo(left, doc.y)
        .lineTo(left + width, doc.y)
        .lineWidth(0.75)
        .stroke('black');
      doc.y += 20;
    },
  };
}

function embedPages({ doc, deed }: Sheet, label: string): void {
  for (const { jpeg, width, height } of deed.pages) {
    const margin = 44;
    doc.addPage({ size: 'A4', layout: width > height ? 'landscape' : 'portrait', margin });
    const top = margin + (label ? 18 : 0);
    doc.font(FONTS.bold).fontSize(12);
    if (label) doc.text(label, margin, margin - 2, { align: 'right' });
    const fit: [number, number] = [doc.page.width - 2 * margin, doc.page.height - margin - top];
    doc.image(Buffer.from(jpeg.buffer, jpeg.byteOffset, jpeg.length), margin, top, {
      fit,
      align: 'center',
      valign: 'center',
    });
    doc.y = doc.page.height;
  }
}
