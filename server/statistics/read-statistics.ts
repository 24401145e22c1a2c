import type { Statistics, StatsRange } from '@notary/core/contract/statistics';
import { figuresOf, periodOf, type TallySource } from '@notary/core/statistics';
import { vietnamDay } from '@notary/core/time';
import { eq } from 'drizzle-orm';
import { readPeople } from '../accounts/people';
import { users } from '../accounts/tables';
import type { Context } from '../platform/context';

const alphabetically = new Intl.Collator('vi').compare;

export async function readStatistics(
  ctx: Context,
  source: TallySource,
  officeId: string,
  range: StatsRange,
): Promise<Statistics> {
  const today = vietnamDay(ctx.clock.now());
  const period = periodOf(range, today);
  const tallies = await source.tally(officeId, period);
  const staff = await ctx.db
    .select({ id: users.id, role: users.role, unit: users.unit })
    .from(users)
    .where(eq(users.officeId, officeId));

  // A notary who has left keeps their line while they have cases in the period.
  const notaryIds = new Set([
    ...staff.filter(member => member.role === 'notary').map(member => member.id),
    ...[tallies.created, tallies.notarized, tallies.warned]
      .flat()
      .flatMap(row => row.notaryId ?? []),
  ]);
  const people = await readPeople(ctx, ctx.db, [...notaryIds]);
  const notaries = [...notaryIds].map(id => ({
    id,
    fullName: people.get(id)?.identity?.fullName ?? null,
    ...figuresOf(tallies, period, row => row.notaryId === id),
  }));

  const unitOf = new Map<string | null, string | null>(staff.map(({ id, unit }) => [id, unit]));
  const units = [...new Set(staff.flatMap(member => member.unit ?? []))];
  return {
    range,
    from: period.from,
    to: today,
    ...figuresOf(tallies, period, () => true),
    notaries: notaries.sort((one, other) =>
      alphabetically(one.fullName ?? '', other.fullName ?? ''),
    ),
    units: units.sort(alphabetically).map(unit => ({
      unit,
      ...figuresOf(tallies, period, row => unitOf.get(row.handlerId) === unit),
    })),
  };
}
