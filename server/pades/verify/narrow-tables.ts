import { deflateSync, inflateSync } from 'node:zlib';

const WIDE_TABLE = /^obj\s*(<<[^]*?>>)\s*stream\r?\n/;
const WIDTHS = /\/W\s*\[\s*1\s+8\s+(\d)\s*\]/;
const LENGTH = /\/Length\s+(\d+)/;
const LONGEST_DICTIONARY = 64 * 1024;
const LARGEST_TABLE = 4 * 2 ** 20;
const MAX_TABLES = 200;

/**
 * pyHanko writes cross-reference streams with 8-byte offsets, and the parser refuses more than 6.
 * This gives the parser a copy with 4-byte offsets, in which every object keeps its position.
 */
export function narrowTables(pdf: Buffer): Buffer {
  let copy: Buffer | undefined;
  let at = pdf.lastIndexOf('/XRef');
  for (let tried = 0; at >= 0 && tried < MAX_TABLES; tried++) {
    const start = pdf.lastIndexOf('obj', at);
    const narrowed = start >= 0 && narrow(pdf.subarray(start));
    if (narrowed) narrowed.copy((copy ??= Buffer.from(pdf)), start);
    at = start > 0 ? pdf.lastIndexOf('/XRef', start) : -1;
  }
  return copy ?? pdf;
}

/** The same table in as many bytes, or null for one that needs no change or cannot have it. */
function narrow(object: Buffer): Buffer | null {
  const [head, dictionary = ''] =
    WIDE_TABLE.exec(object.toString('latin1', 0, LONGEST_DICTIONARY)) ?? [];
  const [, lastWidth] = WIDTHS.exec(dictionary) ?? [];
  const [, length] = LENGTH.exec(dictionary) ?? [];
  if (!head || !lastWidth || !length || dictionary.includes('/DecodeParms')) return null;
  if (!dictionary.includes('/FlateDecode')) return null;

  const end = head.length + Number(length);
  const rows = inflateSync(object.subarray(head.length, end), { maxOutputLength: LARGEST_TABLE });
  const rowLength = 9 + Number(lastWidth);
  const isDropped = (index: number): boolean => index % rowLength >= 1 && index % rowLength <= 4;
  if (rows.some((byte, index) => byte !== 0 && isDropped(index))) return null;

  const data = deflateSync(
    rows.filter((_, index) => !isDropped(index)),
    { level: 9 },
  );
  const compact = dictionary
    .replace(WIDTHS, `/W[1 4 ${lastWidth}]`)
    .replace(LENGTH, `/Length ${data.length}`)
    .replace(/\s+(?=[/[\]<>])/g, '');
  const room = end - data.length - 'stream\n'.length;
  if (`obj${compact}`.length > room) return null;
  return Buffer.concat([Buffer.from(`${`obj${compact}`.padEnd(room)}stream\n`, 'latin1'), data]);
}
