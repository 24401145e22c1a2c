import { getCase } from '@notary/core/contract/case-view';
import * as api from '@notary/core/contract/cases';
import * as staffApi from '@notary/core/contract/offices';
import { appendPage, dropPage, orderPages, replacePage } from '../cases/edit-pages';
import { route, type Route } from '../platform/http/route';
import { cancelCase, refuseCase } from './cancel-case';
import { changePages } from './change-pages';
import { changeStaff, deactivateStaff } from './change-staff';
import { openCase } from './open-case';
import { reassignCase } from './reassign-case';
import { submitCase } from './submit-case';
import { viewCase } from './view-case';

export const casesRoutes: Route[] = [
  route(getCase, (ctx, { actor, params }) => viewCase(ctx, actor, params.id)),
  route(api.addPage, (ctx, { actor, params, body }) =>
    changePages(ctx, actor, params.id, (tx, theCase) =>
      appendPage(ctx, tx, theCase, { ...body, userId: actor.id }),
    ),
  ),
  route(api.retakePage, (ctx, { actor, params, body }) =>
    changePages(ctx, actor, params.id, (tx, theCase) =>
      replacePage(ctx, tx, theCase, params.partId, { ...body, userId: actor.id }),
    ),
  ),
  route(api.removePage, (ctx, { actor, params }) =>
    changePages(ctx, actor, params.id, (tx, theCase) => dropPage(ctx, tx, theCase, params.partId)),
  ),
  route(api.reorderPages, (ctx, { actor, params, body }) =>
    changePages(ctx, actor, params.id, (tx, theCase) => orderPages(tx, theCase, body.pageIds)),
  ),
  route(api.submitCase, (ctx, { actor, params }) => submitCase(ctx, actor, params.id)),
  route(api.openCase, (ctx, { actor, params }) => openCase(ctx, actor, params.id)),
  route(api.cancelCase, (ctx, { actor, params, body }) =>
    cancelCase(ctx, actor, params.id, body.reason),
  ),
  route(api.refuseCase, (ctx, { actor, params, body }) => refuseCase(ctx, actor, params.id, body)),
  route(api.reassignCase, (ctx, { actor, params, body }) =>
    reassignCase(ctx, actor, params.id, body),
  ),
  route(staffApi.changeStaff, (ctx, { actor, params, body }) =>
    changeStaff(ctx, actor, params.id, body),
  ),
  route(staffApi.deactivateStaff, (ctx, { actor, params }) =>
    deactivateStaff(ctx, actor, params.id),
  ),
];
