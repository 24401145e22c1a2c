import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { Lane } from './lane';

function startLane(timeLimitMs = 60_000) {
  const filename = fileURLToPath(new URL('testing/faulty-thread.mjs', import.meta.url));
  const lane = new Lane({ filename, threads: 1, timeLimitMs });
  onTestFinished(() => lane.close());
  return lane;
}

const outcomes = async tasks =>
  (await Promise.allSettled(tasks)).map(result => result.value ?? result.status);

test('a person who waits goes before the pages in the queue', async () => {
  const lane = startLane();
  const finished = [];
  await Promise.all(
    ['page 1', 'page 2', 'page 3', 'card'].map(async task => {
      finished.push(await lane.run('work', task, task === 'card'));
    }),
  );
  expect(finished).toEqual(['page 1', 'card', 'page 2', 'page 3']);
});

test.each(['throw', 'crash'])('a page that makes its thread %s fails alone', async fault => {
  const lane = startLane();
  const tasks = ['before', fault, 'after'].map(task => lane.run('work', task));
  expect(await outcomes(tasks)).toEqual(['before', 'rejected', 'after']);
});

test('a stuck page is given up, and the wait behind it is not held against the next', async () => {
  const lane = startLane(5000);
  const tasks = ['hang', 'after'].map(task => lane.run('work', task));
  expect(await outcomes(tasks)).toEqual(['rejected', 'after']);
});

test('shutting down answers every waiting page and starts no new thread', async () => {
  const lane = startLane();
  await lane.run('work', 'first');
  const waiting = outcomes(['hang', 'queued'].map(task => lane.run('work', task)));
  await lane.close();
  expect(await waiting).toEqual(['rejected', 'rejected']);
  await expect(lane.run('work', 'late')).rejects.toThrow('shut down');
});
