import { boxAround, takeBlobs } from './blobs';
import type { Box, Gray, Point } from './gray';

export interface TextArea {
  /** Its width runs along the lines, which may still be upside down. */
  box: Box;
  letterHeight: number;
}

const INK = 175;
const PAPER = 222;
const TILES_ACROSS = 24;
const MIN_MARK_PIXELS = 12;
const ANGLE_SAMPLES = 12_000;

/**
 * Print is small marks that stand together on a clean ground. Knowing its place, direction and size,
 * the costly line detector can be run once, on as few pixels as will do.
 */
export function findTextArea(page: Gray): TextArea | null {
  const longest = Math.max(page.width, page.height);
  const marks = takeBlobs(inkOnCleanGround(page, Math.ceil(longest / TILES_ACROSS)), page.width)
    .filter(pixels => pixels.length >= MIN_MARK_PIXELS)
    .filter(pixels => {
      const { width, height } = boxAround(pixels, 0);
      return Math.max(width, height) < longest / TILES_ACROSS;
    });
  if (marks.length < 8) return null;

  const angle = directionOfLines(marks, Math.hypot(page.width, page.height));
  const boxes = marks.map(mark => boxAround(mark, angle));
  const letterHeight = typicalHeight(boxes);
  const letters = lettersInWords(boxes, letterHeight);
  if (letters.length === 0) return null;
  const box = boxAround(letters, angle);
  const margin = 8 * letterHeight;
  return { box: { ...box, width: box.width + margin, height: box.height + margin }, letterHeight };
}

/** Cloth, wood and stone have marks too, but little even white between them. */
function inkOnCleanGround({ pixels, width, height }: Gray, tile: number): Uint8Array {
  const ink = new Uint8Array(pixels.length);
  for (let top = 0; top < height; top += tile) {
    for (let left = 0; left < width; left += tile) {
      const [right, bottom] = [Math.min(width, left + tile), Math.min(height, top + tile)];
      let white = 0;
      for (let y = top; y < bottom; y++) {
        for (let at = y * width + left; at < y * width + right; at++) {
          const shade = pixels[at] ?? PAPER;
          if (shade >= PAPER) white++;
          else if (shade < INK) ink[at] = 1;
        }
      }
      if (white > 0.55 * (right - left) * (bottom - top)) continue;
      for (let y = top; y < bottom; y++) ink.fill(0, y * width + left, y * width + right);
    }
  }
  return ink;
}

/** The median by height, so that dots, accents and dust count for little. */
function typicalHeight(marks: Box[]): number {
  const heights = marks.map(({ height }) => height).sort((a, b) => a - b);
  let rest = heights.reduce((sum, height) => sum + height, 0) / 2;
  return heights.find(height => (rest -= height) <= 0) ?? 0;
}

function lettersInWords(marks: Box[], letterHeight: number): Box[] {
  const letters = marks.filter(
    ({ width, height }) =>
      height > 0.6 * letterHeight && height < 3 * letterHeight && width < 6 * letterHeight,
  );
  const tileOf = ({ x, y }: Point): string =>
    [x, y].map(place => Math.floor(place / (6 * letterHeight))).join();
  const crowds = new Map<string, number>();
  for (const tile of letters.map(tileOf)) crowds.set(tile, (crowds.get(tile) ?? 0) + 1);
  return letters.filter(letter => (crowds.get(tileOf(letter)) ?? 0) >= 3);
}

/** Seen along its lines, print falls into sharp bands. From any other side it is a smear. */
function directionOfLines(marks: Point[][], diagonal: number): number {
  const stride = Math.ceil(marks.reduce((sum, { length }) => sum + length, 0) / ANGLE_SAMPLES);
  let seen = 0;
  const samples = marks.flatMap(mark => mark.filter(() => seen++ % stride === 0));
  const band = diagonal / 500;
  let best = { angle: 0, sharpness: 0 };
  for (let degrees = -45; degrees < 135; degrees++) {
    const angle = (degrees * Math.PI) / 180;
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    const counts = new Int32Array(1001);
    for (const { x, y } of samples) {
      const index = Math.floor((y * cos - x * sin + diagonal) / band);
      counts[index] = (counts[index] ?? 0) + 1;
    }
    const sharpness = counts.reduce((sum, n, at) => sum + (n - (counts[at + 2] ?? 0)) ** 2, 0);
    if (sharpness > best.sharpness) best = { angle, sharpness };
  }
  return best.angle;
}
