import { getUnreadAlerts, listAlerts, markAlertsRead } from '@notary/core/contract/alerts';
import type { Capability } from '../platform/capability';
import { route } from '../platform/http/route';
import { markRead, readInbox, readUnread } from './inbox';

export const alertsCapability: Capability = {
  routes: [
    route(listAlerts, ({ db }, { actor, query }) => readInbox(db, actor.id, query.cursor)),
    route(getUnreadAlerts, ({ db }, { actor }) => readUnread(db, actor.id)),
    route(markAlertsRead, (ctx, { actor, body }) =>
      ctx.commit(async tx => {
        await markRead(ctx, tx, actor.id, body.caseId);
        return {};
      }),
    ),
  ],
};
