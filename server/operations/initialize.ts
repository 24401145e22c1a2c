import { existsSync } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { newKey } from '../platform/keys/cipher';
import { writeMasterKeys } from '../platform/keys/key-file';
import { OperatorError } from '../platform/operator-error';
import { packagePath } from '../platform/package-path';
import { writeDurably } from '../platform/write-durably';
import { importAuthority, type OperatorAuthority } from '../signing/set-up-authority';
import { inspectDatabase } from './inspect-database';
import { withRecords } from './open-records';
import { readSettings } from './settings';

export interface InitOptions {
  settings: string;
  caKey?: string;
  caCertificates?: string;
}

/** Does whichever steps are still to do, and never replaces a settings file or a key. */
export async function initialize(
  options: InitOptions,
  report: (step: string) => void,
): Promise<void> {
  const authority = await readAuthority(options);
  if (!existsSync(options.settings)) {
    await mkdir(dirname(options.settings), { recursive: true });
    await writeDurably(options.settings, await readFile(packagePath('assets/notary.env')));
    report(`Wrote ${options.settings}. Fill it in, then run this command again.`);
    if (!process.env.NOTARY_DATABASE_URL) return;
  }

  const settings = readSettings(options.settings);
  const keyFile = settings.NOTARY_MASTER_KEY_FILE;
  const { isSetUp } = await inspectDatabase(settings.NOTARY_DATABASE_URL);
  if (!isSetUp && !existsSync(keyFile)) {
    await mkdir(dirname(keyFile), { recursive: true, mode: 0o700 });
    await writeMasterKeys(keyFile, [newKey()]);
    report(
      `Made the master key ${keyFile}. Keep a copy apart from the backups: nothing opens without it.`,
    );
  }
  await withRecords(settings, async ctx => {
    await ctx.journal.requireInStep();
    if (authority) await importAuthority(ctx, authority);
  });
  if (authority) report('Your CA now issues the certificates.');
  else if (!isSetUp)
    report(
      'Made a CA of its own, which no one else trusts. To use yours, give --ca-key and --ca-certificates.',
    );
  report('The database is ready for "notary serve".');
}

async function readAuthority({
  caKey,
  caCertificates,
}: InitOptions): Promise<OperatorAuthority | null> {
  if (!caKey && !caCertificates) return null;
  if (!caKey || !caCertificates)
    throw new OperatorError('Give both --ca-key and --ca-certificates.');
  const read = (path: string): Promise<string> =>
    readFile(path, 'utf8').catch((error: NodeJS.ErrnoException) => {
      throw new OperatorError(`${path} cannot be read (${error.code}).`);
    });
  return { privateKeyPem: await read(caKey), certificatesPem: await read(caCertificates) };
}
