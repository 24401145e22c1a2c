import type { Period, TallySource } from '@notary/core/statistics';
import { startOfDay } from '@notary/core/time';
import { and, count, eq, gte, isNotNull, sql, type SQL } from 'drizzle-orm';
import { cases } from '../cases/tables';
import type { Db } from '../platform/database/database';
import { riskWarnings } from '../risk/tables';

const notaryId = cases.assignedNotary;
const handlerId = sql<string | null>`coalesce(${cases.assignedNotary}, ${cases.assignedClerk})`;

/** The database counts, so that the reply's size depends on the staff and not on the cases. */
export function storedTallies(db: Db): TallySource {
  return {
    async tally(officeId, period) {
      const since = startOfDay(period.from);
      const inOffice = eq(cases.officeId, officeId);
      const shared = { notaryId, handlerId, count: count() };
      const step = stepOf(period);
      const turnaroundMs = sql`extract(epoch from sum(${cases.notarizedAt} - ${cases.createdAt})) * 1000`;
      const [created, notarized, warned] = await Promise.all([
        db
          .select({ ...shared, status: cases.status, type: cases.type })
          .from(cases)
          .where(and(inOffice, gte(cases.createdAt, since), isNotNull(cases.submittedAt)))
          .groupBy(notaryId, handlerId, cases.status, cases.type),
        db
          .select({
            ...shared,
            from: sql<string>`to_char(${step}, 'YYYY-MM-DD')`,
            turnaroundMs: turnaroundMs.mapWith(Number),
          })
          .from(cases)
          .where(and(inOffice, gte(cases.notarizedAt, since)))
          .groupBy(notaryId, handlerId, step),
        db
          .select(shared)
          .from(riskWarnings)
          .innerJoin(cases, and(inOffice, eq(cases.id, riskWarnings.caseId)))
          .where(and(eq(riskWarnings.officeId, officeId), gte(riskWarnings.raisedAt, since)))
          .groupBy(notaryId, handlerId),
      ]);
      return { created, notarized, warned };
    },
  };
}

/** A fixed offset, as in core, so that no time zone data is needed. */
function stepOf({ step }: Period): SQL {
  const unit = step === 'day' ? sql`'day'` : sql`'month'`;
  return sql`date_trunc(${unit}, ${cases.notarizedAt} at time zone interval '7 hours')`;
}
