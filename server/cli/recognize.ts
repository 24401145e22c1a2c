import { readFile, stat } from 'node:fs/promises';
import { CONFIDENT } from '@notary/core/cases/facts';
import { MAX_PHOTO_BYTES } from '@notary/core/photos';
import { Problem, isProblem } from '@notary/core/problem';
import { Command } from 'commander';
import type { PageReading } from '../recognition/recognizer';

const FILE_FAULTS: Record<string, string> = {
  ENOENT: 'There is no such file.',
  EISDIR: 'This is a folder. Name the photos in it.',
  EACCES: 'This file may not be read.',
};

export const recognizeCommand = new Command('recognize')
  .description('read the kind, fields and text of photos of papers')
  .argument('<files...>', 'JPEG, PNG, WebP or HEIC photos')
  .option('--json', 'print one line of JSON for each file')
  .action(async (files: string[], { json }: { json?: boolean }) => {
    const { createRecognizer } = await import('../recognition/engine/pool');
    const { cleanPhoto } = await import('../uploads/clean-photo');
    const recognizer = createRecognizer();
    for (const file of files) {
      try {
        if ((await stat(file)).size > MAX_PHOTO_BYTES) {
          throw new Problem('file_too_large', { values: { megabytes: MAX_PHOTO_BYTES / 2 ** 20 } });
        }
        const reading = await recognizer.readPage(await cleanPhoto(await readFile(file)));
        console.log(json ? JSON.stringify({ file, ...reading }) : describe(file, reading));
      } catch (cause) {
        const error = explain(cause);
        console.error(`${file}: ${error}`);
        if (json) console.log(JSON.stringify({ file, kind: null, fields: [], error }));
        process.exitCode = 1;
      }
    }
    await recognizer.close();
  });

function describe(file: string, { kind, fields, text }: PageReading): string {
  const rows = fields.map(
    ({ key, value, confidence }) =>
      `${key.padEnd(18)}${confidence.toFixed(2)} ${confidence < CONFIDENT ? 'check' : '     '}  ${value}`,
  );
  const body = rows.length > 0 ? rows : (text || 'No text was found.').split('\n');
  return [`${file}: ${kind}`, ...body].join('\n  ');
}

function explain(cause: unknown): string {
  if (isProblem(cause)) return cause.wording.en;
  const { code = '', message } = cause as NodeJS.ErrnoException;
  return FILE_FAULTS[code] ?? `Recognition failed: ${message}`;
}
