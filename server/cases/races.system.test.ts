import { randomUUID } from 'node:crypto';
import * as api from '@notary/core/contract/cases';
import { correctCase } from '@notary/core/contract/drafting';
import { changeStaff, deactivateStaff } from '@notary/core/contract/offices';
import { expect, test } from 'vitest';
import { signAs } from '../demo/case-steps';
import { caseAt } from '../testing/cases';
import { useTestServer } from '../testing/test-server';
import { emptyDraft, outcome, pageRef, view } from './testing/helpers';

const server = useTestServer();

const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

async function tally(calls) {
  const counts = {};
  for (const code of await Promise.all(calls.map(outcome))) counts[code] = (counts[code] ?? 0) + 1;
  return counts;
}

test('of 56 pages added at once, 50 are taken and numbered 1 to 50', async () => {
  const person = await server.person();
  const params = await emptyDraft(person, await server.office());
  const refs = await times(56, () => pageRef(person));
  const calls = refs.map(fileRef => person.call(api.addPage, { params, body: { fileRef } }));
  expect(await tally(calls)).toEqual({ ok: 50, too_many_pages: 6 });
  expect((await view(person, params)).pages.map(page => page.order)).toEqual(
    await times(50, index => index + 1),
  );
});

test('of 8 clerks who open a case at once, one gets it', async () => {
  const sale = await caseAt(server, 'submitted');
  const clerks = await times(8, () => server.person({ role: 'clerk', officeId: sale.office.id }));
  const codes = await Promise.all(clerks.map(clerk => outcome(clerk.call(api.openCase, sale))));
  expect(codes.toSorted()).toEqual(['ok', ...Array(7).fill('wrong_status')]);
  expect((await view(clerks[0], sale)).assignedClerk).toBe(clerks[codes.indexOf('ok')].id);
});

test('of several edits against one revision, one is saved', async () => {
  const sale = await caseAt(server, 'opened');
  const { clerk } = sale.office;
  const { revision } = await view(clerk, sale);
  const calls = ['gift', 'lease', 'mortgage', 'land_sale', 'vehicle_sale'].map(transaction =>
    clerk.call(api.setParticulars, {
      params: sale.params,
      body: { revision, transaction, capacities: [] },
    }),
  );
  expect(await tally(calls)).toEqual({ ok: 1, stale: 4 });
});

test('one client-made id sent 6 times at once makes one case', async () => {
  const person = await server.person();
  const body = { id: randomUUID(), type: 'contract', officeId: (await server.office()).id };
  expect(
    await tally(Array.from({ length: 6 }, () => person.call(api.createCase, { body }))),
  ).toEqual({ ok: 6 });
  expect((await person.call(api.listCases, { query: {} })).items).toHaveLength(1);
});

test('submissions sent at once do not get past the daily cap on invitations', async () => {
  const [person, office] = [await server.person(), await server.office()];
  const guests = await times(7, index => ({
    idNumber: `00019055500${index}`,
    phone: `037755500${index}`,
  }));
  const drafts = await times(6, () =>
    caseAt(server, 'draft', { office, parties: [person, ...guests] }),
  );
  expect(await tally(drafts.map(draft => person.call(api.submitCase, draft)))).toEqual({
    ok: 4,
    too_many_invitations: 2,
  });
});

test('a case that is cancelled while it is sealed ends as one or the other', async () => {
  const sale = await caseAt(server, 'signed');
  const [seller] = sale.parties;
  const [sealing, cancelling] = await Promise.allSettled([
    signAs(sale.office.notary, sale.id),
    new Promise(resolve => setTimeout(resolve, 100)).then(() =>
      seller.call(api.cancelCase, { params: sale.params, body: { reason: 'Đổi ý' } }),
    ),
  ]);
  expect([sealing.status, cancelling.status].sort()).toEqual(['fulfilled', 'rejected']);
  expect(await view(seller, sale)).toMatchObject(
    sealing.status === 'fulfilled'
      ? { status: 'notarized', registryNumber: expect.any(String) }
      : { status: 'cancelled', registryNumber: null },
  );
});

test('of two parties who submit a correction of one deed at once, one goes on', async () => {
  const { parties, params } = await caseAt(server, 'sealed');
  const body = { reason: 'Sai số thửa' };
  const drafts = [];
  for (const party of parties) drafts.push(await party.call(correctCase, { params, body }));
  expect((await view(parties[1], drafts[1])).parties[1].phone).toMatch(/^•{7}/);
  const calls = parties.map((party, index) =>
    party.call(api.submitCase, { params: drafts[index] }),
  );
  expect(await tally(calls)).toEqual({ ok: 1, correction_open: 1 });
});

test('two managers who remove each other at once leave one manager', async () => {
  const { manager, clerk } = await server.office();
  await manager.call(changeStaff, { params: { id: clerk.id }, body: { role: 'manager' } });
  const calls = [
    manager.call(deactivateStaff, { params: { id: clerk.id } }),
    clerk.call(deactivateStaff, { params: { id: manager.id } }),
  ];
  expect(await tally(calls)).toEqual({ ok: 1, role_forbidden: 1 });
});

test('a clerk who is deactivated while opening cases keeps none', async () => {
  const office = await server.office();
  const sales = await times(6, () => caseAt(server, 'submitted', { office }));
  await tally([
    ...sales.map(sale => office.clerk.call(api.openCase, sale)),
    office.manager.call(deactivateStaff, { params: { id: office.clerk.id } }),
  ]);
  const { items } = await office.manager.call(api.listCases, { query: {} });
  expect(items.map(item => item.assignedClerk)).toEqual(Array(6).fill(null));
});
