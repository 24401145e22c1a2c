import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font, type GlyphRun } from 'fontkit';
import { LRUCache } from 'lru-cache';

const { resolve } = createRequire(import.meta.url);

/** Tinos has the metrics of Times New Roman, which Vietnamese official papers use. */
export const FONTS = {
  regular: resolve('@expo-google-fonts/tinos/400Regular/Tinos_400Regular.ttf'),
  bold: resolve('@expo-google-fonts/tinos/700Bold/Tinos_700Bold.ttf'),
};

/** Room for the words of every template, and for the syllables of common names and places. */
const KEPT_WORDS = 4000;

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

/** Shaping words is most of a deed's cost, and nearly all of them recur from deed to deed. */
function openFace(path: string): Font {
  const font = create(readFileSync(path)) as Font;
  const shape = font.layout.bind(font);
  const runs = new LRUCache<string, GlyphRun>({ max: KEPT_WORDS, memoMethod: word => shape(word) });
  const layout = (word: string, features?: string[]): GlyphRun =>
    features ? shape(word, features) : copyOf(runs.memo(word));
  return Object.assign(font, { layout });
}

/** pdfkit scales a run's positions in place. */
function copyOf(run: GlyphRun): GlyphRun {
  const positions = run.positions.map(position => ({ ...position }));
  const copy = Object.create(Object.getPrototypeOf(run) as object) as GlyphRun;
  return Object.assign(copy, run, { positions });
}
