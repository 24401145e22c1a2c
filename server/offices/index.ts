import type { Capability } from '../platform/capability';

export const officesCapability: Capability = { routes: [] };
