import type { PageKind, PageReading, ReadField } from '../recognizer';
import { parseCardMrz } from './extract/card-codes';
import { findFields } from './extract/find-fields';
import { isMachineLine, pageKind } from './extract/page-kind';
import { flattenLight } from './image/flatten-light';
import { decodeGray } from './image/gray';
import { readCardQr } from './read-card-qr';
import { readLines, type Readers, type ReadLines } from './read-lines';
import { SECOND_OPINIONS, settleFinding } from './values/settle-finding';

const LONGEST_SIDE = 2600;
const TURNS = [0, 270, 180, 90] as const;
/** What each side always prints. A code fills these in where the print cannot be read. */
const ALWAYS_PRINTED: Partial<Record<PageKind, string[]>> = {
  id_front: ['idNumber', 'fullName', 'dateOfBirth', 'sex'],
  id_back: ['issuedOn'],
};

export async function readPage(photo: Buffer, readers: Readers): Promise<PageReading> {
  const image = flattenLight(await decodeGray(photo, LONGEST_SIDE));
  const lines = await readLines(image, readers);
  const kind = pageKind(lines.page);
  const codes = {
    qr: kind === 'id_front' || kind === 'id_back' ? await readCardQr(photo) : null,
    mrz: kind === 'id_back' ? await readMrz(lines) : null,
  };
  const fields = await readFields(lines, kind, [...(codes.qr ?? []), ...(codes.mrz ?? [])]);
  const turn = TURNS.at(Math.round(lines.angle / (Math.PI / 2)) % 4) ?? 0;
  return { kind, fields, text: lines.page.text, codes, turn };
}

async function readFields(
  lines: ReadLines,
  kind: PageKind,
  coded: ReadField[],
): Promise<ReadField[]> {
  const inCode = (key: string): ReadField | undefined => coded.find(field => field.key === key);
  const fields: ReadField[] = [];
  for (const finding of findFields(lines.page, kind)) {
    const restated = inCode(finding.key)?.value ?? finding.restated;
    const settled = await settleFinding({ ...finding, restated }, lines.reread);
    if (!settled) continue;
    fields.push({
      key: finding.key,
      value: settled.value,
      confidence: Math.floor(settled.confidence * 100 + 1e-6) / 100,
      region: lines.regionOf(finding.tokens),
    });
  }
  const missing = ALWAYS_PRINTED[kind]?.filter(key => fields.every(field => field.key !== key));
  return [...fields, ...(missing ?? []).flatMap(key => inCode(key) ?? [])];
}

async function readMrz({ page, reread }: ReadLines): Promise<ReadField[] | null> {
  const zone = page.lines.filter(isMachineLine).slice(-3);
  const read = zone.map(({ text }) => text);
  const numbered = zone.filter(({ text }) => /\d{5}/.test(text));
  for (const [reader, view] of SECOND_OPINIONS) {
    for (const { tokens } of numbered) read.push((await reread(tokens, reader, view)).text);
    const fields = parseCardMrz(read);
    if (fields) return fields;
  }
  return null;
}
