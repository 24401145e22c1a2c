import { setTimeout as sleep } from 'node:timers/promises';
import { Problem } from '@notary/core/problem';
import { SECOND } from '@notary/core/time';

const PAUSE_MS = 20;
const PATIENCE = 20 * SECOND;

let waiting = 0;

/**
 * Repeats `tryToTake` until it gives something. It holds no connection while it waits. Pauses grow
 * with the number who wait, so that their tries never crowd out the work that they wait for.
 */
export async function waitTurn<Turn>(tryToTake: () => Promise<Turn | undefined>): Promise<Turn> {
  for (let waited = 0; waited < PATIENCE;) {
    const turn = await tryToTake();
    if (turn !== undefined) return turn;
    const pause = PAUSE_MS * (1 + waiting++ * Math.random());
    await sleep(pause).finally(() => waiting--);
    waited += pause;
  }
  throw new Problem('signing_busy');
}
