import * as booksApi from '@notary/core/contract/books';
import { getCase } from '@notary/core/contract/case-view';
import {
  acceptInvitation,
  addParty,
  refuseCase,
  setParticulars,
  submitCase,
} from '@notary/core/contract/cases';
import * as api from '@notary/core/contract/drafting';
import { editFields, recognizePages } from '@notary/core/contract/recognition';
import { getRiskReport } from '@notary/core/contract/risk';
import { addBlockedEntry, releaseBlockedEntry } from '@notary/core/contract/risk-blocks';
import { TRANSACTIONS } from '@notary/core/cases/transactions';
import { addDays, vietnamYear } from '@notary/core/time';
import { eq } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { advanceCase, signAs } from '../demo/case-steps';
import { plantCase } from '../search/testing/plant-case';
import { caseAt } from '../testing/cases';
import { useTestServer } from '../testing/test-server';
import { bookEntries } from './tables';
import { closedReason, pdfOf, viewOf } from './testing/deeds';

const server = useTestServer();

const refusedAs = (call, code: string) => expect(call).rejects.toMatchObject({ code });
const draft = ({ office, params }) => office.clerk.call(api.generateDraft, { params });
const edit = ({ office, params }, key, value) =>
  office.clerk.call(editFields, { params, body: { fields: [{ key, value }] } });
const forward = ({ office, params }, body = {}) =>
  office.clerk.call(api.forwardCase, { params, body: { notaryId: office.notary.id, ...body } });
const checklistOf = ({ office, params }) => office.clerk.call(api.getChecklist, { params });
const year = () => vietnamYear(server.clock.now());
const linesOf = async (office, book) =>
  (await office.manager.call(booksApi.readBook, { params: { book, year: year() }, query: {} }))
    .items;

const blockLand = ({ office, fields }) =>
  office.manager.call(addBlockedEntry, {
    body: {
      kind: 'block',
      issuer: 'Tòa án Mẫu',
      reference: '01/QĐ',
      issuedOn: '2026-01-05',
      assetIds: [fields['land.serial']],
    },
  });

test('each case type is taken to Notarized, and numbered in its own book', async () => {
  const office = await server.office();
  const people = [await server.person({ fullName: 'ĐẶNG VĂN ĐỨC' }), await server.person()];
  const numbers = [];
  for (const transaction of ['land_sale', 'declaration', 'certified_copy', 'certified_signature']) {
    const parties = people.slice(0, TRANSACTIONS[transaction].sides.length);
    const view = await viewOf(await caseAt(server, 'sealed', { office, transaction, parties }));
    expect(view).toMatchObject({ status: 'notarized', document: { final: true } });
    numbers.push(view.bookNumber.replace(`/${year()}`, ''));
  }
  expect(numbers).toEqual(['01/CCGDĐT', '02/CCGDĐT', '01/SCT/BS', '01/SCT/CK,ĐC']);

  const lines = await linesOf(office, 'notarization');
  expect(lines.map(line => line.feeVnd)).toEqual([40_000, 1_600_000]);
  expect(lines.at(-1)).toMatchObject({
    officer: 'TRẦN CÔNG CHÍNH',
    requesters: people.map(({ fullName, idNumber }) => ({ fullName, idNumber })),
    assets: [expect.stringContaining('tờ bản đồ số 7')],
  });
  expect(await linesOf(office, 'copies')).toMatchObject([
    { subject: expect.stringContaining('Giấy chứng nhận') },
  ]);
  expect(await linesOf(await server.office(), 'notarization')).toEqual([]);
  await refusedAs(linesOf({ manager: people[0] }, 'notarization'), 'role_forbidden');
});

