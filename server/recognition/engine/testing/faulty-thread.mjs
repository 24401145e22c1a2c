import { setTimeout } from 'node:timers/promises';

export async function work(task) {
  if (task === 'crash') {
    await new Promise(() =>
      setImmediate(() => {
        throw new Error('uncaught');
      }),
    );
  }
  if (task === 'throw') throw new Error('unreadable');
  while (task === 'hang');
  await setTimeout(5);
  return task;
}
