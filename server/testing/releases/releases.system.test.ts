import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { getCase } from '@notary/core/contract/case-view';
import { verifyDocument } from '@notary/core/contract/integrity';
import { isSealed } from '@notary/core/cases/status';
import { strFromU8, unzipSync } from 'fflate';
import { expect, inject, it, onTestFinished } from 'vitest';
import { CASE_STEPS, signAs } from '../../demo/case-steps';
import { CAST } from '../../demo/cast';
import { runAudit } from '../../integrity/audit/run-audit';
import { MovableClock } from '../../platform/clock';
import { openPostgres } from '../../platform/database/postgres';
import { MasterKeys } from '../../platform/keys/master-keys';
import { createLog } from '../../platform/log';
import { startLocalServer } from '../local-server';
import { createDatabase } from '../postgres';
import { program } from '../programs';
import { readEverything, signIn } from './read-everything';

const RELEASES = readdirSync(import.meta.dirname).filter(name => name.endsWith('.zip'));

async function openRelease(name) {
  const {
    'release.json': facts,
    'database.sql': input,
    ...files
  } = unzipSync(readFileSync(new URL(name, import.meta.url)));
  const { at, masterKey, stored } = JSON.parse(strFromU8(facts));
  const url = await createDatabase(inject('postgresUrl'));
  execFileSync(program('psql'), ['--quiet', '--set=ON_ERROR_STOP=1', url], { input });
  const server = await startLocalServer({
    database: await openPostgres(url, createLog('error')),
    masterKeys: new MasterKeys(Buffer.from(masterKey, 'hex')),
    clock: new MovableClock(Date.parse(at) - Date.now()),
  });
  onTestFinished(server.close);
  for (const [path, bytes] of Object.entries(files)) {
    await server.blobs.put(path.replace('files/', ''), Buffer.from(bytes));
  }
  return { server, stored };
}

it.each(RELEASES)('opens all that release %s stored, and finishes its open signing', async name => {
  const { server, stored } = await openRelease(name);
  expect(await readEverything(server)).toMatchObject(stored);

  const notary = await signIn(server, CAST.notary.phone);
  const open = stored.cases.find(({ status }) => status === 'awaiting_signatures');
  await signAs(await signIn(server, CAST.khoi.phone), open.id);
  await CASE_STEPS.checked({ office: { clerk: notary } }, open.id);
  await signAs(notary, open.id);
  for (const { id } of [open, ...stored.cases.filter(({ status }) => isSealed(status))]) {
    const { document } = await notary.call(getCase, { params: { id } });
    expect(await notary.call(verifyDocument, { params: document })).toMatchObject({
      verdict: 'valid',
    });
  }
  expect((await runAudit(server.ctx)).faults).toEqual([]);
});
