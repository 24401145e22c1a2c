import type { Region } from '@notary/core/contract/case-view';
import {
  layOut,
  textOf,
  type Line,
  type PageText,
  type Token,
  type Word,
} from './extract/page-text';
import type { PlacedLine } from './extract/reading-order';
import { fitLine } from './image/blobs';
import { findLines } from './image/find-lines';
import { pointIn, type Box, type Gray } from './image/gray';
import { boxOf, cutStrip, viewOf, type Strip, type View } from './image/strips';
import { wordEdges } from './image/word-edges';
import type { Paddle } from './readers/paddle';
import type { Tesseract } from './readers/tesseract';
import type { Reading } from './values/reading';
import type { Reread } from './values/settle-finding';

export interface Readers {
  paddle: Paddle;
  tesseract: Tesseract;
}

/** A page after its first reading, with the means to look at any of its words again. */
export interface ReadLines {
  page: PageText;
  /** The direction of reading on the image, in radians clockwise. */
  angle: number;
  reread: Reread;
  regionOf(tokens: Token[]): Region;
}

const FIRST_VIEW: View = { height: 36, margin: 0.1, stretch: 0.92, crisp: true };
const LATER_VIEWS: Record<Reading['reader'], [View, View]> = {
  tesseract: [
    { height: 36, margin: 0.08, stretch: 1, crisp: true },
    { height: 36, margin: 0.2, stretch: 1, crisp: true },
  ],
  paddle: [
    { height: 48, margin: 0.2, stretch: 1 },
    { height: 48, margin: 0.1, stretch: 1.15 },
  ],
};

const LEGIBLE = 0.6;
const knownEdges = new WeakMap<Line, number[]>();

export async function readLines(image: Gray, { paddle, tesseract }: Readers): Promise<ReadLines> {
  const { angle, boxes } = await findLines(image, paddle);
  const strips = boxes.flatMap(box => cutStrip(image, box) ?? []);
  const lines = [];
  for (const { strip, ...place } of level(strips, angle)) {
    lines.push({ ...place, words: await readStrip(strip, tesseract) });
  }
  return {
    page: layOut(lines),
    angle,
    async reread(tokens, reader, view) {
      const parts: Word[] = [];
      for (const piece of piecesOf(tokens, strips)) {
        const picture = viewOf(piece, LATER_VIEWS[reader][view ? 1 : 0]);
        parts.push(
          ...(reader === 'paddle' ? [await paddle.read(picture)] : await tesseract.read(picture)),
        );
      }
      const confidence = Math.min(1, ...parts.map(part => part.confidence));
      return { reader, text: textOf(parts), confidence };
    },
    regionOf: tokens => regionAround(piecesOf(tokens, strips).map(boxOf), image),
  };
}

/** A short line that reads badly gets a second look, since such lines are often values. */
async function readStrip(strip: Strip, tesseract: Tesseract): Promise<Word[]> {
  const legibility = (words: Word[]): number =>
    words.reduce((sum, { confidence }) => sum + confidence, 0) / Math.max(1, words.length);
  const first = await tesseract.read(viewOf(strip, FIRST_VIEW));
  if (legibility(first) >= LEGIBLE || strip.image.width > 9 * strip.image.height) return first;
  const second = await tesseract.read(viewOf(strip, LATER_VIEWS.tesseract[1]));
  return legibility(second) > legibility(first) ? second : first;
}

/** Where the lines would lie if the page were flat and upright. */
function level(strips: Strip[], angle: number): (Omit<PlacedLine, 'words'> & { strip: Strip })[] {
  const upright = strips.map(strip => {
    const box = boxOf(strip);
    const centre = pointIn({ ...box, x: 0, y: 0, angle: -angle }, box.x, box.y);
    return { ...box, ...centre, angle: box.angle - angle, strip };
  });
  const middle = fitLine(upright.map(({ x, width }) => ({ x: 0, y: x, weight: width }))).at(0);
  const slant = fitLine(upright.map(box => ({ x: box.y, y: box.angle, weight: box.width ** 2 })));
  return upright.map(({ x, y, width, height, strip }) => ({
    strip,
    left: x - width / 2,
    right: x + width / 2,
    y: y - Math.tan(slant.at(y)) * (x - middle),
    height,
  }));
}

/** The tokens' stretch of each line that they stand on. */
function piecesOf(tokens: Token[], strips: Strip[]): Strip[] {
  return [...new Set(tokens.map(({ line }) => line))].flatMap(line => {
    const strip = strips[line.source];
    if (!strip) return [];
    const edges =
      knownEdges.get(line) ??
      wordEdges(
        strip,
        line.tokens.map(({ text }) => text),
      );
    knownEdges.set(line, edges);
    const left = edges[line.tokens.findIndex(token => tokens.includes(token))];
    const right = edges[line.tokens.findLastIndex(token => tokens.includes(token)) + 1];
    return { ...strip, left: left ?? strip.left, right: right ?? strip.right };
  });
}

function regionAround(boxes: Box[], { width, height }: Gray): Region {
  const corners = boxes.flatMap(box =>
    [-0.5, 0.5].flatMap(along =>
      [-0.6, 0.6].map(across => pointIn(box, along * box.width, across * box.height)),
    ),
  );
  const share = (value: number): number => Math.round(Math.max(0, Math.min(1, value)) * 1e4) / 1e4;
  const [xs, ys] = [corners.map(({ x }) => x / width), corners.map(({ y }) => y / height)];
  const [left, top] = [share(Math.min(...xs)), share(Math.min(...ys))];
  return {
    left,
    top,
    width: share(share(Math.max(...xs)) - left),
    height: share(share(Math.max(...ys)) - top),
  };
}
