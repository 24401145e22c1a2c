import type { Capability } from '../platform/capability';

export const statisticsCapability: Capability = { routes: [] };
