import type { Capability } from '../platform/capability';

export const casesCapability: Capability = { routes: [] };
