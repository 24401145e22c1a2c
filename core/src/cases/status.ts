import type { CaseStatus } from '../model';

/** Every move that a case can make. */
const NEXT_STATUSES: Record<CaseStatus, readonly CaseStatus[]> = {
  draft: ['submitted', 'cancelled'],
  submitted: ['in_review', 'cancelled'],
  in_review: ['returned', 'awaiting_signatures', 'cancelled'],
  returned: ['submitted', 'cancelled'],
  awaiting_signatures: ['notarized', 'in_review', 'cancelled'],
  notarized: ['archived'],
  archived: [],
  cancelled: [],
};

export function canMove(from: CaseStatus, to: CaseStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}

/** Submitted and not yet ended. */
export const OPEN_STATUSES = [
  'submitted',
  'in_review',
  'returned',
  'awaiting_signatures',
] as const satisfies CaseStatus[];

export const SEALED_STATUSES = ['notarized', 'archived'] as const satisfies CaseStatus[];

export function isSealed(status: CaseStatus): boolean {
  return SEALED_STATUSES.some(sealed => sealed === status);
}
