import { disownAccount, getMe, listDevices } from '@notary/core/contract/accounts';
import * as api from '@notary/core/contract/identity';
import { uploadPhoto } from '@notary/core/contract/uploads';
import { FACE_SIDE } from '@notary/core/photos';
import { HOUR, MINUTE, addDays, vietnamDay } from '@notary/core/time';
import { and, eq, notInArray } from 'drizzle-orm';
import sharp from 'sharp';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { readPerson } from '../accounts/people';
import { users } from '../accounts/tables';
import { readSpecimen } from '../demo/specimens';
import { files, idempotencyRecords as records } from '../platform/tables';
import { useTestServer } from '../testing/test-server';
import { uploads } from '../uploads/tables';
import { checkAtCounter } from './check-at-counter';
import { readIdentityPhoto } from './identity-photos';
import { consents, identityChecks } from './tables';
import { cardSides } from './testing/card-sides';
import {
  moveToNextMorning,
  newDetails,
  newDeviceKey,
  newPhone,
  refusal,
  signIn,
  uploadSelfie,
  verify,
} from './testing/visitors';

const server = useTestServer();
beforeEach(() => moveToNextMorning(server));
afterEach(() => {
  server.population.result = 'match';
  vi.restoreAllMocks();
});

const CONSENT = { body: { purpose: 'ekyc', version: api.EKYC_CONSENT_VERSION } } as const;
const checksOf = id =>
  server.ctx.db.select().from(identityChecks).where(eq(identityChecks.userId, id));
const filesOf = id => server.ctx.db.$count(files, eq(files.ownerId, id));
const unlock = async call =>
  call(api.unlockDevice, { body: { selfieRef: await uploadSelfie(call) } });

