import { Command } from 'commander';
import { closeOnSignal } from './close-on-signal';
import { settingsOption } from './settings-option';

export const serveCommand = new Command('serve')
  .description('run a server on PostgreSQL, with the real providers')
  .addOption(settingsOption())
  .action(async (options: { settings: string }) => {
    const { readServeSettings } = await import('../operations/settings');
    const settings = readServeSettings(options.settings);
    const { startServer } = await import('../operations/start-server');
    closeOnSignal(await startServer(settings));
  });
