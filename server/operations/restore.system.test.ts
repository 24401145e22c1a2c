import { appendFile, readFile, readdir, writeFile } from 'node:fs/promises';
import { createClient } from '@notary/core/client';
import { getMe } from '@notary/core/contract/accounts';
import { getCase } from '@notary/core/contract/case-view';
import { getCheckpoint } from '@notary/core/contract/integrity';
import { deactivateStaff } from '@notary/core/contract/offices';
import { requestDeletion } from '@notary/core/contract/privacy';
import { getReadiness } from '@notary/core/contract/service';
import { getPinState, reportCompromise, signDocument } from '@notary/core/contract/signing';
import { afterAll, beforeAll, expect, inject, it, onTestFinished } from 'vitest';
import { startSession } from '../accounts/start-session';
import { inProcess } from '../demo/transports';
import { createDatabase } from '../testing/postgres';
import { runPostgresTool } from './backup-format';
import { rotateKeys } from './rotate-keys';
import { expectValidDeed, readyCase } from './testing/deeds';
import { openProvince } from './testing/province';

let province, office, lateOffice, kept, waiting, lost, leaver, leaversDraft, heads, oldToken;
const emptyDatabase = async () => ({
  NOTARY_DATABASE_URL: await createDatabase(inject('postgresUrl')),
});
const refusal = text => ({ code: 1, stderr: expect.stringContaining(text) });
const headsOf = desk =>
  Promise.all(
    [office, lateOffice].map(({ id }) => desk.client()(getCheckpoint, { params: { id } })),
  );

/** A backup, and then one of each thing that a restore must not undo. */
beforeAll(async () => {
  province = await openProvince(inject('postgresUrl'));
  await province.makeKey();
  const desk = await province.openDesk();
  office = await desk.office();
  kept = [];
  for (const transaction of ['land_sale', 'certified_signature']) {
    kept.push(await readyCase(desk, 'sealed', { office, transaction }));
  }
  waiting = await readyCase(desk, 'signed', { office });
  const overtaken = await readyCase(desk, 'signed', { office });
  leaversDraft = await readyCase(desk, 'draft', { office });
  [leaver] = leaversDraft.parties;
  oldToken = await office.notary.accessToken();
  await province.notary(['backup', 'backup']);

  await overtaken.advance('sealed');
  lateOffice = await desk.office();
  lost = [
    overtaken,
    await readyCase(desk, 'sealed', { office }),
    await readyCase(desk, 'sealed', { office: lateOffice }),
  ];
  lost = await Promise.all(lost.map(({ parties, params }) => parties[0].call(getCase, { params })));
  await kept[0].parties[0].call(reportCompromise);
  await office.manager.call(deactivateStaff, { params: { id: office.clerk.id } });
  await leaver.call(requestDeletion);
  await desk.query('update deletion_requests set due_at = created_at');
  await desk.background.runDue();
  heads = await headsOf(desk);
  await rotateKeys(desk.ctx.db, province.path('master.key'));
  await desk.close();
}, 300_000);
afterAll(() => province?.close());

it('keeps the master key out of a backup', async () => {
  expect(await readdir(province.path('backup'))).toEqual([
    'backup.json',
    'database.dump',
    'files',
    'files.txt',
  ]);
  const key = (await readFile(province.path('master.key'), 'utf8')).trim();
  const url = province.settings.NOTARY_DATABASE_URL;
  await runPostgresTool('pg_dump', url, [`--file=${province.path('plain.sql')}`]);
  expect(await readFile(province.path('plain.sql'), 'utf8')).not.toContain(key);
});

