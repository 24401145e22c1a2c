import { openPhoto } from '../platform/open-photo';

/** Photos are judged at one size, so that the limits hold for any camera. */
const SIDE = 1000;
/** Of 255. A card is pale, so the brightest twentieth of a usable photo is above this. */
const MIN_BRIGHTNESS = 70;
const MIN_SHARPNESS = 0.1;

interface PhotoMeasures {
  brightness: number;
  /** The strength of the finest edges, as a share of the brightness. */
  sharpness: number;
}

export async function cardPhotoFault(
  photo: Buffer,
): Promise<'card_photo_dark' | 'card_photo_blurred' | null> {
  const { brightness, sharpness } = await measurePhoto(photo);
  if (brightness < MIN_BRIGHTNESS) return 'card_photo_dark';
  return sharpness < MIN_SHARPNESS ? 'card_photo_blurred' : null;
}

/** Percentiles, not means: the desk around a card may be dark and plain. */
async function measurePhoto(photo: Buffer): Promise<PhotoMeasures> {
  const { data, info } = await openPhoto(photo)
    .resize(SIDE, SIDE, { fit: 'inside' })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const at = (index: number, otherwise: number): number => data[index] ?? otherwise;
  const laplacian = data.map((level, i) => {
    const across = at(i - 1, level) + at(i + 1, level);
    const down = at(i - info.width, level) + at(i + info.width, level);
    return Math.min(255, Math.abs(4 * level - across - down));
  });
  const brightness = percentile(data, 0.95);
  return { brightness, sharpness: percentile(laplacian, 0.99) / Math.max(brightness, 1) };
}

function percentile(levels: Uint8Array, share: number): number {
  const counts = new Uint32Array(256);
  for (const level of levels) counts[level] = (counts[level] ?? 0) + 1;
  let below = 0;
  return counts.findIndex(count => (below += count) >= share * levels.length);
}
