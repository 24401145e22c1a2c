import { WHITE, type Gray } from './gray';

const CELL = 4;
/** As a share of the longest side: wider than any stroke, narrower than a shadow. */
const REACH = 1 / 200;

/** Divides each pixel by the brightness of the paper around it, which removes shadow and tint. */
export function flattenLight(image: Gray): Gray {
  const { width, height } = image;
  const reach = Math.max(2, Math.round((Math.max(width, height) * REACH) / CELL));
  // A closing wipes out the print and, unlike a blur, leaves the edge of a shadow where it is.
  const paper = spread(spread(cellMeans(image), reach, 1), reach, -1);
  const pixels = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y++) {
    const paperRow = Math.min(paper.height - 1, (y / CELL) | 0) * paper.width;
    for (let x = 0, at = y * width; x < width; x++, at++) {
      const light = paper.pixels[paperRow + Math.min(paper.width - 1, (x / CELL) | 0)] ?? WHITE;
      pixels[at] = ((image.pixels[at] ?? 0) * WHITE) / (light + 1);
    }
  }
  return { pixels: new Uint8Array(pixels.buffer), width, height };
}

function cellMeans(image: Gray): Gray {
  const width = Math.floor(image.width / CELL);
  const height = Math.floor(image.height / CELL);
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let sum = 0;
      for (let row = 0; row < CELL; row++) {
        const start = (y * CELL + row) * image.width + x * CELL;
        for (let at = start; at < start + CELL; at++) sum += image.pixels[at] ?? 0;
      }
      pixels[y * width + x] = sum / (CELL * CELL);
    }
  }
  return { pixels, width, height };
}

/** Gives each pixel the lightest (1) or darkest (-1) shade within reach. */
function spread(image: Gray, reach: number, sign: 1 | -1): Gray {
  const alongRowsTransposed = ({ pixels, width, height }: Gray): Gray => {
    const result = new Uint8Array(pixels.length);
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        let best = -WHITE;
        const last = y * width + Math.min(width - 1, x + reach);
        for (let at = y * width + Math.max(0, x - reach); at <= last; at++) {
          best = Math.max(best, sign * (pixels[at] ?? 0));
        }
        result[x * height + y] = sign * best;
      }
    }
    return { pixels: result, width: height, height: width };
  };
  return alongRowsTransposed(alongRowsTransposed(image));
}
