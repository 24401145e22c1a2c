import type { Capability } from '../platform/capability';

export const identityCapability: Capability = { routes: [] };
