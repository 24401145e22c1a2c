import type { caseEventHeads, caseEvents } from '../../cases/tables';
import type { bookEntries } from '../../drafting/tables';
import type { seals } from '../../signing/tables';
import type { ledgerEntries, lostCases, tombstones } from '../tables';

/** What is kept of a case even after its erasure. */
export interface CaseRecords {
  id: string;
  events: (typeof caseEvents.$inferSelect)[];
  head: typeof caseEventHeads.$inferSelect | undefined;
  tombstone: typeof tombstones.$inferSelect | undefined;
  loss: typeof lostCases.$inferSelect | undefined;
  seal: typeof seals.$inferSelect | undefined;
  entry: typeof ledgerEntries.$inferSelect | undefined;
  bookLines: (typeof bookEntries.$inferSelect)[];
}
