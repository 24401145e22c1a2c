import type { ErrorTable } from './define';

export const signingErrors = {} satisfies ErrorTable;
