import { getCase } from '@notary/core/contract/case-view';
import { forwardCase, generateDraft } from '@notary/core/contract/drafting';
import { editFields, recognizePages } from '@notary/core/contract/recognition';
import { getRiskReport, justifyWarning, searchRisk } from '@notary/core/contract/risk';
import {
  addBlockedEntry,
  getBlockedEntry,
  listBlockedEntries,
  releaseBlockedEntry,
} from '@notary/core/contract/risk-blocks';
import { assessRisk } from '@notary/core/risk/assess-risk';
import { subjectOfSearch } from '@notary/core/risk/subject';
import { DAY, addDays, later, vietnamDay } from '@notary/core/time';
import { and, eq } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { cases } from '../cases/tables';
import { advanceCase } from '../demo/case-steps';
import { matchingCases } from '../search/match-cases';
import { caseIndex, caseMarks } from '../search/tables';
import { plantCase } from '../search/testing/plant-case';
import { seededRecords } from '../search/testing/seeded-records';
import { blankPhoto, caseAt } from '../testing/cases';
import { useTestServer } from '../testing/test-server';
import { blockedEntries, riskChecks, riskWarnings } from './tables';

const server = useTestServer();
const plant = (office, details) =>
  server.ctx.db.transaction(tx => plantCase(server.ctx, tx, office, details));
const lastYear = () => later(server.clock.now(), -365 * DAY);
const check = ({ office, id }, terms = {}) =>
  office.clerk.call(searchRisk, { body: { caseId: id, ...terms } });
const report = ({ office, params }) => office.clerk.call(getRiskReport, { params });
const edit = ({ office, params }, key, value) =>
  office.clerk.call(editFields, { params, body: { fields: [{ key, value }] } });
const forward = ({ office, params }) =>
  office.clerk.call(forwardCase, { params, body: { notaryId: office.notary.id } });
const rules = warnings => warnings.map(warning => warning.rule);
const refusal = code => ({ code });

