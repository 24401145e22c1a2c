import { randomUUID } from 'node:crypto';
import * as api from '@notary/core/contract/cases';
import { editFields } from '@notary/core/contract/recognition';
import { listOffices, listPaperViews } from '@notary/core/contract/offices';
import { DAY, HOUR, MINUTE } from '@notary/core/time';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { upload } from '../demo/case-steps';
import { giveIdentityPhoto } from '../identity/testing/give-photo';
import { blankPhoto, caseAt } from '../testing/cases';
import { useTestServer } from '../testing/test-server';
import { addBlankPage, emptyDraft, offered, outcome, pageRef, view } from './testing/helpers';

const server = useTestServer();

const ids = list => list.items.map(item => item.id);
const kinds = caseView => caseView.timeline.map(step => step.kind);
const listed = async (person, query = {}) => ids(await person.call(api.listCases, { query }));
const selfie = async person => upload(person.call, 'selfie', await blankPhoto(640, 480));

/** A case in review whose buyer is invited and has not answered. */
async function withInvitee(details = {}) {
  const sale = await caseAt(server, 'draft', details);
  const [seller, buyer] = sale.parties;
  await seller.call(api.submitCase, sale);
  await sale.office.clerk.call(api.openCase, sale);
  const partId = (await view(seller, sale)).parties[1].id;
  return { ...sale, seller, buyer, part: { id: sale.id, partId } };
}

