import { getMe } from '@notary/core/contract/accounts';
import { listAlerts } from '@notary/core/contract/alerts';
import { readBook } from '@notary/core/contract/books';
import { getCase } from '@notary/core/contract/case-view';
import { cancelCase, createCase, submitCase, verifySelf } from '@notary/core/contract/cases';
import { giveConsent } from '@notary/core/contract/identity';
import { changeStaff, deactivateStaff, listStaff } from '@notary/core/contract/offices';
import * as api from '@notary/core/contract/privacy';
import { downloadDocument } from '@notary/core/contract/signing';
import { DAY, MINUTE, formatDay, vietnamYear } from '@notary/core/time';
import { unzipSync } from 'fflate';
import { describe, expect, test, vi } from 'vitest';
import { idToken, phoneToken } from '../accounts/people';
import { CAPABILITIES } from '../capabilities';
import { upload } from '../demo/case-steps';
import { newDetails, signIn, uploadSelfie, verify } from '../identity/testing/visitors';
import { runAudit } from '../integrity/audit/run-audit';
import { idempotencyRecords } from '../platform/tables';
import { blankPhoto, caseAt } from '../testing/cases';
import { useTestServer } from '../testing/test-server';
import { eraseWhenDue } from '../workflows/erase-when-due';
import { MARKS, SELLER, markedSale } from './testing/marked-sale';
import { TABLE_FATES } from './testing/table-fates';
import { dumpDatabase, findMarks, readFolder, serverTraces } from './testing/traces';
import { undone } from './testing/undone';

const server = useTestServer();

/** Returns a function that reads the receipt, signed out. */
async function ask({ call }) {
  await call(api.requestDeletion);
  const [{ receiptCode: code }] = await call(api.listDeletionRequests);
  return () => server.client()(api.checkDeletionReceipt, { body: { code } });
}

async function wait(milliseconds = MINUTE) {
  server.clock.advance(milliseconds);
  await server.background.runDue();
}

async function erase(person) {
  const receipt = await ask(person);
  await wait();
  expect(server.faults).toEqual([]);
  return receipt();
}

async function tablesNaming(among: string[], ...ids: string[]) {
  const dump = await dumpDatabase(server);
  return among.filter(table => ids.some(id => dump[table].includes(id)));
}

const { withTheAccount, withTheCase, withEither } = TABLE_FATES;
const caseRemains = (...ids) => tablesNaming([...withTheCase, ...withEither], ...ids);

async function expectSoundRecords() {
  expect((await runAudit(server.ctx)).faults).toEqual([]);
}

async function registered() {
  const visitor = await signIn(server);
  const details = newDetails();
  await visitor.call(giveConsent, { body: { purpose: 'ekyc', version: 1 } });
  await verify(visitor.call, details);
  return { ...visitor, ...details, id: visitor.user.id };
}

test('every table has a stated fate under erasure', async () => {
  const tables = Object.keys(await dumpDatabase(server)).filter(name => !name.includes('.'));
  expect(tables.sort()).toEqual(Object.values(TABLE_FATES).flat().sort());
});

describe('marked names and numbers', () => {
  test('are found by the search, however they are spelt or encoded', () => {
    const name = SELLER.fullName;
    const planted = [
      'khuu thi danh dau',
      name.normalize('NFD'),
      encodeURIComponent(name),
      Buffer.from(name, 'utf16le'),
      Buffer.from(name).toString('hex'),
      ...['', 'a', 'ab'].map(before => Buffer.from(`${before}${name}!`).toString('base64')),
    ];
    expect(findMarks({ ...planted }, [name])).toHaveLength(planted.length);
  });

  test('reach no table, file, log line, SMS or error reply, only their owner’s export', async () => {
    const { seller, buyer, refusals, exported, id, document } = await markedSale(server);
    const sms = [seller, buyer].flatMap(({ phone }) => server.sms.inbox(phone));
    expect(refusals.map(({ status }) => status >= 400)).toEqual([true, true, true]);
    const sent = { sms: JSON.stringify(sms), refusals: JSON.stringify(refusals) };
    expect(findMarks({ ...(await serverTraces(server)), ...sent }, MARKS)).toEqual([]);

    // A stored reply is under its caller's key, so it would outlive the person that it tells of.
    const replies = {};
    for (const { userId, keyToken, outcome } of await server.ctx.db
      .select()
      .from(idempotencyRecords)) {
      const key = await server.ctx.keys.open(server.ctx.db, userId);
      replies[keyToken] = JSON.stringify(
        key.decrypt(idempotencyRecords.outcome, keyToken, outcome),
      );
    }
    expect(Object.keys(replies).length).toBeGreaterThan(10);
    expect(findMarks(replies, MARKS)).toEqual([]);

    const files = unzipSync(exported.bytes);
    const ofCase = ['document.pdf', 'page-1.jpg', 'selfie.jpg'].map(name => `cases/${id}/${name}`);
    expect(Object.keys(files).sort()).toEqual([...ofCase, 'data.json', 'identity/selfie.jpg']);
    const text = Buffer.from(files['data.json']).toString();
    expect(JSON.parse(text)).toMatchObject({
      account: SELLER,
      consents: [{ purpose: 'ekyc', withdrawnAt: null }],
      identityChecks: [{ result: 'match' }],
      certificates: [{ revokedAt: null }],
      cases: [{ status: 'archived', document: { sha256: document.sha256 } }],
      paperViews: expect.arrayContaining([expect.objectContaining({ viewerRole: 'clerk' })]),
      leftOut: [],
    });
    expect(text).not.toMatch(/cây bàng|dâm bụt/);
  });
});

