import { getHealth } from '@notary/core/contract/service';
import type { Capability } from './capability';
import { deleteBlobs } from './files/files';
import { forgetOldRequests } from './http/idempotency';
import { route } from './http/route';
import { handleJob } from './jobs/job';

export const platformCapability: Capability = {
  routes: [route(getHealth, async ({ mode, clock }) => ({ mode, now: clock.now().toISOString() }))],
  jobs: [
    handleJob(deleteBlobs, async ({ files }, { ids }) => {
      for (const id of ids) await files.blobs.delete(id);
    }),
  ],
  sweeps: [forgetOldRequests],
};
