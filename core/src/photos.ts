import { z } from 'zod';
import type { ErrorCode } from './errors/codes';

export const PhotoPurpose = z.enum(['page', 'id_front', 'id_back', 'selfie', 'witness']);
export type PhotoPurpose = z.infer<typeof PhotoPurpose>;

export const MAX_PAGES = 50;
export const MAX_PHOTO_BYTES = 10 * 2 ** 20;
export const MAX_PHOTO_PIXELS = 100_000_000;

export const MIN_SHORT_SIDE: Record<PhotoPurpose, number> = {
  page: 1000,
  id_front: 1000,
  id_back: 1000,
  selfie: 480,
  witness: 480,
};

/** Why a photo of this size cannot be used, or null. The app asks before it resizes. */
export function photoSizeRefusal(
  purpose: PhotoPurpose,
  { width, height }: { width: number; height: number },
): ErrorCode | null {
  if (width * height > MAX_PHOTO_PIXELS) return 'photo_too_many_pixels';
  return Math.min(width, height) < MIN_SHORT_SIDE[purpose] ? 'photo_too_small' : null;
}

/** The long side, in pixels, that is enough to compare two faces. */
export const FACE_SIDE = 1200;
