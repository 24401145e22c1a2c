import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { cleanText } from '@notary/core/formats/text';
import Mustache from 'mustache';
import { OperatorError } from '../../platform/operator-error';
import { packagePath } from '../../platform/package-path';

/** Each template's text, by its file's name without `.txt`. */
export type Templates = ReadonlyMap<string, string>;

/** One line of a filled template. docs/templates.md lists the marks. */
export interface Block {
  mark: Mark;
  /** The line's text, in the pieces between which the page count goes. */
  pieces: string[];
}

const MARKS = [
  '',
  '#',
  '##',
  '###',
  '+',
  '>',
  '-',
  '@motto',
  '@article',
  '@page',
  '@pages',
  '@blank',
  '@signatures',
  '@officer',
] as const;
export type Mark = (typeof MARKS)[number];

const PAGE_COUNT = '%pages%';

let builtIn: Templates | undefined;

/** The built-in templates, and over them any of the same name in the operator's folder. */
export async function loadTemplates(operatorFolder: string | undefined): Promise<Templates> {
  builtIn ??= await readFolder(packagePath('assets/templates'));
  return operatorFolder ? new Map([...builtIn, ...(await readFolder(operatorFolder))]) : builtIn;
}

async function readFolder(folder: string): Promise<Templates> {
  const templates = new Map<string, string>();
  for (const file of (await readdir(folder)).filter(name => name.endsWith('.txt'))) {
    const text = await readFile(join(folder, file), 'utf8');
    templates.set(basename(file, '.txt'), `${cleanText(text).replaceAll(' \n', '\n')}\n`);
  }
  return templates;
}

/** The template's own variables, such as `title`, and its body as blocks. */
export function fillTemplate(
  templates: Templates,
  name: string,
  view: object,
): { names: Record<string, string>; blocks: Block[] } {
  const source = (file: string): string => {
    const text = templates.get(file);
    if (text === undefined) throw new OperatorError(`The template ${file}.txt is missing.`);
    return text;
  };
  const [head = '', body = ''] = source(name).split(/^---\n/m);
  const names: Record<string, string> = {};
  for (const [, key = '', text = ''] of writer.render(head, view).matchAll(/^(\w+): (.+)$/gm)) {
    names[key] = decode(text);
  }
  const lines = writer.render(body, { ...view, ...names }, source).split('\n');
  return { names, blocks: lines.filter(line => line.trim() !== '').map(toBlock) };
}

function toBlock(line: string): Block {
  const [, first = '', rest = ''] = /^(\S*) ?(.*)$/.exec(line.trim()) ?? [];
  const mark = MARKS.find(candidate => candidate === first);
  if (!mark && first.startsWith('@'))
    throw new OperatorError(`A template has the unknown mark ${first}.`);
  return { mark: mark ?? '', pieces: (mark ? rest : line.trim()).split(PAGE_COUNT).map(decode) };
}

// Values are encoded while marks are read, so nothing that a user types can become a mark.
const encode = (text: string): string =>
  text.replace(/[%\n\u2028\u2029#+>@-]/g, character => `%${character.charCodeAt(0)};`);

const decode = (text: string): string =>
  text.replace(/%(\d+);/g, (_, code: string) => String.fromCharCode(Number(code)));

/** A deed has no blanks (Law on Notarization, article 7), so a value that is absent is an error. */
class StrictWriter extends Mustache.Writer {
  override escapedValue([, name = '']: string[], context: Mustache.Context): string {
    const value: unknown = context.lookup(name);
    if (typeof value !== 'string')
      throw new OperatorError(`A template has no value for {{${name}}}.`);
    return encode(value);
  }

  override unescapedValue(token: string[], context: Mustache.Context): string {
    return this.escapedValue(token, context);
  }
}

const writer = new StrictWriter();
