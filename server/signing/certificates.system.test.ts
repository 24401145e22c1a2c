import { DEMO_PIN } from '@notary/core/contract/demo';
import * as api from '@notary/core/contract/signing';
import { DAY, MINUTE } from '@notary/core/time';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { markVerified } from '../accounts/create-account';
import { readPerson } from '../accounts/people';
import { users } from '../accounts/tables';
import { advanceCase } from '../demo/case-steps';
import { replaceSeal } from '../operations/manage-offices';
import { useTestServer } from '../testing/test-server';
import { certificates } from './tables';
import { reset, stateOf, tryPin } from './testing/pins';
import { outcome, roundAt } from './testing/rounds';

const server = useTestServer();

async function signerWithExpiredCertificate() {
  const person = await server.person();
  await person.call(api.setPin, { body: { pin: DEMO_PIN } });
  const own = eq(certificates.ownerId, person.id);
  await server.ctx.db.update(certificates).set({ expiresAt: server.clock.now() }).where(own);
  return { person, own };
}

const untilWaiting = count =>
  vi.waitUntil(
    async () => {
      const waiting = sql`datname = current_database() and wait_event_type = 'Lock'`;
      return (await server.ctx.db.$count(sql`pg_stat_activity`, waiting)) >= count;
    },
    { timeout: 20_000 },
  );

describe('a PIN that was reported as known to others', () => {
  it('cannot renew an expired certificate', async () => {
    const { person } = await signerWithExpiredCertificate();
    await person.call(api.reportCompromise);
    expect(await outcome(tryPin(person, DEMO_PIN))).toBe('certificate_revoked');
  });

  it('keeps no certificate from a renewal that was under way', async () => {
    const { person, own } = await signerWithExpiredCertificate();
    const calls = await server.ctx.db.transaction(async tx => {
      await tx.select().from(certificates).where(own).for('no key update');
      const renewal = tryPin(person, DEMO_PIN);
      await untilWaiting(1);
      const report = person.call(api.reportCompromise);
      await untilWaiting(2);
      return [renewal, report];
    });
    await Promise.all(calls);
    expect((await stateOf(person)).certificate.state).toBe('revoked');
  });
});

describe('a certificate', () => {
  it('follows a change of name', async () => {
    const { ctx } = server;
    const person = await server.person({ fullName: 'LÊ VĂN CŨ' });
    const parties = [person, await server.person()];
    const { office } = await roundAt(server, 'witnessed', { parties });
    const { identity } = await readPerson(ctx, ctx.db, person.id);
    const fullName = 'LÊ VĂN MỚI';
    await ctx.db.transaction(tx => markVerified(ctx, tx, person.id, { ...identity, fullName }));

    const renamed = await roundAt(server, 'signed', { office, parties });
    const [signature] = (await renamed.verify()).signatures;
    await tryPin(person, DEMO_PIN);
    const { serial } = (await stateOf(person)).certificate;
    expect(signature).toMatchObject({ signer: fullName, certSerial: serial });
  });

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

  it('of an office, once replaced, seals no more, while its deeds and open rounds stand', async () => {
    const before = await roundAt(server, 'sealed');
    const { office } = before;
    const waiting = await roundAt(server, 'signed', { office });
    const sealOf = async deed => (await deed.verify()).signatures.at(-1).certSerial;
    server.clock.advance(MINUTE);
    const serial = await replaceSeal(server.ctx, { code: office.unitCode });

    const list = await server.client()(api.getRevocationList, { params: { generation: 1 } });
    expect(Buffer.from(list.bytes).toString('hex').toUpperCase()).toContain(await sealOf(before));
    await waiting.advance('sealed');
    expect(await sealOf(waiting)).toBe(serial);
    for (const deed of [before, waiting]) expect((await deed.verify()).verdict).toBe('valid');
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
