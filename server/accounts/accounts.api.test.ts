import * as api from '@notary/core/contract/accounts';
import { DAY, MINUTE } from '@notary/core/time';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { CAPABILITIES } from '../capabilities';
import {
  moveToNextMorning,
  newDeviceKey,
  newPhone,
  refusal,
  signIn,
} from '../identity/testing/visitors';
import { useTestServer } from '../testing/test-server';
import { checkCode } from './check-code';
import { networkOf } from '../platform/network-of';
import { codes } from './tables';

const server = useTestServer();
beforeEach(() => moveToNextMorning(server));

async function askForCode(phone = newPhone(), call = server.client()) {
  const reply = await call(api.requestCode, { body: { phone } });
  const [{ code }] = server.sms.inbox(phone);
  const answer = (typed = code) => call(api.verifyCode, { body: { phone, code: typed } });
  return { phone, code, reply, answer, wrong: code === '000000' ? '000001' : '000000' };
}

const refresh = ({ refreshToken }) =>
  server.client()(api.refreshSession, { body: { refreshToken } });
const me = ({ accessToken }) => server.client(accessToken)(api.getMe);

describe('one-time codes', () => {
  test('a new number gets an empty account, however the number and code are typed', async () => {
    const call = server.client();
    await call(api.requestCode, { body: { phone: '+84 812 345 678' } });
    const [{ code }] = server.sms.inbox('0812345678');
    const body = { phone: '0812.345.678', code: ` ${code.slice(0, 3)} ${code.slice(3)}` };
    const { user } = await call(api.verifyCode, { body });
    expect(user).toMatchObject({ phone: '0812345678', role: 'citizen', ekycStatus: 'unverified' });
  });

  test('a code works once, for five minutes, for its own number and purpose', async () => {
    const [used, late, other] = [await askForCode(), await askForCode(), await askForCode()];
    await used.answer();
    await expect(used.answer()).rejects.toMatchObject(refusal('code_expired'));
    await expect(checkCode(server.ctx, { ...other, purpose: 'pin_reset' })).rejects.toMatchObject(
      refusal('code_expired'),
    );
    server.clock.advance(4.9 * MINUTE);
    await other.answer();
    server.clock.advance(0.1 * MINUTE);
    await expect(late.answer()).rejects.toMatchObject(refusal('code_expired'));
  });

  test('five wrong tries end a code, and a slip in typing costs none', async () => {
    const { answer, wrong } = await askForCode();
    await expect(answer('12345')).rejects.toMatchObject(refusal('code_invalid'));
    for (const triesLeft of [4, 3, 2, 1, 0]) {
      await expect(answer(wrong)).rejects.toMatchObject({
        status: 422,
        ...refusal('code_wrong', { values: { triesLeft } }),
      });
    }
    await expect(answer()).rejects.toMatchObject(refusal('code_expired'));
  });

  test('a second code waits a minute, and then replaces the first', async () => {
    const first = await askForCode();
    await expect(askForCode(first.phone)).rejects.toMatchObject(
      refusal('code_too_soon', { retryAt: first.reply.resendAt }),
    );
    server.clock.advance(MINUTE);
    const second = await askForCode(first.phone);
    await second.answer();
    await expect(first.answer()).rejects.toMatchObject(refusal('code_expired'));
  });

  test('a number gets ten codes a day', async () => {
    const phone = newPhone();
    for (let sent = 0; sent < 10; sent++) await (await askForCode(phone)).answer();
    await expect(askForCode(phone)).rejects.toMatchObject(refusal('too_many_codes'));
    moveToNextMorning(server);
    await (await askForCode(phone)).answer();
  });

  test('an address asks for two hundred codes a day, whatever the numbers', async () => {
    const call = server.client();
    for (let sent = 0; sent < 200; sent++) await askForCode(newPhone(), call);
    await expect(askForCode(newPhone(), call)).rejects.toMatchObject(refusal('too_many_codes'));
    await askForCode();
  }, 60_000);

  test('one IPv6 network counts as one address', () => {
    expect(networkOf('2001:db8::1')).toBe(networkOf('2001:0DB8:0:0:5:6:7:8'));
    expect(networkOf('2001:db8:0:1::1')).not.toBe(networkOf('2001:db8::1'));
    expect(networkOf('::ffff:192.0.2.7')).toBe('192.0.2.7');
  });

  test('replies are alike for a number with an account and one without', async () => {
    const repliesFor = async phone => {
      const { reply, answer, wrong, code } = await askForCode(phone);
      const text = server.sms.inbox(phone)[0].text.replace(code, '');
      return [Object.keys(reply), text, await answer(wrong).catch(error => error.toDocument('en'))];
    };
    expect(await repliesFor((await server.person()).phone)).toEqual(await repliesFor(newPhone()));
  });

  test('a message that the gateway refuses can be asked for again at once', async () => {
    const phone = newPhone();
    vi.spyOn(server.sms, 'send').mockRejectedValueOnce(new Error('down'));
    await expect(askForCode(phone)).rejects.toMatchObject(refusal('sms_unavailable'));
    await (await askForCode(phone)).answer();
  });

  test('neither the code nor the number is stored or logged', async () => {
    const { phone, code } = await askForCode();
    const stored = (await server.ctx.db.select().from(codes)).flatMap(row => Object.values(row));
    expect(stored).not.toContain(code);
    expect(stored.join() + server.logLines.join()).not.toContain(phone);
  });
});

