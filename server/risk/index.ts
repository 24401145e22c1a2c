import type { Capability } from '../platform/capability';

export const riskCapability: Capability = { routes: [] };