describe('registration', () => {
  test('a match verifies the account and makes only this device known', async () => {
    const deviceKey = newDeviceKey();
    const earlier = await signIn(server);
    const { call, phone } = await signIn(server, earlier.phone, { deviceKey });
    const details = newDetails();
    const typed = {
      ...details,
      idNumber: details.idNumber.replace(/\d{3}/g, '$& '),
      fullName: ' trần  thị hòa'.normalize('NFD'),
    };
    expect(await verify(call, typed)).toEqual({ result: 'match' });
    expect(await call(getMe)).toMatchObject({
      ...details,
      ekycStatus: 'verified',
      deviceKnown: true,
    });
    await expect(earlier.call(getMe)).rejects.toMatchObject(refusal('signed_out'));
    expect((await signIn(server, phone, { deviceKey })).user.deviceKnown).toBe(true);
  });

  test('a mismatch gives its reason, none of the values on record, and keeps no selfie', async () => {
    const { call, user } = await signIn(server);
    vi.spyOn(server.population, 'check').mockResolvedValue({
      result: 'mismatch',
      reason: 'no_record',
    });
    expect(await verify(call, newDetails())).toEqual({ result: 'mismatch', reason: 'no_record' });
    expect(await call(getMe)).toMatchObject({
      ekycStatus: 'failed',
      ekycAttemptsToday: 1,
      idNumber: null,
    });
    expect(await filesOf(user.id)).toBe(0);
  });

  test('acceptance 2: the fourth try is refused until the day turns, at 17:00 UTC', async () => {
    const midnight = new Date(`${addDays(vietnamDay(server.clock.now()), 1)}T17:00:00Z`);
    server.clock.set(new Date(midnight.getTime() - 5 * MINUTE));
    const { call, phone } = await signIn(server);
    server.population.result = 'mismatch';
    for (let tries = 0; tries < 3; tries++) await verify(call, newDetails());
    server.population.result = 'match';
    server.clock.set(new Date(midnight.getTime() - MINUTE));
    const otherDevice = await signIn(server, phone, { deviceKey: newDeviceKey() });
    for (const caller of [call, otherDevice.call]) {
      await expect(verify(caller, newDetails())).rejects.toMatchObject({
        status: 429,
        message: expect.stringContaining('retry tomorrow'),
        details: { retryAt: midnight.toISOString() },
      });
    }
    server.clock.set(midnight);
    expect(await verify(call, newDetails())).toEqual({ result: 'match' });
  });

  test('a database that is unavailable or fails leaves the person pending, at no cost', async () => {
    const { call } = await signIn(server);
    server.population.result = 'unavailable';
    vi.spyOn(server.population, 'check').mockRejectedValueOnce(new Error('reset'));
    for (let tries = 0; tries < 4; tries++) {
      expect(await verify(call, newDetails())).toEqual({ result: 'unavailable' });
    }
    expect(await call(getMe)).toMatchObject({ ekycStatus: 'pending', ekycAttemptsToday: 0 });
  });

  test('attempts whose server never came back are free again, and their selfies go', async () => {
    const { call, user } = await signIn(server);
    const silent = vi.spyOn(server.population, 'check').mockReturnValue(new Promise(() => {}));
    for (let tries = 0; tries < 3; tries++) verify(call, newDetails()).catch(() => {});
    await vi.waitFor(() => expect(silent).toHaveBeenCalledTimes(3), 15_000);
    silent.mockRestore();
    const body = { ...newDetails(), selfieRef: await uploadSelfie(call) };
    await expect(call(api.verifyIdentity, { body })).rejects.toMatchObject(
      refusal('ekyc_in_progress'),
    );
    expect(await call(getMe)).toMatchObject({ ekycStatus: 'pending', ekycAttemptsToday: 0 });

    server.clock.advance(2 * MINUTE);
    expect(await call(api.verifyIdentity, { body })).toEqual({ result: 'match' });
    await server.background.runDue();
    expect(await filesOf(user.id)).toBe(1);
  });

  test("only the caller's own fresh, unused selfie is taken", async () => {
    const [{ call, phone }, other] = [await signIn(server), await signIn(server)];
    const send = (selfieRef, as = call) =>
      as(api.verifyIdentity, { body: { ...newDetails(), selfieRef } });
    const [used, old] = [await uploadSelfie(call), await uploadSelfie(call)];
    const file = await readSpecimen('seller-id-front');
    const card = await call(uploadPhoto, { query: { purpose: 'id_front' }, file });
    server.population.result = 'mismatch';
    await send(used);
    for (const selfieRef of [used, card.fileRef, await uploadSelfie(other.call)]) {
      await expect(send(selfieRef)).rejects.toMatchObject(refusal('upload_unknown'));
    }
    server.clock.advance(16 * MINUTE);
    const later = await signIn(server, phone);
    await expect(send(old, later.call)).rejects.toMatchObject(refusal('selfie_too_old'));
    expect(later.user.ekycAttemptsToday).toBe(1);
  });

  test('a retry with the same Idempotency-Key gets the same mismatch and pays once', async () => {
    const { call } = await signIn(server);
    server.population.result = 'mismatch';
    const body = { ...newDetails(), selfieRef: await uploadSelfie(call) };
    const send = () => call(api.verifyIdentity, { body }, { idempotencyKey: 'once' });
    expect(await send()).toEqual(await send());
    expect((await call(api.getEkycStanding)).attemptsLeft).toBe(2);
  });

  test('impossible details, or a second identity, are refused at no cost', async () => {
    const person = await server.person();
    for (const [change, code] of [
      [{ dateOfBirth: '2999-01-01' }, 'birth_date_invalid'],
      [{ dateOfBirth: '1990-02-30' }, 'birth_date_invalid'],
      [{ fullName: '<b>12</b>' }, 'name_invalid'],
      [{ idNumber: newDetails().idNumber }, 'identity_differs'],
    ]) {
      await expect(verify(person.call, { ...person, ...change })).rejects.toMatchObject({ code });
    }
    expect(await checksOf(person.id)).toEqual([]);
  });

  test('consent is recorded once, with its version, and a withdrawal stops every check', async () => {
    const { call, user } = await signIn(server);
    const outdated = { body: { ...CONSENT.body, version: 0 } };
    await expect(call(api.giveConsent, outdated)).rejects.toMatchObject(
      refusal('consent_outdated'),
    );
    await call(api.giveConsent, CONSENT);
    await call(api.giveConsent, CONSENT);
    const withdrawn = await server.ctx.db
      .update(consents)
      .set({ withdrawnAt: server.clock.now() })
      .where(eq(consents.userId, user.id))
      .returning();
    expect(withdrawn).toMatchObject([CONSENT.body]);
    await expect(verify(call, newDetails())).rejects.toMatchObject(refusal('consent_required'));
    await call(api.giveConsent, CONSENT);
    expect(await verify(call, newDetails())).toEqual({ result: 'match' });
  });
});