describe('sessions', () => {
  test('access lasts fifteen minutes, and a refresh renews it', async () => {
    const session = await signIn(server);
    server.clock.advance(14 * MINUTE);
    await me(session);
    server.clock.advance(MINUTE);
    await expect(me(session)).rejects.toMatchObject({ status: 401 });
    const renewed = await refresh(session);
    expect(renewed.refreshToken).not.toBe(session.refreshToken);
    expect((await me(renewed)).id).toBe(session.user.id);
  });

  test('a replayed refresh token ends the whole session', async () => {
    const session = await signIn(server);
    const renewed = await refresh(session);
    await me(renewed);
    await expect(refresh(session)).rejects.toMatchObject(refusal('signed_out'));
    await expect(me(renewed)).rejects.toMatchObject(refusal('signed_out'));
    await expect(refresh(renewed)).rejects.toMatchObject(refusal('signed_out'));
  });

  test('a lost refresh reply does not sign the user out, even days later', async () => {
    const session = await signIn(server);
    await refresh(session);
    await me(session);
    server.clock.advance(3 * DAY);
    expect((await me(await refresh(await refresh(session)))).id).toBe(session.user.id);
  });

  test('a session that is left for thirty days ends', async () => {
    const session = await signIn(server);
    server.clock.advance(30 * DAY);
    await expect(refresh(session)).rejects.toMatchObject(refusal('signed_out'));
  });

  test('one kind of token does not pass for the other, nor does an altered one', async () => {
    const { accessToken, refreshToken } = await signIn(server);
    for (const token of [refreshToken, accessToken.replace('.e', '.f'), 'nonsense']) {
      await expect(me({ accessToken: token })).rejects.toMatchObject(refusal('signed_out'));
    }
    await expect(refresh({ refreshToken: accessToken })).rejects.toMatchObject({ status: 401 });
  });

  test('signing out ends access at once, and keeps the device known', async () => {
    const { phone, deviceKey, accessToken } = await server.person();
    await accessToken();
    const session = await signIn(server, phone, { deviceKey });
    await session.call(api.signOut);
    await expect(me(session)).rejects.toMatchObject(refusal('signed_out'));
    await expect(refresh(session)).rejects.toMatchObject(refusal('signed_out'));
    server.clock.advance(40 * DAY);
    await server.background.runDue();
    expect((await signIn(server, phone, { deviceKey })).user.deviceKnown).toBe(true);
  });
});

