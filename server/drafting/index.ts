import type { Capability } from '../platform/capability';

export const draftingCapability: Capability = { routes: [] };
