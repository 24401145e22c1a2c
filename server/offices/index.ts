import * as api from '@notary/core/contract/offices';
import type { Capability } from '../platform/capability';
import { route } from '../platform/http/route';
import { addStaff } from './add-staff';
import { listOffices } from './list-offices';
import { listNotaries, listStaff } from './list-staff';
import { listPaperViews } from './paper-views';

export const officesCapability: Capability = {
  routes: [
    route(api.listOffices, (ctx, { query }) => listOffices(ctx.db, query)),
    route(api.listNotaries, (ctx, { actor, params }) => listNotaries(ctx, actor, params.id)),
    route(api.listStaff, (ctx, { actor }) => listStaff(ctx, actor.officeId)),
    route(api.addStaff, (ctx, { actor, body }) => addStaff(ctx, actor, body)),
    route(api.listPaperViews, (ctx, { actor, query }) =>
      listPaperViews(ctx, actor.id, query.cursor),
    ),
  ],
};