describe('devices', () => {
  test('an unknown device learns nothing about the owner and can change nothing', async () => {
    const { notary } = await server.office();
    const [own] = await notary.call(api.listDevices);
    const { user, call } = await signIn(server, notary.phone);
    expect(user).toEqual(await call(api.getMe));
    expect(user).toMatchObject({ deviceKnown: false, ekycStatus: 'verified', role: 'notary' });
    const { fullName, idNumber, dateOfBirth, address, officeId } = user;
    expect(new Set([fullName, idNumber, dateOfBirth, address, officeId])).toEqual(new Set([null]));
    for (const endpoint of [api.listDevices, api.approveDevice, api.revokeDevice]) {
      await expect(call(endpoint, { params: { id: own.id } })).rejects.toMatchObject(
        refusal('device_unknown'),
      );
    }
  });

  test('the routes open to an unknown device are only those that unlock or leave it', () => {
    const open = CAPABILITIES.flatMap(({ routes = [] }) => routes)
      .filter(({ endpoint }) => endpoint.access === 'any_device')
      .map(({ endpoint }) => `${endpoint.method} ${endpoint.path}`);
    expect(open.sort()).toEqual([
      'GET /ekyc',
      'GET /users/me',
      'POST /auth/not-my-account',
      'POST /auth/sign-out',
      'POST /consents',
      'POST /ekyc/counter',
      'POST /ekyc/unlock',
      'POST /ekyc/verify',
      'POST /uploads',
    ]);
  });

  test('a known device approves a new one, and can revoke it again', async () => {
    const [owner, other] = [await server.person(), await server.person()];
    const device = { deviceKey: newDeviceKey(), deviceName: 'Pixel của Hòa' };
    const fresh = await signIn(server, owner.phone, device);
    const waiting = (await owner.call(api.listDevices)).find(({ known }) => !known);
    expect(waiting).toMatchObject({ name: 'Pixel của Hòa', current: false, signedIn: true });
    const params = { id: waiting.id };
    for (const endpoint of [api.approveDevice, api.revokeDevice]) {
      await expect(other.call(endpoint, { params })).rejects.toMatchObject(refusal('not_found'));
    }

    await owner.call(api.approveDevice, { params });
    expect((await me(fresh)).fullName).toBe(owner.fullName);
    await server.background.runDue();
    expect(server.sms.inbox(owner.phone)[0].text).toContain('thiet bi moi');

    await owner.call(api.revokeDevice, { params });
    await expect(me(fresh)).rejects.toMatchObject(refusal('signed_out'));
    expect((await signIn(server, owner.phone, device)).user.deviceKnown).toBe(false);
  });
});

describe('a recycled number', () => {
  test('its new holder gets an empty account, and the old holder loses only the number', async () => {
    const owner = await server.person();
    await owner.accessToken();
    const earlier = await signIn(server, owner.phone);
    const stranger = await signIn(server, owner.phone, { deviceKey: newDeviceKey() });
    await stranger.call(api.disownAccount);

    const account = await me(stranger);
    expect(account).toMatchObject({ phone: owner.phone, ekycStatus: 'unverified', fullName: null });
    expect(account.id).not.toBe(owner.id);
    expect((await signIn(server, owner.phone)).user.id).toBe(account.id);
    await expect(me(earlier)).rejects.toMatchObject(refusal('signed_out'));
    expect(await owner.call(api.getMe)).toMatchObject({
      idNumber: owner.idNumber,
      phoneReleased: true,
    });
  });

  test('it cannot be taken from a known device, nor with an old sign-in', async () => {
    const owner = await server.person();
    await expect(owner.call(api.disownAccount)).rejects.toMatchObject(
      refusal('device_already_known'),
    );
    const stale = await signIn(server, owner.phone);
    server.clock.advance(2 * DAY);
    const { accessToken } = await refresh(stale);
    await expect(server.client(accessToken)(api.disownAccount)).rejects.toMatchObject(
      refusal('sign_in_too_old'),
    );
  });
});
