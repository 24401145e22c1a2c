import * as api from '@notary/core/contract/privacy';
import { route, type Route } from '../platform/http/route';
import { exportData } from './export-data';

export const privacyRoutes: Route[] = [
  route(api.exportData, (ctx, { actor }) => exportData(ctx, actor)),
];
