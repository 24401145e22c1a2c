import type { ErrorTable } from './define';

export const syncErrors = {} satisfies ErrorTable;
