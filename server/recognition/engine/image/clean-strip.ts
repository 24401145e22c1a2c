import { boxAround, takeBlobs } from './blobs';
import { WHITE, shadeAtShare, type Box, type Gray, type Point } from './gray';

export const INK = 170;
const FAINT_INK = 205;
const SPECK = 4;

/** Black on white, without table rules, underlines and the bits of neighbouring lines. */
export function cleanStrip(cut: Gray): { image: Gray; marks: Box[] } {
  const image = stretchContrast(cut);
  eraseBorders(image);
  eraseRules(image);
  const marks: Box[] = [];
  const mask = image.pixels.map(shade => Number(shade < INK));
  for (const blob of takeBlobs(mask, image.width)) {
    const box = boxAround(blob, 0);
    if (isStray(box, blob.length, image.height)) erase(image, blob);
    else if (blob.length >= SPECK) marks.push(box);
  }
  return { image, marks };
}

function stretchContrast(image: Gray): Gray {
  const black = shadeAtShare(image, 0.01);
  const range = Math.max(40, (shadeAtShare(image, 0.6) - black) * 0.94);
  const shades = Uint8ClampedArray.from(
    { length: WHITE + 1 },
    (_, shade) => ((shade - black) * WHITE) / range,
  );
  return { ...image, pixels: image.pixels.map(shade => shades[shade] ?? WHITE) };
}

/** Above and below the letters, no stroke of print runs on for longer than the strip is high. */
function eraseRules({ pixels, width, height }: Gray): void {
  for (let y = 0; y < height; y++) {
    if (y > 0.27 * height && y < 0.73 * height) continue;
    for (let x = 0, run = 0; x <= width; x++) {
      if (x < width && (pixels[y * width + x] ?? WHITE) < FAINT_INK) run++;
      else {
        if (run > Math.min(1.1 * height, 0.6 * width))
          pixels.fill(WHITE, y * width + x - run, y * width + x);
        run = 0;
      }
    }
  }
}

/** A cell's side stands at an end of the strip, and is taller than any letter. */
function eraseBorders({ pixels, width, height }: Gray): void {
  const isInked = (at: number): boolean => (pixels[at] ?? WHITE) < FAINT_INK;
  const columns = Array.from({ length: width }, (_, x) => x).filter(x => {
    if (x > 0.7 * height && x < width - 0.7 * height) return false;
    let [run, longest] = [0, 0];
    for (let at = x; at < pixels.length; at += width) {
      run = isInked(at) || isInked(at - 1) || isInked(at + 1) ? run + 1 : 0;
      longest = Math.max(longest, run);
    }
    return longest > 0.78 * height;
  });
  for (const x of columns) {
    // What lies beyond it belongs to the next cell.
    const [from, to] = x < width / 2 ? [0, x + 2] : [x - 1, width];
    for (let y = 0; y < height; y++) pixels.fill(WHITE, y * width + from, y * width + to);
  }
}

function isStray(mark: Box, inked: number, height: number): boolean {
  const [top, bottom] = [(mark.y - mark.height / 2) / height, (mark.y + mark.height / 2) / height];
  const isOfNeighbour = (top <= 0 && bottom < 0.3) || (bottom >= 1 && top > 0.7) || top > 0.88;
  const isRestOfRule = (bottom < 0.27 || top > 0.73) && mark.width > 5 * mark.height;
  const isUpright = inked < 0.11 * height * mark.height && mark.height > 3 * mark.width;
  const isBorder = isUpright && (top <= 0.02 || bottom >= 0.98 || bottom - top > 0.75);
  return isOfNeighbour || isRestOfRule || isBorder;
}

function erase({ pixels, width }: Gray, blob: Point[]): void {
  for (const { x, y } of blob) {
    for (let row = Math.max(0, y - 1); row <= y + 1; row++) {
      pixels.fill(WHITE, row * width + Math.max(0, x - 1), row * width + Math.min(width, x + 2));
    }
  }
}
