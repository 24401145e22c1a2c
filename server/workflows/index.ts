import type { Capability } from '../platform/capability';
import { casesRoutes } from './cases-routes';
import { draftingRoutes } from './drafting-routes';
import { signingRoutes } from './signing-routes';

export const workflowsCapability: Capability = {
  routes: [...casesRoutes, ...draftingRoutes, ...signingRoutes],
};
