const START = Buffer.of(0xff, 0xd8);
const END = 0xd9;
const SCAN = 0xda;

/** ITU-T T.81, table B.1: a baseline frame, its Huffman and quantization tables, and restarts. */
const PICTURE = [0xc0, 0xc4, 0xdb, 0xdd];

/** Application segments and comments. Adobe's (0xEE) is left out, as it says how colour is coded. */
const isMetadata = (marker: number): boolean =>
  (marker >= 0xe0 && marker <= 0xef && marker !== 0xee) || marker === 0xfe;

const MAX_SEGMENTS = 100;

/**
 * The same picture without its metadata, and without what phones append to it, such as a video.
 * Null for anything but a baseline JPEG of one scan.
 */
export function stripJpeg(jpeg: Buffer): Buffer | null {
  const kept: Buffer[] = [START];
  let at = START.length;
  for (let count = 0; count < MAX_SEGMENTS && jpeg[at] === 0xff && at + 4 < jpeg.length; count++) {
    const marker = jpeg.readUInt8(at + 1);
    const next = at + 2 + jpeg.readUInt16BE(at + 2);
    if (marker === SCAN) {
      const end = endOfScan(jpeg, next);
      return jpeg[end - 1] === END ? Buffer.concat([...kept, jpeg.subarray(at, end)]) : null;
    }
    if (PICTURE.includes(marker)) kept.push(jpeg.subarray(at, next));
    else if (!isMetadata(marker)) return null;
    at = next;
  }
  return null;
}

/** The place after the first marker that is not a restart. 0xFF 0x00 is data. */
function endOfScan(jpeg: Buffer, start: number): number {
  for (let at = jpeg.indexOf(0xff, start); at >= 0; at = jpeg.indexOf(0xff, at + 2)) {
    const marker = jpeg[at + 1] ?? 0;
    if (marker !== 0 && (marker < 0xd0 || marker > 0xd7)) return at + 2;
  }
  return 0;
}