describe('a draft', () => {
  test('names what is missing, and what the typeface cannot print', async () => {
    const sale = await caseAt(server, 'completed');
    await edit(sale, 'priceVnd', '');
    expect((await closedReason(sale, 'generateDraft')).reason.vi).toBe('Còn thiếu: Giá.');
    await refusedAs(draft(sale), 'draft_values_missing');

    await edit(sale, 'priceVnd', '1,5 tỷ');
    await edit(sale, 'furtherTerms', 'Kèm bàn thờ 福');
    await expect(draft(sale)).rejects.toThrow('cannot print 福 (U+798F) in: Further terms');
  });

  test('of a certified copy sets a page upright that was photographed on its side', async () => {
    const copy = await caseAt(server, 'completed', { transaction: 'certified_copy' });
    const reading = { ...(await server.recognizer.readPage()), turn: 90 };
    vi.spyOn(server.recognizer, 'readPage').mockResolvedValueOnce(reading);
    const pageRefs = (await viewOf(copy)).pages.map(page => page.fileRef);
    await copy.office.clerk.call(recognizePages, { body: { pageRefs } });
    await draft(copy);
    expect((await pdfOf(copy)).toString('latin1')).toMatch(/\/Width 1400\s+\/Height 1000/);
  });

  test('is made again after any change, and only the newest can be forwarded', async () => {
    const sale = await caseAt(server, 'checked');
    const { revision } = await viewOf(sale);
    await edit(sale, 'priceVnd', '3 tỷ');
    await refusedAs(forward(sale), 'draft_needed');
    await draft(sale);
    await refusedAs(forward(sale, { revision }), 'stale');
    await forward(sale);
    expect(await sale.parties[1].call(getCase, { params: sale.params })).toMatchObject({
      status: 'awaiting_signatures',
      feeVnd: 2_200_000,
      document: { state: 'frozen', version: 3 },
    });
  });
});

