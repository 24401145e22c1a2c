import { listCases, reassignCase } from '@notary/core/contract/cases';
import * as api from '@notary/core/contract/offices';
import { expect, test } from 'vitest';
import { outcome, view } from '../cases/testing/helpers';
import { caseAt } from '../testing/cases';
import { useTestServer } from '../testing/test-server';

const server = useTestServer();

const add = (manager, { idNumber, phone }, more = {}) =>
  manager.call(api.addStaff, { body: { idNumber, phone, role: 'clerk', ...more } });
const change = (manager, { id }, body) => manager.call(api.changeStaff, { params: { id }, body });
const deactivate = (manager, { id }) => manager.call(api.deactivateStaff, { params: { id } });

test('a manager adds a verified person, who can work at once, and changes their role and unit', async () => {
  const sale = await caseAt(server, 'submitted');
  const { manager, clerk, id } = sale.office;
  const person = await server.person({ fullName: 'BÙI THỊ MỚI' });
  await add(manager, person, { unit: 'Tổ 1' });
  expect((await person.call(listCases, { query: {} })).items).toMatchObject([{ id: sale.id }]);
  await change(manager, person, { role: 'notary' });
  expect((await manager.call(api.listStaff))[0]).toMatchObject({
    id: person.id,
    role: 'notary',
    unit: 'Tổ 1',
  });
  await change(manager, person, { unit: ' ' });
  expect((await manager.call(api.listStaff))[0]).toMatchObject({ role: 'notary', unit: null });
  const notaries = await clerk.call(api.listNotaries, { params: { id } });
  expect(notaries.map(notary => notary.fullName)).toEqual(['BÙI THỊ MỚI', 'TRẦN CÔNG CHÍNH']);
});

test("a stranger, a wrong phone and another office's staff get the same refusal", async () => {
  const [{ manager }, other, person] = [
    await server.office(),
    await server.office(),
    await server.person(),
  ];
  const unknown = { idNumber: '000190000999', phone: '0399000999' };
  for (const candidate of [unknown, { ...person, phone: unknown.phone }, other.clerk]) {
    expect(await outcome(add(manager, candidate))).toBe('staff_not_eligible');
  }
  expect(await outcome(deactivate(manager, other.clerk))).toBe('not_found');
  expect(await outcome(manager.call(api.listNotaries, { params: { id: other.id } }))).toBe(
    'not_found',
  );
});

test('the last manager cannot be removed, and nobody changes their own role', async () => {
  const { manager, clerk } = await server.office();
  expect(await outcome(deactivate(manager, manager))).toBe('last_manager');
  await change(manager, clerk, { role: 'manager' });
  expect(await outcome(change(manager, manager, { role: 'notary' }))).toBe('own_role');
  expect(await outcome(deactivate(manager, manager))).toBe('own_role');
  expect(await outcome(change(manager, manager, { role: 'manager', unit: 'Ban' }))).toBe('ok');
  expect(await outcome(deactivate(clerk, manager))).toBe('ok');
});

test("a deactivated clerk loses the office's cases on their next request, and the cases are free", async () => {
  const sale = await caseAt(server, 'opened');
  const { manager, clerk, notary } = sale.office;
  expect(await manager.call(api.listStaff)).toContainEqual(
    expect.objectContaining({ id: clerk.id, openCases: 1 }),
  );
  await deactivate(manager, clerk);
  expect(await outcome(view(clerk, sale))).toBe('not_found');
  expect(await view(notary, sale)).toMatchObject({ status: 'in_review', assignedClerk: null });
});

test.each([
  ['is deactivated', office => deactivate(office.manager, office.notary)],
  ['becomes a clerk', office => change(office.manager, office.notary, { role: 'clerk' })],
])('when a notary %s, their signing round is void and review resumes', async (_, act) => {
  const sale = await caseAt(server, 'signed');
  await act(sale.office);
  const after = await view(sale.office.clerk, sale);
  expect(after).toMatchObject({
    status: 'in_review',
    assignedNotary: null,
    assignedClerk: sale.office.clerk.id,
    document: null,
  });
  expect(after.timeline.at(-1).kind).toBe('round_voided');
});

test('a manager reassigns a case within the office, and may recall it from its notary', async () => {
  const sale = await caseAt(server, 'forwarded');
  const { manager, id: officeId } = sale.office;
  const second = await server.person({ role: 'clerk', officeId });
  const reassign = body => outcome(manager.call(reassignCase, { params: sale.params, body }));
  for (const { id } of [manager, (await server.office()).clerk, sale.parties[0]]) {
    expect(await reassign({ clerkId: id })).toBe('assignee_not_eligible');
  }
  await reassign({ clerkId: second.id });
  expect(await view(manager, sale)).toMatchObject({
    status: 'awaiting_signatures',
    assignedClerk: second.id,
  });
  await reassign({ clerkId: second.id, recall: true });
  expect(await view(manager, sale)).toMatchObject({ status: 'in_review', assignedNotary: null });
});
