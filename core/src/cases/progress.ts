import type { CaseView, Party, Signature } from '../contract/case-view';
import type { CaseStatus } from '../model';
import { vietnamDay, type Day } from '../time';

interface Progress {
  status: CaseStatus;
  parties: Pick<Party, 'invitation' | 'verification'>[];
  signatures: Pick<Signature, 'role' | 'status'>[];
  /** Whether a party who has yet to sign is before the notary, and so can. */
  signingOpen: boolean;
}

/** Whom the case is waiting for. */
export function nextActor(progress: Progress): CaseView['nextActor'] {
  const { status, parties, signatures, signingOpen } = progress;
  switch (status) {
    case 'draft':
    case 'returned':
      return 'creator';
    case 'submitted':
      return 'clerk';
    case 'in_review': {
      const declined = parties.some(party => party.invitation === 'declined');
      const verified = parties.every(party => party.verification === 'verified');
      return declined || verified ? 'clerk' : 'parties';
    }
    case 'awaiting_signatures': {
      const unsigned = signatures.some(one => one.role === 'party' && one.status !== 'signed');
      return unsigned && signingOpen ? 'parties' : 'notary';
    }
    case 'notarized':
      return 'authority';
    case 'archived':
    case 'cancelled':
      return null;
  }
}

/** The deadline binds the office, so it does not run while a case is back with the citizen. */
export const DEADLINE_STATUSES = [
  'submitted',
  'in_review',
  'awaiting_signatures',
] as const satisfies CaseStatus[];

export function deadlineRuns(status: CaseStatus): boolean {
  return DEADLINE_STATUSES.some(listed => listed === status);
}

export function isOverdue(status: CaseStatus, dueOn: Day | null, now: Date): boolean {
  return deadlineRuns(status) && dueOn !== null && dueOn < vietnamDay(now);
}
