import { createHash } from 'node:crypto';
import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { foldAccents } from '@notary/core/formats/text';
import { sql } from 'drizzle-orm';

/** Every table of every schema, the job queue's included, as text. Bytes come out in hex. */
export async function dumpDatabase({ ctx: { db } }): Promise<Record<string, string>> {
  const tables = await db.execute(sql`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const dump = {};
  for (const { schemaname, tablename } of tables.rows) {
    const table = sql`${sql.identifier(schemaname)}.${sql.identifier(tablename)}`;
    const { rows } = await db.execute(sql`select t::text as line from ${table} t`);
    const name = schemaname === 'public' ? tablename : `${schemaname}.${tablename}`;
    dump[name] = rows.map(row => row.line).join('\n');
  }
  return dump;
}

/** By path, since a file's name could tell as much as its content. */
export async function readFolder(folder: string): Promise<Record<string, Buffer>> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  const paths = entries.filter(one => one.isFile()).map(one => join(one.parentPath, one.name));
  return Object.fromEntries(
    await Promise.all(paths.map(async path => [path, await readFile(path)])),
  );
}

/** All that a server keeps or has written. */
export async function serverTraces(server) {
  const stored = await readFolder(server.folder);
  return {
    ...(await dumpDatabase(server)),
    ...stored,
    'file names': Object.keys(stored).join('\n'),
    log: server.logLines.join(''),
  };
}

/** One line for each mark that shows in each place, in any spelling and encoding. */
export function findMarks(places: Record<string, string | Uint8Array>, marks: string[]): string[] {
  const wanted = marks.map(mark => ({ mark, needles: encodingsOf(mark) }));
  return Object.entries(places).flatMap(([place, content]) => {
    const bytes = Buffer.from(content);
    return wanted
      .filter(({ needles }) => needles.some(needle => bytes.includes(needle)))
      .map(({ mark }) => `${mark} in ${place}`);
  });
}

function encodingsOf(mark: string): Buffer[] {
  const spellings = new Set(
    [mark, mark.normalize('NFD'), foldAccents(mark), mark.replace(/^0(?=\d{9}$)/, '84')].flatMap(
      text => [text, text.toLowerCase(), text.toUpperCase()],
    ),
  );
  const escaped = (text: string) =>
    text.replace(/[^ -~]/g, letter => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`);
  const plain = [...spellings].flatMap(text => [
    ...[text, escaped(text), encodeURIComponent(text)].map(form => Buffer.from(form)),
    Buffer.from(text, 'utf16le'),
    Buffer.from(text, 'utf16le').swap16(),
    createHash('sha256').update(text).digest(),
  ]);
  const wrapped = plain.flatMap(bytes => [
    bytes.toString('hex'),
    bytes.toString('hex').toUpperCase(),
    bytes.join(','),
    ...base64Cores(bytes),
  ]);
  const distinct = new Map(
    [...plain, ...wrapped.map(text => Buffer.from(text))].map(one => [one.toString('hex'), one]),
  );
  return [...distinct.values()];
}

/** What base 64 makes of these bytes wherever they start, without the letters that neighbours change. */
function base64Cores(bytes: Buffer): string[] {
  return [0, 1, 2].flatMap(skipped => {
    const whole = bytes.subarray(skipped, bytes.length - ((bytes.length - skipped) % 3));
    return [whole.toString('base64'), whole.toString('base64url')];
  });
}
