import type { Capability } from '../platform/capability';

export const signingCapability: Capability = { routes: [] };
