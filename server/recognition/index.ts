import type { Capability } from '../platform/capability';

export const recognitionCapability: Capability = { routes: [] };
