import { getMe, refreshSession, requestCode, verifyCode } from '@notary/core/contract/accounts';
import { unlockDevice, verifyIdentity } from '@notary/core/contract/identity';
import { eq } from 'drizzle-orm';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { idToken } from '../accounts/people';
import { users } from '../accounts/tables';
import { useTestServer } from '../testing/test-server';
import { moveToNextMorning, newDetails, newPhone, signIn, uploadSelfie } from './testing/visitors';

const server = useTestServer();
beforeEach(() => moveToNextMorning(server));
afterEach(() => {
  server.population.result = 'match';
  vi.restoreAllMocks();
});

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** How many of the calls ended in each way. */
async function tally(calls) {
  const ends = await Promise.all(
    calls.map(call =>
      call.then(
        reply => reply.result ?? 'ok',
        error => error.code,
      ),
    ),
  );
  return ends.reduce((counts, end) => ({ ...counts, [end]: (counts[end] ?? 0) + 1 }), {});
}

test.each([
  ['a new account', verifyIdentity, async () => newPhone()],
  ['an unknown device', unlockDevice, async () => (await server.person()).phone],
])('50 parallel mismatches from %s are evaluated 3 times', async (_, endpoint, phone) => {
  const { call } = await signIn(server, await phone());
  const selfies = await Promise.all(times(50, () => uploadSelfie(call)));
  server.population.result = 'mismatch';
  const check = vi.spyOn(server.population, 'check');
  const {
    mismatch,
    ekyc_attempts_used = 0,
    ekyc_in_progress = 0,
  } = await tally(
    selfies.map(selfieRef => call(endpoint, { body: { ...newDetails(), selfieRef } })),
  );
  expect(check).toHaveBeenCalledTimes(3);
  expect([mismatch, ekyc_attempts_used + ekyc_in_progress]).toEqual([3, 47]);
  expect((await call(getMe)).ekycAttemptsToday).toBe(3);
});

test('one selfie sent ten times at once is evaluated once', async () => {
  const { call } = await signIn(server);
  const body = { ...newDetails(), selfieRef: await uploadSelfie(call) };
  expect(await tally(times(10, () => call(verifyIdentity, { body })))).toEqual({
    match: 1,
    upload_unknown: 9,
  });
});

test('people who claim one ID at once end with one account, open on one device', async () => {
  const details = newDetails();
  const claimants = await Promise.all(times(6, () => signIn(server)));
  const selfies = await Promise.all(claimants.map(({ call }) => uploadSelfie(call)));
  const claims = claimants.map(({ call }, index) =>
    call(verifyIdentity, { body: { ...details, selfieRef: selfies[index] } }),
  );
  expect(await tally(claims)).toEqual({ match: 6 });
  const holders = eq(users.idToken, idToken(server.ctx, details.idNumber));
  expect(await server.ctx.db.$count(users, holders)).toBe(1);
  expect(await tally(claimants.map(({ call }) => call(getMe)))).toEqual({ ok: 1, signed_out: 5 });
});

test('one account that claims two IDs at once gets one', async () => {
  const { call } = await signIn(server);
  const selfies = await Promise.all(times(2, () => uploadSelfie(call)));
  const claims = selfies.map(selfieRef =>
    call(verifyIdentity, { body: { ...newDetails(), selfieRef } }),
  );
  expect(await tally(claims)).toEqual({ match: 1, identity_differs: 1 });
});

test('parallel requests send one code, and 50 guesses at it are evaluated 5 times', async () => {
  const phone = newPhone();
  const requests = times(10, () => server.client()(requestCode, { body: { phone } }));
  expect(await tally(requests)).toEqual({ ok: 1, code_too_soon: 9 });
  const code = server.sms.inbox(phone)[0].code === '000000' ? '000001' : '000000';
  const guesses = times(50, () => server.client()(verifyCode, { body: { phone, code } }));
  expect(await tally(guesses)).toEqual({ code_wrong: 5, code_expired: 45 });
});

test('the right code sent five times at once signs in once', async () => {
  const phone = newPhone();
  await server.client()(requestCode, { body: { phone } });
  const body = { phone, code: server.sms.inbox(phone)[0].code };
  expect(await tally(times(5, () => server.client()(verifyCode, { body })))).toEqual({
    ok: 1,
    code_expired: 4,
  });
});

test('ten parallel refreshes all give tokens that work', async () => {
  const { refreshToken } = await signIn(server);
  const renewed = await Promise.all(
    times(10, () => server.client()(refreshSession, { body: { refreshToken } })),
  );
  expect(await tally(renewed.map(({ accessToken }) => server.client(accessToken)(getMe)))).toEqual({
    ok: 10,
  });
});