describe('a request', () => {
  test("is its creator's alone until submitted, and then reaches the queue with a due date", async () => {
    const sale = await caseAt(server, 'draft');
    const [seller, buyer] = sale.parties;
    const { clerk } = sale.office;
    for (const other of [buyer, clerk]) {
      expect(await outcome(view(other, sale))).toBe('not_found');
      expect(await listed(other)).toEqual([]);
    }
    await sale.advance('submitted');
    for (const person of [seller, buyer, clerk]) {
      expect((await person.call(api.listCases, { query: {} })).items).toMatchObject([
        { id: sale.id, status: 'submitted', dueOn: expect.any(String), overdue: false },
      ]);
    }
    expect((await view(clerk, sale)).status).toBe('submitted');
  });

  test('cannot be submitted without a page, and its button says why', async () => {
    const person = await server.person();
    const params = await emptyDraft(person, await server.office());
    expect(offered(await view(person, params)).submit).toBe('pages_missing');
    expect(await outcome(person.call(api.submitCase, { params }))).toBe('pages_missing');
  });

  test('made twice under one client-made id is one case, and no id in use can be taken', async () => {
    const [person, other, office] = [
      await server.person(),
      await server.person(),
      await server.office(),
    ];
    const create = (who, id) =>
      who.call(api.createCase, { body: { id, type: 'contract', officeId: office.id } });
    const id = randomUUID();
    expect([await create(person, id.toUpperCase()), await create(person, id)]).toEqual([
      { id },
      { id },
    ]);
    expect(await listed(person)).toEqual([id]);
    for (const taken of [id, person.id, office.id]) {
      expect(await outcome(create(other, taken))).toBe('case_id_taken');
    }
  });

  test('a certification unit is offered, and takes, only certifications', async () => {
    const unit = await server.office({ type: 'certification_unit', name: 'UBND xã Đông Hưng' });
    const person = await server.person();
    const search = takes => person.call(listOffices, { query: { search: 'dong hung', takes } });
    expect(await search('contract')).toEqual([]);
    expect(await search('copy_certification')).toMatchObject([{ id: unit.id }]);
    expect(await outcome(emptyDraft(person, unit))).toBe('type_not_taken');
    const params = await emptyDraft(person, unit, 'copy_certification');
    expect(await view(person, params)).toMatchObject({
      transaction: 'certified_copy',
      parties: [{ capacity: 'requester' }],
    });
    const edit = person.call(api.editRequest, { params, body: { type: 'declaration' } });
    expect(await outcome(edit)).toBe('type_not_taken');
  });

  test('is returned with a note, mended, and resubmitted to the same office', async () => {
    const sale = await caseAt(server, 'opened');
    const { params } = sale;
    const [seller] = sale.parties;
    expect(await outcome(addBlankPage(seller, params))).toBe('wrong_status');
    await sale.office.clerk.call(api.returnCase, { params, body: { note: ' Ảnh mờ ' } });
    expect(await view(seller, sale)).toMatchObject({
      status: 'returned',
      returnNote: 'Ảnh mờ',
      nextActor: 'creator',
    });

    const officeId = (await server.office()).id;
    expect(await outcome(seller.call(api.editRequest, { params, body: { officeId } }))).toBe(
      'office_fixed',
    );
    await addBlankPage(seller, params);
    await seller.call(api.submitCase, { params });
    const after = await view(seller, sale);
    expect(after).toMatchObject({ status: 'submitted', returnNote: null, nextActor: 'clerk' });
    expect(kinds(after).slice(-4)).toEqual(['opened', 'returned', 'pages_changed', 'submitted']);
    expect(after.timeline.at(-3)).toMatchObject({ actorName: 'LÊ THỊ THƯ', note: 'Ảnh mờ' });
  });

  test('is cancelled by its creator only, with a reason, which also ends the signing', async () => {
    const sale = await caseAt(server, 'forwarded');
    const [seller, buyer] = sale.parties;
    const cancel = (who, body) => outcome(who.call(api.cancelCase, { params: sale.params, body }));
    expect(await cancel(buyer, { reason: 'Đổi ý' })).toBe('role_forbidden');
    expect(await cancel(seller, {})).toBe('required');
    expect(await cancel(seller, { reason: 'Đổi ý' })).toBe('ok');
    const after = await view(buyer, sale);
    expect(after).toMatchObject({
      status: 'cancelled',
      document: null,
      actions: [],
      nextActor: null,
    });
    expect(after.timeline.at(-1)).toMatchObject({ kind: 'cancelled', note: 'Đổi ý' });
  });

  test('a cancelled draft never reaches the office', async () => {
    const sale = await caseAt(server, 'draft');
    await sale.parties[0].call(api.cancelCase, { params: sale.params, body: {} });
    expect(await listed(sale.office.clerk)).toEqual([]);
    expect(await listed(sale.parties[1])).toEqual([]);
  });

  test('is refused by the office with a reason that the parties can read', async () => {
    const sale = await caseAt(server, 'submitted');
    await sale.office.clerk.call(api.refuseCase, {
      params: sale.params,
      body: { reason: 'Đất đang tranh chấp' },
    });
    expect((await view(sale.parties[1], sale)).timeline.at(-1)).toMatchObject({
      kind: 'refused',
      note: 'Đất đang tranh chấp',
    });
  });

  test("a clerk's edit against an older revision is refused, and the other clerk's stands", async () => {
    const sale = await caseAt(server, 'opened');
    const { clerk, notary } = sale.office;
    const { revision } = await view(clerk, sale);
    const choose = (who, transaction) =>
      outcome(
        who.call(api.setParticulars, {
          params: sale.params,
          body: { revision, transaction, capacities: [] },
        }),
      );
    expect([await choose(clerk, 'gift'), await choose(notary, 'lease')]).toEqual(['ok', 'stale']);
    expect((await view(notary, sale)).transaction).toBe('gift');
  });

  test('takes only a transaction of its type, and capacities of that transaction', async () => {
    const sale = await caseAt(server, 'completed');
    const { clerk } = sale.office;
    const partyId = (await view(clerk, sale)).parties[0].id;
    const choose = (transaction, capacities) =>
      outcome(
        clerk.call(api.setParticulars, { params: sale.params, body: { transaction, capacities } }),
      );
    expect(await choose('declaration', [])).toBe('transaction_not_of_type');
    expect(await choose('gift', [{ partyId, capacity: 'seller' }])).toBe(
      'capacity_not_of_transaction',
    );
    expect(await choose('gift', [{ partyId, capacity: 'donor' }])).toBe('ok');
    expect((await view(clerk, sale)).parties.map(party => party.capacity)).toEqual(['donor', null]);
  });

  test('says why it cannot be forwarded yet, until it can', async () => {
    const sale = await caseAt(server, 'opened');
    const { clerk } = sale.office;
    const { actions } = await view(clerk, sale);
    for (const name of ['generateDraft', 'forward']) {
      expect(actions.find(({ action }) => action === name).closed.reason.vi).not.toBe('');
    }
    await sale.advance('checked');
    expect(offered(await view(clerk, sale))).toMatchObject({
      generateDraft: 'open',
      forward: 'open',
    });
  });
});

