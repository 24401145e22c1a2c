import type { Capability } from '../platform/capability';
import { casesRoutes } from './cases-routes';
import { replayRole } from './change-staff';
import { draftingRoutes } from './drafting-routes';
import { replayAccountErasure } from './erase-account';
import { eraseWhenDue } from './erase-when-due';
import { privacyRoutes } from './privacy-routes';
import { replayBookLine, replaySeal } from './replay-seal';
import { signingRoutes } from './signing-routes';

export const workflowsCapability: Capability = {
  routes: [...casesRoutes, ...draftingRoutes, ...signingRoutes, ...privacyRoutes],
  sweeps: [eraseWhenDue],
  replays: [replayBookLine, replaySeal, replayRole, replayAccountErasure],
};
