import { execFile } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { readFile, readdir, stat, writeFile } from 'node:fs/promises';
import { get } from 'node:https';
import { promisify } from 'node:util';
import { getMe, requestCode, verifyCode } from '@notary/core/contract/accounts';
import { listDemoAccounts } from '@notary/core/contract/demo';
import {
  EKYC_CONSENT_VERSION,
  giveConsent,
  unlockDevice,
  verifyIdentity,
} from '@notary/core/contract/identity';
import { checkDeed } from '@notary/core/contract/integrity';
import { listOffices } from '@notary/core/contract/offices';
import { getHealth } from '@notary/core/contract/service';
import { getRevocationList, getRootCertificate } from '@notary/core/contract/signing';
import { uploadPhoto } from '@notary/core/contract/uploads';
import { afterAll, beforeAll, describe, expect, inject, it, onTestFinished } from 'vitest';
import { sendSms } from '../accounts/send-sms';
import { lanCertificate } from '../demo/lan-certificate';
import { readSpecimen } from '../demo/specimens';
import { uploadSelfie } from '../identity/testing/visitors';
import { deleteLooseBlobs, holdDeletions } from '../platform/files/delete-loose-blobs';
import { dataKeys } from '../platform/tables';
import { blankPhoto } from '../testing/cases';
import { program } from '../testing/programs';
import { startTestServer } from '../testing/test-server';
import { addManager } from './manage-offices';
import { tapDatabase } from './testing/database-tap';
import { eventually, openProvince } from './testing/province';

let province, desk;
const refusal = text => ({ code: 1, stderr: expect.stringContaining(text) });
const read = name => readFile(province.path(name), 'utf8');

beforeAll(async () => void (province = await openProvince(inject('postgresUrl'))));
afterAll(() => province?.close());

it('writes a settings file, then makes a private key and takes on the issuing CA', async () => {
  expect(await province.notary(['init', '--settings', 'new/notary.env'])).toContain('Fill it in');
  expect(await read('new/notary.env')).toContain('NOTARY_DATABASE_URL=\n');

  const request =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=Operator -days 9000 -keyout ca.key -out ca.pem -addext keyUsage=keyCertSign,cRLSign';
  await promisify(execFile)(program('openssl'), request.split(' '), { cwd: province.path('') });
  await province.notary(['init', '--ca-key', 'ca.key', '--ca-certificates', 'ca.pem']);
  expect((await stat(province.path('master.key'))).mode & 0o777).toBe(0o600);

  desk = await province.openDesk();
  expect(await desk.query('select from users')).toEqual([]);
  const root = Buffer.from((await desk.client()(getRootCertificate)).bytes).toString();
  expect(root.trim()).toBe((await read('ca.pem')).trim());
});

