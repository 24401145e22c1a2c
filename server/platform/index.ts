import { getHealth, getReadiness } from '@notary/core/contract/service';
import { MINUTE, SECOND } from '@notary/core/time';
import type { Capability } from './capability';
import { deleteLooseBlobs } from './files/delete-loose-blobs';
import { deleteBlobs } from './files/files';
import { forgetCallCounts } from './http/call-counts';
import { forgetOldRequests } from './http/idempotency';
import { route } from './http/route';
import { handleJob } from './jobs/job';
import { checkReadiness } from './readiness';

export const platformCapability: Capability = {
  routes: [
    route(getHealth, async ({ mode, clock }) => ({ mode, now: clock.now().toISOString() })),
    route(getReadiness, ctx => checkReadiness(ctx).then(() => ({}))),
  ],
  jobs: [handleJob(deleteBlobs, deleteLooseBlobs)],
  sweeps: [
    forgetOldRequests,
    forgetCallCounts,
    { name: 'delete-loose-blobs', everyMs: 10 * MINUTE, run: deleteLooseBlobs },
    { name: 'copy-out-journal', everyMs: 2 * SECOND, run: ({ journal }) => journal.keepUp() },
  ],
};
