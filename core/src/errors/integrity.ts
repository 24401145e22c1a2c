import type { ErrorTable } from './define';

export const integrityErrors = {} satisfies ErrorTable;
