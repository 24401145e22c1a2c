import { MAX_PHOTO_PIXELS } from '@notary/core/photos';
import sharp, { type Sharp } from 'sharp';

/** A flaw that a phone's viewer would pass over does not stop a photo from being read here. */
const LENIENT = { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PHOTO_PIXELS } as const;

/**
 * For a stored photo. Its scan may never have been decoded whole, and within its limits the
 * decoder would give up at the hundredth flaw.
 */
export function openPhoto(photo: Uint8Array): Sharp {
  return sharp(photo, { ...LENIENT, unlimited: true });
}

export function openUntrustedPhoto(photo: Uint8Array): Sharp {
  return sharp(photo, LENIENT);
}
