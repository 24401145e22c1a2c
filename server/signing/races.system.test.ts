import { hashRaw } from '@node-rs/argon2';
import { cancelCase } from '@notary/core/contract/cases';
import { DEMO_PIN } from '@notary/core/contract/demo';
import * as api from '@notary/core/contract/signing';
import { createClient } from '@notary/core/client';
import { SECOND, vietnamYear } from '@notary/core/time';
import { describe, expect, it, vi } from 'vitest';
import { inProcess } from '../demo/transports';
import { runAudit } from '../integrity/audit/run-audit';
import { openPostgres } from '../platform/database/postgres';
import { files } from '../platform/tables';
import { startTestServer, useTestServer } from '../testing/test-server';
import { LEASE_LASTS } from './sealing-lease';
import {
  WRONG_PIN,
  answerWarnings,
  interruptibleTimestamps,
  outcome,
  rivalSales,
  roundAt,
} from './testing/rounds';

vi.mock('@node-rs/argon2', async original => ({ hashRaw: vi.fn((await original()).hashRaw) }));

const timestamps = interruptibleTimestamps(() => server);
const server = useTestServer({ timestamps });
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));
const distinct = values => new Set(values.map(value => JSON.stringify(value))).size;

describe('PINs sent at once', () => {
  it('are evaluated 3 times out of 50 wrong ones, and another server keeps the lock', async () => {
    const first = await roundAt(server, 'witnessed');
    const second = await roundAt(server, 'witnessed', { parties: first.parties });
    const [seller] = first.parties;
    vi.mocked(hashRaw).mockClear();
    const codes = await times(50, n =>
      outcome([first, second][n % 2].sign(seller, { pin: WRONG_PIN })),
    );
    expect(hashRaw).toHaveBeenCalledTimes(3);
    expect(codes.sort()).toEqual([...Array(48).fill('pin_locked'), 'pin_wrong', 'pin_wrong']);

    const database = await openPostgres(server.database.url, server.log);
    const { masterKeys, clock } = server;
    const restarted = await startTestServer({ database, masterKeys, clock });
    const call = createClient(inProcess(restarted.app, await seller.accessToken()));
    const code = await outcome(
      call(api.signDocument, { ...first.ofDocument, body: { pin: DEMO_PIN } }),
    );
    await restarted.close();
    expect(code).toBe('pin_locked');
  });

  it.each([{}, { idempotencyKey: 'tap' }])(
    'sign once and lock nobody when they are right, with %o',
    async options => {
      const round = await roundAt(server, 'witnessed');
      for (const signer of [...round.parties, round.notary]) {
        if (signer !== round.notary)
          await times(2, () => outcome(round.sign(signer, { pin: WRONG_PIN })));
        expect(distinct(await times(5, () => round.sign(signer, {}, options)))).toBe(1);
        expect(await signer.call(api.getPinState)).toMatchObject({ triesLeft: 3 });
      }
      const { verdict, signatures } = await round.verify();
      expect([verdict, signatures.length]).toEqual(['valid', 4]);
      expect((await round.view()).registryNumber).toMatch(/\/000001$/);
    },
  );
});

it('keeps the signatures of five parties who sign at the same moment', async () => {
  const parties = await times(5, n => server.person({ fullName: `PHAN VĂN ${'ABCDE'[n]}` }));
  const round = await roundAt(server, 'witnessed', { parties });
  await Promise.all(parties.map(party => round.sign(party)));
  await round.sign(round.notary);
  const { verdict, signatures } = await round.verify();
  expect([verdict, signatures.length]).toEqual(['valid', 7]);
});

