import { MAX_PHOTO_PIXELS, photoSizeRefusal, type PhotoPurpose } from '@notary/core/photos';
import { Problem, isProblem } from '@notary/core/problem';
import { parse as parseProfile } from 'icc';
import sharp, { type Metadata } from 'sharp';
import { openPhoto, openUntrustedPhoto } from '../platform/open-photo';
import { decodeHeic } from './decode-heic';
import { stripJpeg } from './strip-jpeg';

// Nothing but the photo formats is ever decoded: no SVG, PDF or TIFF.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif'].map(format => `VipsForeignLoad${format}Buffer`),
});
sharp.cache(false);

/** Beyond this a photo shows no more of a paper, and only costs time and space. */
const LONGEST_SIDE = 4096;
const MAX_BITS_PER_PIXEL = 3;
const FIRST_PIXEL = { left: 0, top: 0, width: 1, height: 1 };

/** The standard sRGB profile has 3,144 bytes, and those of phones and browsers fewer. */
const MAX_PROFILE_BYTES = 4096;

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

  const asSent = await keepPicture(untrusted, header).catch(() => null);
  if (asSent) return asSent;
  try {
    const image =
      header.compression === 'hevc' ? await decodeHeic(untrusted) : openUntrustedPhoto(untrusted);
    return await image
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: '#ffffff' })
      .jpeg({ quality: 90, optimiseCoding: false })
      .toBuffer();
  } catch (cause) {
    throw isProblem(cause) ? cause : new Problem('photo_damaged', {}, { cause });
  }
}

/** The app sends photos that need only lose their metadata. Encoding them again would blur them. */
async function keepPicture(photo: Buffer, header: Metadata): Promise<Buffer | null> {
  const { format, channels, width, height, orientation = 1, icc } = header;
  const isReady =
    format === 'jpeg' &&
    channels === 3 &&
    orientation === 1 &&
    Math.max(width, height) <= LONGEST_SIDE &&
    photo.length * 8 <= width * height * MAX_BITS_PER_PIXEL &&
    (!icc || isSrgb(icc));
  const stripped = isReady ? stripJpeg(photo) : null;
  // Only its tables can stop a whole scan from decoding, and the first pixel needs them all.
  if (stripped) await openPhoto(stripped).extract(FIRST_PIXEL).raw().toBuffer();
  return stripped;
}

function isSrgb(profile: Buffer): boolean {
  return (
    profile.length <= MAX_PROFILE_BYTES && /^sRGB/.test(parseProfile(profile).description ?? '')
  );
}
