import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { freePort } from '../platform/http/free-port';
import { packagePath } from '../platform/package-path';

let folder, notary;
const run = async (command, args, cwd = folder) =>
  (await promisify(execFile)(command, args, { cwd })).stdout;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'notary-package-'));
  notary = join(folder, 'node_modules/.bin/notary');
  // dist/ is built already. Older releases of npm run `prepare` anyway, which then does nothing.
  await run('npm', ['pack', '--ignore-scripts', '--pack-destination', folder], packagePath());
  const [tarball] = await readdir(folder);
  await writeFile(join(folder, 'package.json'), '{}');
  await run('npm', [
    'install',
    '--ignore-scripts',
    '--prefer-offline',
    '--no-audit',
    '--no-fund',
    '--no-update-notifier',
    `./${tarball}`,
  ]);
}, 900_000);
afterAll(() => rm(folder, { recursive: true }));

it('installs from its tarball without the phone toolchain', async () => {
  const installed = await readdir(join(folder, 'node_modules'));
  expect(installed).toContain('fastify');
  expect(installed.filter(name => /^(expo|react|typescript|@notary)/.test(name))).toEqual([]);
});

it('makes a sample deed there, which verifies', async () => {
  await run(notary, ['sample', 'out']);
  const report = await run(notary, ['verify', '--json', '--root', 'out/root.pem', 'out/deed.pdf']);
  expect(JSON.parse(report).verdict).toBe('valid');
}, 300_000);

it("runs the demo there, and changes the demo's master key", async () => {
  const port = await freePort();
  const demo = spawn(notary, ['demo', '--port', port], {
    cwd: folder,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void demo.kill('SIGKILL'));
  for await (const line of createInterface(demo.stdout)) if (line.includes('http://')) break;
  expect(await (await fetch(`http://127.0.0.1:${port}/app/`)).text()).toContain('<html');
  demo.kill('SIGTERM');
  await once(demo, 'exit');

  const key = () => readFile(join(folder, '.demo/master.key'), 'utf8');
  const before = await key();
  await run(notary, ['keys', 'rotate']);
  expect(await key()).not.toContain(before);
  expect(await run(notary, ['audit'])).toContain('No fault found');
}, 300_000);
