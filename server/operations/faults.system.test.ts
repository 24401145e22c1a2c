import { randomUUID } from 'node:crypto';
import { getCase } from '@notary/core/contract/case-view';
import { addPage } from '@notary/core/contract/cases';
import { requestDeletion } from '@notary/core/contract/privacy';
import { getHealth, getReadiness } from '@notary/core/contract/service';
import { signDocument } from '@notary/core/contract/signing';
import { uploadPhoto } from '@notary/core/contract/uploads';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { openS3Store } from '../platform/files/s3-store';
import { blankPhoto } from '../testing/cases';
import { startPostgres } from '../testing/postgres';
import { tapDatabase } from './testing/database-tap';
import { expectEachDeedOnce, expectValidDeed, readyCase } from './testing/deeds';
import { eventually, openProvince, persist } from './testing/province';
import { S3_ACCOUNT, startSeaweed } from './testing/seaweed';

const ROUNDS = Number(process.env.FAULT_ROUNDS ?? 20);
const SEED = Number(process.env.FAULT_SEED ?? 2027);

let postgres, seaweed, province, tap, desk, office;
let sealed = 0;

beforeAll(async () => {
  [postgres, seaweed] = [await startPostgres(), await startSeaweed()];
  province = await openProvince(postgres.url, {
    NOTARY_FILES: `${seaweed.bucket}/files`,
    NOTARY_JOURNAL: `${seaweed.bucket}/journal`,
    NOTARY_S3_ACCESS_KEY_ID: S3_ACCOUNT.accessKeyId,
    NOTARY_S3_SECRET_ACCESS_KEY: S3_ACCOUNT.secretAccessKey,
  });
  await province.makeKey();
  tap = await tapDatabase(province.settings.NOTARY_DATABASE_URL);
  desk = await province.openDesk();
  office = await desk.office();
});

afterAll(async () => {
  await province?.close();
  tap?.close();
  await seaweed?.stop();
  postgres?.stop();
});

const one = async statement => (await desk.query(statement))[0];
const photo = async () => ({ query: { purpose: 'page' }, file: await blankPhoto() });
const saleAt = stage => readyCase(desk, stage, { office });

/** Spares the test the minutes that a dead server's leases and claims take to run out. */
async function recover() {
  await eventually(async () => {
    const held = `select from pg_stat_activity where application_name = 'notary serve'`;
    expect(await desk.query(held)).toEqual([]);
  });
  await desk.query(`
    update sealing_leases set held_until = now() where held_until is not null;
    update signers set checking_until = now() where checking_until is not null;
    update sync_jobs set due_at = now() - interval '1 second' where due_at is not null`);
  await desk.background.runDue();
}

async function expectSealed(sale, receipt?) {
  await desk.background.runDue();
  const view = await expectValidDeed(sale.parties[0].call, sale.id);
  expect(view.status).toBe('archived');
  if (receipt) expect(view.signatures).toContainEqual(expect.objectContaining(receipt));
  sealed++;
}

