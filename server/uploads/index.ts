import { uploadPhoto } from '@notary/core/contract/uploads';
import type { Capability } from '../platform/capability';
import { route } from '../platform/http/route';
import { storePhoto } from './store-photo';
import { sweepUnusedUploads } from './sweep-uploads';

export const uploadsCapability: Capability = {
  routes: [
    route(uploadPhoto, (ctx, { actor, query, file }) =>
      storePhoto(ctx, actor, query.purpose, file),
    ),
  ],
  sweeps: [sweepUnusedUploads],
};
