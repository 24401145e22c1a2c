import { z } from 'zod';
import { CaseStatus, CaseType } from '../model';
import { endpoint } from './endpoint';
import { Day, Id } from './shapes';

export const StatsRange = z.enum(['7d', '30d', '12m']);
export type StatsRange = z.infer<typeof StatsRange>;

const Deeds = z.object({
  /** Cases notarized in the period, whether or not they have been archived since. */
  notarized: z.int(),
  /** The mean of `notarizedAt − createdAt`. Null when there is no case to take it over. */
  meanTurnaroundMs: z.number().nullable(),
});

export const Figures = Deeds.extend({
  /** Submitted cases that were created in the period, by their status now. */
  byStatus: z.record(CaseStatus, z.int()),
  byType: z.record(CaseType, z.int()),
  warningCount: z.int(),
  /** For each day or, over 12 months, each month. */
  series: z.array(Deeds.extend({ from: Day })),
});
export type Figures = z.infer<typeof Figures>;

export const Statistics = Figures.extend({
  range: StatsRange,
  from: Day,
  to: Day,
  notaries: z.array(Figures.extend({ id: Id, fullName: z.string().nullable() })),
  units: z.array(Figures.extend({ unit: z.string() })),
});
export type Statistics = z.infer<typeof Statistics>;

export const getStatistics = endpoint({
  method: 'GET',
  path: '/stats',
  summary: 'Count the cases of the office, each notary and each unit',
  access: 'manager',
  query: z.object({ range: StatsRange.default('30d') }),
  reply: Statistics,
});