describe('two servers behind a proxy', () => {
  let servers;
  beforeAll(async () => void (servers = await Promise.all([province.serve(), province.serve()])));

  it('sign a person in through the SMS gateway, and log none of it', async () => {
    const phone = '0912345678';
    await servers[0].client()(requestCode, { body: { phone } });
    const [code] = await eventually(() => province.providers.texts[0].text.match(/\b\d{6}\b/));
    expect(province.providers.texts[0].phone).toBe(phone);
    const { accessToken } = await servers[1].client()(verifyCode, { body: { phone, code } });
    expect((await servers[0].client(accessToken)(getMe)).role).toBe('citizen');
    const lines = servers.flatMap(({ log }) => log.map(line => JSON.parse(line)));
    expect(lines).toContainEqual(expect.objectContaining({ route: '/auth/verify', status: 200 }));
    expect(JSON.stringify(lines)).not.toContain('912345678');
  });

  it('have no demo routes and no browser build, and answer only probes without TLS', async () => {
    const [{ client, origin }] = servers;
    expect((await client()(getHealth)).mode).toBe('serve');
    await expect(client()(listDemoAccounts)).rejects.toMatchObject({ code: 'not_found' });
    const status = async (path, headers?) => (await fetch(origin + path, { headers })).status;
    expect(await status('/app/', { 'x-forwarded-proto': 'https' })).toBe(404);
    expect([await status('/health'), await status('/ready'), await status('/ledger/key')]).toEqual([
      200, 200, 403,
    ]);
  });

  it('compare no face before the consent to it is recorded', async () => {
    const person = await desk.person();
    const call = servers[0].client(await person.accessToken());
    const selfieRef = await uploadSelfie(call);
    const { idNumber, fullName, dateOfBirth } = person;
    const verify = () =>
      call(verifyIdentity, { body: { idNumber, fullName, dateOfBirth, selfieRef } });
    const refused = { code: 'consent_required' };
    await expect(verify()).rejects.toMatchObject(refused);
    await expect(call(unlockDevice, { body: { selfieRef } })).rejects.toMatchObject(refused);
    expect(await desk.query('select from identity_checks')).toEqual([]);

    await call(giveConsent, { body: { purpose: 'ekyc', version: EKYC_CONSENT_VERSION } });
    expect(await verify()).toEqual({ result: 'match' });
  });

  it("share a caller's rate limit", async () => {
    const send = turn =>
      servers[turn % 2]
        .client()(checkDeed, { body: { code: '?' } })
        .catch(error => error.code);
    const codes = await Promise.all(Array.from({ length: 40 }, (_, turn) => send(turn)));
    expect(codes.filter(code => code === 'rate_limited')).toHaveLength(40 - checkDeed.perMinute);
  });

  it('take over a job from a server that died', async () => {
    const message = { phone: '0912000111', text: 'Left behind' };
    await desk.ctx.commit(async tx => {
      await desk.ctx.jobs.enqueue(tx, sendSms, message);
      await tx.execute(
        `update pgboss.job set state = 'active', started_on = now() - expire_in where name = 'send-sms'`,
      );
    });
    await eventually(() => expect(province.providers.texts).toContainEqual(message));
  });

  it('get an office whose first manager is a verified person', async () => {
    const person = await desk.person({ fullName: 'PHẠM THỊ QUẢN' });
    const add = phone =>
      province.notary([
        ...['office', 'add', '--code', 'dn01', '--name', 'Văn phòng công chứng Mẫu'],
        ...['--province', 'Da Nang', '--address', '1 Phố Mẫu, thành phố Đà Nẵng'],
        ...['--manager-id-number', person.idNumber, '--manager-phone', phone],
      ]);
    await expect(add('0987654321')).rejects.toMatchObject(refusal('must first register'));
    expect(await add(person.phone)).toContain('PHẠM THỊ QUẢN');
    expect((await servers[0].call(person, getMe)).role).toBe('manager');
    expect(JSON.stringify(await person.call(listOffices, { query: {} }))).toMatch(
      /"DN01".*"provinceCode":"48"/,
    );
  });

  it('get a further manager for an office, but never one of another office', async () => {
    const { clerk, unitCode } = await desk.office();
    const manager = { managerIdNumber: clerk.idNumber, managerPhone: clerk.phone };
    await expect(addManager(desk.ctx, { code: 'DN01', ...manager })).rejects.toThrow('No one can');
    await addManager(desk.ctx, { code: unitCode, ...manager });
    expect((await servers[1].call(clerk, getMe)).role).toBe('manager');
    expect(await province.notary(['office', 'list'])).toMatch(
      /^DN01\t48\tnotary_office\tVăn phòng/,
    );
  });

  it("have an office's seal replaced while they run", async () => {
    const replace = code => province.notary(['office', 'replace-seal', '--code', code]);
    await expect(replace('DN02')).rejects.toMatchObject(refusal('No office has that code'));
    const [serial] = (await replace('dn01')).match(/[\dA-F]{16,}/);
    expect(await replace('DN01')).not.toContain(serial);
    const [params] = await desk.query('select max(generation) as generation from authorities');
    const list = await servers[0].client()(getRevocationList, { params });
    expect(Buffer.from(list.bytes).toString('hex').toUpperCase()).toContain(serial);
  });

  it('keep a third off their port, and the master key from being changed', async () => {
    await expect(province.serve({ NOTARY_PORT: servers[0].port })).rejects.toThrow(
      'another program is using that port',
    );
    await expect(province.notary(['keys', 'rotate'])).rejects.toMatchObject(refusal('Stop every'));
  });

  it('finish the request in hand, and exit cleanly, on SIGTERM', async () => {
    const person = await desk.person();
    let release;
    const released = new Promise(resolve => (release = resolve));
    const holding = desk.ctx.db.transaction(async tx => {
      await tx.execute('lock table uploads');
      await released;
    });
    const waiters = mode =>
      desk.query(`select from pg_locks where relation = 'uploads'::regclass and ${mode}`);
    await eventually(async () =>
      expect(await waiters(`mode = 'AccessExclusiveLock'`)).toHaveLength(1),
    );
    const upload = servers[0].call(person, uploadPhoto, {
      query: { purpose: 'page' },
      file: await blankPhoto(),
    });
    await eventually(async () => expect(await waiters('not granted')).not.toEqual([]));
    const exits = Promise.all(servers.map(server => server.kill('SIGTERM')));
    await eventually(() => expect(servers[0].client()(getHealth)).rejects.toThrow());
    release();
    await holding;
    await expect(upload).resolves.toHaveProperty('fileRef');
    expect(await exits).toEqual([
      [0, null],
      [0, null],
    ]);
  });
});