/** Work is a `request` to a server, or waits for one in the background `from` a first statement. */
const WORK = {
  async upload() {
    const { id, parties } = await saleAt('draft');
    return {
      request: [parties[0], uploadPhoto, await photo()],
      async check({ fileRef }) {
        await parties[0].call(addPage, { params: { id }, body: { fileRef } });
        expect(await desk.query(`select from files where owner_id = '${parties[0].id}'`)).toEqual(
          [],
        );
      },
    };
  },
  async signing() {
    const sale = await saleAt('witnessed');
    return {
      request: [sale.parties[0], signDocument, sale.signing],
      async check(receipt) {
        for (const { call } of [sale.parties[1], office.notary])
          await call(signDocument, sale.signing);
        await expectSealed(sale, receipt);
      },
    };
  },
  async sealing() {
    const sale = await saleAt('signed');
    return {
      request: [office.notary, signDocument, sale.signing],
      check: receipt => expectSealed(sale, receipt),
    };
  },
  async sync() {
    const sale = await saleAt('signed');
    await office.notary.call(signDocument, sale.signing);
    return {
      from: /update "sync_jobs" set "status" = \$1, "attempts"/,
      isDone: () => one(`select from cases where id = '${sale.id}' and status = 'archived'`),
      check: () => expectSealed(sale),
    };
  },
  async erasure() {
    const { id, parties } = await saleAt('opened');
    const owners = `('${id}', '${parties[0].id}')`;
    const files = await desk.query(`select id from files where owner_id in ${owners}`);
    const request = await parties[0].call(requestDeletion);
    await desk.query(`update deletion_requests set due_at = created_at where id = '${request.id}'`);
    const isDone = () =>
      one(`select from deletion_requests where id = '${request.id}' and status = 'done'`);
    return {
      from: /update "deletion_requests"/,
      isDone,
      async check() {
        expect(await isDone()).toBeDefined();
        expect(await desk.query(`select from data_keys where owner_id in ${owners}`)).toEqual([]);
        expect(files.length).toBeGreaterThan(0);
        for (const file of files) expect(await desk.blobs.get(file.id)).toBeNull();
      },
    };
  },
};

/** Kills a new server at the work's nth statement, or at its end, and lets another finish it. */
async function killDuring(kind: string, at?: number) {
  const { request, from, isDone, check } = await WORK[kind]();
  const options = { idempotencyKey: randomUUID() };
  const watch = () => tap.watch({ from, at, strike: () => server.kill() });
  let progress = request ? tap.watch({}) : watch();
  const server = await province.launchServer({ NOTARY_DATABASE_URL: tap.url });

  let acknowledged;
  if (request) {
    await server.ready;
    await server.client()(getReadiness);
    progress = watch();
    acknowledged = await server.call(...request, options).catch(error => {
      if (!server.child.killed) throw error;
    });
  } else {
    await eventually(async () => expect(server.child.killed || (await isDone())).toBeTruthy());
  }
  const interrupted = server.child.killed;
  await server.kill();
  const statements = progress.seen;
  await recover();

  const [person, ...call] = request ?? [];
  const reply = await person?.call(...call, options);
  if (acknowledged) expect(reply).toEqual(acknowledged);
  await check(reply);
  return { statements, interrupted };
}

describe('a server that is killed', () => {
  const kinds = Object.keys(WORK);
  const lengths = {};
  const moments = fc.sample(fc.noBias(fc.integer({ min: 1, max: 1000 })), {
    seed: SEED,
    numRuns: ROUNDS,
  });
  const rounds = moments.map((moment, round) => [
    round + 1,
    kinds[round % kinds.length],
    moment / 10,
  ]);
  let interruptions = 0;

  it.each(kinds)('just after %s keeps what it had acknowledged', async kind => {
    lengths[kind] = (await killDuring(kind)).statements;
    expect(lengths[kind]).toBeGreaterThan(5);
  });

  it.each(rounds)(
    'in round %i, during %s at %d per cent, loses nothing',
    async (_, kind, percent) => {
      const { interrupted } = await killDuring(kind, Math.ceil((lengths[kind] * percent) / 100));
      if (interrupted) interruptions++;
    },
  );

  it('was in the middle of its work in most rounds', () => {
    expect(interruptions).toBeGreaterThan(ROUNDS / 2);
  });
});