describe('the check of a case', () => {
  test('with no warnings, it says what was searched and when, until the case changes', async () => {
    const sale = await caseAt(server, 'completed');
    expect(await report(sale)).toEqual({ check: null, warnings: [] });
    expect(await check(sale, { keywords: ['tranh chấp'] })).toEqual([]);

    const { at, outdated, searched } = (await report(sale)).check;
    expect(server.clock.now() - new Date(at)).toBeLessThan(DAY);
    expect(outdated).toBe(false);
    expect(searched).toMatchObject({
      people: [{ fullName: 'ĐẶNG VĂN ĐỨC' }, { fullName: 'VŨ THỊ HOÀ' }],
      assets: [expect.stringContaining(sale.fields['land.serial'])],
      pageCount: 1,
      terms: { keywords: ['tranh chấp'] },
    });
    await edit(sale, 'furtherTerms', 'Bàn giao kèm nội thất.');
    expect((await report(sale)).check.outdated).toBe(false);
    await edit(sale, 'land.parcel', '9999');
    expect((await report(sale)).check.outdated).toBe(true);
  });

  test('a high warning stops forwarding until it is justified, and the justification lasts', async () => {
    const sale = await caseAt(server, 'drafted');
    const { office, params, parties, fields } = sale;
    const people = [await server.person(), parties[0]];
    const earlier = await plant(office, { people, fields, createdAt: lastYear() });

    await expect(forward(sale)).rejects.toMatchObject(refusal('warnings_unjustified'));
    const [warning] = (await report(sale)).warnings;
    expect(warning).toMatchObject({ severity: 'high', matchedCaseId: earlier.id });
    expect(warning.reason).toContain('the earlier buyer, reselling');

    const answer = justification =>
      office.clerk.call(justifyWarning, { params: { id: warning.id }, body: { justification } });
    await expect(answer(' \n ')).rejects.toMatchObject(refusal('required'));
    await answer('Bên bán đã sang tên.');
    const justified = { id: warning.id, justification: { authorName: 'LÊ THỊ THƯ' } };
    expect(await check(sale)).toMatchObject([justified]);

    await edit(sale, 'land.serial', 'ZZ00000001');
    await edit(sale, 'land.parcel', '9998');
    expect(await check(sale)).toEqual([]);
    await edit(sale, 'land.serial', fields['land.serial']);
    expect(await check(sale)).toMatchObject([justified]);

    await office.clerk.call(generateDraft, { params });
    await forward(sale);
    expect(await office.clerk.call(getCase, { params })).toMatchObject({
      status: 'awaiting_signatures',
      riskJustification: 'Bên bán đã sang tên.',
    });
    expect((await parties[0].call(getCase, { params })).riskJustification).toBeNull();
  });

  test("another office's deed shows only its office, date, kind and number", async () => {
    const sale = await caseAt(server, 'completed');
    const elsewhere = await server.office({ name: 'Văn phòng công chứng Khác' });
    const stranger = await server.person({ fullName: 'BÙI KÍN ĐÁO' });
    const earlier = await plant(elsewhere, {
      people: [sale.parties[0], stranger],
      fields: { ...sale.fields, priceVnd: '7777000000' },
      createdAt: lastYear(),
    });

    const warnings = await check(sale);
    expect(rules(warnings)).toEqual(['earlier_sale', 'not_last_owner', 'low_price']);
    for (const { matchedCaseId, matchedCase } of warnings) {
      expect(matchedCaseId).toBeNull();
      expect(matchedCase).toEqual({
        officeName: 'Văn phòng công chứng Khác',
        on: vietnamDay(earlier.notarizedAt),
        transaction: 'land_sale',
        registryNumber: earlier.registryNumber,
      });
    }
    expect(JSON.stringify(warnings)).not.toMatch(
      new RegExp(`${earlier.id}|BÙI|${stranger.idNumber}|7\\.?777\\.?000`),
    );
  });

  test('a page is suspect in the case of a stranger, but not in an earlier one of the same person', async () => {
    const pages = [await blankPhoto()];
    const first = await caseAt(server, 'submitted', { pages });
    const { office, parties } = first;
    expect(await check(await caseAt(server, 'completed', { office, parties, pages }))).toEqual([]);
    const copied = await check(await caseAt(server, 'completed', { office, pages }));
    expect(rules(copied)).toEqual(['same_page', 'same_page']);
  });

  test('typing over the owner does not hide what the title photo says', async () => {
    const fields = [{ key: 'owner.fullName', value: 'HỒ THỊ MAI', confidence: 0.97, region: null }];
    const reading = { ...(await server.recognizer.readPage()), fields };
    const reader = vi.spyOn(server.recognizer, 'readPage').mockResolvedValue(reading);
    const sale = await caseAt(server, 'completed');
    const { clerk } = sale.office;
    const { pages } = await clerk.call(getCase, { params: sale.params });
    await clerk.call(recognizePages, { body: { pageRefs: pages.map(page => page.fileRef) } });
    reader.mockRestore();

    expect(rules(await check(sale))).toEqual(['not_title_owner']);
    await edit(sale, 'owner.fullName', 'Đặng Văn Đức');
    expect(rules(await check(sale))).toEqual(['not_title_owner']);
  });

  test('an asset that only the title photo names is searched too', async () => {
    const fields = [{ key: 'land.serial', value: 'PH00000001', confidence: 0.97, region: null }];
    const reading = { ...(await server.recognizer.readPage()), fields };
    const power = await caseAt(server, 'completed', { transaction: 'power_of_attorney' });
    const { clerk } = power.office;
    const { pages } = await clerk.call(getCase, { params: power.params });
    vi.spyOn(server.recognizer, 'readPage').mockResolvedValueOnce(reading);
    await clerk.call(recognizePages, { body: { pageRefs: [pages[0].fileRef] } });
    await edit(power, 'land.serial', '');
    await plant(power.office, { transaction: 'mortgage', fields: { 'land.serial': 'PH00000001' } });

    expect(rules(await check(power))).toEqual(['earlier_mortgage']);
    expect((await report(power)).check.searched.assets).toEqual(['PH00000001']);
  });

  test('what justified a lease does not justify a sale', async () => {
    const lease = await caseAt(server, 'drafted', { transaction: 'lease' });
    await plant(lease.office, { transaction: 'mortgage', fields: lease.fields });
    await lease.advance('checked');
    const sale = { ...lease, transaction: 'land_sale', fields: { priceVnd: '2 tỷ' } };
    await advanceCase(sale, sale.id, 'opened', 'drafted');
    await expect(forward(sale)).rejects.toMatchObject(refusal('warnings_unjustified'));
  });

  test('warnings are closed to parties, to staff who are parties, and to other offices', async () => {
    const office = await server.office();
    const parties = [office.notary, await server.person()];
    const sale = await caseAt(server, 'completed', {
      office,
      parties,
      fields: { maritalStatement: '' },
    });
    const [{ id }] = await check(sale);
    const { clerk: outsider } = await server.office();
    for (const [{ call }, code] of [
      [parties[0], 'role_forbidden'],
      [parties[1], 'role_forbidden'],
      [outsider, 'not_found'],
    ]) {
      const body = { justification: 'Không sao.' };
      await expect(call(getRiskReport, sale)).rejects.toMatchObject({ code });
      await expect(call(searchRisk, { body: { caseId: sale.id } })).rejects.toMatchObject({ code });
      await expect(call(justifyWarning, { params: { id }, body })).rejects.toMatchObject({ code });
    }
  });
});

