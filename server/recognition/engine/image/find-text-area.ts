import type { Paddle } from '../readers/paddle';
import { boxAround, median, takeBlobs } from './blobs';
import { WHITE, cutOut, wholeOf, type Box, type Gray, type Point } from './gray';

export interface TextArea {
  /** Its width runs along the lines, which may still be upside down. */
  box: Box;
  letterHeight: number;
}

const GLANCE_PIXELS = 170_000;
const INK = 175;
const ANGLE_SAMPLES = 12_000;

/**
 * A glance at a small copy finds some of the print, whose ink gives the direction and size of the
 * letters. The area is then wherever marks of that size stand together.
 */
export async function findTextArea(page: Gray, paddle: Paddle): Promise<TextArea | null> {
  const scale = Math.sqrt(GLANCE_PIXELS / (page.width * page.height));
  const glance = cutOut(page, wholeOf(page), ...detectorSize(wholeOf(page), scale));
  const darkened = glance.pixels.map(shade => Math.max(0, 2 * shade - WHITE));
  const text = await paddle.detectText({ ...glance, pixels: darkened });
  const mask = page.pixels.map(shade => Number(shade < INK));
  const marks = takeBlobs(mask, page.width).filter(blob => blob.length >= 12);
  const glimpsed = marks.filter(mark => isNearText(boxAround(mark, 0), page, text));
  if (glimpsed.length < 8) return null;

  const angle = directionOfLines(glimpsed.flat(), Math.hypot(page.width, page.height));
  const letterHeight = median(glimpsed.map(letter => boxAround(letter, angle).height));
  const letters = lettersInWords(
    marks.map(mark => boxAround(mark, angle)),
    letterHeight,
  );
  const box = boxAround([...letters, ...glimpsed.map(mark => boxAround(mark, 0))], angle);
  const margin = 8 * letterHeight;
  return { box: { ...box, width: box.width + margin, height: box.height + margin }, letterHeight };
}

/** The detector takes only multiples of 32. */
export function detectorSize({ width, height }: Box, scale: number): [number, number] {
  const fit = (side: number): number => Math.max(1, Math.round((side * scale) / 32)) * 32;
  return [fit(width), fit(height)];
}

function isNearText(mark: Box, page: Gray, text: Gray): boolean {
  if (Math.max(mark.width, mark.height) > page.width / 12) return false;
  const column = Math.floor((mark.x * text.width) / page.width);
  const row = Math.floor((mark.y * text.height) / page.height);
  const at = row * text.width + column;
  return [0, -1, 1, -text.width, text.width].some(step => text.pixels[at + step] === 1);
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
function directionOfLines(ink: Point[], diagonal: number): number {
  const stride = Math.ceil(ink.length / ANGLE_SAMPLES);
  const samples = ink.filter((_, index) => index % stride === 0);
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