describe('a server that stays up', () => {
  /** Its cases are made first, so that the server finds no pages to read. */
  async function serveSales(count: number) {
    const sales = [];
    while (sales.length < count) sales.push(await saleAt('signed'));
    const server = await province.serve({ NOTARY_DATABASE_URL: tap.url });
    const seal = (sale, options?) =>
      server.call(office.notary, signDocument, sale.signing, options);
    return { server, sales, seal };
  }

  it('goes on sealing when the database crashes and restarts', async () => {
    const { server, sales, seal } = await serveSales(3);
    const moments = [/insert into "seals"/, /insert into "sync_jobs"/, /update "journal_outbox"/];
    const receipts = [];
    for (const [index, sale] of sales.entries()) {
      const progress = tap.watch({ from: moments[index], at: 1, strike: postgres.crashAndRestart });
      receipts.push(
        await persist(async options => {
          await desk.query('update sealing_leases set held_until = null');
          return seal(sale, options);
        }),
      );
      expect(progress.seen).toBeGreaterThan(0);
    }
    await eventually(() => server.client()(getReadiness));
    expect(await server.kill('SIGTERM')).toEqual([0, null]);
    await recover();
    for (const [index, sale] of sales.entries()) await expectSealed(sale, receipts[index]);
  }, 300_000);

  it('refuses writes, and uses no number, while the file store is down, full or silent', async () => {
    const { server, sales, seal } = await serveSales(1);
    const [sale] = sales;
    for (const fault of ['down', 'full', 'reply lost']) {
      seaweed.faultFor = (method, path) =>
        path.includes('/files/') && (fault === 'down' || method === 'PUT') ? fault : null;
      const failure = { status: 500 };
      await expect(server.call(sale.parties[0], uploadPhoto, await photo())).rejects.toMatchObject(
        failure,
      );
      await expect(seal(sale)).rejects.toMatchObject(failure);
      if (fault === 'down')
        await expect(server.client()(getReadiness)).rejects.toMatchObject({ status: 503 });
      await server.client()(getHealth);
    }
    expect((await sale.parties[0].call(getCase, sale)).registryNumber).toBeNull();

    seaweed.faultFor = (_, path) => (path.includes('/journal/') ? 'down' : null);
    const receipt = await seal(sale);
    await expect(server.client()(getReadiness)).rejects.toMatchObject({ status: 503 });
    expect(province.providers.submissions.map(({ key }) => key)).not.toContain(sale.id);
    seaweed.faultFor = () => null;
    await server.client()(getReadiness);
    await server.kill('SIGTERM');
    await recover();
    await expectSealed(sale, receipt);
  }, 300_000);
});

describe('after all these faults', () => {
  it('deletes what the failed writes left in the store, and nothing else', async () => {
    const loose = (await desk.query('select id from loose_blobs')).map(({ id }) => id);
    const stored = () => Promise.all(loose.map(id => desk.blobs.get(id)));
    expect((await stored()).filter(Boolean).length).toBeGreaterThan(0);
    const foreign = randomUUID();
    await desk.blobs.put(foreign, Buffer.from('of another database'));
    await desk.query(`update loose_blobs set delete_at = now() - interval '1 second'`);
    await desk.background.runDue();
    expect((await stored()).filter(Boolean)).toEqual([]);
    expect(await desk.blobs.get(foreign)).not.toBeNull();
  });

  it('has no stuck case, each deed once at the authority and in the journal, and a clean audit', async () => {
    expect(await desk.query(`select from cases where status not in ('draft', 'archived')`)).toEqual(
      [],
    );
    await expectEachDeedOnce(desk, province.providers.submissions, sealed);
    expect(JSON.parse(await province.notary(['audit', '--json']))).toMatchObject({
      faults: [],
      counts: { deeds: sealed, lost: 0 },
    });

    const entries = [];
    await desk.query('update installation set journal_length = 0');
    await desk.ctx.journal.replay(async entry => void entries.push(entry));
    const journalled = entries
      .filter(({ name }) => name === 'seal')
      .map(({ payload }) => payload.entry.caseId);
    const inLedger = await desk.query('select case_id from ledger_entries order by position');
    expect(journalled).toEqual(inLedger.map(row => row.case_id));
  }, 600_000);
});

it('tells a wrong S3 secret or bucket from a missing file', async () => {
  const id = randomUUID();
  expect(await openS3Store(seaweed.bucket, S3_ACCOUNT).get(id)).toBeNull();
  const wrongSecret = { ...S3_ACCOUNT, secretAccessKey: 'wrong' };
  await expect(openS3Store(seaweed.bucket, wrongSecret).get(id)).rejects.toThrow('403');
  await expect(openS3Store(`${seaweed.bucket}-2`, S3_ACCOUNT).get(id)).rejects.toThrow(
    'NoSuchBucket',
  );
});
