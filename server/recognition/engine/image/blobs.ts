import { pointIn, type Box, type Point } from './gray';

/** The groups of touching pixels that are set in a mask. It clears the mask as it goes. */
export function takeBlobs(mask: Uint8Array, width: number): Point[][] {
  const blobs: Point[][] = [];
  for (let seed = mask.indexOf(1); seed >= 0; seed = mask.indexOf(1, seed)) {
    const blob: Point[] = [];
    const take = (x: number, y: number): void => {
      if (x < 0 || x >= width || mask[y * width + x] !== 1) return;
      mask[y * width + x] = 0;
      blob.push({ x, y });
    };
    take(seed % width, Math.floor(seed / width));
    for (const { x, y } of blob) {
      take(x - 1, y);
      take(x + 1, y);
      take(x, y - 1);
      take(x, y + 1);
    }
    blobs.push(blob);
  }
  return blobs;
}

/** The smallest box at this angle that holds the pixels. */
export function boxAround(pixels: Point[], angle: number): Box {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { x, y } of pixels) {
    left = Math.min(left, x * cos + y * sin);
    right = Math.max(right, x * cos + y * sin);
    top = Math.min(top, y * cos - x * sin);
    bottom = Math.max(bottom, y * cos - x * sin);
  }
  const box = { x: 0.5, y: 0.5, angle, width: right - left + 1, height: bottom - top + 1 };
  return { ...box, ...pointIn(box, (left + right) / 2, (top + bottom) / 2) };
}

/** The least-squares line through weighted points, as a function, with its slope. */
export function fitLine(points: (Point & { weight?: number })[]): {
  slope: number;
  at: (x: number) => number;
} {
  let [total, sumX, sumY, sumXX, sumXY] = [Number.EPSILON, 0, 0, 0, 0];
  for (const { x, y, weight = 1 } of points) {
    total += weight;
    sumX += weight * x;
    sumY += weight * y;
    sumXX += weight * x * x;
    sumXY += weight * x * y;
  }
  const slope = (sumXY - (sumX * sumY) / total) / (sumXX - (sumX * sumX) / total + total);
  return { slope, at: x => sumY / total + slope * (x - sumX / total) };
}