describe('the ID card', () => {
  /** Uploads real photos, which the recognizer then reads as `sides`. */
  async function photograph(call, { front, back }, spoil = photo => photo) {
    vi.spyOn(server.recognizer, 'readCardQr').mockResolvedValue(front.codes.qr ?? back.codes.qr);
    vi.spyOn(server.recognizer, 'readPage')
      .mockResolvedValueOnce(front)
      .mockResolvedValueOnce(back);
    const send = async (purpose, name) => {
      const file = await spoil(sharp(await readSpecimen(name))).toBuffer();
      return (await call(uploadPhoto, { query: { purpose }, file })).fileRef;
    };
    const frontRef = await send('id_front', 'seller-id-front');
    return call(api.readCard, {
      body: { frontRef, backRef: await send('id_back', 'seller-id-back') },
    });
  }

  async function consenting() {
    const visitor = await signIn(server);
    await visitor.call(api.giveConsent, CONSENT);
    return visitor;
  }

  test('no card is read before consent', async () => {
    const { call } = await signIn(server);
    await expect(photograph(call, cardSides(newDetails()))).rejects.toMatchObject(
      refusal('consent_required'),
    );
  });

  test('the QR code fills the form at once, and the rest of the card is kept on a match', async () => {
    const { call, user, phone } = await consenting();
    const details = newDetails();
    expect(await photograph(call, cardSides(details))).toMatchObject({
      ...details,
      crossChecked: false,
    });
    expect(server.recognizer.readPage).not.toHaveBeenCalled();
    const otherDevice = await signIn(server, phone);
    await expect(otherDevice.call(api.crossCheckCard)).rejects.toMatchObject(
      refusal('card_missing'),
    );
    expect(await call(api.crossCheckCard)).toMatchObject({ unsure: [], crossChecked: true });
    await expect(verify(call, newDetails())).rejects.toMatchObject(refusal('card_number_differs'));

    await verify(call, details);
    const { ctx } = server;
    expect((await readPerson(ctx, ctx.db, user.id)).identity).toMatchObject({
      sex: 'female',
      expiresOn: '2090-02-03',
    });
    expect(await readIdentityPhoto(ctx, ctx.db, user.id, 'id_front')).not.toBeNull();
    // The refused attempt's selfie is an unused upload, which a sweep destroys.
    const unused = ctx.db.select({ id: uploads.fileRef }).from(uploads);
    const owned = and(eq(files.ownerId, user.id), notInArray(files.id, unused));
    const kept = await ctx.db.select().from(files).where(owned);
    expect(kept).toHaveLength(3);
    for (const { id } of kept) {
      const { width, height } = await sharp(await ctx.files.read(ctx.db, id)).metadata();
      expect(Math.max(width, height)).toBeLessThanOrEqual(FACE_SIDE);
    }
  });

  test.each([
    ['card_photo_dark', photo => photo.linear(0.2, 0)],
    ['card_photo_blurred', photo => photo.blur(5)],
    ['photo_too_small', photo => photo.resize({ height: 999 })],
  ])('%s has its own message and costs no attempt', async (code, spoil) => {
    const { call, user } = await consenting();
    await expect(photograph(call, cardSides(newDetails()), spoil)).rejects.toMatchObject({ code });
    expect(await checksOf(user.id)).toEqual([]);
  });

  test('a verified person replaces their card with its successor', async () => {
    const person = await server.person({ expiresOn: '2020-05-17' });
    await person.call(api.giveConsent, CONSENT);
    await photograph(person.call, cardSides({ ...person, expiresOn: '2070-05-17' }, 2024));
    await verify(person.call, person);
    const { identity } = await readPerson(server.ctx, server.ctx.db, person.id);
    expect(identity).toMatchObject({ expiresOn: '2070-05-17', address: '1 Phố Mẫu, Hà Nội' });
  });

  test('an expired card is refused even if the app skips the cross-check', async () => {
    const { call, user } = await consenting();
    const details = newDetails();
    await photograph(call, cardSides({ ...details, expiresOn: '2020-02-03' }));
    await expect(verify(call, details)).rejects.toMatchObject(refusal('card_expired'));
    expect(await checksOf(user.id)).toEqual([]);
  });
});