it('renews its hold on a job for as long as the job runs', async () => {
  const { ctx, query } = desk;
  const heldSince = () =>
    query(`select started_on from pgboss.job where name = 'send-sms' and state = 'active'`);
  let renewed = false;
  const run = async () => {
    const first = await heldSince();
    await eventually(async () => expect(await heldSince()).not.toEqual(first));
    renewed = (await heldSince()).length === 1;
  };
  await ctx.commit(tx => ctx.jobs.enqueue(tx, sendSms, { phone: '0912000111', text: 'Slow' }));
  await ctx.jobs.runNext(ctx, { name: sendSms.name, run });
  expect(renewed).toBe(true);
});

it('serves TLS itself', async () => {
  const { cert, key, authorityFile } = await lanCertificate(province.path('tls'), '127.0.0.1');
  await writeFile(province.path('tls.crt'), cert);
  await writeFile(province.path('tls.key'), key);
  const tls = {
    NOTARY_TLS_CERT_FILE: 'tls.crt',
    NOTARY_TLS_KEY_FILE: 'tls.key',
    NOTARY_PROXIES: '',
  };
  const { port, origin, kill } = await province.serve(tls);
  const ca = await readFile(authorityFile);
  const reply = await new Promise((resolve, reject) => {
    get(`https://127.0.0.1:${port}/ledger/key`, { ca }, resolve).on('error', reject);
  });
  expect(reply.resume().statusCode).toBe(200);
  await expect(fetch(`${origin}/health`)).rejects.toThrow();
  await kill();
});

it('refuses a photo that does not fit on the disk, and clears its remains when no backup runs', async () => {
  const server = await province.serve({}, ['sh', '-c', 'ulimit -f 64 && exec "$@"', 'sh']);
  onTestFinished(() => server.kill());
  const person = await desk.person();
  const upload = file => server.call(person, uploadPhoto, { query: { purpose: 'page' }, file });
  await expect(upload(await readSpecimen('contract'))).rejects.toMatchObject({ status: 500 });
  await upload(await blankPhoto());
  await server.kill();

  const blobs = async () =>
    (await readdir(province.path('files'), { recursive: true })).filter(name => name.length > 2);
  const kept = (await desk.query('select from files')).length;
  expect(await blobs()).toHaveLength(kept + 1);
  await desk.query(`update loose_blobs set delete_at = now() - interval '1 second'`);
  await desk.ctx.db.transaction(async backup => {
    await holdDeletions(backup);
    await deleteLooseBlobs(desk.ctx);
    expect(await blobs()).toHaveLength(kept + 1);
  });
  await desk.background.runDue();
  expect(await blobs()).toHaveLength(kept);
});

it("does not start without its key, on another store, or on a demo's database", async () => {
  const demo = await startTestServer();
  await demo.close();
  const starts = {
    'Nothing opens without it': { NOTARY_MASTER_KEY_FILE: 'missing.key' },
    "does not hold this database's files": { NOTARY_FILES: 'unmounted' },
    'belongs to "notary demo"': { NOTARY_DATABASE_URL: demo.database.url },
  };
  for (const [message, env] of Object.entries(starts))
    await expect(province.serve(env)).rejects.toThrow(message);
});

it('finishes a key rotation that was killed, after which the old key starts nothing', async () => {
  const oldKey = await read('master.key');
  const owners = Array.from({ length: 3000 }, () =>
    desk.masterKeys.wrap(randomUUID(), randomBytes(32)),
  );
  await desk.ctx.db.insert(dataKeys).values(owners);
  const tap = await tapDatabase(province.settings.NOTARY_DATABASE_URL);
  const rotation = province.launch(['keys', 'rotate'], { NOTARY_DATABASE_URL: tap.url });
  const secondBatch = /"owner_id" > /;
  tap.watch({ from: secondBatch, at: 1, strike: () => rotation.kill() });
  expect(await rotation.exited).toEqual([null, 'SIGKILL']);
  tap.close();
  const masterIds = () => desk.query('select distinct master_id from data_keys');
  await eventually(async () => expect(await masterIds()).toHaveLength(2));
  const [newKey, earlierKey] = (await read('master.key')).split('\n');
  expect(earlierKey).toBe(oldKey.trim());

  const retired = (await province.notary(['keys', 'rotate'])).match(/master\.key\.retired-\w+/)[0];
  expect([await read('master.key'), await read(retired)]).toEqual([`${newKey}\n`, oldKey]);
  expect(await masterIds()).toHaveLength(1);
  expect(await province.notary(['audit'])).toContain('No fault found');
  await expect(province.serve({ NOTARY_MASTER_KEY_FILE: retired })).rejects.toThrow(
    'Put the right key file back',
  );
});

it('lets servers that start together migrate one empty database', async () => {
  const fresh = await openProvince(inject('postgresUrl'));
  onTestFinished(fresh.close);
  await fresh.makeKey();
  const desks = await Promise.all([fresh.openDesk(), fresh.openDesk(), fresh.openDesk()]);
  expect(await desks[0].query('select from authorities')).toHaveLength(1);
});
