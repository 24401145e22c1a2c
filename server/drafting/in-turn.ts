import { takeTurns } from '../platform/take-turns';

/** Makes large files one after another, so that this process holds one of them at a time. */
export const inTurn = takeTurns();
