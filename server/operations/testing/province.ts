import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { createClient } from '@notary/core/client';
import { sql } from 'drizzle-orm';
import { vi } from 'vitest';
import { overHttp } from '../../demo/transports';
import { freePort } from '../../platform/http/free-port';
import { newKey } from '../../platform/keys/cipher';
import { writeMasterKeys } from '../../platform/keys/key-file';
import { createLog } from '../../platform/log';
import { packagePath } from '../../platform/package-path';
import { httpAuthority } from '../../providers/http-authority';
import { startLocalServer } from '../../testing/local-server';
import { createDatabase } from '../../testing/postgres';
import { openRecords } from '../open-records';
import { readSettings } from '../settings';
import { PROVIDER_TOKEN, startProviders } from './mock-http';

const NOTARY = packagePath('dist/notary.js');

export const eventually = check => vi.waitFor(check, { timeout: 120_000, interval: 50 });

/** An operator's folder with a settings file, an empty database and mock providers. */
export async function openProvince(postgresUrl: string, overrides = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'notary-province-'));
  const providers = await startProviders();
  const settings = {
    NOTARY_DATABASE_URL: await createDatabase(postgresUrl),
    NOTARY_PUBLIC_URL: 'https://127.0.0.1',
    NOTARY_MASTER_KEY_FILE: 'master.key',
    NOTARY_FILES: 'files',
    NOTARY_JOURNAL: 'journal',
    NOTARY_PROXIES: '127.0.0.1',
    ...Object.fromEntries(
      ['SMS', 'POPULATION', 'AUTHORITY'].flatMap(name => [
        [`NOTARY_${name}_URL`, `${providers.url}/${name.toLowerCase()}`],
        [`NOTARY_${name}_TOKEN`, PROVIDER_TOKEN],
      ]),
    ),
    ...overrides,
  };
  const path = (name: string) => join(folder, name);
  await writeFile(
    path('notary.env'),
    Object.entries(settings)
      .map(pair => pair.join('='))
      .join('\n'),
  );
  const cleanUps = [providers.close, () => rm(folder, { recursive: true })];
  const options = env => ({ cwd: folder, env: { ...process.env, ...env } });

  /** Runs a command to its end. It rejects with `stderr` when the command fails. */
  const notary = async (args: string[], env = {}) => {
    const running = promisify(execFile)(process.execPath, [NOTARY, ...args], options(env));
    cleanUps.unshift(() => running.child.kill('SIGKILL'));
    return (await running).stdout;
  };

  /** Starts a command that the test will kill. `launcher` goes before it on the command line. */
  function launch(args: string[], env = {}, launcher: string[] = []) {
    const [command, ...rest] = [...launcher, process.execPath, NOTARY, ...args];
    const child = spawn(command, rest, { ...options(env), stdio: ['ignore', 'ignore', 'pipe'] });
    const exited = once(child, 'close');
    const kill = (signal = 'SIGKILL') => (child.kill(signal), exited);
    cleanUps.unshift(() => kill());
    const log: string[] = [];
    const ready = new Promise((resolve, reject) => {
      createInterface(child.stderr).on('line', line => {
        log.push(line);
        if (line.includes('"msg":"ready"')) resolve(true);
      });
      void exited.then(() => reject(new Error(log.join('\n'))));
    });
    ready.catch(() => undefined);
    return { child, log, ready, exited, kill };
  }

  async function launchServer(env = {}, launcher?: string[]) {
    const port = await freePort();
    const origin = `http://127.0.0.1:${port}`;
    /** As a request arrives from the proxy. */
    const client = (accessToken?: string) =>
      createClient((request, endpoint) => {
        const headers = { ...request.headers, 'x-forwarded-proto': 'https' };
        return overHttp(origin, accessToken)({ ...request, headers }, endpoint);
      });
    const call = async (person, ...args) => client(await person.accessToken())(...args);
    return {
      ...launch(['serve'], { NOTARY_PORT: port, ...env }, launcher),
      port,
      origin,
      client,
      call,
    };
  }

  /** One more server on the same records, inside the test, whose jobs wait until it runs them. */
  async function openDesk(env = {}) {
    const log = createLog('silent');
    const records = await openRecords(readSettings(path('notary.env'), env), log);
    const address = {
      url: settings.NOTARY_AUTHORITY_URL,
      token: PROVIDER_TOKEN,
      timeoutMs: 60_000,
    };
    const desk = await startLocalServer({ ...records, authority: httpAuthority(address, log) });
    let closed;
    const close = () => (closed ??= desk.close());
    cleanUps.splice(-2, 0, close);
    await desk.ctx.journal.requireInStep();
    const query = async statement => (await desk.ctx.db.execute(sql.raw(statement))).rows;
    return { ...desk, close, query };
  }

  return {
    settings,
    providers,
    path,
    notary,
    launch,
    launchServer,
    openDesk,
    makeKey: () => writeMasterKeys(path('master.key'), [newKey()]),
    async serve(env?: object, launcher?: string[]) {
      const server = await launchServer(env, launcher);
      await server.ready;
      return server;
    },
    async close() {
      for (const cleanUp of cleanUps) await cleanUp();
    },
  };
}

/** Sends a write as the app does: again under the same key, until a server has answered it. */
export async function persist(send: (options: { idempotencyKey: string }) => Promise<unknown>) {
  const options = { idempotencyKey: randomUUID() };
  for (let tries = 1; ; tries++) {
    try {
      return await send(options);
    } catch (error) {
      const isPassing = !error.status || error.status >= 500 || error.code === 'signing_busy';
      if (!isPassing || tries === 200) throw error;
      await sleep(250);
    }
  }
}
