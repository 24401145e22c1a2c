import { getStatistics } from '@notary/core/contract/statistics';
import type { Capability } from '../platform/capability';
import { route } from '../platform/http/route';
import { readStatistics } from './read-statistics';
import { storedTallies } from './stored-tallies';

export const statisticsCapability: Capability = {
  routes: [
    route(getStatistics, (ctx, { actor, query }) =>
      readStatistics(ctx, storedTallies(ctx.db), actor.officeId, query.range),
    ),
  ],
};
