import { afterAll, afterEach, beforeAll, inject } from 'vitest';
import type { ServerParts } from '../create-server';
import { startLocalServer, type TestServer } from './local-server';

export type { TestServer };

/** On PostgreSQL in the system tests, and else on PGlite. */
export function startTestServer(overrides: Partial<ServerParts> = {}) {
  return startLocalServer(overrides, inject('postgresUrl'));
}

/** One server for all the tests of a file. Its members are there once the tests run. */
export function useTestServer(overrides: Partial<ServerParts> = {}): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(overrides)));
  afterEach(({ task }) => {
    const faults = server.faults.splice(0);
    if (task.result?.state === 'fail') faults.forEach(fault => console.error(fault));
  });
  afterAll(() => server.close?.());
  return server;
}
