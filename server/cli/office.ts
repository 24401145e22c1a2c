import { Command } from 'commander';
import type { ManagerOptions, OfficeCode, OfficeOptions } from '../operations/manage-offices';
import { settingsOption, type RecordsOptions } from './settings-option';
import { withSetUpRecords } from './with-records';

export const officeCommand = new Command('office').description(
  'add and list offices, and replace their seals',
);

const withCode = (name: string): Command =>
  officeCommand
    .command(name)
    .addOption(settingsOption())
    .requiredOption(
      '--code <code>',
      'the unit code that starts its registry numbers, such as HN01',
    );

const withManager = (name: string): Command =>
  withCode(name)
    .requiredOption('--manager-id-number <number>', 'of a person who is verified in the app')
    .requiredOption('--manager-phone <phone>', 'the number with which they sign in');

withManager('add')
  .description('add an office, with its first manager')
  .requiredOption('--name <name>', 'as deeds print it')
  .requiredOption('--province <province>', 'its name or two-digit code')
  .requiredOption('--address <address>', 'as deeds print it')
  .option('--type <type>', 'notary_office or certification_unit', 'notary_office')
  .action(async (options: OfficeOptions & RecordsOptions) => {
    const { addOffice } = await import('../operations/manage-offices');
    const manager = await withSetUpRecords(options.settings, ctx => addOffice(ctx, options));
    console.log(`Added the office. Its manager, ${manager}, can now add staff in the app.`);
  });

withManager('manager')
  .description('give an office another manager')
  .action(async (options: ManagerOptions & RecordsOptions) => {
    const { addManager } = await import('../operations/manage-offices');
    const manager = await withSetUpRecords(options.settings, ctx => addManager(ctx, options));
    console.log(`${manager} is now a manager of the office.`);
  });

withCode('replace-seal')
  .description("revoke an office's seal, and issue a new one")
  .action(async (options: OfficeCode & RecordsOptions) => {
    const { replaceSeal } = await import('../operations/manage-offices');
    const serial = await withSetUpRecords(options.settings, ctx => replaceSeal(ctx, options));
    console.log(`The office now seals with certificate ${serial}. Its earlier seals are revoked.`);
  });

officeCommand
  .command('list')
  .description('list the offices')
  .addOption(settingsOption())
  .action(async ({ settings }: RecordsOptions) => {
    const { offices } = await import('../offices/tables');
    const rows = await withSetUpRecords(settings, async ({ db }) =>
      db.select().from(offices).orderBy(offices.unitCode),
    );
    for (const { unitCode, provinceCode, type, name } of rows) {
      console.log([unitCode, provinceCode, type, name].join('\t'));
    }
  });
