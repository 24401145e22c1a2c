import { isOverdue } from '@notary/core/cases/progress';
import type { CaseSummary } from '@notary/core/contract/case-view';
import type { cases } from './tables';

export type SummarySource = Omit<typeof cases.$inferSelect, 'notes'> & {
  creatorName: string;
  officeName: string;
};

/** Someone who is only invited learns the inviter, the office and the type. */
export function summarizeCase(source: SummarySource, invited: boolean, now: Date): CaseSummary {
  const { id, officeId, officeName, type, status, createdBy, creatorName, dueOn } = source;
  const createdAt = source.createdAt.toISOString();
  const withheld = <T>(value: T): T | null => (invited ? null : value);
  return {
    ...{ id, officeId, officeName, type, status, createdBy, creatorName, createdAt, invited },
    transaction: withheld(source.transaction),
    assignedClerk: withheld(source.assignedClerk),
    assignedNotary: withheld(source.assignedNotary),
    registryNumber: withheld(source.registryNumber),
    notarizedAt: withheld(source.notarizedAt?.toISOString() ?? null),
    dueOn: withheld(dueOn),
    overdue: !invited && isOverdue(status, dueOn, now),
  };
}
