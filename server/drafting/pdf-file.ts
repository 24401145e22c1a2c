import { buffer } from 'node:stream/consumers';
import { LRUCache } from 'lru-cache';
import PDFDocument from 'pdfkit';
import { FONTS, loadFaces } from './typeface';

export type Pdf = PDFKit.PDFDocument;

export interface Marks {
  specimen: boolean;
  draft?: boolean;
}

/** The part of pdfkit that its types leave out. */
interface EmbeddedFont {
  layoutRun(word: string): object;
  layoutCached(word: string): object;
  widthOfString(text: string, size: number): number;
}

/** Room for the words of every template, and for the syllables of common names and places. */
const KEPT_WORDS = 4000;
/** To justify a line, pdfkit shapes it as one long word. Only the width of that is worth keeping. */
const LONGEST_KEPT_WORD = 20;

interface Shaped {
  words: LRUCache<string, object>;
  widths: LRUCache<string, number>;
}

const shaped = new Map<string, Shaped>();

const RED = '#B91C1C';
const MARK_SIZE = 10;

/** An empty PDF/A-2b file. Its pages stay open, so that each can be given the page count. */
export function startPdf(title: string, createdAt: Date): Pdf {
  const doc = new PDFDocument({
    pdfVersion: '1.7',
    subset: 'PDF/A-2b',
    // Without this, pdfkit would load Helvetica.
    font: '',
    lang: 'vi',
    autoFirstPage: false,
    bufferPages: true,
    info: { Title: title, CreationDate: createdAt, Creator: 'Digital Notarization Platform' },
  });
  for (const [name, face] of loadFaces()) {
    // pdfkit takes a parsed font, though its types do not say so.
    doc.registerFont(name, face as unknown as Buffer).font(name);
    shareShapedWords(name, (doc as Pdf & { _font: EmbeddedFont })._font);
  }
  return doc.font(FONTS.regular);
}

/** pdfkit shapes each word once a file. That is much of a deed's cost, and nearly all words recur. */
function shareShapedWords(name: string, font: EmbeddedFont): void {
  const room = { max: KEPT_WORDS };
  const kept: Shaped = shaped.get(name) ?? {
    words: new LRUCache(room),
    widths: new LRUCache(room),
  };
  shaped.set(name, kept);
  const measure = font.widthOfString.bind(font);
  font.layoutCached = word => {
    const run = kept.words.get(word) ?? font.layoutRun(word);
    if (word.length <= LONGEST_KEPT_WORD) kept.words.set(word, run);
    return run;
  };
  font.widthOfString = (text, size) => {
    const width = kept.widths.get(text) ?? measure(text, 1000);
    kept.widths.set(text, width);
    return width * (size / 1000);
  };
}

/** Numbers the current page (Law on Notarization, article 51), and marks a draft or a specimen. */
export function markPage(doc: Pdf, label: string, { specimen, draft }: Marks): void {
  const { width, height, margins } = doc.page;
  const centred = (text: string, y: number): void => {
    const left =
      margins.left + (width - margins.left - margins.right - doc.widthOfString(text)) / 2;
    doc.text(text, left, y, { lineBreak: false });
  };
  const warning = [
    ...(draft ? ['DỰ THẢO'] : []),
    ...(specimen ? ['BẢN MẪU (SPECIMEN) - KHÔNG CÓ GIÁ TRỊ PHÁP LÝ'] : []),
  ];
  doc.font(FONTS.bold).fontSize(MARK_SIZE).fillColor(RED);
  if (warning.length > 0) centred(warning.join(' · '), 22);
  doc.font(FONTS.regular).fillColor('black');
  centred(label, height - 34);
}

export function finishPdf(doc: Pdf): Promise<Buffer> {
  doc.end();
  return buffer(doc);
}
