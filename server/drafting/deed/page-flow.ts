import type { Pdf } from '../pdf-file';
import { FONTS } from '../typeface';

/** 30 mm on the binding side and 20 mm elsewhere, as official papers have. */
const MARGINS = { top: 57, bottom: 57, left: 85, right: 57 };
export const LEFT = MARGINS.left;
export const WIDTH = 453;
export const BODY_SIZE = 13;
const LINE_GAP = 1.5;

export interface Style {
  size?: number;
  bold?: boolean;
  align?: 'left' | 'center' | 'justify';
  /** Of the first line, and of the whole paragraph. */
  indent?: number;
  inset?: number;
  before?: number;
  after?: number;
}

/** Something to put on the page. */
export interface Piece {
  /** The least room in which it may start. */
  height: number;
  /** It stays on the page where the next piece starts. */
  keepWithNext?: boolean;
  draw(): void;
}

export function addTextPage(doc: Pdf): void {
  doc.addPage({ size: 'A4', margins: MARGINS });
}

/** Starts a page unless the piece at `index`, and those that it stays with, can start on this one. */
export function makeRoom(doc: Pdf, pieces: readonly Piece[], index: number): void {
  let needed = 0;
  for (const piece of pieces.slice(index)) {
    needed += piece.height;
    if (!piece.keepWithNext) break;
  }
  if (doc.y + needed > doc.page.maxY() && doc.y > MARGINS.top) addTextPage(doc);
}

export function heightOf(doc: Pdf, text: string, style: Style, width = WIDTH): number {
  const { before = 0, after = 0 } = style;
  return before + doc.heightOfString(breakable(text), select(doc, style, width)) + after;
}

/** Writes at the cursor, flowing onto new pages. */
export function writeText(doc: Pdf, text: string, style: Style, left = LEFT, width = WIDTH): void {
  const { inset = 0, before = 0, after = 0 } = style;
  doc.text(breakable(text), left + inset, doc.y + before, select(doc, style, width));
  doc.y += after;
}

/** pdfkit takes quadratic time to break a word that is wider than the line. */
const breakable = (text: string): string => text.replace(/\S{80}(?=\S)/gu, '$&\n');

function select(doc: Pdf, style: Style, width: number): PDFKit.Mixins.TextOptions {
  const { size = BODY_SIZE, bold = false, align = 'left', indent = 0, inset = 0 } = style;
  doc.font(bold ? FONTS.bold : FONTS.regular).fontSize(size);
  return { width: width - inset, align, indent, lineGap: LINE_GAP };
}