describe('forwarding', () => {
  test('waits for a party who has not joined', async () => {
    const sale = await caseAt(server, 'checked');
    const body = { idNumber: '000080999999', phone: '0999999999', capacity: 'witness' } as const;
    await sale.office.clerk.call(addParty, { params: sale.params, body });
    await refusedAs(forward(sale), 'draft_parties_waiting');
  });

  test('runs the risk check again, and keeps the new warning that stopped it', async () => {
    const sale = await caseAt(server, 'checked');
    await caseAt(server, 'forwarded', { fields: sale.fields });
    await refusedAs(forward(sale), 'warnings_unjustified');
    const { warnings } = await sale.office.clerk.call(getRiskReport, { params: sale.params });
    expect(warnings).toContainEqual(
      expect.objectContaining({ severity: 'high', justification: null }),
    );
    await advanceCase(sale, sale.id, 'drafted', 'forwarded');
    expect((await viewOf(sale)).status).toBe('awaiting_signatures');
  });

  test('is stopped by a warning that appears while the document is rendered, and keeps it', async () => {
    const sale = await caseAt(server, 'checked');
    const { ctx } = server;
    const stage = ctx.files.stage.bind(ctx.files);
    vi.spyOn(ctx.files, 'stage').mockImplementationOnce(async bytes => {
      const mortgage = { transaction: 'mortgage', fields: sale.fields };
      await ctx.db.transaction(tx => plantCase(ctx, tx, sale.office, mortgage));
      return stage(bytes);
    });
    await refusedAs(forward(sale), 'warnings_unjustified');
    expect(await sale.office.clerk.call(getRiskReport, { params: sale.params })).toMatchObject({
      warnings: [{ rule: 'earlier_mortgage', justification: null }],
    });
    expect(await viewOf(sale)).toMatchObject({ status: 'in_review', document: { state: 'draft' } });
  });

  test('is barred by an official block until it is released, and so is sealing', async () => {
    const sale = await caseAt(server, 'drafted');
    const block = await blockLand(sale);
    await sale.advance('checked');
    await refusedAs(forward(sale), 'forward_barred');
    expect((await checklistOf(sale)).items).toContainEqual(
      expect.objectContaining({ rule: 'seized', state: 'barred' }),
    );
    await refusedAs(
      sale.parties[0].call(api.getChecklist, { params: sale.params }),
      'role_forbidden',
    );

    await sale.office.manager.call(releaseBlockedEntry, {
      params: block,
      body: { reason: 'Đã giải tỏa' },
    });
    await sale.advance('signed');
    await blockLand(sale);
    await refusedAs(sale.advance('sealed'), 'forward_barred');
  });

  test('is barred by a block on the photographed title, whatever serial was typed', async () => {
    const sale = await caseAt(server, 'drafted');
    const pageRefs = (await viewOf(sale)).pages.map(page => page.fileRef);
    await sale.office.clerk.call(recognizePages, { body: { pageRefs } });
    const { fields } = await server.recognizer.readPage();
    const { value: serial } = fields.find(field => field.key === 'land.serial');
    await blockLand({ ...sale, fields: { 'land.serial': serial } });
    await refusedAs(forward(sale), 'forward_barred');
  });

  test('goes only to a notary of the office who is not a party', async () => {
    const office = await server.office();
    const colleague = await server.person({ role: 'notary', officeId: office.id });
    const own = await caseAt(server, 'checked', {
      office,
      transaction: 'declaration',
      parties: [colleague],
    });
    await refusedAs(forward(own, { notaryId: colleague.id }), 'forward_barred');
    await refusedAs(forward(own, { notaryId: office.clerk.id }), 'forward_notary_unknown');
    await refusedAs(
      forward(own, { notaryId: (await server.office()).notary.id }),
      'forward_notary_unknown',
    );
    await refusedAs(
      forward(own, { offSite: { address: 'Bệnh viện Mẫu', reason: ' ' } }),
      'required',
    );
    await refusedAs(colleague.call(api.getChecklist, { params: own.params }), 'role_forbidden');
    await forward(own);
  });

  test('twice at once opens one round', async () => {
    const sale = await caseAt(server, 'checked', { transaction: 'declaration' });
    const outcomes = await Promise.allSettled([forward(sale), forward(sale)]);
    expect(outcomes.map(outcome => outcome.status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(await viewOf(sale)).toMatchObject({
      document: { version: 2 },
      signatures: { length: 2 },
    });
  });

  test('can be changed to another notary and place in one step, until someone signs', async () => {
    const sale = await caseAt(server, 'forwarded');
    const { office, params } = sale;
    const notary = await server.person({
      role: 'notary',
      officeId: office.id,
      fullName: 'ĐỖ THỊ MỚI',
    });
    const offSite = { address: 'Bệnh viện Mẫu', reason: 'Đang điều trị nội trú' };
    const change = notaryId =>
      office.clerk.call(api.changeArrangement, { params, body: { notaryId, offSite } });
    const before = await viewOf(sale);

    await change(notary.id);
    const after = await viewOf(sale);
    expect(after).toMatchObject({ status: 'awaiting_signatures', notaryName: 'ĐỖ THỊ MỚI' });
    expect(after.document.version).toBe(before.document.version + 1);
    expect(after.signatures.at(-1)).toMatchObject({
      signerId: notary.id,
      documentId: after.document.id,
    });
    expect(await sale.parties[0].call(api.getArrangement, { params })).toMatchObject({
      arrangement: { offSite },
    });

    await change(office.notary.id);
    await sale.advance('witnessed');
    await signAs(sale.parties[0], sale.id);
    await refusedAs(change(notary.id), 'forward_already_signed');
  });
});

test('a correction is a new linked case and version, and the original stays as it was', async () => {
  const sale = await caseAt(server, 'sealed');
  const {
    office,
    parties: [seller, buyer],
  } = sale;
  const [original, bytes] = [await viewOf(sale), await pdfOf(sale)];
  const correct = (person, params = sale.params) =>
    person.call(api.correctCase, { params, body: { reason: 'Sai diện tích' } });
  await refusedAs(correct(await server.person()), 'not_found');

  const params = await correct(buyer);
  expect(await correct(buyer)).toEqual(params);
  await buyer.call(submitCase, { params });
  await refusedAs(correct(seller), 'correction_open');
  await seller.call(acceptInvitation, { params });
  const correction = { ...sale, ...params, params };
  await advanceCase(correction, params.id, 'submitted', 'opened');
  const { pages, parties } = await viewOf(correction);
  expect(pages.map(page => page.sha256)).toEqual(original.pages.map(page => page.sha256));
  expect(parties.map(party => party.capacity)).toEqual(['buyer', 'seller']);
  await office.clerk.call(recognizePages, { body: { pageRefs: pages.map(page => page.fileRef) } });
  const { fields } = await viewOf(correction);
  const values = Object.fromEntries(fields.map(({ key, value }) => [key, value]));
  expect(values).toMatchObject({ ...sale.fields, correction: 'Sai diện tích' });

  await edit(correction, 'correction', 'Sửa diện tích thành 88,5 m².');
  await edit(correction, 'land.areaM2', '88,5');
  const setSides = (...sides) => {
    const capacities = parties.map(({ id }, index) => ({ partyId: id, capacity: sides[index] }));
    const body = { transaction: 'land_sale', capacities };
    return office.clerk.call(setParticulars, { params, body });
  };
  await setSides('seller', 'buyer');
  await refusedAs(forward(correction), 'forward_barred');
  await setSides('buyer', 'seller');
  await edit(correction, 'priceVnd', '2,5 tỷ');
  await advanceCase(correction, params.id, 'completed', 'sealed');
  const corrected = await viewOf(correction);
  expect(corrected).toMatchObject({ correctsCaseId: sale.id, feeVnd: 500_000 });
  expect(corrected.document.version).toBeGreaterThan(original.document.version);
  expect((await viewOf(sale)).corrections).toMatchObject([
    { registryNumber: corrected.registryNumber },
  ]);
  expect((await pdfOf(sale)).equals(bytes)).toBe(true);
  expect((await linesOf(office, 'notarization')).map(line => line.notes)).toEqual([
    [expect.stringContaining(original.bookNumber)],
    [expect.stringContaining(corrected.bookNumber)],
  ]);
  await refusedAs(correct(seller), 'correction_superseded');
});

test('the request book has each acceptance and refusal, encrypted, and outlives the case key', async () => {
  const office = await server.office();
  const requests = await Promise.all(
    [1, 2, 3].map(() => caseAt(server, 'opened', { office, transaction: 'declaration' })),
  );
  const [{ id, params }] = requests;
  await office.clerk.call(refuseCase, { params, body: { reason: 'Giấy tờ không hợp lệ' } });
  await server.ctx.keys.destroy(server.ctx.db, id);

  const lines = await linesOf(office, 'requests');
  expect(lines.map(line => line.number)).toEqual(['4', '3', '2', '1']);
  expect(lines[0]).toMatchObject({
    decision: 'refused',
    notes: ['Giấy tờ không hợp lệ'],
    officer: 'LÊ THỊ THƯ',
    requesters: [{ fullName: 'ĐẶNG VĂN ĐỨC' }],
  });
  const rows = await server.ctx.db.select().from(bookEntries).where(eq(bookEntries.caseId, id));
  expect(rows.map(row => row.details.includes('ĐẶNG'))).toEqual([false, false]);
});

test("the due date follows the office's holidays, and a complex case gets longer", async () => {
  const sale = await caseAt(server, 'opened', { transaction: 'declaration' });
  const elsewhere = await caseAt(server, 'submitted', { transaction: 'declaration' });
  const { office, params } = sale;
  const { dueOn: day } = await viewOf(sale);
  const body = { day, name: 'Nghỉ theo thông báo' };
  await refusedAs(office.clerk.call(booksApi.setHoliday, { body }), 'role_forbidden');

  await office.manager.call(booksApi.setHoliday, { body });
  expect((await viewOf(sale)).dueOn > day).toBe(true);
  expect((await viewOf(elsewhere)).dueOn).toBe(day);
  const listed = await office.clerk.call(booksApi.listHolidays, {
    params: { year: Number(day.slice(0, 4)) },
  });
  expect(listed.holidays).toEqual(
    expect.arrayContaining([body, expect.objectContaining({ name: 'Quốc khánh' })]),
  );

  await office.manager.call(booksApi.removeHoliday, { params: { day } });
  expect((await viewOf(sale)).dueOn).toBe(day);
  await office.clerk.call(api.setComplexity, { params, body: { complex: true } });
  expect((await checklistOf(sale)).dueOn >= addDays(day, 10)).toBe(true);
});
