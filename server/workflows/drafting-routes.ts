import * as api from '@notary/core/contract/drafting';
import { route, type Route } from '../platform/http/route';
import { correctCase } from './correct-case';
import { forwardAgain } from './forward-again';
import { forwardCase } from './forward-case';

export const draftingRoutes: Route[] = [
  route(api.forwardCase, (ctx, { actor, params, body }) =>
    forwardCase(ctx, actor, params.id, body),
  ),
  route(api.changeArrangement, (ctx, { actor, params, body }) =>
    forwardAgain(ctx, actor, params.id, body),
  ),
  route(api.correctCase, (ctx, { actor, params, body }) =>
    correctCase(ctx, actor, params.id, body.reason),
  ),
];