describe('a deletion request', () => {
  test('is open, can be withdrawn until it is due, and then erases nothing', async () => {
    const person = await server.person();
    const request = await person.call(api.requestDeletion);
    expect(request).toMatchObject({ status: 'open', userId: person.id, reason: null });
    expect(await person.call(api.requestDeletion)).toEqual(request);
    const receipt = await ask(person);
    await person.call(api.withdrawDeletion, { params: { id: request.id } });
    await wait();
    expect(await person.call(api.listDeletionRequests)).toEqual([]);
    await expect(receipt()).rejects.toMatchObject({ code: 'receipt_code_unknown' });

    const params = { id: (await person.call(api.requestDeletion)).id };
    server.clock.advance(MINUTE);
    await expect(person.call(api.withdrawDeletion, { params })).rejects.toMatchObject({
      code: 'deletion_begun',
    });
    await wait(0);
  });

  test('waits 3 days on a real server, and warns the owner once meanwhile', async () => {
    const person = await server.person();
    server.ctx.mode = 'serve';
    const receipt = await ask(person).finally(() => (server.ctx.mode = 'demo'));
    for (const pause of [0, DAY, 2 * DAY - 10 * MINUTE]) {
      await wait(pause);
      expect(server.sms.inbox(person.phone)).toHaveLength(pause === 0 ? 0 : 1);
    }
    expect((await receipt()).status).toBe('open');
    await wait(10 * MINUTE);
    expect((await receipt()).status).toBe('done');
  });

  test('destroys the account with its cases, files and keys, and leaves the books whole', async () => {
    const office = await server.office();
    await wait(2 * DAY);
    const storedBefore = Object.keys(await readFolder(server.folder));
    const other = await server.person();
    const person = await registered();
    const draft = await caseAt(server, 'draft', { office, parties: [person, other] });
    const joined = await caseAt(server, 'signed', {
      office,
      parties: [other, person],
      fields: {
        'card.idNumber': person.idNumber,
        'card.issuedOn': '2021-08-19',
        'card.address': other.address,
      },
    });
    await upload(person.call, 'page', await blankPhoto());
    const params = { book: 'requests', year: vietnamYear(server.clock.now()) };
    const book = await office.clerk.call(readBook, { params, query: {} });
    expect(await person.call(api.getErasurePlan)).toEqual({
      cases: { cancel: 1, erase: 1, shared: 0 },
      retained: [],
      refusal: null,
    });

    expect(await erase(person)).toMatchObject({ status: 'done', reason: null });
    await expect(person.call(getMe)).rejects.toMatchObject({ code: 'signed_out' });
    const names = [
      person.id,
      idToken(server.ctx, person.idNumber),
      phoneToken(server.ctx, person.phone),
    ];
    expect(
      await tablesNaming([...withTheAccount, ...withTheCase, ...withEither], ...names),
    ).toEqual([]);
    expect(await caseRemains(draft.id, joined.id)).toEqual([]);
    expect(storedBefore).toEqual(
      expect.arrayContaining(Object.keys(await readFolder(server.folder))),
    );
    expect((await other.call(listAlerts, { query: {} })).items).toMatchObject([
      { caseId: joined.id, status: 'cancelled' },
    ]);
    expect(book.items).toHaveLength(1);
    expect(await office.clerk.call(readBook, { params, query: {} })).toEqual(book);
    await expectSoundRecords();

    const again = await signIn(server, person.phone);
    expect(again.user).toMatchObject({ ekycStatus: 'unverified', fullName: null });
    expect(await verify(again.call, person)).toEqual({ result: 'match' });
  });

  test('takes someone who was only invited out of a case, which goes on', async () => {
    const sale = await caseAt(server, 'draft');
    const [creator, invitee] = sale.parties;
    await creator.call(submitCase, sale);
    expect((await erase(invitee)).status).toBe('done');
    expect(await creator.call(getCase, sale)).toMatchObject({
      status: 'submitted',
      parties: [{ userId: creator.id }],
    });
  });

  test('resumes where it was cut off', async () => {
    const first = await caseAt(server, 'submitted');
    const second = await caseAt(server, 'draft', { office: first.office, parties: first.parties });
    const receipt = await ask(first.parties[0]);
    const { keys } = server.ctx;
    const destroy = keys.destroy.bind(keys);
    for (const doomed of [first.id, first.parties[0].id]) {
      const cut = vi
        .spyOn(keys, 'destroy')
        .mockImplementation((db, id) =>
          id === doomed ? Promise.reject(new Error('cut')) : destroy(db, id),
        );
      await wait();
      cut.mockRestore();
      expect(server.faults.splice(0)).toHaveLength(1);
      expect((await receipt()).status).toBe('open');
      expect(await caseRemains(second.id)).toEqual([]);
    }
    await Promise.all([wait(0), wait(0)]);
    expect((await receipt()).status).toBe('done');
    expect(server.faults).toEqual([]);
    expect(await caseRemains(first.id)).toEqual([]);
  });

  test('leaves nothing of what the person was adding at that moment', async () => {
    const [{ id: officeId }, person] = [await server.office(), await server.person()];
    const receipt = await ask(person);
    server.clock.advance(MINUTE);
    const keepAdding = async add => {
      for (let round = 0; round < 10; round++) await add();
    };
    await Promise.allSettled([
      keepAdding(() => person.call(createCase, { body: { type: 'contract', officeId } })),
      keepAdding(() => uploadSelfie(person.call)),
      wait(0),
    ]);
    expect((await receipt()).status).toBe('done');
    expect(await tablesNaming(['cases', 'parties', 'uploads', 'files'], person.id)).toEqual([]);
  });

  test('from staff frees their cases, but an office keeps its last manager', async () => {
    const sale = await caseAt(server, 'forwarded');
    const { clerk, notary, manager } = sale.office;
    await expect(ask(manager)).rejects.toMatchObject({ code: 'last_manager' });
    expect((await erase(notary)).status).toBe('done');
    expect(await clerk.call(getCase, sale)).toMatchObject({
      status: 'in_review',
      assignedNotary: null,
    });

    await manager.call(changeStaff, { params: { id: clerk.id }, body: { role: 'manager' } });
    const receipts = [await ask(manager), await ask(clerk)];
    await wait();
    const outcomes = await Promise.all(receipts.map(receipt => receipt()));
    expect(outcomes.map(({ status }) => status).sort()).toEqual(['done', 'refused']);
    const left = outcomes.findIndex(({ reason }) => reason?.includes('only manager'));
    expect(await [manager, clerk][left].call(listStaff)).toHaveLength(1);
  });

  test('erases a certified copy, which the law does not keep', async () => {
    const copy = await caseAt(server, 'sealed', { transaction: 'certified_copy' });
    expect((await erase(copy.parties[0])).status).toBe('done');
    expect(await caseRemains(copy.id)).toEqual([]);
  });
});

