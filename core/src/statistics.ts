import type { Figures, StatsRange } from './contract/statistics';
import { CaseStatus, CaseType } from './model';
import { addDays, type Day } from './time';

/** Whole days or months in Vietnam time, the running one included. */
export interface Period {
  step: 'day' | 'month';
  from: Day;
  /** The first day of each step. */
  starts: Day[];
}

/** Whose work some cases are. Until a case has a notary, it counts for its clerk's unit. */
export interface Handlers {
  notaryId: string | null;
  handlerId: string | null;
}

export interface Tallies {
  created: (Handlers & { status: CaseStatus; type: CaseType; count: number })[];
  notarized: (Handlers & { from: Day; count: number; turnaroundMs: number })[];
  warned: (Handlers & { count: number })[];
}

/** Where the statistics get their counts. */
export interface TallySource {
  tally(officeId: string, period: Period): Promise<Tallies>;
}

export function periodOf(range: StatsRange, today: Day): Period {
  const length = Number.parseInt(range);
  const step = range === '12m' ? 'month' : 'day';
  const back = (steps: number): Day =>
    step === 'day' ? addDays(today, -steps) : monthStart(today, -steps);
  const starts = Array.from({ length }, (_, index) => back(length - 1 - index));
  return { step, from: back(length - 1), starts };
}

/** The figures of the cases whose handlers pass `counts`. */
export function figuresOf(
  tallies: Tallies,
  { starts }: Period,
  counts: (handlers: Handlers) => boolean,
): Figures {
  const created = tallies.created.filter(counts);
  const notarized = tallies.notarized.filter(counts);
  const countBy = <Key extends string>(
    keys: Key[],
    column: 'status' | 'type',
  ): Record<Key, number> =>
    Object.fromEntries(
      keys.map(key => [key, total(created.filter(row => row[column] === key))]),
    ) as Record<Key, number>;
  return {
    ...deedsOf(notarized),
    byStatus: countBy(CaseStatus.options, 'status'),
    byType: countBy(CaseType.options, 'type'),
    warningCount: total(tallies.warned.filter(counts)),
    series: starts.map(from => ({ from, ...deedsOf(notarized.filter(row => row.from === from)) })),
  };
}

const total = (rows: { count: number }[]): number => rows.reduce((sum, row) => sum + row.count, 0);

function deedsOf(rows: Tallies['notarized']): Pick<Figures, 'notarized' | 'meanTurnaroundMs'> {
  const notarized = total(rows);
  const turnaroundMs = rows.reduce((sum, row) => sum + row.turnaroundMs, 0);
  return { notarized, meanTurnaroundMs: notarized > 0 ? turnaroundMs / notarized : null };
}

function monthStart(day: Day, months: number): Day {
  const start = Date.UTC(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1 + months);
  return new Date(start).toISOString().slice(0, 10);
}
