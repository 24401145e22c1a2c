import type { ErrorTable } from './define';

export const privacyErrors = {} satisfies ErrorTable;
