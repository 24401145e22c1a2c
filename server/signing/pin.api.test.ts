import { X509Certificate } from 'node:crypto';
import { DEMO_PIN } from '@notary/core/contract/demo';
import * as api from '@notary/core/contract/signing';
import { MINUTE } from '@notary/core/time';
import { describe, expect, it } from 'vitest';
import { useTestServer } from '../testing/test-server';
import { keyHolder } from './key-holder';
import { loadSigner } from './load-signer';
import { NEW_PIN, reset, stateOf, tryPin } from './testing/pins';
import { WRONG_PIN, outcome } from './testing/rounds';

const server = useTestServer();

async function signer(details = {}) {
  const person = await server.person(details);
  await person.call(api.setPin, { body: { pin: DEMO_PIN } });
  return person;
}

describe('choosing a PIN', () => {
  it('refuses a weak one by name, and a second first PIN', async () => {
    const { call } = await server.person({ dateOfBirth: '1980-05-17' });
    const set = pin => outcome(call(api.setPin, { body: { pin } }));
    expect(await outcome(tryPin({ call }, DEMO_PIN))).toBe('pin_not_set');
    expect(await set('12345')).toBe('pin_invalid');
    expect(await set('777777')).toBe('pin_repeats');
    expect(await set('456789')).toBe('pin_is_run');
    expect(await set('170580')).toBe('pin_is_birth_date');
    expect(await set('258 147')).toBe('ok');
    expect(await set(NEW_PIN)).toBe('pin_already_set');
    expect(await outcome(tryPin({ call }, '258147'))).toBe('ok');
  });

  it("certifies the name with its accents, under a key that needs the server's secret too", async () => {
    const { id } = await signer({ fullName: 'NGUYỄN THỊ ĐƯỜNG' });
    const { credential } = await loadSigner(server.ctx, server.ctx.db, id);
    const certificate = new X509Certificate(Buffer.from(credential.certificate, 'base64'));
    expect(certificate.subject).toContain('NGUYỄN THỊ ĐƯỜNG');
    const elsewhere = keyHolder({ keys: { secret: () => Buffer.alloc(32) } });
    expect(await elsewhere.openWithPin(credential.keyHandle, DEMO_PIN)).toBeNull();
    await expect(keyHolder(server.ctx).open(credential.keyHandle)).rejects.toThrow();
  });

  it('changes with the current PIN only, and keeps the certificate', async () => {
    const person = await signer();
    const before = await stateOf(person);
    const change = currentPin => person.call(api.changePin, { body: { currentPin, pin: NEW_PIN } });
    expect(await outcome(change(WRONG_PIN))).toBe('pin_wrong');
    await change(DEMO_PIN);
    expect(await stateOf(person)).toEqual(before);
    expect(await outcome(tryPin(person, DEMO_PIN))).toBe('pin_wrong');
    expect(await outcome(tryPin(person, NEW_PIN))).toBe('ok');
  });
});

describe('wrong PINs', () => {
  it('count down, lock for 15 minutes at the third, and then start afresh', async () => {
    const person = await signer();
    const refusal = pin => tryPin(person, pin).catch(error => error);
    expect((await refusal(WRONG_PIN)).details.values).toEqual({ triesLeft: 2 });
    expect((await refusal(WRONG_PIN)).details.values).toEqual({ triesLeft: 1 });
    const { status, details } = await refusal(WRONG_PIN);
    expect(status).toBe(423);
    expect(Math.round((Date.parse(details.retryAt) - +server.clock.now()) / MINUTE)).toBe(15);
    expect(await stateOf(person)).toMatchObject({ triesLeft: 0, lockedUntil: details.retryAt });

    server.clock.advance(14 * MINUTE);
    expect(await refusal(DEMO_PIN)).toMatchObject({ code: 'pin_locked', details });
    server.clock.advance(MINUTE);
    expect(await stateOf(person)).toMatchObject({ triesLeft: 3, lockedUntil: null });
    expect((await refusal(WRONG_PIN)).details.values).toEqual({ triesLeft: 2 });
  });

  it('are forgiven by a right one, also at the last try', async () => {
    const person = await signer();
    for (const pin of [WRONG_PIN, WRONG_PIN, DEMO_PIN]) await outcome(tryPin(person, pin));
    expect(await stateOf(person)).toMatchObject({ triesLeft: 3, lockedUntil: null });
  });
});

describe('a forgotten PIN', () => {
  it('is reset with a new certificate and an SMS, and the lock stays', async () => {
    const person = await signer();
    for (let tries = 0; tries < 3; tries++) await outcome(tryPin(person, WRONG_PIN));
    const before = await stateOf(person);
    await reset(server, person);
    await server.background.runJobs('send-sms');

    const after = await stateOf(person);
    expect(after.certificate.serial).not.toBe(before.certificate.serial);
    expect(after.lockedUntil).toBe(before.lockedUntil);
    expect(server.sms.inbox(person.phone)[0].text).toContain('vua duoc dat lai');
    server.clock.advance(15 * MINUTE);
    expect(await outcome(tryPin(person, DEMO_PIN))).toBe('pin_wrong');
    expect(await outcome(tryPin(person, NEW_PIN))).toBe('ok');
  });

  it('stays as it is without the code or a matching selfie', async () => {
    const person = await signer();
    expect(await outcome(reset(server, person, { code: '000000' }))).toBe('code_wrong');
    for (const result of ['mismatch', 'unavailable']) {
      server.clock.advance(2 * MINUTE);
      server.population.result = result;
      expect(await outcome(reset(server, person))).toBe(`pin_reset_${result}`);
    }
    server.population.result = 'match';
    expect(await outcome(tryPin(person, DEMO_PIN))).toBe('ok');
  });
});
