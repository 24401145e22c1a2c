import { Command } from 'commander';
import { settingsOption, type RecordsOptions } from './settings-option';
import { withSetUpRecords } from './with-records';

export const backupCommand = new Command('backup')
  .description('copy the database and its files into a new folder, without the keys')
  .argument('<folder>')
  .addOption(settingsOption())
  .action(async (folder: string, options: RecordsOptions) => {
    const { backUp } = await import('../operations/back-up');
    const { madeAt, files, masterIds, missingFiles } = await withSetUpRecords(
      options.settings,
      (ctx, settings) => backUp(ctx, settings.NOTARY_DATABASE_URL, folder),
    );
    console.log(`Backed up the database and ${files} files as of ${madeAt}.`);
    console.log(`It opens only with master key ${masterIds.join(' and ')}. Keep that elsewhere.`);
    for (const id of missingFiles)
      console.error(`The file store has lost ${id}. Keep your older backups.`);
    process.exitCode = missingFiles.length > 0 ? 1 : 0;
  });