describe('the blocked list', () => {
  const entry = changes => ({
    kind: 'caution',
    issuer: 'Tòa án nhân dân Mẫu',
    reference: '12/QĐ-BPKCTT',
    issuedOn: '2020-01-02',
    ...changes,
  });

  test('an official block bars the case despite a justification, until it is released', async () => {
    const sale = await caseAt(server, 'drafted');
    const { manager, clerk } = sale.office;
    const parcel = `thửa 0${sale.fields['land.parcel']}, tờ ${sale.fields['land.sheet']}, ${sale.fields['land.address']}`;
    const body = entry({ kind: 'block', assetIds: [parcel] });
    await expect(clerk.call(addBlockedEntry, { body })).rejects.toMatchObject(
      refusal('role_forbidden'),
    );
    const params = await manager.call(addBlockedEntry, { body });

    expect(await check(sale)).toMatchObject([
      { rule: 'official_block', matchedEntryId: params.id },
    ]);
    await sale.advance('checked');
    await expect(forward(sale)).rejects.toMatchObject({ status: 409 });

    const release = () => manager.call(releaseBlockedEntry, { params, body: { reason: '15/QĐ' } });
    await release();
    await expect(release()).rejects.toMatchObject(refusal('entry_released'));
    await forward(sale);
    expect(await clerk.call(getBlockedEntry, { params })).toMatchObject({
      state: 'released',
      release: { reason: '15/QĐ', by: 'PHẠM THỊ QUẢN' },
    });
  });

  test('an entry concerns its own office, through its last day', async () => {
    const [office, other] = [await server.office(), await server.office()];
    const today = vietnamDay(server.clock.now());
    const add = changes => office.manager.call(addBlockedEntry, { body: entry(changes) });
    const params = await add({
      idNumber: '000 080 777 001',
      fullName: 'Đặng Văn Đức',
      endsOn: today,
    });
    await add({ idNumber: '000080777002', endsOn: addDays(today, -1) });

    const body = { partyIds: ['000080777001', '000080777002'] };
    expect(await office.clerk.call(searchRisk, { body })).toMatchObject([
      { matchedEntryId: params.id },
    ]);
    expect(await other.clerk.call(searchRisk, { body })).toEqual([]);
    await expect(other.manager.call(getBlockedEntry, { params })).rejects.toMatchObject(
      refusal('not_found'),
    );

    const list = async text =>
      (await office.clerk.call(listBlockedEntries, { body: { text } })).items;
    expect((await list()).map(({ state }) => state)).toEqual(['expired', 'in_force']);
    expect(await list('dang van duc')).toMatchObject([params]);
  });

  test.each([
    [{}, 'entry_without_subject'],
    [{ kind: 'block', fullName: 'Lê Văn Hùng' }, 'block_without_identifier'],
    [{ assetIds: ['nhà ông Hùng'] }, 'asset_invalid'],
    [{ fullName: 'Lê Văn Hùng', endsOn: '2019-01-01' }, 'entry_ends_before_start'],
  ])('%j is refused as %s', async (changes, code) => {
    const { manager } = await server.office();
    await expect(manager.call(addBlockedEntry, { body: entry(changes) })).rejects.toMatchObject({
      code,
    });
  });
});

