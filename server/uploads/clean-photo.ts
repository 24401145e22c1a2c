import { MAX_PHOTO_PIXELS, photoSizeRefusal, type PhotoPurpose } from '@notary/core/photos';
import { Problem, isProblem } from '@notary/core/problem';
import sharp, { type Sharp } from 'sharp';
import { decodeHeic } from './decode-heic';

// Nothing but the photo formats is ever decoded: no SVG, PDF or TIFF.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif'].map(format => `VipsForeignLoad${format}Buffer`),
});
sharp.cache(false);

/** Beyond this a photo shows no more of a paper, and only costs time and space. */
const LONGEST_SIDE = 4096;

/** The photo as it is stored: a JPEG, upright, with no metadata and so no location. */
export async function cleanPhoto(untrusted: Buffer, purpose?: PhotoPurpose): Promise<Buffer> {
  const header = await sharp(untrusted.length > 0 ? untrusted : Buffer.of(0), {
    limitInputPixels: false,
  })
    .metadata()
    .catch((cause: unknown) => {
      const damaged = cause instanceof Error && cause.message.includes('corrupt header');
      throw new Problem(damaged ? 'photo_damaged' : 'photo_wrong_type');
    });
  if (header.width * header.height > MAX_PHOTO_PIXELS) throw new Problem('photo_too_many_pixels');
  const refusal = purpose && photoSizeRefusal(purpose, header);
  if (refusal) throw new Problem(refusal);

  try {
    const image = header.compression === 'hevc' ? await decodeHeic(untrusted) : decode(untrusted);
    return await image
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: '#ffffff' })
      .jpeg({ quality: 90, optimiseCoding: false })
      .toBuffer();
  } catch (cause) {
    throw isProblem(cause) ? cause : new Problem('photo_damaged', {}, { cause });
  }
}

function decode(photo: Buffer): Sharp {
  return sharp(photo, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PHOTO_PIXELS });
}
