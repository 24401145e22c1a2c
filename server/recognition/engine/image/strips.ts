import { INK, cleanStrip } from './clean-strip';
import { WHITE, cutOut, pointIn, type Box, type Gray } from './gray';

const SURVEY_HEIGHT = 56;
/** Stacked accents reach beyond what the detector calls the line. */
const HEADROOM = 1.35;
/** Given more room than this at the ends, Tesseract imagines punctuation in it. */
const END_ROOM = 4;
const DARKENED = Uint8Array.from(
  { length: WHITE + 1 },
  (_, shade) => WHITE * (shade / WHITE) ** 1.5,
);

/** A stretch of one line of print, between two columns of the line's upright image. */
export interface Strip {
  image: Gray;
  /** Where the whole image lies on the page. */
  box: Box;
  marks: Box[];
  left: number;
  right: number;
}

/** How a strip is shown to a reader. Readers err differently on different views of one line. */
export interface View {
  height: number;
  /** Blank space above and below the ink, as a share of the ink's height. */
  margin: number;
  stretch: number;
  /** Sharpened and darkened, which helps Tesseract with accents. */
  crisp?: boolean;
}

/** Null if nothing there looks like print. */
export function cutStrip(page: Gray, line: Box): Strip | null {
  const box = { ...line, width: line.width + line.height / 2, height: line.height * HEADROOM };
  const width = Math.ceil((box.width * SURVEY_HEIGHT) / box.height);
  const { image, marks } = cleanStrip(cutOut(page, box, width, SURVEY_HEIGHT));
  if (marks.length === 0) return null;
  const { left, right } = edgesOf(marks);
  return { image, box, marks, left: left - END_ROOM, right: right + END_ROOM };
}

export function viewOf(strip: Strip, view: View): Gray {
  const frame = frameOf(strip);
  const box = { ...frame, height: frame.height * (1 + 2 * view.margin) };
  const width = Math.ceil((box.width * view.height * view.stretch) / box.height);
  const picture = cutOut(strip.image, box, Math.max(16, width), view.height);
  return view.crisp ? sharpened(picture) : picture;
}

/** Where the strip lies on the page. */
export function boxOf(strip: Strip): Box {
  const { image, box } = strip;
  const { x, y, width, height } = frameOf(strip);
  const scale = box.height / image.height;
  return {
    ...pointIn(box, (x - image.width / 2) * scale, (y - image.height / 2) * scale),
    angle: box.angle,
    width: width * scale,
    height: height * scale,
  };
}

/** The ink's box, with the room for accents that readers expect even over plain digits. */
function frameOf(strip: Strip): Box {
  const { left, right } = strip;
  const own = strip.marks.filter(({ x }) => x > left && x < right);
  const ink = edgesOf(own.length > 0 ? own : strip.marks);
  const height = Math.max(ink.bottom - ink.top, 1.35 * bodyHeight(strip));
  const [from, to] = [Math.max(left, ink.left - END_ROOM), Math.min(right, ink.right + END_ROOM)];
  return { x: (from + to) / 2, y: (ink.top + ink.bottom) / 2, angle: 0, width: to - from, height };
}

/** The number of rows that most letters fill. */
function bodyHeight({ image: { pixels, width, height }, left, right }: Strip): number {
  const inked = Array.from({ length: height }, (_, y) => {
    let count = 0;
    for (let x = Math.max(0, Math.floor(left)); x < Math.min(width, right); x++) {
      if ((pixels[y * width + x] ?? WHITE) < INK) count++;
    }
    return count;
  });
  const most = Math.max(...inked);
  return inked.filter(count => count > 0.3 * most).length;
}

function sharpened(image: Gray): Gray {
  const { pixels, width } = image;
  const sharp = new Uint8Array(pixels.length);
  const column = (at: number): number =>
    (pixels[at - width] ?? WHITE) + (pixels[at] ?? WHITE) + (pixels[at + width] ?? WHITE);
  for (let at = 0, [left, middle] = [column(-1), column(0)]; at < pixels.length; at++) {
    const shade = pixels[at] ?? WHITE;
    const right = column(at + 1);
    const around = (left + middle + right - shade) / 8;
    sharp[at] = DARKENED[Math.max(0, Math.min(WHITE, Math.round(2 * shade - around)))] ?? WHITE;
    left = middle;
    middle = right;
  }
  return { ...image, pixels: sharp };
}

function edgesOf(marks: Box[]): Record<'left' | 'right' | 'top' | 'bottom', number> {
  return {
    left: Math.min(...marks.map(({ x, width }) => x - width / 2)),
    right: Math.max(...marks.map(({ x, width }) => x + width / 2)),
    top: Math.min(...marks.map(({ y, height }) => y - height / 2)),
    bottom: Math.max(...marks.map(({ y, height }) => y + height / 2)),
  };
}
