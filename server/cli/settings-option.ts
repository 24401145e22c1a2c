import { existsSync } from 'node:fs';
import { Option } from 'commander';

const DEFAULT_FILE = 'notary.env';

export const settingsOption = (): Option =>
  new Option('--settings <file>', 'the settings file').env('NOTARY_SETTINGS').default(DEFAULT_FILE);

export const demoDataOption = (): Option =>
  new Option(
    '--data <folder>',
    "use the demo's data in this folder (default: .demo, when there are no settings)",
  );

export interface RecordsOptions {
  settings: string;
  data?: string;
}

/** The demo's folder, or null when the command is meant for a real server's records. */
export function demoFolderOf({ settings, data }: RecordsOptions): string | null {
  const hasSettings =
    settings !== DEFAULT_FILE || existsSync(settings) || process.env.NOTARY_DATABASE_URL;
  return data ?? (hasSettings ? null : '.demo');
}
