import type { Capability } from '../platform/capability';

export const accountsCapability: Capability = { routes: [] };