describe('the search', () => {
  test('the archive finds a case by name, ID, asset, words or number, and drafts stay hidden', async () => {
    const office = await server.office();
    const people = [{ idNumber: '000080555001', fullName: 'Đặng Văn Đức' }];
    const fields = { 'vehicle.plate': '30A12345', 'vehicle.brand': 'Toyota Vios' };
    const deed = await plant(office, { people, fields, bookNumber: '07/2020/CCGDĐT' });
    await plant(office, { people: [{ idNumber: '000080555002', fullName: 'Đặng Thị Mai' }] });
    const sequence = String(Number(deed.registryNumber.slice(-6)));

    for (const text of [
      'dang van duc',
      'ĐỨC',
      '000 080 555 001',
      '30a-123.45',
      'vios toyota',
      deed.registryNumber.toLowerCase(),
      sequence,
      '7/2020',
    ]) {
      const where = and(
        eq(cases.officeId, office.id),
        await matchingCases(server.ctx, office.id, text),
      );
      expect(await server.ctx.db.select({ id: cases.id }).from(cases).where(where), text).toEqual([
        { id: deed.id },
      ]);
    }
    await plant(office, { status: 'draft', fields: { 'land.serial': 'DR00000001' } });
    expect(await office.clerk.call(searchRisk, { body: { assetIds: ['DR00000001'] } })).toEqual([]);
    await expect(office.clerk.call(searchRisk, { body: {} })).rejects.toMatchObject(
      refusal('search_empty'),
    );
  });

  test('a very common name shows its newest cases, and no deed on the asset is left out', async () => {
    const office = await server.office();
    const people = [{ idNumber: '000080444001', fullName: 'Nguyễn Văn An' }];
    const fields = { 'land.serial': 'CC00000001' };
    const ids = [];
    await server.ctx.db.transaction(async tx => {
      for (let days = 0; days < 210; days++) {
        const createdAt = later(server.clock.now(), -days * DAY);
        const details = { people, createdAt, fields: days >= 180 ? fields : {} };
        ids.push((await plantCase(server.ctx, tx, office, details)).id);
      }
    });
    const found = async body =>
      (await office.clerk.call(searchRisk, { body })).map(hit => hit.matchedCaseId).sort();
    expect(await found({ keywords: ['nguyen van an'] })).toEqual(ids.slice(0, 10).sort());
    expect(await found({ assetIds: ['CC00000001'] })).toEqual(ids.slice(180).sort());
  });

  test('it agrees with reading every case in the clear', async () => {
    const offices = [await server.office(), await server.office({ name: 'Văn phòng Khác' })];
    const names = ['Đặng Văn Đức', 'Đặng Thị Hoà', 'Lê Văn Đức', 'Nguyễn Văn An', 'Vũ An'];
    const person = fc.nat(9).map(n => ({ idNumber: `00008066600${n}`, fullName: names[n % 5] }));
    const address = fc.constantFrom(
      'xã Tân Lộc, Vĩnh Phúc',
      'P. Tan Loc, Phú Thọ',
      'xã Tân Lộc, Cà Mau',
      'xã Bửu Long',
    );
    const serial = fc.nat(11).map(n => `ĐA9000${10 + n}`);
    const plate = fc.constantFrom('29B-123.45', '29-B1 2345', '29B12345', '30A-999.99');
    const parcel = fc.constantFrom('1', '01', '2', '3');
    const asset = fc.oneof(
      fc.record({
        'land.serial': serial,
        'land.parcel': parcel,
        'land.sheet': fc.constant('88'),
        'land.address': address,
      }),
      fc.record({ 'vehicle.plate': plate }),
    );
    const details = fc.record({
      transaction: fc.constantFrom(
        'land_sale',
        'land_sale',
        'gift',
        'mortgage',
        'lease',
        'certified_copy',
      ),
      status: fc.constantFrom(
        'draft',
        'in_review',
        'awaiting_signatures',
        'notarized',
        'archived',
        'cancelled',
      ),
      people: fc.uniqueArray(person, { minLength: 1, maxLength: 3, selector: one => one.idNumber }),
      fields: asset,
    });
    const seeded = [];
    for (const [index, drawn] of fc.sample(details, { seed: 5, numRuns: 120 }).entries()) {
      const createdAt = later(server.clock.now(), -index * DAY);
      seeded.push(await plant(offices[index % 2], { ...drawn, createdAt }));
    }

    const typedAsset = fc.oneof(
      serial.map(text => text.replace('ĐA', 'da ')),
      plate,
      fc.tuple(parcel, address).map(([number, place]) => `thửa ${number}, tờ 088, ${place}`),
    );
    const terms = fc.record({
      partyIds: fc.uniqueArray(
        person.map(one => one.idNumber),
        { maxLength: 2 },
      ),
      assetIds: fc.array(typedAsset, { minLength: 1, maxLength: 2 }),
      keywords: fc.subarray(['dang van duc', 'Văn', 'tan loc', 'hòa', 'vu an', 'không có'], {
        maxLength: 2,
      }),
    });
    const seen = new Set();
    for (const body of fc.sample(terms, { seed: 6, numRuns: 50 })) {
      const query = { ...body, officeId: offices[0].id, subject: subjectOfSearch(body) };
      const expected = assessRisk(
        query,
        await seededRecords(seeded).find(query),
        server.clock.now(),
      );
      const found = await offices[0].clerk.call(searchRisk, { body });
      expect(found.map(({ reason }) => reason).sort()).toEqual(
        expected.map(({ wording }) => wording.en).sort(),
      );
      rules(found).forEach(rule => seen.add(rule));
    }
    expect(seen.size).toBe(7);
  });

  test('nothing that the tests above stored can be read in the database', async () => {
    const tables = [caseIndex, caseMarks, riskChecks, riskWarnings, blockedEntries];
    const rows = (
      await Promise.all(tables.map(table => server.ctx.db.select().from(table)))
    ).flat();
    const dump = rows.flatMap(Object.values).join(' ');
    expect(rows.length).toBeGreaterThan(100);
    expect(dump).not.toMatch(/đặng|dang van|000080\d{6}|30a12345|toyota|sang tên|BPKCTT/i);
  });
});
