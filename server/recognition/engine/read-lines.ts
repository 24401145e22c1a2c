import type { Region } from '@notary/core/contract/case-view';
import { layOut, type PageText, type Token } from './extract/page-text';
import { fitLine } from './image/blobs';
import { findLines } from './image/find-lines';
import { pointIn, type Box, type Gray } from './image/gray';
import { boxOf, cutStrip, gapNear, viewOf, type Strip, type View } from './image/strips';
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

interface Piece {
  strip: Strip;
  from: number;
  to: number;
}

const FIRST_VIEW: View = { height: 36, margin: 0.08, stretch: 1 };
const LATER_VIEWS: Record<Reading['reader'], [View, View]> = {
  tesseract: [
    { height: 36, margin: 0.03, stretch: 1.15 },
    { height: 36, margin: 0.16, stretch: 1.3 },
  ],
  paddle: [
    { height: 48, margin: 0.2, stretch: 1 },
    { height: 48, margin: 0.1, stretch: 1.15 },
  ],
};

export async function readLines(image: Gray, { paddle, tesseract }: Readers): Promise<ReadLines> {
  const { angle, boxes } = await findLines(image, paddle);
  const strips = boxes.map(box => cutStrip(image, box));
  const places = level(
    strips.map(strip => boxOf(strip)),
    angle,
  );
  const lines = [];
  for (const [index, strip] of strips.entries()) {
    const words = await tesseract.read(viewOf(strip, FIRST_VIEW));
    lines.push({ words, left: 0, right: 0, y: 0, height: 0, ...places[index] });
  }

  const readPiece = async (
    { strip, from, to }: Piece,
    reader: Reading['reader'],
    view: number,
  ): Promise<Omit<Reading, 'reader'>[]> => {
    const picture = viewOf(strip, LATER_VIEWS[reader][view ? 1 : 0], from, to);
    return reader === 'paddle' ? [await paddle.read(picture)] : tesseract.read(picture);
  };
  return {
    page: layOut(lines),
    angle,
    async reread(tokens, reader, view) {
      const parts = [];
      for (const piece of piecesOf(tokens, strips))
        parts.push(...(await readPiece(piece, reader, view)));
      const text = parts.map(part => part.text).join(' ');
      return { reader, text, confidence: Math.min(1, ...parts.map(part => part.confidence)) };
    },
    regionOf: tokens =>
      regionAround(
        piecesOf(tokens, strips).map(({ strip, from, to }) => boxOf(strip, from, to)),
        image,
      ),
  };
}

/** Where the lines would lie if the page were flat and upright. */
function level(
  boxes: Box[],
  angle: number,
): { left: number; right: number; y: number; height: number }[] {
  const upright = boxes.map(box => ({
    ...box,
    ...pointIn({ ...box, x: 0, y: 0, angle: -angle }, box.x, box.y),
    angle: box.angle - angle,
  }));
  const middle = fitLine(upright.map(({ x, width }) => ({ x: 0, y: x, weight: width }))).at(0);
  const slant = fitLine(upright.map(box => ({ x: box.y, y: box.angle, weight: box.width ** 2 })));
  return upright.map(({ x, y, width, height }) => ({
    left: x - width / 2,
    right: x + width / 2,
    y: y - Math.tan(slant.at(y)) * (x - middle),
    height,
  }));
}

/** The tokens' stretch of each line, cut in the middle of the spaces around them. */
function piecesOf(tokens: Token[], strips: Strip[]): Piece[] {
  return [...new Set(tokens.map(({ line }) => line))].flatMap(line => {
    const own = tokens.filter(token => token.line === line);
    const [first, last, strip] = [own[0], own.at(-1), strips[line.source]];
    if (!first || !last || !strip) return [];
    const before = line.tokens[line.tokens.indexOf(first) - 1];
    const after = line.tokens[line.tokens.indexOf(last) + 1];
    const from = before ? gapNear(strip, before.to, first.from) : 0;
    const to = after ? gapNear(strip, last.to, after.from) : 1;
    return to > from ? { strip, from, to } : { strip, from: first.from, to: last.to };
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
