import type { LayoutFont } from './layout';

export interface Glyph {
  /** Four hexadecimal digits. */
  code: string;
  /** At a font size of 1. */
  width: number;
}

export interface TextArea {
  left: number;
  top: number;
  width: number;
  height: number;
  fontSize: number;
  align: 'left' | 'center';
}

const LINE_HEIGHT = 1.15;
/** Where pdfkit puts the baseline of Tinos, so that a blank lines up with the text around it. */
const ASCENT = 0.891;
const SMALLEST_SIZE = 2;

export const decimal = (value: number): string => String(Math.round(value * 1000) / 1000);

/** A letter that the font lacks is drawn without its marks or, failing that, as a question mark. */
export function glyphsOf(font: LayoutFont, text: string): Glyph[] {
  return [...text.normalize('NFC')].map(letter => {
    const index =
      [letter, letter.normalize('NFD').charAt(0), '?']
        .map(candidate => font.alphabet.indexOf(candidate))
        .find(position => position >= 0) ?? 0;
    return {
      code: (font.glyphs[index] ?? 0).toString(16).padStart(4, '0'),
      width: (font.widths[index] ?? 0) / 1000,
    };
  });
}

export function widthOf(glyphs: Glyph[]): number {
  return glyphs.reduce((sum, glyph) => sum + glyph.width, 0);
}

/** Operators that draw text, wrapped at spaces and shrunk until all of it fits. */
export function typeset(font: LayoutFont, text: string, area: TextArea): string {
  const { left, top, width, height, fontSize, align } = area;
  const lines = wrap(font, text, width / fontSize);
  const tooHigh = (1 + (lines.length - 1) * LINE_HEIGHT) * fontSize > height;
  const tooWide = lines.some(line => widthOf(line) * fontSize > width);
  if ((tooHigh || tooWide) && fontSize > SMALLEST_SIZE) {
    return typeset(font, text, { ...area, fontSize: fontSize * 0.95 });
  }
  const shown = lines.map((line, row) => {
    const x = left + (align === 'center' ? (width - widthOf(line) * fontSize) / 2 : 0);
    const y = top - (ASCENT + row * LINE_HEIGHT) * fontSize;
    return `1 0 0 1 ${decimal(x)} ${decimal(y)} Tm <${line.map(({ code }) => code).join('')}> Tj`;
  });
  return `BT /F ${decimal(fontSize)} Tf ${shown.join(' ')} ET`;
}

function wrap(font: LayoutFont, text: string, width: number): Glyph[][] {
  const space = glyphsOf(font, ' ');
  const lines: Glyph[][] = [];
  for (const word of text.trim().split(/\s+/)) {
    const glyphs = glyphsOf(font, word);
    const line = lines.at(-1);
    if (line && widthOf(line) + widthOf(space) + widthOf(glyphs) <= width) {
      line.push(...space, ...glyphs);
    } else {
      lines.push(glyphs);
    }
  }
  return lines;
}
