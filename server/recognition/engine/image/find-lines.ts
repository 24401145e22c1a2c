import type { Paddle } from '../readers/paddle';
import { boxAround, fitLine, takeBlobs } from './blobs';
import { findTextArea } from './find-text-area';
import { cutOut, pointIn, type Box, type Gray, type Point } from './gray';

/** The letter height, in pixels, at which the detector still parts close lines. */
const DETECTED_LETTER = 8;
const MAX_DETECTED_PIXELS = 800_000;
/** The detector marks a line's core. The line, with its accents, is this many times as high. */
const CORE_TO_LINE = 2.6;
const MAX_LINES = 200;
const VOTERS = 8;

export interface FoundLines {
  /** The direction of reading. */
  angle: number;
  boxes: Box[];
}

/** Each run of print on a page as a box in the direction of reading, whatever the turn or skew. */
export async function findLines(page: Gray, paddle: Paddle): Promise<FoundLines> {
  const area = findTextArea(page);
  if (!area) return { angle: 0, boxes: [] };

  const scale = Math.min(
    DETECTED_LETTER / area.letterHeight,
    Math.sqrt(MAX_DETECTED_PIXELS / (area.box.width * area.box.height)),
  );
  // The detector takes only multiples of 32.
  const fit = (side: number): number => Math.ceil((side * scale) / 32 - 0.3) * 32 || 32;
  const [width, height] = [fit(area.box.width), fit(area.box.height)];
  const frame = { ...area.box, width: width / scale, height: height / scale };
  const text = await paddle.detectText(cutOut(page, frame, width, height));
  const boxes = lineBoxes(takeBlobs(text.pixels, width))
    .map(box => ({
      ...pointIn(frame, (box.x - width / 2) / scale, (box.y - height / 2) / scale),
      angle: frame.angle + box.angle,
      width: box.width / scale,
      height: box.height / scale,
    }))
    .sort((a, b) => b.width - a.width)
    .slice(0, MAX_LINES);

  const flip = (await isUpsideDown(page, boxes, paddle)) ? Math.PI : 0;
  return {
    angle: frame.angle + flip,
    boxes: boxes.map(box => ({ ...box, angle: box.angle + flip })),
  };
}

function lineBoxes(blobs: Point[][]): Box[] {
  const cores = blobs
    .filter(blob => blob.length >= 12)
    .map(blob => ({ blob, box: boxAround(blob, Math.atan(fitLine(blob).slope)) }));
  // Perspective fans the lines out. A short line is too short to show its own slant.
  const slant = fitLine(
    cores.map(({ box }) => ({ x: box.y, y: box.angle, weight: box.width ** 3 })),
  );
  return cores.flatMap(({ blob, box: own }) => {
    const box = own.width > 20 * own.height ? own : boxAround(blob, slant.at(own.y));
    const height = (CORE_TO_LINE * blob.length) / box.width;
    return box.width < box.height * 0.7 ? [] : [{ ...box, width: box.width + height, height }];
  });
}

async function isUpsideDown(page: Gray, longestFirst: Box[], paddle: Paddle): Promise<boolean> {
  let lead = 0;
  for (const box of longestFirst.slice(0, VOTERS)) {
    const middle = { ...box, width: box.height * 5 };
    lead += await paddle.upsideDown(cutOut(page, middle, 192, 48));
    lead -= await paddle.upsideDown(
      cutOut(page, { ...middle, angle: box.angle + Math.PI }, 192, 48),
    );
    if (Math.abs(lead) > 1.9) break;
  }
  return lead > 0;
}
