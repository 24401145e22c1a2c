import { boxAround, takeBlobs } from './blobs';
import {
  WHITE,
  cutOut,
  pointIn,
  shadeAtShare,
  wholeOf,
  type Box,
  type Gray,
  type Point,
} from './gray';

const SURVEY_HEIGHT = 56;
/** Stacked accents reach beyond what the detector calls the line. */
const HEADROOM = 1.35;
/** Given more room than this, Tesseract imagines punctuation in it. */
const END_ROOM = 0.15;
const INK = 170;
const SPECK = 8;

/** One line of print, upright, black on white, without the bits of its neighbours. */
export interface Strip {
  image: Gray;
  /** Where the image lies on the page. */
  box: Box;
  /** Where the ink lies in the image, with a little room at both ends. */
  ink: Box;
}

/** How a strip is shown to a reader. Readers err differently on different views of one line. */
export interface View {
  height: number;
  /** Blank space above and below the ink, as a share of the ink's height. */
  margin: number;
  stretch: number;
}

export function cutStrip(page: Gray, line: Box): Strip {
  const box = { ...line, width: line.width + line.height / 2, height: line.height * HEADROOM };
  const width = Math.ceil((box.width * SURVEY_HEIGHT) / box.height);
  const image = stretchContrast(cutOut(page, box, width, SURVEY_HEIGHT));
  const mask = image.pixels.map(shade => Number(shade < INK));
  const own: Point[][] = [];
  for (const blob of takeBlobs(mask, width)) {
    if (isOfNeighbour(boxAround(blob, 0))) erase(image, blob);
    else if (blob.length >= SPECK) own.push(blob);
  }
  const ink = own.length > 0 ? boxAround(own.flat(), 0) : wholeOf(image);
  return { image, box, ink: { ...ink, width: ink.width + SURVEY_HEIGHT * END_ROOM } };
}

/** The part of a strip between two shares of its length. */
export function viewOf({ image, ink }: Strip, view: View, from = 0, to = 1): Gray {
  const box = { ...partOf(ink, from, to), height: ink.height * (1 + 2 * view.margin) };
  const width = Math.ceil((box.width * view.height * view.stretch) / box.height);
  return cutOut(image, box, Math.max(16, width), view.height);
}

/** Where that part lies on the page. */
export function boxOf({ image, box, ink }: Strip, from = 0, to = 1): Box {
  const { x, y, width, height } = partOf(ink, from, to);
  const scale = box.height / image.height;
  return {
    ...pointIn(box, (x - image.width / 2) * scale, (y - image.height / 2) * scale),
    angle: box.angle,
    width: width * scale,
    height: height * scale,
  };
}

/**
 * The middle of the widest blank near two shares of the strip's length. Tesseract's word edges are
 * often a letter off, and a cut through a letter would be read as another one.
 */
export function gapNear({ image, ink }: Strip, from: number, to: number): number {
  const left = ink.x - ink.width / 2;
  const isBlank = (x: number): boolean => {
    for (let at = x; at < image.pixels.length; at += image.width) {
      if ((image.pixels[at] ?? WHITE) < INK / 1.3) return false;
    }
    return true;
  };
  const reach = ink.height * 0.6;
  const start = Math.max(0, Math.round(left + Math.min(from, to) * ink.width - reach));
  let best = { length: 0, share: (from + to) / 2 };
  for (let x = start, length = 0; x < left + Math.max(from, to) * ink.width + reach; x++) {
    length = isBlank(x) ? length + 1 : 0;
    if (length > best.length) best = { length, share: (x + 1 - length / 2 - left) / ink.width };
  }
  return best.share;
}

function partOf(ink: Box, from: number, to: number): Box {
  return { ...ink, x: ink.x + ((from + to - 1) / 2) * ink.width, width: (to - from) * ink.width };
}

function isOfNeighbour({ y, height }: Box): boolean {
  const [top, bottom] = [(y - height / 2) / SURVEY_HEIGHT, (y + height / 2) / SURVEY_HEIGHT];
  return (top <= 0 && bottom < 0.3) || (bottom >= 1 && top > 0.7);
}

function erase({ pixels, width }: Gray, blob: Point[]): void {
  for (const { x, y } of blob) {
    for (let row = Math.max(0, y - 1); row <= y + 1; row++) {
      pixels.fill(WHITE, row * width + Math.max(0, x - 1), row * width + x + 2);
    }
  }
}

function stretchContrast(image: Gray): Gray {
  const black = shadeAtShare(image, 0.01);
  const range = Math.max(40, (shadeAtShare(image, 0.6) - black) * 0.94);
  const pixels = image.pixels.map(shade =>
    Math.max(0, Math.min(WHITE, ((shade - black) * WHITE) / range)),
  );
  return { ...image, pixels };
}
