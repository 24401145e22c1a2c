import { readFile } from 'node:fs/promises';
import { OperatorError } from '../operator-error';
import { writeDurably } from '../write-durably';
import { MasterKeys } from './master-keys';

/** The file holds keys of 64 hex digits, one a line. The first is current. */
export async function readKeyFile(path: string): Promise<[Buffer, ...Buffer[]]> {
  const text = await readFile(path, 'utf8').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `The master key file ${path} cannot be read (${error.code}). Nothing opens without it: put it back.`,
    );
  });
  const [current = '', ...earlier] = text.trim().split(/\s+/);
  if (![current, ...earlier].every(line => /^[0-9a-f]{64}$/i.test(line))) {
    throw new OperatorError(`${path} is not a master key file: each line has 64 hex digits.`);
  }
  return [Buffer.from(current, 'hex'), ...earlier.map(line => Buffer.from(line, 'hex'))];
}

export async function readMasterKeys(path: string): Promise<MasterKeys> {
  const [current, ...earlier] = await readKeyFile(path);
  return new MasterKeys(current, earlier);
}

export async function writeMasterKeys(path: string, keys: Buffer[]): Promise<void> {
  const text = keys.map(key => `${key.toString('hex')}\n`).join('');
  await writeDurably(path, text);
}
