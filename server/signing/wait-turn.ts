import { setTimeout as sleep } from 'node:timers/promises';
import { Problem } from '@notary/core/problem';

const PAUSE_MS = 20;
const MAX_PAUSES = 1000;

/** Repeats `tryToTake` until it gives something. It holds no connection while it waits. */
export async function waitTurn<Turn>(tryToTake: () => Promise<Turn | undefined>): Promise<Turn> {
  for (let pauses = 0; pauses < MAX_PAUSES; pauses++) {
    const turn = await tryToTake();
    if (turn !== undefined) return turn;
    await sleep(PAUSE_MS);
  }
  throw new Problem('signing_busy');
}
