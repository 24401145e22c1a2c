import { digestOf } from './cms';

const TRAILER_SEARCH_BYTES = 1024;
const TRAILER =
  /trailer\s*<<\s*\/Size (\d+)\s+(\/Root [^\]]+\])[^>]*>>\s*startxref\s+(\d+)\s+%%EOF\s*$/;
const RANGE_ROOM = ' '.repeat(40);

/** A text string in a form that needs no escaping. */
export function pdfText(text: string): string {
  return `<FEFF${Buffer.from(text, 'utf16le').swap16().toString('hex')}>`;
}

/**
 * One incremental update (ISO 32000-1, 7.5.6). It reads only the last trailer, and only as pdfkit
 * and this class write it, so the cost of signing is one pass of SHA-256.
 */
export class Revision {
  /** A reference to the catalog. */
  readonly catalog: string;
  readonly #pdf: Uint8Array;
  readonly #trailer: string;
  readonly #objects = new Map<number, string>();
  #size: number;

  constructor(pdf: Uint8Array) {
    const tail = Buffer.from(pdf.subarray(-TRAILER_SEARCH_BYTES)).toString('latin1');
    const [, size, entries, previous] = TRAILER.exec(tail) ?? [];
    if (!size || !entries || !previous) throw new Error('The file was not written as a deed');
    this.catalog = `${parseInt(entries.slice('/Root '.length))} 0 R`;
    this.#pdf = pdf;
    this.#size = Number(size);
    this.#trailer = `${entries} /Prev ${previous}`;
  }

  /** Returns a reference to the new object. */
  add(source: string): string {
    this.replace(this.#size, source);
    return `${this.#size++} 0 R`;
  }

  addStream(entries: string, content: Buffer): string {
    const dictionary = `<< ${entries} /Length ${content.length} >>`;
    return this.add(`${dictionary}\nstream\n${content.toString('latin1')}\nendstream`);
  }

  replace(object: number, source: string): void {
    this.#objects.set(object, source);
  }

  /** A signature dictionary whose value `sign` fills in. */
  addSignature(entries: string, roomInBytes: number): string {
    const contents = `/Contents <${'00'.repeat(roomInBytes)}>`;
    return this.add(`<< ${entries} /ByteRange [${RANGE_ROOM}] ${contents} >>`);
  }

  /** The added bytes, signed over the whole file but the signature's own value. */
  async sign(signDigest: (digest: Buffer) => Promise<Buffer>): Promise<Buffer> {
    const added = this.write();
    const range = added.lastIndexOf(`[${RANGE_ROOM}] /Contents <`);
    const start = added.indexOf('<', range);
    const end = added.indexOf('>', start) + 1;
    const before = this.#pdf.length;
    added.write(`0 ${before + start} ${before + end} ${added.length - end}`, range + 1);

    const digest = digestOf(this.#pdf, added.subarray(0, start), added.subarray(end));
    const value = (await signDigest(digest)).toString('hex');
    if (value.length > end - start - 2) throw new Error('The signature is larger than its room');
    added.write(value, start + 1);
    return added;
  }

  write(): Buffer {
    let body = '';
    let table = 'xref\n';
    for (const [object, source] of [...this.#objects].sort(([a], [b]) => a - b)) {
      const offset = String(this.#pdf.length + body.length).padStart(10, '0');
      table += `${object} 1\n${offset} 00000 n \n`;
      body += `${object} 0 obj\n${source}\nendobj\n`;
    }
    const trailer = `trailer\n<< /Size ${this.#size} ${this.#trailer} >>`;
    const end = `startxref\n${this.#pdf.length + body.length}\n%%EOF\n`;
    return Buffer.from(`${body}${table}${trailer}\n${end}`, 'latin1');
  }
}
