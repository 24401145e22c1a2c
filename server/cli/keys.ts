import { join } from 'node:path';
import { Command } from 'commander';
import type { Database } from '../platform/database/database';
import {
  demoDataOption,
  demoFolderOf,
  settingsOption,
  type RecordsOptions,
} from './settings-option';

export const keysCommand = new Command('keys').description('manage the master key');

keysCommand
  .command('rotate')
  .description('change the master key, or finish a change that was cut short')
  .addOption(settingsOption())
  .addOption(demoDataOption())
  .action(async (options: RecordsOptions) => {
    const { rotateKeys } = await import('../operations/rotate-keys');
    const { database, keyFile } = await openAlone(options);
    const { masterId, rewrapped, retiredFiles } = await rotateKeys(database.db, keyFile).finally(
      () => database.close(),
    );
    console.log(`${keyFile} now holds master key ${masterId}. Data keys rewrapped: ${rewrapped}.`);
    console.log('Copy it to every server, and to the place where you keep keys.');
    for (const file of retiredFiles)
      console.log(`Move ${file} there too: earlier backups need it.`);
  });

/** A running server would go on wrapping new keys under the old master key. */
async function openAlone(
  options: RecordsOptions,
): Promise<{ database: Database; keyFile: string }> {
  const folder = demoFolderOf(options);
  if (folder) {
    const { openDemoData } = await import('../demo/demo-data');
    return { database: (await openDemoData(folder)).database, keyFile: join(folder, 'master.key') };
  }
  const { readSettings } = await import('../operations/settings');
  const { requireStopped } = await import('../operations/inspect-database');
  const { openPostgres } = await import('../platform/database/postgres');
  const { createLog } = await import('../platform/log');
  const { NOTARY_DATABASE_URL: url, NOTARY_MASTER_KEY_FILE: keyFile } = readSettings(
    options.settings,
  );
  await requireStopped(url);
  const database = await openPostgres(url, createLog('warn'), { application_name: 'notary keys' });
  return { database, keyFile };
}
