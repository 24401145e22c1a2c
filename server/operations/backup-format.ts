import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { promisify } from 'node:util';
import { z } from 'zod';
import { OperatorError } from '../platform/operator-error';

/** The manifest is written last, so a folder without one is a backup that did not finish. */
export const PARTS = {
  manifest: 'backup.json',
  dump: 'database.dump',
  /** One line a blob: its id and the sha256 of its ciphertext. */
  fileList: 'files.txt',
  files: 'files',
};

export const Manifest = z.object({
  format: z.literal(1),
  madeAt: z.iso.datetime(),
  masterIds: z.array(z.string()),
  dumpSha256: z.string(),
  fileListSha256: z.string(),
  files: z.number(),
  /** Files that the database names and the store had already lost. */
  missingFiles: z.array(z.string()),
});
export type Manifest = z.infer<typeof Manifest>;

export const COPIES_AT_ONCE = 16;

export async function sha256OfFile(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) hash.update(chunk as Buffer);
  return hash.digest('hex');
}

/** The password goes by the environment, where other users of the machine cannot see it. */
export async function runPostgresTool(
  name: 'pg_dump' | 'pg_restore',
  databaseUrl: string,
  args: string[],
): Promise<void> {
  const url = new URL(databaseUrl);
  const env = {
    ...process.env,
    ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }),
  };
  url.password = '';
  await promisify(execFile)(name, ['--no-password', `--dbname=${url.href}`, ...args], {
    env,
  }).catch((error: NodeJS.ErrnoException & { stderr: string }) => {
    throw new OperatorError(
      error.code === 'ENOENT'
        ? `${name} is not on the PATH. Install PostgreSQL's client tools, at least as new as its server.`
        : `${name} failed: ${error.stderr.trim()}`,
    );
  });
}
