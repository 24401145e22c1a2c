import type { Wording } from '../wording';

export interface ErrorEntry extends Wording {
  status: number;
}

export type ErrorTable = Record<string, ErrorEntry>;