describe('sealing', () => {
  it('uses no number and keeps no file when it fails or loses', async () => {
    const round = await roundAt(server, 'signed');
    const { office, parties, notary, sign } = round;
    const cancelled = await roundAt(server, 'signed', { office, parties });
    const keptFiles = await server.ctx.db.$count(files);

    timestamps.beforeNext = () => Promise.reject(new Error('The service is down'));
    expect(await outcome(sign(notary))).toBe('timestamp_failed');
    vi.spyOn(server.blobs, 'put').mockRejectedValueOnce(new Error('The disk is full'));
    expect(await outcome(sign(notary))).toBe('internal');
    vi.mocked(server.blobs.put).mockRestore();
    timestamps.beforeNext = () =>
      parties[0].call(cancelCase, { params: cancelled.params, body: { reason: 'Đổi ý' } });
    expect(await outcome(cancelled.sign(notary))).toBe('wrong_status');
    expect(await server.ctx.db.$count(files)).toBe(keptFiles);

    await sign(notary);
    const { registryNumber, bookNumber } = await round.view();
    expect([registryNumber.slice(-7), bookNumber.slice(0, 3)]).toEqual(['/000001', '01/']);
  });

  it('has one winner against a cancellation, a rejection or a revocation', async () => {
    const office = await server.office();
    const body = { reason: 'Đổi ý' };
    const rivals = [
      ({ parties, params }) => parties[0].call(cancelCase, { params, body }),
      ({ parties, ofDocument }) => parties[1].call(api.rejectDocument, { ...ofDocument, body }),
      ({ parties }) => parties[1].call(api.reportCompromise),
    ];
    const numbers = [];
    for (const [index, rival] of [...rivals, ...rivals].entries()) {
      const round = await roundAt(server, 'signed', { office });
      // The rival starts while the deed is being signed, or as its file is stored.
      let rivalry;
      const start = () => void (rivalry = outcome(rival(round)));
      const { put } = server.blobs;
      if (index < rivals.length) timestamps.beforeNext = start;
      else vi.spyOn(server.blobs, 'put').mockImplementationOnce((...a) => put(...a).then(start));

      const sealed = (await outcome(round.sign(office.notary))) === 'ok';
      const rivalOutcome = await rivalry;
      vi.mocked(server.blobs.put).mockRestore?.();
      const { status, registryNumber } = await round.view();
      expect(status).toBe(sealed ? 'notarized' : index % 3 ? 'in_review' : 'cancelled');
      expect(rivalOutcome).toBe(sealed && index % 3 < 2 ? 'wrong_status' : 'ok');
      if (sealed) numbers.push(Number(registryNumber.slice(-6)));
      else expect(registryNumber).toBeNull();
    }
    expect(numbers).toEqual(numbers.map((_, index) => index + 1));
    expect(server.faults).toEqual([]);
  });

  it('lets one of two sales of a parcel through when two offices seal at once', async () => {
    const sales = await rivalSales(server);
    const codes = await Promise.all(sales.map(sale => outcome(sale.sign(sale.notary))));
    expect(codes.toSorted()).toEqual(['ok', 'warnings_unjustified']);

    // The new warning was stored. Once it is answered, the parties' signatures still stand.
    const stopped = sales[codes.indexOf('warnings_unjustified')];
    await answerWarnings(stopped);
    await stopped.sign(stopped.notary);
    expect((await stopped.view()).registryNumber).toMatch(/\/000001$/);
  });

  it('fences out a sealing that stalled past its lease', async () => {
    const stalled = await roundAt(server, 'signed');
    const { office, notary } = stalled;
    const next = await roundAt(server, 'signed', { office });
    timestamps.beforeNext = () => (server.clock.advance(LEASE_LASTS), next.sign(notary));
    expect(await outcome(stalled.sign(notary))).toBe('signing_busy');
    await stalled.sign(notary);
    const numbers = [await next.view(), await stalled.view()].map(view => view.registryNumber);
    expect(numbers.map(number => number.slice(-6))).toEqual(['000001', '000002']);
  });

  it('numbers deeds sealed at once without a gap, and from 1 after 17:00 UTC on 31 December', async () => {
    const year = vietnamYear(server.clock.now());
    const midnight = Date.parse(`${year}-12-31T17:00:00Z`);
    server.clock.set(new Date(midnight - 600 * SECOND));
    const office = await server.office();
    const rounds = [];
    for (let count = 0; count < 7; count++)
      rounds.push(await roundAt(server, 'signed', { office }));
    const seal = round => round.sign(office.notary);

    timestamps.beforeNext = () => Promise.reject(new Error('The service is down'));
    const codes = await Promise.all(rounds.slice(0, 4).map(round => outcome(seal(round))));
    expect(codes.toSorted()).toEqual(['ok', 'ok', 'ok', 'timestamp_failed']);
    // Midnight passes while this one is being signed: it keeps the instant that it fixed.
    server.clock.set(new Date(midnight - 20 * SECOND));
    timestamps.beforeNext = () => server.clock.set(new Date(midnight + SECOND));
    await seal(rounds[codes.indexOf('timestamp_failed')]);
    await Promise.all(rounds.slice(4).map(seal));

    const views = await Promise.all(rounds.map(round => round.view()));
    views.sort((a, b) => a.notarizedAt.localeCompare(b.notarizedAt));
    const expected = [...[1, 2, 3, 4].map(n => [year, n]), ...[1, 2, 3].map(n => [year + 1, n])];
    expect(views.map(view => [view.registryNumber, view.bookNumber])).toEqual(
      expected.map(([y, n]) => [`${office.unitCode}/${y}/00000${n}`, `0${n}/${y}/CCGDĐT`]),
    );
  });
});

it('leaves the audit clean after all of these', async () => {
  expect((await runAudit(server.ctx)).faults).toEqual([]);
});
