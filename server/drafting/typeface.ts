import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

/** Tinos has the metrics of Times New Roman, which Vietnamese official papers use. */
export const FONTS = {
  regular: resolve('@expo-google-fonts/tinos/400Regular/Tinos_400Regular.ttf'),
  bold: resolve('@expo-google-fonts/tinos/700Bold/Tinos_700Bold.ttf'),
};

/** The font has Hebrew, but our lines are laid out left to right and would scramble it. */
const RIGHT_TO_LEFT = /\p{Script=Hebrew}/u;

let faces: Font[] | undefined;

/** The distinct characters of a text that a PDF of ours cannot show. */
export function unprintableIn(text: string): string[] {
  const fonts = (faces ??= Object.values(FONTS).map(path => create(readFileSync(path)) as Font));
  const isPrintable = (character: string): boolean =>
    !RIGHT_TO_LEFT.test(character) &&
    fonts.every(font => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
  return [...new Set(text)].filter(character => character !== '\n' && !isPrintable(character));
}

/** `U+4E2D`. */
export function codePointName(character: string): string {
  return `U+${(character.codePointAt(0) ?? 0).toString(16).toUpperCase().padStart(4, '0')}`;
}
