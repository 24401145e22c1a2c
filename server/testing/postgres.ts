import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import type {} from 'vitest';
import type { TestProject } from 'vitest/node';
import { freePort } from '../platform/http/free-port';
import { program } from './programs';

declare module 'vitest' {
  interface ProvidedContext {
    postgresUrl?: string;
  }
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

/** Starts a PostgreSQL server of its own, on loopback. */
export async function startPostgres(settings = '-c fsync=off') {
  const folder = mkdtempSync(join(tmpdir(), 'notary-postgres-'));
  const user = unprivilegedUser();
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const port = await freePort();
  const run = (name: 'initdb' | 'pg_ctl', ...args: string[]) =>
    execFileSync(program(name), ['-D', join(folder, 'data'), ...args], { ...user, cwd: folder });
  const options = `-h 127.0.0.1 -p ${port} -k ${folder} -c max_connections=300 ${settings}`;
  const control = (...args: string[]) =>
    run('pg_ctl', '-w', '-l', join(folder, 'log'), '-o', options, ...args);

  run('initdb', '-U', 'notary', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  control('start');
  return {
    url: `postgres://notary@127.0.0.1:${port}/postgres`,
    crashAndRestart: () => control('-m', 'immediate', 'restart'),
    stop() {
      control('-m', 'immediate', 'stop');
      rmSync(folder, { recursive: true });
    },
  };
}

/** Makes an empty database on the server at `url`, and returns its address. */
export async function createDatabase(url: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(url);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return url.replace(/postgres$/, name);
}

/** Vitest's global set-up for the system tests. */
export default async function setUp(project: TestProject) {
  const postgres = await startPostgres();
  project.provide('postgresUrl', postgres.url);
  return postgres.stop;
}