test('a restore repeats erasures and withdrawals from the journal, twice if need be', async () => {
  const sale = await caseAt(server, 'submitted');
  const [leaver, doubter] = sale.parties;
  const { clerk, manager } = sale.office;
  await manager.accessToken();
  const person = await registered();
  const { id } = await doubter.call(api.requestDeletion);
  const recorded = vi.spyOn(server.ctx.journal, 'record');
  const receipt = await undone(server, async () => {
    await doubter.call(api.withdrawDeletion, { params: { id } });
    await person.call(api.withdrawConsent, { body: { purpose: 'ekyc' } });
    await manager.call(deactivateStaff, { params: { id: clerk.id } });
    const read = await ask(leaver);
    server.clock.advance(MINUTE);
    await eraseWhenDue.run(server.ctx);
    return read;
  });
  const entries = [...recorded.mock.calls];
  recorded.mockRestore();
  expect(await caseRemains(sale.id)).not.toEqual([]);

  const replays = CAPABILITIES.flatMap(capability => capability.replays ?? []);
  for (const [, { name }, payload] of entries.flatMap(entry => [entry, entry])) {
    const replay = replays.find(one => one.name === name);
    await replay.run(server.ctx, JSON.parse(JSON.stringify(payload)));
  }
  await wait(0);
  expect((await receipt()).status).toBe('done');
  expect(await caseRemains(sale.id, leaver.id)).toEqual([]);
  expect(await doubter.call(api.listDeletionRequests)).toEqual([]);
  expect(await clerk.call(getMe)).toMatchObject({ role: 'citizen' });
  expect(await person.call(api.listConsents)).toMatchObject({
    consents: [{ withdrawnAt: expect.any(String) }],
    photos: [],
  });
});

