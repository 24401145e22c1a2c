import type { Capability } from '../platform/capability';

export const integrityCapability: Capability = { routes: [] };