describe('an unknown device', () => {
  test("cannot fill the owner's room for selfies", async () => {
    const owner = await server.person();
    const { call } = await signIn(server, owner.phone);
    for (let sent = 0; sent < 50; sent++) await uploadSelfie(call);
    await expect(uploadSelfie(call)).rejects.toMatchObject(refusal('too_many_uploads'));
    expect(await unlock(owner.call)).toEqual({ result: 'match' });
  });

  test("the owner's selfie unlocks it", async () => {
    const owner = await server.person();
    const { call } = await signIn(server, owner.phone);
    expect(await unlock(call)).toEqual({ result: 'match' });
    expect(await call(getMe)).toMatchObject({ deviceKnown: true, address: owner.address });
  });

  test("so do the owner's details with a selfie, and no others", async () => {
    const owner = await server.person();
    const { call } = await signIn(server, owner.phone);
    expect(await verify(call, newDetails())).toEqual({ result: 'mismatch', reason: 'not_owner' });
    expect(await verify(call, owner)).toEqual({ result: 'match' });
    expect(await call(getMe)).toMatchObject({ deviceKnown: true, address: owner.address });
  });

  test("each has three attempts, all together nine, and none are the owner's", async () => {
    const owner = await server.person();
    server.population.result = 'mismatch';
    for (let devices = 0; devices < 3; devices++) {
      const device = { deviceKey: newDeviceKey() };
      const { call } = await signIn(server, owner.phone, device);
      for (let tries = 0; tries < 3; tries++) expect((await unlock(call)).reason).toBe('not_owner');
      const again = await signIn(server, owner.phone, device);
      await expect(unlock(again.call)).rejects.toMatchObject(refusal('ekyc_attempts_used'));
    }
    const tenth = await signIn(server, owner.phone);
    await expect(unlock(tenth.call)).rejects.toMatchObject(refusal('ekyc_attempts_used'));
    expect(await owner.call(getMe)).toMatchObject({ ekycStatus: 'verified', ekycAttemptsToday: 0 });
  });
});

describe('a new number', () => {
  test('all new numbers together have nine attempts at one ID, and its owner is not locked out', async () => {
    const [{ notary }, owner] = [await server.office(), await server.person()];
    server.population.result = 'mismatch';
    for (let phones = 0; phones < 3; phones++) {
      const { call } = await signIn(server);
      for (let tries = 0; tries < 3; tries++) await verify(call, owner);
    }
    server.population.result = 'match';
    const { call } = await signIn(server);
    await expect(verify(call, owner)).rejects.toMatchObject(refusal('ekyc_claims_used'));
    expect(await call(getMe)).toMatchObject({ ekycAttemptsToday: 0 });

    expect(await verify(owner.call, owner)).toEqual({ result: 'match' });
    expect(await unlock((await signIn(server, owner.phone)).call)).toEqual({ result: 'match' });
    const { code } = await call(api.requestCounterCheck);
    const { idNumber, fullName, dateOfBirth } = owner;
    const body = { code, idNumber, fullName, dateOfBirth, faceCompared: true } as const;
    expect(await notary.call(api.verifyAtCounter, { body })).toEqual({ result: 'match' });
  });

  test('passing eKYC brings the old account back and signs the old devices out', async () => {
    const owner = await server.person();
    await owner.accessToken();
    const { call, user, phone } = await signIn(server, newPhone(), {
      deviceKey: newDeviceKey(),
      deviceName: 'Máy mới',
    });
    await verify(call, owner);
    expect(await call(getMe)).toMatchObject({ id: owner.id, phone, address: owner.address });
    expect(await call(listDevices)).toMatchObject([{ name: 'Máy mới', known: true }]);
    await expect(owner.call(getMe)).rejects.toMatchObject(refusal('signed_out'));
    expect(await server.ctx.db.$count(users, eq(users.id, user.id))).toBe(0);
    expect(await readIdentityPhoto(server.ctx, server.ctx.db, owner.id, 'selfie')).not.toBeNull();
    await server.background.runDue();
    expect(server.sms.inbox(owner.phone)[0].text).toContain('chuyen sang so khac');
    expect((await signIn(server, owner.phone)).user.ekycStatus).toBe('unverified');
  });

  test('that leaves no record or file under the account that it replaces', async () => {
    const { idNumber, fullName, dateOfBirth } = await server.person();
    const { call, user } = await signIn(server);
    const body = { idNumber, fullName, dateOfBirth, selfieRef: await uploadSelfie(call) };
    const outcome = await call(api.verifyIdentity, { body }, { idempotencyKey: 'move' });
    expect(outcome).toEqual({ result: 'match' });
    expect(await server.ctx.db.$count(records, eq(records.userId, user.id))).toBe(0);
    expect(await filesOf(user.id)).toBe(0);
  });

  test('that works after a stranger took the old number, who is sent nothing', async () => {
    const owner = await server.person();
    const stranger = await signIn(server, owner.phone);
    await stranger.call(disownAccount);
    await verify(stranger.call, newDetails());
    const { call } = await signIn(server);
    await verify(call, owner);
    expect(await call(getMe)).toMatchObject({ id: owner.id, phoneReleased: false });
    expect(await stranger.call(getMe)).toMatchObject({
      phone: owner.phone,
      ekycStatus: 'verified',
    });
    await server.background.runDue();
    expect(server.sms.inbox(owner.phone)).toHaveLength(1);
  });
});

