import { getCase } from '@notary/core/contract/case-view';
import { getRiskReport, justifyWarning, searchRisk } from '@notary/core/contract/risk';
import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { loadCase } from '../cases/load-case';
import { signAs } from '../demo/case-steps';
import { caseAt } from '../testing/cases';
import { useTestServer } from '../testing/test-server';
import { lockAssets } from './lock-assets';

const server = useTestServer();

async function answerWarnings({ id: caseId, office: { notary } }) {
  for (const { id } of await notary.call(searchRisk, { body: { caseId } })) {
    await notary.call(justifyWarning, { params: { id }, body: { justification: 'Đã xác minh.' } });
  }
}

/** Starts the work with the asset held, and lets go once two sealings wait at its lock. */
async function meetAtLock(sale, start) {
  const { ctx } = server;
  const waiting = sql`select 1 from pg_locks where locktype = 'advisory' and not granted
    and database = (select oid from pg_database where datname = current_database())`;
  let work;
  await ctx.db.transaction(async tx => {
    await lockAssets(ctx, tx, await loadCase(ctx, tx, sale.id));
    work = start();
    await vi.waitUntil(async () => (await ctx.db.execute(waiting)).rows.length === 2, 30_000);
  });
  return work;
}

test('when two offices seal a sale of one asset at once, the second must answer a new warning', async () => {
  const first = await caseAt(server, 'signed');
  const second = await caseAt(server, 'signed', {
    parties: [first.parties[0], await server.person()],
    // The same parcel under a reissued certificate.
    fields: { ...first.fields, 'land.serial': 'ZZ00000009' },
  });
  const sales = [first, second];
  for (const sale of sales) await answerWarnings(sale);

  const outcomes = await meetAtLock(first, () =>
    Promise.allSettled(sales.map(sale => signAs(sale.office.notary, sale.id))),
  );
  expect(outcomes.map(outcome => outcome.reason?.code ?? 'sealed').sort()).toEqual([
    'sealed',
    'warnings_unjustified',
  ]);

  const late = sales[outcomes.findIndex(outcome => outcome.status === 'rejected')];
  const { notary } = late.office;
  const { warnings } = await notary.call(getRiskReport, { params: late.params });
  expect(warnings[0]).toMatchObject({
    rule: 'earlier_sale',
    matchedCaseId: null,
    justification: null,
    reason: expect.stringContaining('the earlier seller, selling again'),
  });

  await answerWarnings(late);
  await signAs(notary, late.id);
  const sealed = await notary.call(getCase, { params: late.params });
  expect(sealed.registryNumber).toMatch(/\/000001$/);
});