describe('parties', () => {
  test('an invitee sees only the inviter, the office and the type', async () => {
    const sale = await withInvitee();
    await sale.office.clerk.call(editFields, {
      params: sale.params,
      body: { fields: [{ key: 'land.serial', value: 'AA00998877' }] },
    });
    const seen = await view(sale.buyer, sale);
    expect(seen).toMatchObject({
      ...{ viewer: 'invitee', invited: true, creatorName: 'ĐẶNG VĂN ĐỨC', type: 'contract' },
      ...{ parties: [], pages: [], fields: [], timeline: [], clerkName: null, assignedClerk: null },
    });
    expect(offered(seen)).toEqual({ answerInvitation: 'open' });
    const params = { id: sale.id, partId: (await view(sale.seller, sale)).pages[0].id };
    expect(await outcome(sale.buyer.call(api.getPageImage, { params, query: {} }))).toBe(
      'role_forbidden',
    );
    expect(ids(await sale.buyer.call(api.searchCases, { body: { text: 'AA00998877' } }))).toEqual(
      [],
    );
    expect(ids(await sale.seller.call(api.searchCases, { body: { text: 'AA00998877' } }))).toEqual([
      sale.id,
    ]);
  });

  test('someone with no account is invited just as someone with one, and can join later', async () => {
    const sale = await withInvitee();
    const newcomer = { idNumber: '000190777001', phone: '0388777001' };
    const typed = { idNumber: '000 190 777 001', phone: '+84 388.777.001', capacity: 'witness' };
    await sale.office.clerk.call(api.addParty, { params: sale.params, body: typed });
    const pending = {
      userId: null,
      fullName: null,
      invitation: 'invited',
      verification: 'pending',
    };
    expect((await view(sale.seller, sale)).parties.slice(1)).toMatchObject([
      pending,
      { ...pending, ...newcomer },
    ]);

    await server.background.runDue();
    const texts = server.sms.inbox(newcomer.phone);
    expect(texts).toHaveLength(1);
    expect(server.sms.inbox(sale.buyer.phone)).toEqual(texts);
    expect(texts[0].text).not.toMatch(/\d|DUC|ĐỨC|Mẫu/);

    await (await server.person(newcomer)).call(api.acceptInvitation, sale);
    expect((await view(sale.seller, sale)).parties[2]).toMatchObject({
      capacity: 'witness',
      invitation: 'accepted',
      verification: 'verified',
    });
  });

  test('joining needs both the ID number and the phone, and a clerk can correct the phone', async () => {
    const sale = await withInvitee();
    const { buyer, office } = sale;
    const holder = await server.person();
    const correct = phone =>
      office.clerk.call(api.changeParty, {
        params: sale.part,
        body: { idNumber: buyer.idNumber, phone },
      });
    await correct(holder.phone);
    for (const person of [buyer, holder]) {
      expect(await outcome(person.call(api.acceptInvitation, sale))).toBe('not_found');
      expect(await listed(person)).toEqual([]);
    }
    await correct(buyer.phone);
    expect(await outcome(buyer.call(api.acceptInvitation, sale))).toBe('ok');
  });

  test('whoever declines stays nameless, loses the case, and can be invited again', async () => {
    const sale = await withInvitee();
    const { seller, buyer, office, params } = sale;
    await buyer.call(api.declineInvitation, sale);
    expect(await outcome(view(buyer, sale))).toBe('not_found');
    expect(JSON.stringify(await view(seller, sale))).not.toContain(buyer.fullName);
    await office.clerk.call(api.returnCase, { params, body: { note: 'Bên mua từ chối' } });
    expect(await outcome(seller.call(api.submitCase, sale))).toBe('party_declined');
    await seller.call(api.changeParty, {
      params: sale.part,
      body: { idNumber: buyer.idNumber, phone: buyer.phone },
    });
    expect(await listed(buyer)).toEqual([sale.id]);
  });

  test('changing a party resets their verification and voids the draft; removing one ends their access', async () => {
    const sale = await caseAt(server, 'drafted');
    const { clerk } = sale.office;
    const [, buyer] = sale.parties;
    const [first, second] = (await view(clerk, sale)).parties.map(party => ({
      id: sale.id,
      partId: party.id,
    }));
    await clerk.call(api.changeParty, {
      params: second,
      body: { idNumber: buyer.idNumber, phone: buyer.phone },
    });
    expect(await view(clerk, sale)).toMatchObject({
      document: null,
      nextActor: 'parties',
      parties: [
        { verification: 'verified' },
        { capacity: 'buyer', invitation: 'invited', verification: 'pending', verifiedAt: null },
      ],
    });
    await buyer.call(api.acceptInvitation, sale);
    expect(await outcome(clerk.call(api.removeParty, { params: first }))).toBe('party_is_creator');
    await clerk.call(api.removeParty, { params: second });
    expect(await outcome(view(buyer, sale))).toBe('not_found');
    expect(await listed(buyer)).toEqual([]);
  });

  test('nobody is a party twice, and a clerk cannot join the case that they work on', async () => {
    const sale = await withInvitee();
    const { clerk } = sale.office;
    const add = ({ idNumber, phone }) =>
      outcome(clerk.call(api.addParty, { params: sale.params, body: { idNumber, phone } }));
    expect([await add(sale.seller), await add(clerk)]).toEqual([
      'party_repeated',
      'party_is_staff',
    ]);
  });

  test("a notary who is a party has a party's view, and the case is not in their queue", async () => {
    const office = await server.office();
    const sale = await caseAt(server, 'submitted', {
      office,
      parties: [await server.person(), office.notary],
    });
    const seen = await view(office.notary, sale);
    expect(seen.viewer).toBe('party');
    expect(seen.parties[0].phone).toMatch(/^•{7}\d{3}$/);
    expect(await outcome(office.notary.call(api.openCase, sale))).toBe('role_forbidden');
    expect(await listed(office.notary)).toEqual([]);
    expect(await listed(office.notary, { scope: 'own' })).toEqual([sale.id]);
  });

  test('a citizen sends 30 invitations a day, and more on the next', async () => {
    const sale = await withInvitee();
    await sale.office.clerk.call(api.returnCase, {
      params: sale.params,
      body: { note: 'Sửa lại' },
    });
    const body = { idNumber: sale.buyer.idNumber, phone: sale.buyer.phone };
    const invite = () => outcome(sale.seller.call(api.changeParty, { params: sale.part, body }));
    for (let sent = 1; sent < 30; sent++) expect(await invite()).toBe('ok');
    expect(await invite()).toBe('too_many_invitations');
    server.clock.advance(DAY);
    expect(await invite()).toBe('ok');
  });
});

