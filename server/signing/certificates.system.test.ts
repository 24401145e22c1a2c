import { DEMO_PIN } from '@notary/core/contract/demo';
import * as api from '@notary/core/contract/signing';
import { DAY, MINUTE } from '@notary/core/time';
import { describe, expect, it } from 'vitest';
import { users } from '../accounts/tables';
import { advanceCase } from '../demo/case-steps';
import { useTestServer } from '../testing/test-server';
import { reset, stateOf, tryPin } from './testing/pins';
import { outcome, roundAt } from './testing/rounds';

const server = useTestServer();

describe('a certificate', () => {
  it('once reported, is listed as revoked, voids its open round and cannot sign', async () => {
    const sealed = await roundAt(server, 'sealed');
    const { office, parties } = sealed;
    const [seller] = parties;
    const signed = await roundAt(server, 'signed', { office, parties });
    const unsigned = await roundAt(server, 'witnessed', { office, parties });
    const { serial } = (await stateOf(seller)).certificate;
    server.clock.advance(MINUTE);
    await seller.call(api.reportCompromise);

    const list = await server.client()(api.getRevocationList, { params: { generation: 1 } });
    expect(Buffer.from(list.bytes).toString('hex').toUpperCase()).toContain(serial);
    expect((await signed.view()).status).toBe('in_review');
    expect(await outcome(signed.sign(office.notary))).toBe('document_withdrawn');
    expect(await outcome(unsigned.sign(seller))).toBe('certificate_revoked');
    expect((await sealed.verify()).verdict).toBe('valid');

    await reset(server, seller, { pin: DEMO_PIN });
    await unsigned.advance('sealed');
    expect((await unsigned.verify()).verdict).toBe('valid');
  });

  it('renews itself near its end, cannot sign once expired, and leaves old deeds valid', async () => {
    const old = await roundAt(server, 'sealed');
    const { office, parties } = old;
    const [seller, buyer] = parties;
    const first = (await stateOf(seller)).certificate;
    server.clock.set(new Date(Date.parse(first.expiresAt) - 30 * DAY));
    await tryPin(office.notary, DEMO_PIN);
    await server.ctx.db.update(users).set({ checkedAt: server.clock.now() });
    const later = await roundAt(server, 'witnessed', { office, parties });
    const { certSerial } = await later.sign(buyer);
    expect((await stateOf(buyer)).certificate).toMatchObject({
      serial: certSerial,
      state: 'valid',
    });

    server.clock.advance(31 * DAY);
    await advanceCase(later, later.id, 'forwarded', 'witnessed');
    expect(await outcome(later.sign(seller))).toBe('certificate_expired');
    await tryPin(seller, DEMO_PIN);
    await later.advance('sealed');

    expect((await stateOf(seller)).certificate).toMatchObject({ state: 'valid' });
    expect((await later.verify()).verdict).toBe('valid');
    expect((await old.verify()).verdict).toBe('valid');
  });
});
