import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { workerThread } from './worker-thread';

const WORKER = `export default task =>
  task === 'fatal' ? new Promise(() => setTimeout(() => { throw new Error('died'); })) : task;`;

it('fails only the task whose thread dies, and goes on with those that wait', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'notary-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'worker.mjs'), WORKER);
  const run = workerThread(join(folder, 'worker.mjs'), 100);

  const outcomes = ['first', 'fatal', 'last'].map(task => run(task).catch(error => error.message));
  expect(await Promise.all(outcomes)).toEqual(['first', 'died', 'last']);
});
