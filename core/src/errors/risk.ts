import type { ErrorTable } from './define';

export const riskErrors = {} satisfies ErrorTable;
