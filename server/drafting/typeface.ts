import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font, type Subset } from 'fontkit';
import { LRUCache } from 'lru-cache';

const { resolve } = createRequire(import.meta.url);

/** Tinos has the metrics of Times New Roman, which Vietnamese official papers use. */
export const FONTS = {
  regular: resolve('@expo-google-fonts/tinos/400Regular/Tinos_400Regular.ttf'),
  bold: resolve('@expo-google-fonts/tinos/700Bold/Tinos_700Bold.ttf'),
};

/** Deeds embed the same alphabet, and differ only in a few signs. */
const KEPT_SUBSETS = 16;

/** The font has Hebrew, but our lines are laid out left to right and would scramble it. */
const RIGHT_TO_LEFT = /\p{Script=Hebrew}/u;

let faces: Map<string, Font> | undefined;

/** Each of `FONTS`, parsed once for all documents. */
export function loadFaces(): Map<string, Font> {
  return (faces ??= new Map(Object.values(FONTS).map(path => [path, openFace(path)])));
}

/** The distinct characters of a text that a PDF of ours cannot show. */
export function unprintableIn(text: string): string[] {
  const fonts = [...loadFaces().values()];
  const isPrintable = (character: string): boolean =>
    !RIGHT_TO_LEFT.test(character) &&
    fonts.every(font => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
  return [...new Set(text)].filter(character => character !== '\n' && !isPrintable(character));
}

/** `U+4E2D`. */
export function codePointName(character: string): string {
  return `U+${(character.codePointAt(0) ?? 0).toString(16).toUpperCase().padStart(4, '0')}`;
}

/** Cutting a subset from the font is a fifth of a deed's cost, and the same subsets recur. */
function openFace(path: string): Font {
  const font = create(readFileSync(path)) as Font;
  const startSubset = font.createSubset.bind(font);
  const encoded = new LRUCache<string, Uint8Array, () => Uint8Array>({
    max: KEPT_SUBSETS,
    memoMethod: (_glyphs, _stale, { context: encode }) => encode(),
  });
  const createSubset = (): Subset => {
    const subset = startSubset() as Subset & { glyphs: number[] };
    const context = subset.encode.bind(subset);
    return Object.assign(subset, { encode: () => encoded.memo(subset.glyphs.join(), { context }) });
  };
  return Object.assign(font, { createSubset });
}
