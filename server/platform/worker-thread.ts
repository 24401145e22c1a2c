import { Tinypool } from 'tinypool';
import { takeTurns } from './take-turns';

/** Calls a file's default export on one thread, which starts on first use and ends when idle. */
export function workerThread<Input, Result>(
  filename: string,
  idleMs: number,
): (input: Input) => Promise<Result> {
  const pool = new Tinypool({ filename, minThreads: 0, maxThreads: 1, idleTimeout: idleMs });
  // The pool starts no new thread for the tasks in its own queue when one dies.
  const inTurn = takeTurns();
  return input => inTurn(() => pool.run(input) as Promise<Result>);
}
