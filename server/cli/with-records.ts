import type { Context } from '../platform/context';
import type { Settings } from '../operations/settings';

/** Runs a command's work on the records of a server that has been set up. */
export async function withSetUpRecords<T>(
  settingsFile: string,
  work: (ctx: Context, settings: Settings) => Promise<T>,
): Promise<T> {
  const { readSettings } = await import('../operations/settings');
  const { requireSetUp } = await import('../operations/inspect-database');
  const settings = readSettings(settingsFile);
  await requireSetUp(settings.NOTARY_DATABASE_URL);
  const { withRecords } = await import('../operations/open-records');
  return withRecords(settings, ctx => work(ctx, settings));
}