describe('consent and photos', () => {
  const keptPhotos = async ({ call }) => (await call(api.listConsents)).photos;

  test('a withdrawal destroys the photos, and no selfie is checked until consent is given again', async () => {
    const person = await registered();
    const sale = await caseAt(server, 'draft', { parties: [person, await server.person()] });
    const unused = await uploadSelfie(person.call);
    expect(await keptPhotos(person)).toMatchObject([{ kind: 'selfie' }]);
    await person.call(api.withdrawConsent, { body: { purpose: 'ekyc' } });
    expect(await person.call(api.listConsents)).toMatchObject({
      consents: [{ withdrawnAt: expect.any(String) }],
      photos: [],
    });
    expect(await tablesNaming(['files'], person.id, unused)).toEqual([]);

    await person.call(submitCase, sale);
    const check = async () =>
      person.call(verifySelf, {
        params: sale.params,
        body: { selfieRef: await uploadSelfie(person.call) },
      });
    await expect(check()).rejects.toMatchObject({ code: 'consent_required' });
    await person.call(giveConsent, { body: { purpose: 'ekyc', version: 1 } });
    expect(await check()).toEqual({ result: 'match' });
  });

  test('a selfie is swept from the account after 2 days, and its copy in a case stays', async () => {
    const person = await registered();
    const sale = await caseAt(server, 'submitted', { parties: [person, await server.person()] });
    await wait(2 * DAY - 10 * MINUTE);
    expect(await tablesNaming(['identity_photos'], person.id)).toHaveLength(1);
    await wait(10 * MINUTE);
    expect(await tablesNaming(['identity_photos', 'files'], person.id)).toEqual([]);
    expect((await sale.office.notary.call(getCase, sale)).parties[0].photos).toEqual(['selfie']);
  });
});

// Last, since it moves the clock by decades.
test('a notarized deed keeps the account until its retention ends, and goes with its last party', async () => {
  const sale = await caseAt(server, 'sealed');
  const { office, parties } = sale;
  const [seller, buyer] = parties;
  const cancelled = await caseAt(server, 'submitted', { office, parties });
  await seller.call(cancelCase, { params: cancelled.params, body: { reason: 'Đổi ý' } });
  const { id: draftId } = await seller.call(createCase, {
    body: { type: 'contract', officeId: office.id },
  });
  const photo = await uploadSelfie(seller.call);
  const { document, registryNumber } = await seller.call(getCase, sale);
  const deedOf = async ({ call }) =>
    (await call(downloadDocument, { params: { id: document.id } })).bytes;
  const deed = await deedOf(seller);
  const [{ until, ...listed }] = (await seller.call(api.getErasurePlan)).retained;
  expect(listed).toEqual({ caseId: sale.id, registryNumber });
  expect(until.slice(0, 4)).toBe(String(Number(registryNumber.split('/')[1]) + 30));

  expect(await erase(seller)).toMatchObject({
    status: 'refused',
    retainedUntil: until,
    reason: expect.stringContaining(formatDay(until)),
  });
  expect(await caseRemains(cancelled.id, draftId, photo)).toEqual([]);
  expect(Buffer.compare(await deedOf(seller), deed)).toBe(0);

  server.clock.set(new Date(`${until}T23:00:00+07:00`));
  expect((await erase(seller)).status).toBe('refused');
  server.clock.advance(DAY);
  expect(await erase(seller)).toMatchObject({ status: 'done', sharedDeeds: 1 });
  expect(Buffer.compare(await deedOf(buyer), deed)).toBe(0);
  await expectSoundRecords();

  expect(await erase(buyer)).toMatchObject({ status: 'done', sharedDeeds: 0 });
  await expect(office.clerk.call(getCase, sale)).rejects.toMatchObject({ code: 'not_found' });
  expect(await caseRemains(sale.id, document.id)).toEqual([]);
  await expectSoundRecords();
});
