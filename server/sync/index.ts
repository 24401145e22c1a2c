import { listSyncJobs, retrySyncJob } from '@notary/core/contract/sync';
import type { Capability } from '../platform/capability';
import { route } from '../platform/http/route';
import { handleJob } from '../platform/jobs/job';
import { listJobs, retryJob } from './monitor-jobs';
import { queueDueSyncs, sendDeedJob } from './queue-sync';
import { sendDeed } from './send-deed';

export const syncCapability: Capability = {
  routes: [
    route(listSyncJobs, ({ db }, { actor, query }) => listJobs(db, actor.officeId, query)),
    route(retrySyncJob, (ctx, { actor, params }) =>
      ctx.commit(async tx => {
        await retryJob(ctx, tx, actor.officeId, params.id);
        return {};
      }),
    ),
  ],
  jobs: [handleJob(sendDeedJob, sendDeed, 2)],
  sweeps: [queueDueSyncs],
};
