import sharp from 'sharp';
import { openPhoto } from '../../platform/open-photo';

export const MAX_PAGE_BYTES = 400 * 1024;

/** Tried in order. Quality gives way before size does, since small print needs the pixels. */
const STEPS = [
  { side: 2000, quality: 75 },
  { side: 2000, quality: 55 },
  { side: 2000, quality: 40 },
  { side: 1600, quality: 40 },
  { side: 1200, quality: 40 },
] as const;
const LAST_STEP = { side: 1000, quality: 30 };

export interface PageImage {
  jpeg: Uint8Array;
  width: number;
  height: number;
}

/** A page's photo as a deed embeds it: turned upright, at most 2000 px and 400 KB. */
export async function shrinkPage(photo: Buffer, turn = 0): Promise<PageImage> {
  const { data: pixels, info } = await fitted(openPhoto(photo).rotate(turn), STEPS[0].side)
    .toColourspace('srgb')
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const encode = async (step: { side: number; quality: number }): Promise<PageImage> => {
    const { data, info: size } = await fitted(sharp(pixels, { raw: info }), step.side)
      .jpeg({ quality: step.quality })
      .toBuffer({ resolveWithObject: true });
    return { jpeg: data, width: size.width, height: size.height };
  };
  for (const step of STEPS) {
    const image = await encode(step);
    if (image.jpeg.length <= MAX_PAGE_BYTES) return image;
  }
  return encode(LAST_STEP);
}

type Pipeline = ReturnType<typeof sharp>;

const fitted = (image: Pipeline, side: number): Pipeline =>
  image.resize(side, side, { fit: 'inside', withoutEnlargement: true });