describe('verification for a case', () => {
  async function joinedLate() {
    const sale = await withInvitee();
    server.clock.advance(25 * HOUR);
    await sale.buyer.call(api.acceptInvitation, sale);
    const check = async result => {
      const body = { selfieRef: await selfie(sale.buyer) };
      server.population.result = result;
      return sale.buyer
        .call(api.verifySelf, { params: sale.params, body })
        .finally(() => (server.population.result = 'match'));
    };
    const state = async () => (await view(sale.office.notary, sale)).parties[1];
    return { ...sale, check, state };
  }

  test('an older check needs a selfie, and an unavailable database leaves the party pending', async () => {
    const sale = await joinedLate();
    expect(await view(sale.buyer, sale)).toMatchObject({
      selfieNeeded: true,
      nextActor: 'parties',
    });
    expect(await outcome(sale.buyer.call(api.verifySelf, { params: sale.params, body: {} }))).toBe(
      'party_selfie_needed',
    );
    for (let tries = 0; tries < 4; tries++)
      expect((await sale.check('unavailable')).result).toBe('unavailable');
    expect((await sale.state()).verification).toBe('pending');
    expect((await sale.check('match')).result).toBe('match');
    expect((await sale.state()).verification).toBe('verified');
    expect(offered(await view(sale.buyer, sale))).toEqual({});
  });

  test('a mismatch fails the party, and a notary can then verify them at the counter', async () => {
    const sale = await joinedLate();
    expect(await sale.check('mismatch')).toMatchObject({
      result: 'mismatch',
      reason: expect.any(String),
    });
    expect((await sale.state()).verification).toBe('failed');
    const atCounter = who =>
      who.call(api.verifyPartyAtCounter, { params: sale.part, body: { faceMatchesCard: true } });
    expect(await outcome(atCounter(sale.office.clerk))).toBe('role_forbidden');
    expect((await atCounter(sale.office.notary)).result).toBe('match');
    expect(await sale.state()).toMatchObject({
      verification: 'verified',
      verifiedByName: 'TRẦN CÔNG CHÍNH',
    });
  });

  test('the counter still checks the data, and needs the party to have joined', async () => {
    const sale = await withInvitee();
    const atCounter = () =>
      sale.office.notary.call(api.verifyPartyAtCounter, {
        params: sale.part,
        body: { faceMatchesCard: true },
      });
    expect(await outcome(atCounter())).toBe('party_not_joined');
    server.clock.advance(25 * HOUR);
    await sale.buyer.call(api.acceptInvitation, sale);
    server.population.result = 'mismatch';
    const { result } = await atCounter().finally(() => (server.population.result = 'match'));
    expect(result).toBe('mismatch');
    expect((await view(sale.seller, sale)).parties[1].verification).toBe('failed');
  });

  test("the case keeps its own copy of a party's card, whatever becomes of the account's", async () => {
    const sale = await withInvitee();
    const { ctx } = server;
    const registerCard = async width => {
      await giveIdentityPhoto(ctx, sale.buyer.id, 'id_front', await blankPhoto(width, 1000));
    };
    await registerCard(1100);
    await sale.buyer.call(api.acceptInvitation, sale);
    await registerCard(1150);
    const params = { ...sale.part, photo: 'card' };
    const { bytes } = await sale.office.notary.call(api.getPartyPhoto, { params });
    expect((await sharp(bytes).metadata()).width).toBe(1100);
  });

  test("only the notary sees a party's selfie, and the party sees that they looked", async () => {
    const sale = await joinedLate();
    await sale.check('match');
    const fetchAs = who =>
      outcome(who.call(api.getPartyPhoto, { params: { ...sale.part, photo: 'selfie' } }));
    const { notary, clerk } = sale.office;
    const outsider = (await server.office()).notary;
    expect(await Promise.all([notary, clerk, sale.seller, outsider].map(fetchAs))).toEqual([
      'ok',
      'role_forbidden',
      'role_forbidden',
      'not_found',
    ]);
    expect((await sale.state()).photos).toContain('selfie');
    expect((await view(sale.seller, sale)).parties[1].photos).toEqual([]);
    const { items } = await sale.buyer.call(listPaperViews, { query: {} });
    expect(items).toContainEqual(
      expect.objectContaining({ kind: 'identity', viewerName: 'TRẦN CÔNG CHÍNH', caseId: sale.id }),
    );
  });
});

