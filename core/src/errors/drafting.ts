import type { ErrorTable } from './define';

export const draftingErrors = {} satisfies ErrorTable;