it('refuses a database in use and a damaged backup, and asks for the key that was retired since', async () => {
  const env = { ...(await emptyDatabase()), NOTARY_FILES: 'other-files' };
  const restore = more => province.notary(['restore', 'backup'], more);
  const { stderr } = await restore(env).catch(error => error);
  const [, retired] = /add the line of (\S+)/.exec(stderr);
  await appendFile(province.path('master.key'), await readFile(retired));
  await expect(restore({})).rejects.toMatchObject(refusal('is not empty'));

  const [id] = (await readFile(province.path('backup/files.txt'), 'utf8')).split(' ');
  const path = province.path(`backup/files/${id.slice(0, 2)}/${id}`);
  const sound = await readFile(path);
  await writeFile(path, sound.subarray(1));
  await expect(restore(env)).rejects.toMatchObject(refusal('missing or damaged'));
  await writeFile(path, sound);
  await expect(province.serve(env)).rejects.toThrow('holds no records');
});

it('does not serve a database that was put back by hand until the journal is replayed', async () => {
  const env = await emptyDatabase();
  await runPostgresTool('pg_restore', env.NOTARY_DATABASE_URL, [
    province.path('backup/database.dump'),
  ]);
  await expect(province.serve(env)).rejects.toThrow('notary restore --replay-only');
  const elsewhere = { ...env, NOTARY_JOURNAL: 'new-journal' };
  await expect(province.notary(['restore', '--replay-only'], elsewhere)).rejects.toMatchObject(
    refusal('The journal lacks entry'),
  );
  const printed = await province.notary(['restore', '--replay-only', '--journal-lost'], elsewhere);
  expect(printed).not.toContain('No deed was lost');
  await (await province.openDesk(elsewhere)).close();
});

it('restores onto an empty database and store, and undoes nothing that the journal holds', async () => {
  const env = { ...(await emptyDatabase()), NOTARY_FILES: 'new-files' };
  const printed = await province.notary(['restore', 'backup'], env);
  expect(printed.match(/T\d+\/\d+\/\d+/g)).toEqual(lost.map(view => view.registryNumber));
  for (const { document } of lost) expect(printed).toContain(document.sha256);

  const desk = await province.openDesk(env);
  const signIn = async ({ id, deviceKey }) => {
    const { ctx, app } = desk;
    const session = await ctx.commit(tx => startSession(ctx, tx, id, { deviceKey, trusted: true }));
    return createClient(inProcess(app, session.accessToken));
  };
  await expect(desk.client(oldToken)(getMe)).rejects.toMatchObject({ code: 'signed_out' });
  const notary = await signIn(office.notary);
  for (const { id, parties } of kept) await expectValidDeed(await signIn(parties[0]), id);

  expect(await headsOf(desk)).toEqual(heads);
  expect((await notary(getCase, { params: lost[0] })).status).toBe('cancelled');
  await notary(signDocument, waiting.signing);
  const next = await expectValidDeed(notary, waiting.id);
  expect([next.registryNumber, next.bookNumber]).toEqual([
    expect.stringMatching(/\/000005$/),
    expect.stringMatching(/^0*4\//),
  ]);

  expect((await (await signIn(kept[0].parties[0]))(getPinState)).certificate.state).toBe('revoked');
  expect((await (await signIn(office.clerk))(getMe)).role).toBe('citizen');
  const erased = `('${leaver.id}', '${leaversDraft.id}')`;
  expect(await desk.query(`select from data_keys where owner_id in ${erased}`)).toEqual([]);
  const blobs = (await readdir(province.path('new-files'), { recursive: true })).filter(
    name => name.length > 2,
  );
  expect(blobs).toHaveLength((await desk.query('select from files')).length);

  expect(JSON.parse(await province.notary(['audit', '--json'], env))).toMatchObject({
    faults: [],
    counts: { offices: 2, deeds: 6, lost: 3 },
  });
}, 300_000);

it('stops sealing when the database goes back under a running server', async () => {
  const other = await openProvince(inject('postgresUrl'));
  onTestFinished(other.close);
  await other.makeKey();
  const desk = await other.openDesk();
  const sale = await readyCase(desk, 'signed', { transaction: 'certified_copy' });
  await desk.query('update installation set journal_length = journal_length - 1');
  await expect(desk.client()(getReadiness)).rejects.toMatchObject({ code: 'not_ready' });
  await expect(sale.advance('sealed')).rejects.toMatchObject({ code: 'not_ready' });
});
