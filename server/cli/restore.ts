import { Command } from 'commander';
import type { LostDeed } from '../operations/catch-up';
import { OperatorError } from '../platform/operator-error';
import { settingsOption, type RecordsOptions } from './settings-option';
import { withSetUpRecords } from './with-records';

interface RestoreOptions extends RecordsOptions {
  replayOnly?: boolean;
  journalLost?: boolean;
}

export const restoreCommand = new Command('restore')
  .description('load a backup into an empty database, sign everyone out and replay the journal')
  .argument('[folder]', 'what "notary backup" wrote')
  .addOption(settingsOption())
  .option('--replay-only', 'the database is already loaded, by this command or by other means')
  .option('--journal-lost', 'go on without the journal, although numbers may then be used twice')
  .action(async (folder: string | undefined, options: RestoreOptions) => {
    if (!folder === !options.replayOnly)
      throw new OperatorError("Give either a backup's folder or --replay-only.");
    const { readSettings } = await import('../operations/settings');
    const { loadBackup } = await import('../operations/load-backup');
    const { requireStopped } = await import('../operations/inspect-database');
    const { catchUp } = await import('../operations/catch-up');
    const settings = readSettings(options.settings);
    if (folder) {
      const { madeAt, files } = await loadBackup(settings, folder);
      console.log(
        `Loaded the database and ${files} files as of ${madeAt}. If the next step fails, go on with --replay-only.`,
      );
    }
    await requireStopped(settings.NOTARY_DATABASE_URL);
    const { replayed, lostDeeds } = await withSetUpRecords(options.settings, ctx =>
      catchUp(ctx, options),
    );
    console.log(`Signed everyone out. Journal entries replayed: ${replayed}.`);
    if (lostDeeds.length > 0) console.log(describeLosses(lostDeeds));
    else if (!options.journalLost) console.log('No deed was lost.');
  });

function describeLosses(deeds: LostDeed[]): string {
  return [
    `Deeds that could not be brought back: ${deeds.length}. Their numbers, book lines and ledger entries are kept.`,
    ...deeds.map(
      ({ registryNumber, sealedAt, caseId, documentSha256 }) =>
        `  ${registryNumber}  ${sealedAt.toISOString()}  case ${caseId}  sha256 ${documentSha256}`,
    ),
    'Ask the authority for its copies. The risk check does not know these deeds: have each office put their assets on its blocked list.',
  ].join('\n');
}
