import { CHECK_URL_ENTRY } from '@notary/core/proofs/check-code';
import type {} from 'pdfkit';
import {
  DEED_MARK,
  NOTARY_LOCK,
  NOTARY_SLOT,
  SEAL_SLOT,
  TIMESTAMP_SLOT,
  fixedEntries,
  type Blank,
  type LayoutFont,
  type SlotLayout,
  type Widget,
} from './layout';

/** In pdfkit's coordinates, from the top left of the current page. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

type Reference = PDFKit.PDFKitReference;

/** The parts of pdfkit that its types leave out. */
interface Internals {
  _root: { data: Record<string, unknown> };
  _font: {
    ref(): Reference;
    font: { hasGlyphForCodePoint(codePoint: number): boolean };
    encode(text: string): [string[], { advanceWidth: number }[]];
  };
}

/** Latin with its supplements, Vietnamese, the letters of the highland languages, and dashes. */
const LETTER_RANGES = [
  [0x20, 0x7e],
  [0xc0, 0x131],
  [0x14c, 0x14f],
  [0x168, 0x16d],
  [0x180, 0x180],
  [0x1a0, 0x1a1],
  [0x1af, 0x1b0],
  [0x1ea0, 0x1ef9],
  [0x2013, 0x2014],
  [0x2018, 0x201d],
] as const;

const SIGNED_AND_APPEND_ONLY = 3;

/**
 * Reserves a deed's signature fields while pdfkit writes its content, so that signing only has to
 * fill them. Appearances are drawn in the font that is current when this is constructed.
 */
export class SlotReserver {
  readonly #doc: PDFKit.PDFDocument & Internals;
  readonly #font: LayoutFont;
  readonly #fontReference: Reference;
  readonly #slots: Widget[] = [];
  readonly #blanks: Blank[] = [];
  readonly #fields: Reference[] = [];

  constructor(doc: PDFKit.PDFDocument) {
    this.#doc = doc as PDFKit.PDFDocument & Internals;
    this.#fontReference = this.#doc._font.ref();
    this.#font = embedAlphabet(this.#doc._font);
  }

  signature(id: string, box: Box): void {
    if (this.#slots.some(slot => slot.id === id)) throw new Error(`${id} is reserved twice`);
    const lock =
      id === NOTARY_SLOT
        ? this.#write(verbatim(`/Type /SigFieldLock ${NOTARY_LOCK}`)).id
        : undefined;
    this.#slots.push(this.#reserve({ id, name: id, lock }, box));
  }

  seal(box: Box): void {
    this.signature(SEAL_SLOT, box);
  }

  /** A place for text that is known only at sealing. */
  blank(id: string, box: Box, style: { fontSize: number; align?: Blank['align'] }): void {
    const { fontSize, align = 'left' } = style;
    const name = `${id}-${this.#blanks.length + 1}`;
    this.#blanks.push(this.#reserve({ id, name, fontSize, align }, box));
  }

  /** Call this just before `doc.end()`, with the address that the deed's QR code holds. */
  finish(checkUrl?: string): SlotLayout {
    const doc = this.#doc;
    this.signature(TIMESTAMP_SLOT, { x: 0, y: doc.page.height, width: 0, height: 0 });
    const validationData = this.#write({ Type: 'DSS' });
    Object.assign(doc._root.data, {
      [DEED_MARK]: true,
      // pdfkit writes a plain string as a name, and a String object as text.
      [CHECK_URL_ENTRY]: checkUrl && new String(checkUrl),
      Extensions: { ESIC: { BaseVersion: '1.7', ExtensionLevel: 2 } },
      DSS: validationData,
      AcroForm: this.#write({
        Fields: this.#fields,
        SigFlags: SIGNED_AND_APPEND_ONLY,
        DR: { Font: { F: this.#fontReference } },
      }),
    });
    // pdfkit's own form support writes a form that PDF/A forbids.
    doc.endAcroForm = () => doc;
    return {
      slots: this.#slots,
      blanks: this.#blanks,
      font: this.#font,
      validationData: validationData.id,
    };
  }

  #reserve<T extends { id: string; name: string }>(field: T, box: Box): T & Widget {
    const { page } = this.#doc;
    const [width, height] = [Math.round(box.width), Math.round(box.height)];
    const [left, top] = [Math.round(box.x), Math.round(page.height - box.y)];
    const empty = this.#write(
      { Type: 'XObject', Subtype: 'Form', BBox: [0, 0, width, height], Resources: {} },
      'q Q',
    );
    const reference = this.#doc.ref({});
    const widget: T & Widget = {
      ...field,
      object: reference.id,
      page: page.dictionary.id,
      rect: [left, top - height, left + width, top],
    };
    const data = verbatim(`${fixedEntries(widget)} /AP << /N ${empty.id} 0 R >>`);
    Object.assign(reference, { data });
    reference.end(undefined);
    (page.annotations as Reference[]).push(reference);
    this.#fields.push(reference);
    return widget;
  }

  #write(dictionary: object, stream?: string): Reference {
    const reference = this.#doc.ref(dictionary);
    reference.end(stream);
    return reference;
  }
}

/** pdfkit writes an object of an unknown class as its text, so both writers share one source. */
function verbatim(entries: string): object {
  return { [Symbol.toStringTag]: 'Verbatim', toString: () => `<< ${entries} >>` };
}

/** The same letters for every deed, so that the layout tells nothing about its parties. */
function embedAlphabet(font: Internals['_font']): LayoutFont {
  const letters = LETTER_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => first + offset),
  )
    .filter(codePoint => font.font.hasGlyphForCodePoint(codePoint))
    .map(codePoint => String.fromCodePoint(codePoint))
    .flatMap(letter => {
      const [[glyph, ...marks], [position]] = font.encode(letter);
      if (!glyph || !position || marks.length > 0) return [];
      return [{ letter, glyph: parseInt(glyph, 16), width: Math.round(position.advanceWidth) }];
    });
  return {
    object: font.ref().id,
    alphabet: letters.map(({ letter }) => letter).join(''),
    glyphs: letters.map(({ glyph }) => glyph),
    widths: letters.map(({ width }) => width),
  };
}
