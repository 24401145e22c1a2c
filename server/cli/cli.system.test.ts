import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { createClient } from '@notary/core/client';
import { listCases } from '@notary/core/contract/cases';
import { advanceDemoClock, listDemoAccounts, signInToDemo } from '@notary/core/contract/demo';
import { getHealth } from '@notary/core/contract/service';
import { CaseStatus } from '@notary/core/model';
import { DAY } from '@notary/core/time';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { overHttp } from '../demo/transports';
import { freePort } from '../platform/http/free-port';
import { packagePath } from '../platform/package-path';
import { program } from '../testing/programs';

const NOTARY = packagePath('dist/notary.js');
const notary = (...args) => promisify(execFile)(process.execPath, [NOTARY, ...args]);

let folder;
beforeAll(async () => void (folder = await mkdtemp(join(tmpdir(), 'notary-cli-'))));
afterAll(() => rm(folder, { recursive: true }));

async function startDemo(data) {
  const port = await freePort();
  const child = spawn(process.execPath, [NOTARY, 'demo', '--port', port, '--data', data], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  for await (const line of createInterface(child.stdout)) if (line.includes('http://')) break;
  const origin = `http://127.0.0.1:${port}`;
  const stop = () => (child.kill('SIGTERM'), once(child, 'exit'));
  return { origin, visitor: createClient(overHttp(origin)), stop };
}

it('starts a demo with cases in every status, and finds it again after a restart', async () => {
  const data = join(folder, 'demo');
  const { origin, visitor, stop } = await startDemo(data);
  const statuses = new Set();
  for (const { phone, role } of await visitor(listDemoAccounts)) {
    if (role !== 'citizen') continue;
    const { accessToken } = await visitor(signInToDemo, { body: { phone } });
    const { items } = await createClient(overHttp(origin, accessToken))(listCases, { query: {} });
    items.forEach(({ status }) => statuses.add(status));
  }
  expect([...statuses].sort()).toEqual(CaseStatus.options.toSorted());
  const home = await fetch(origin);
  expect([home.url, await home.text()]).toEqual([
    `${origin}/app/`,
    expect.stringContaining('<html'),
  ]);
  await visitor(advanceDemoClock, { body: { advanceMs: DAY } });
  expect(await stop()).toEqual([0, null]);

  await expect(notary('audit', '--data', data)).resolves.toHaveProperty('stdout');
  const again = await startDemo(data);
  const { now } = await again.visitor(getHealth);
  expect(Date.parse(now) - Date.now()).toBeGreaterThan(DAY / 2);
  expect(await again.visitor(listDemoAccounts)).toHaveLength(8);
  await again.stop();
}, 300_000);

it('writes a sample deed that pyHanko, pdfsig, qpdf and notary verify accept', async () => {
  const cwd = join(folder, 'sample');
  expect((await notary('sample', cwd)).stdout).toMatch(/HN01\/\d{4}\/000001/);
  const run = async (name, words) =>
    (await promisify(execFile)(program(name), words.split(' '), { cwd })).stdout;

  const trust = '--trust root.pem --trust-replace --no-revocation-check';
  const byPyhanko = await run('pyhanko', `sign validate ${trust} deed.pdf`);
  expect(byPyhanko.match(/:INTACT:TRUSTED/g)).toHaveLength(4);
  expect(byPyhanko).not.toMatch(/ILLEGAL|INVALID|UNTRUSTED/);
  expect((await run('pdfsig', '-nocert deed.pdf')).match(/Signature is Valid/g)).toHaveLength(4);
  expect(await run('qpdf', '--check deed.pdf')).toContain('No syntax or stream encoding errors');
  expect(await run('pdftotext', 'deed.pdf -')).toMatch(
    /SPECIMEN[^]*HUỲNH THẾ DŨNG[^]*5\.540\.000\.000/,
  );

  const ours = await notary('verify', '--json', '--root', `${cwd}/root.pem`, `${cwd}/deed.pdf`);
  expect(JSON.parse(ours.stdout).verdict).toBe('valid');
}, 300_000);

it('leaves a folder with other files alone', async () => {
  await writeFile(join(folder, 'mine.txt'), 'mine');
  await expect(notary('demo', '--data', folder)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('holds other files'),
  });
  expect(await readFile(join(folder, 'mine.txt'), 'utf8')).toBe('mine');
});
