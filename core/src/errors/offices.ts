import type { ErrorTable } from './define';

export const officesErrors = {} satisfies ErrorTable;
