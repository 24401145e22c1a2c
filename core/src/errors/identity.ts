import type { ErrorTable } from './define';

export const identityErrors = {} satisfies ErrorTable;
