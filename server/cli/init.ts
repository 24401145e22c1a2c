import { Command } from 'commander';
import type { InitOptions } from '../operations/initialize';
import { settingsOption } from './settings-option';

export const initCommand = new Command('init')
  .description('write a settings file; once it is filled in, make the keys and the tables')
  .addOption(settingsOption())
  .option('--ca-key <file>', "your issuing CA's private key, in PEM")
  .option('--ca-certificates <file>', 'its certificate and then its issuers up to the root, in PEM')
  .action(async (options: InitOptions) => {
    const { initialize } = await import('../operations/initialize');
    await initialize(options, console.log);
  });