describe('at the counter', () => {
  const atCounter = (staff, code, { idNumber, fullName, dateOfBirth, expiresOn = '' }) =>
    staff.call(api.verifyAtCounter, {
      body: { code, idNumber, fullName, dateOfBirth, expiresOn, faceCompared: true },
    });

  test('a notary verifies someone whose attempts are used, and the record names the notary', async () => {
    const { notary, clerk } = await server.office();
    const { call, user } = await signIn(server);
    const details = newDetails();
    server.population.result = 'mismatch';
    for (let tries = 0; tries < 3; tries++) await verify(call, details);
    const { code } = await call(api.requestCounterCheck);
    await expect(atCounter(clerk, code, details)).rejects.toMatchObject(refusal('role_forbidden'));
    await expect(
      atCounter(notary, code, { ...details, expiresOn: '2020-01-01' }),
    ).rejects.toMatchObject(refusal('card_expired'));
    expect((await atCounter(notary, code, details)).result).toBe('mismatch');

    server.population.result = 'match';
    expect(await atCounter(notary, code, details)).toEqual({ result: 'match' });
    expect(await call(getMe)).toMatchObject({
      ...details,
      ekycStatus: 'verified',
      deviceKnown: true,
    });
    expect(await checksOf(user.id)).toContainEqual(
      expect.objectContaining({ result: 'match', notaryId: notary.id }),
    );
    await expect(atCounter(notary, code, details)).rejects.toMatchObject(
      refusal('counter_code_unknown'),
    );
  });

  test("a notary unlocks a device with its owner's card only, within half an hour", async () => {
    const [{ notary }, owner] = [await server.office(), await server.person()];
    const [late, visitor] = [await signIn(server, owner.phone), await signIn(server, owner.phone)];
    const lateCode = (await late.call(api.requestCounterCheck)).code;
    const { code } = await visitor.call(api.requestCounterCheck);
    await expect(atCounter(notary, code, newDetails())).rejects.toMatchObject(
      refusal('identity_differs'),
    );
    await atCounter(notary, code, owner);
    expect((await visitor.call(getMe)).deviceKnown).toBe(true);
    expect((await late.call(getMe)).deviceKnown).toBe(false);
    server.clock.advance(HOUR / 2);
    await expect(atCounter(notary, lateCode, owner)).rejects.toMatchObject(
      refusal('counter_code_unknown'),
    );
  });

  test('notaries cannot verify themselves', async () => {
    const { notary } = await server.office();
    const { code } = await (await signIn(server)).call(api.requestCounterCheck);
    await expect(atCounter(notary, code, notary)).rejects.toMatchObject(
      refusal('counter_own_identity'),
    );
    await expect(checkAtCounter(server.ctx, notary, notary.id)).rejects.toMatchObject(
      refusal('counter_own_identity'),
    );
  });
});