describe('pages', () => {
  test('can be reordered, retaken and removed, and stay numbered without a gap', async () => {
    const person = await server.person();
    const params = await emptyDraft(person, await server.office());
    const added = [];
    for (let page = 0; page < 3; page++) added.push((await addBlankPage(person, params)).id);
    const [a, b, c] = added;
    const reorder = pageIds =>
      outcome(person.call(api.reorderPages, { params, body: { pageIds } }));
    expect([await reorder([c, a]), await reorder([c, a, a]), await reorder([c, a, b])]).toEqual([
      'stale',
      'stale',
      'ok',
    ]);
    const retaken = await person.call(api.retakePage, {
      params: { ...params, partId: a },
      body: { fileRef: await pageRef(person) },
    });
    await person.call(api.removePage, { params: { ...params, partId: c } });
    expect((await view(person, params)).pages).toMatchObject([
      { id: retaken.id, order: 1 },
      { id: b, order: 2 },
    ]);

    const image = (partId, size) =>
      person.call(api.getPageImage, { params: { ...params, partId }, query: { size } });
    expect(await outcome(image(a))).toBe('not_found');
    expect((await sharp((await image(b)).bytes).metadata()).width).toBe(1000);
    expect((await sharp((await image(b, 'thumbnail')).bytes).metadata()).width).toBe(360);
  });

  test("someone else's photo or page grants nothing, and a refused retake keeps the page", async () => {
    const sale = await caseAt(server, 'draft');
    const [seller] = sale.parties;
    const [page] = (await view(seller, sale)).pages;
    const other = await server.person();
    const params = await emptyDraft(other, sale.office);
    expect(
      await outcome(other.call(api.addPage, { params, body: { fileRef: page.fileRef } })),
    ).toBe('upload_unknown');
    expect(
      await outcome(
        other.call(api.getPageImage, { params: { ...params, partId: page.id }, query: {} }),
      ),
    ).toBe('not_found');
    const own = { id: sale.id, partId: page.id };
    expect(
      await outcome(
        seller.call(api.retakePage, { params: own, body: { fileRef: await pageRef(other) } }),
      ),
    ).toBe('upload_unknown');
    expect(await outcome(seller.call(api.getPageImage, { params: own, query: {} }))).toBe('ok');
  });
});

