import type { Capability } from '../platform/capability';

export const alertsCapability: Capability = { routes: [] };
