import type { ErrorTable } from './define';

export const accountsErrors = {} satisfies ErrorTable;
