import { MAX_PHOTO_PIXELS } from '@notary/core/photos';
import sharp, { type Sharp } from 'sharp';

/** A flaw that a phone's viewer would pass over does not stop a photo from being read here. */
export function openPhoto(photo: Uint8Array): Sharp {
  return sharp(photo, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PHOTO_PIXELS });
}