describe('lists', () => {
  test('the queue pages newest first without losing a case, and filters', async () => {
    const office = await server.office();
    const details = { office, transaction: 'declaration', parties: [await server.person()] };
    const made = [];
    for (let count = 0; count < 21; count++)
      made.push((await caseAt(server, 'submitted', details)).id);
    const sale = await caseAt(server, 'opened', { office });
    const first = await office.clerk.call(api.listCases, { query: {} });
    const second = await office.clerk.call(api.listCases, { query: { cursor: first.nextCursor } });
    expect([first.items.length, second.nextCursor]).toEqual([20, null]);
    expect([...ids(first), ...ids(second)]).toEqual([...made, sale.id].reverse());
    expect(await listed(office.clerk, { status: 'in_review' })).toEqual([sale.id]);
    expect(await listed(office.clerk, { type: 'contract', status: 'open' })).toEqual([sale.id]);
    expect(
      ids(await office.manager.call(api.searchCases, { body: { assignedTo: office.clerk.id } })),
    ).toEqual([sale.id]);
    expect(await listed((await server.office()).clerk)).toEqual([]);
    expect(await outcome(listed(sale.parties[0], { scope: 'office' }))).toBe('role_forbidden');
  });

  test('a case past its due date is marked, unless it is back with the citizen', async () => {
    const late = await caseAt(server, 'submitted');
    const { office } = late;
    const returned = await caseAt(server, 'opened', { office });
    await office.clerk.call(api.returnCase, {
      params: returned.params,
      body: { note: 'Thiếu trang' },
    });
    expect(await listed(office.clerk, { status: 'overdue' })).toEqual([]);
    server.clock.advance(15 * DAY);
    const { items } = await office.clerk.call(api.listCases, { query: { status: 'overdue' } });
    expect(items).toMatchObject([{ id: late.id, overdue: true }]);
  });

  test('the archive finds a deed by number, name, ID number or asset, for its parties and office only', async () => {
    const sale = await caseAt(server, 'sealed', { fields: { 'land.serial': 'AB12345678' } });
    const { office } = sale;
    await caseAt(server, 'submitted', { office });
    const { registryNumber, bookNumber, document, notarizedAt } = await view(office.clerk, sale);
    const find = async (who, body) => ids(await who.call(api.searchArchive, { body }));
    for (const text of [
      '',
      registryNumber,
      bookNumber,
      '1',
      'dang van duc',
      sale.parties[1].idNumber,
      'ab 12345678',
    ]) {
      for (const who of [office.manager, sale.parties[1]])
        expect(await find(who, { text })).toEqual([sale.id]);
    }
    expect((await office.clerk.call(api.searchArchive, { body: {} })).items).toMatchObject([
      { documentId: document.id, registryNumber },
    ]);
    const year = Number(notarizedAt.slice(0, 4));
    for (const body of [{ text: 'nguyen thi khac' }, { type: 'declaration' }, { year: year - 1 }]) {
      expect(await find(office.clerk, body)).toEqual([]);
    }
    for (const who of [await server.person(), (await server.office()).clerk]) {
      expect(await find(who, { text: registryNumber })).toEqual([]);
    }
  });
});

describe('privacy', () => {
  test('parties see nothing of the risk check', async () => {
    const first = await caseAt(server, 'sealed');
    const again = await caseAt(server, 'checked', {
      office: first.office,
      parties: first.parties,
      fields: first.fields,
    });
    const staff = await view(first.office.clerk, again);
    expect(staff.riskJustification).toContain('Đã đối chiếu');
    expect(kinds(staff)).toContain('warning_justified');
    const party = await view(first.parties[0], again);
    expect(party.riskJustification).toBeNull();
    expect(JSON.stringify(party)).not.toMatch(/risk_checked|warning|Đã đối chiếu/);
  });

  test('a person sees which staff looked at their case, once for each sitting', async () => {
    const sale = await caseAt(server, 'submitted');
    const [seller, buyer] = sale.parties;
    const looks = async () => (await buyer.call(listPaperViews, { query: {} })).items;
    await view(seller, sale);
    expect(await looks()).toEqual([]);

    const tenMinutes = 10 * MINUTE;
    server.clock.advance(tenMinutes - (server.clock.now().getTime() % tenMinutes));
    await view(sale.office.clerk, sale);
    const { pages } = await view(sale.office.clerk, sale);
    expect(await looks()).toMatchObject([
      { kind: 'case', viewerName: 'LÊ THỊ THƯ', viewerRole: 'clerk', officeName: sale.office.name },
    ]);
    server.clock.advance(MINUTE);
    await sale.office.manager.call(api.getPageImage, {
      params: { id: sale.id, partId: pages[0].id },
      query: {},
    });
    const seen = (await looks()).map(({ viewerRole, kind }) => `${viewerRole} ${kind}`);
    expect(seen.sort()).toEqual(['clerk case', 'manager case', 'manager pages']);
  });
});
