import { z } from 'zod';
import { MAX_PHOTO_BYTES, PhotoPurpose } from '../photos';
import { endpoint } from './endpoint';
import { Id, Sha256 } from './shapes';

export const uploadPhoto = endpoint({
  method: 'POST',
  path: '/uploads',
  summary: 'Store a photo, upright and without its metadata, for one later use by the caller',
  access: 'any_device',
  query: z.object({ purpose: PhotoPurpose.default('page') }),
  upload: { maxBytes: MAX_PHOTO_BYTES },
  reply: z.object({ fileRef: Id, sha256: Sha256 }),
  perMinute: 120,
});
