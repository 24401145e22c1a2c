import type { Capability } from '../platform/capability';

export const syncCapability: Capability = { routes: [] };
