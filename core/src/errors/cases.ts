import type { ErrorTable } from './define';

export const casesErrors = {} satisfies ErrorTable;
