import { getRiskReport, justifyWarning, searchRisk } from '@notary/core/contract/risk';
import {
  addBlockedEntry,
  getBlockedEntry,
  listBlockedEntries,
  releaseBlockedEntry,
} from '@notary/core/contract/risk-blocks';
import type { Capability } from '../platform/capability';
import { route } from '../platform/http/route';
import { addEntry, listEntries, readEntry, releaseEntry } from './blocked-list';
import { justify } from './justify-warning';
import { readReport, searchForCase, searchFreely } from './search-risk';

export const riskCapability: Capability = {
  routes: [
    route(searchRisk, (ctx, { actor, body: { caseId, ...terms } }) =>
      caseId ? searchForCase(ctx, actor, caseId, terms) : searchFreely(ctx, actor, terms),
    ),
    route(getRiskReport, (ctx, { actor, params }) => readReport(ctx, actor, params.id)),
    route(justifyWarning, (ctx, { actor, params, body }) =>
      ctx.commit(async tx => {
        await justify(ctx, tx, actor, params.id, body.justification);
        return {};
      }),
    ),
    route(listBlockedEntries, (ctx, { actor, body }) => listEntries(ctx, actor, body)),
    route(getBlockedEntry, (ctx, { actor, params }) => readEntry(ctx, actor, params.id)),
    route(addBlockedEntry, (ctx, { actor, body }) =>
      ctx.commit(tx => addEntry(ctx, tx, actor, body)),
    ),
    route(releaseBlockedEntry, (ctx, { actor, params, body }) =>
      ctx.commit(async tx => {
        await releaseEntry(ctx, tx, actor, params.id, body.reason);
        return {};
      }),
    ),
  ],
};
