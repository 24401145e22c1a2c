import type { TallySource } from '@notary/core/statistics';
import { vietnamDay } from '@notary/core/time';

/** The local version of the statistics: it counts seeded cases one by one, with no database. */
export function seededTallies(seeded): TallySource {
  return {
    async tally(officeId, { from, starts }) {
      const since = (column: string) =>
        seeded
          .filter(row => row.officeId === officeId && row[column])
          .filter(row => vietnamDay(row[column]) >= from)
          .map(row => ({
            ...row,
            notaryId: row.assignedNotary,
            handlerId: row.assignedNotary ?? row.assignedClerk,
            count: 1,
          }));
      return {
        created: since('createdAt').filter(row => row.submittedAt),
        warned: since('createdAt').filter(row => row.warned),
        notarized: since('notarizedAt').map(row => ({
          ...row,
          from: starts.findLast(start => start <= vietnamDay(row.notarizedAt)),
          turnaroundMs: row.notarizedAt - row.createdAt,
        })),
      };
    },
  };
}
