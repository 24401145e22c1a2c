import { openPhoto } from '../../../platform/open-photo';

export interface Gray {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A rectangle around its centre. Its width runs along `angle`, in radians clockwise from east. */
export interface Box extends Point {
  angle: number;
  width: number;
  height: number;
}

export const WHITE = 255;

export async function decodeGray(image: Buffer, longestSide: number): Promise<Gray> {
  const { data, info } = await openPhoto(image)
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
    .extractChannel('green')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** The point that lies `along` and `across` from the centre of a box, in the box's directions. */
export function pointIn(box: Box, along: number, across: number): Point {
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  return { x: box.x + along * cos - across * sin, y: box.y + along * sin + across * cos };
}

/** The content of a box, upright, at the given size. What lies outside the image is white. */
export function cutOut(image: Gray, box: Box, width: number, height: number): Gray {
  // Several samples to a pixel when shrinking, or thin strokes would fall between them.
  const grid = Math.max(1, Math.round(box.height / height));
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  const [along, across] = [box.width / width / grid, box.height / height / grid];
  const first = pointIn(box, (along - box.width) / 2, (across - box.height) / 2);
  const pixels = new Uint8Array(width * height);
  const sums = new Float32Array(width);
  for (let row = 0; row < height * grid; row++) {
    let x = first.x - 0.5 - row * across * sin;
    let y = first.y - 0.5 + row * across * cos;
    for (let column = 0; column < width; column++) {
      let sum = sums[column] ?? 0;
      for (let step = 0; step < grid; step++, x += along * cos, y += along * sin) {
        sum += shadeAt(image, x, y) / (grid * grid);
      }
      sums[column] = sum;
    }
    if ((row + 1) % grid === 0) {
      pixels.set(sums, Math.floor(row / grid) * width);
      sums.fill(0);
    }
  }
  return { pixels, width, height };
}

function shadeAt({ pixels, width, height }: Gray, x: number, y: number): number {
  if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) return WHITE;
  const right = x - (x | 0);
  const down = y - (y | 0);
  const at = (y | 0) * width + (x | 0);
  const upper = (pixels[at] ?? 0) * (1 - right) + (pixels[at + 1] ?? 0) * right;
  const lower = (pixels[at + width] ?? 0) * (1 - right) + (pixels[at + width + 1] ?? 0) * right;
  return upper * (1 - down) + lower * down;
}

/** The shade that the given share of the pixels is darker than. */
export function shadeAtShare({ pixels }: Gray, share: number): number {
  const counts = new Uint32Array(WHITE + 1);
  for (const shade of pixels) counts[shade] = (counts[shade] ?? 0) + 1;
  let darker = 0;
  return counts.findIndex(count => (darker += count) >= share * pixels.length);
}
