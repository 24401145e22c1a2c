import * as api from '@notary/core/contract/signing';
import { route, type Route } from '../platform/http/route';
import { openDocument } from './open-document';
import { signDocument } from './sign-document';

export const signingRoutes: Route[] = [
  route(api.signDocument, (ctx, { actor, params, body }) =>
    signDocument(ctx, actor, params.id, body),
  ),
  route(api.downloadDocument, (ctx, { actor, params }) => openDocument(ctx, actor, params.id)),
];
