import { Problem } from '@notary/core/problem';
import type { Context } from './context';
import { SERVER_ID } from './keys/keyring';
import { installation } from './tables';

/** The reply names no part, since anyone may ask. The log does. */
export async function checkReadiness({ db, files, journal, log }: Context): Promise<void> {
  const checks: Record<string, () => Promise<unknown>> = {
    database: () => db.select().from(installation),
    files: () => files.blobs.get(SERVER_ID),
    journal: () => journal.keepUp(),
  };
  for (const [part, check] of Object.entries(checks)) {
    await check().catch((err: unknown) => {
      log.error({ err, part }, 'not ready');
      throw new Problem('not_ready');
    });
  }
}
