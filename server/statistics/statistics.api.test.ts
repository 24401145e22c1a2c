import { randomUUID } from 'node:crypto';
import { getStatistics } from '@notary/core/contract/statistics';
import { CaseStatus, CaseType } from '@notary/core/model';
import { DAY, HOUR, later } from '@notary/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cases } from '../cases/tables';
import { riskWarnings } from '../risk/tables';
import { useTestServer } from '../testing/test-server';
import { readStatistics } from './read-statistics';
import { seededTallies } from './testing/seeded-tallies';

const server = useTestServer();
/** Half past midnight on 1 March in Vietnam, while it is still February in UTC. */
const NOW = new Date('2028-03-01T00:30:00+07:00');
const STARTS = { '7d': '2028-02-24', '30d': '2028-02-01', '12m': '2027-04-01' };
const dayInVietnam = new Intl.DateTimeFormat('en-CA', { timeZone: 'Asia/Ho_Chi_Minh' }).format;

/** Counts one case at a time, straight from the definitions. */
function naiveFigures(rows, range) {
  const inRange = at => at !== null && dayInVietnam(at) >= STARTS[range];
  const created = rows.filter(row => row.submittedAt && inRange(row.createdAt));
  const countBy = (values, column) =>
    Object.fromEntries(
      values.map(value => [value, created.filter(row => row[column] === value).length]),
    );
  const deeds = sealed => ({
    notarized: sealed.length,
    meanTurnaroundMs: sealed.length
      ? expect.closeTo(
          sealed.reduce((sum, row) => sum + (row.notarizedAt - row.createdAt), 0) / sealed.length,
        )
      : null,
  });
  const sealed = rows.filter(row => inRange(row.notarizedAt));
  const stepOf = ({ notarizedAt }) =>
    range === '12m' ? `${dayInVietnam(notarizedAt).slice(0, 7)}-01` : dayInVietnam(notarizedAt);
  return {
    ...deeds(sealed),
    byStatus: countBy(CaseStatus.options, 'status'),
    byType: countBy(CaseType.options, 'type'),
    warningCount: rows.filter(row => row.warned && inRange(row.createdAt)).length,
    series: expect.arrayContaining(
      sealed
        .map(stepOf)
        .map(from => ({ from, ...deeds(sealed.filter(row => stepOf(row) === from)) })),
    ),
  };
}

test('the figures of the office, each notary and each unit agree with counting by hand', async () => {
  server.clock.set(NOW);
  const [office, other] = [await server.office(), await server.office()];
  const staff = (role, unit) => server.person({ role, unit, officeId: office.id });
  const [north, south, clerk] = [
    await staff('notary', 'Tổ 1'),
    await staff('notary', 'Tổ 2'),
    await staff('clerk', 'Tổ 1'),
  ];
  const drawn = fc.record({
    officeId: fc.constantFrom(office.id, office.id, other.id),
    status: fc.constantFrom(...CaseStatus.options, 'archived', 'archived'),
    type: fc.constantFrom(...CaseType.options),
    assignedNotary: fc.constantFrom(north.id, south.id, office.notary.id, null),
    assignedClerk: fc.constantFrom(clerk.id, office.clerk.id),
    ago: fc.noBias(fc.oneof(fc.nat(9 * DAY), fc.nat(35 * DAY), fc.nat(400 * DAY))),
    took: fc.noBias(fc.nat(90 * HOUR)),
    warned: fc.boolean(),
  });
  const rows = fc.sample(drawn, { seed: 11, numRuns: 600 }).map(({ ago, took, ...row }) => ({
    ...row,
    id: randomUUID(),
    createdBy: randomUUID(),
    notes: Buffer.alloc(0),
    createdAt: later(NOW, -ago - took),
    submittedAt: row.status === 'draft' ? null : later(NOW, -ago - took),
    notarizedAt: ['notarized', 'archived'].includes(row.status) ? later(NOW, -ago) : null,
  }));
  const warning = {
    rule: 'open_case',
    identity: '',
    severity: 'medium',
    details: Buffer.alloc(0),
    standing: true,
  };
  await server.ctx.db.insert(cases).values(rows);
  await server.ctx.db.insert(riskWarnings).values(
    rows
      .filter(row => row.warned)
      .map(({ id, officeId, createdAt }) => ({
        ...warning,
        id,
        caseId: id,
        officeId,
        raisedAt: createdAt,
      })),
  );

  const own = rows.filter(row => row.officeId === office.id);
  for (const [range, steps] of [
    ['7d', 7],
    ['30d', 30],
    ['12m', 12],
  ]) {
    const stats = await office.manager.call(getStatistics, { query: { range } });
    expect(stats).toMatchObject({
      from: STARTS[range],
      to: '2028-03-01',
      ...naiveFigures(own, range),
    });
    expect(stats.series).toHaveLength(steps);
    expect(await readStatistics(server.ctx, seededTallies(rows), office.id, range)).toEqual(stats);
    expect(stats.notaries).toHaveLength(3);
    for (const notary of stats.notaries) {
      expect(notary).toMatchObject(
        naiveFigures(
          own.filter(row => row.assignedNotary === notary.id),
          range,
        ),
      );
    }
    const handledBy = (...people) =>
      own.filter(row => people.some(({ id }) => id === (row.assignedNotary ?? row.assignedClerk)));
    expect(stats.units).toMatchObject([
      { unit: 'Tổ 1', ...naiveFigures(handledBy(north, clerk), range) },
      { unit: 'Tổ 2', ...naiveFigures(handledBy(south), range) },
    ]);
  }
});

test('an office without cases has no mean, and only its manager may ask', async () => {
  const { manager, notary } = await server.office();
  expect(await manager.call(getStatistics, { query: {} })).toMatchObject({
    range: '30d',
    notarized: 0,
    meanTurnaroundMs: null,
    notaries: [{ fullName: 'TRẦN CÔNG CHÍNH', notarized: 0 }],
  });
  await expect(notary.call(getStatistics, { query: {} })).rejects.toMatchObject({
    code: 'role_forbidden',
  });
});
