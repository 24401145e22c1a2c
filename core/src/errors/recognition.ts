import type { ErrorTable } from './define';

export const recognitionErrors = {} satisfies ErrorTable;
