import type { Capability } from '../platform/capability';

export const privacyCapability: Capability = { routes: [] };
