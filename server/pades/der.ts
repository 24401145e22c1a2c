/**
 * Writes the few DER forms that certificates, signatures and timestamps need. Parts that are
 * already DER, such as certificates, go in as bytes and are never parsed again.
 */
export function tagged(tag: number, ...content: Uint8Array[]): Buffer {
  const length = content.reduce((sum, part) => sum + part.length, 0);
  const digits = bigEndian(BigInt(length));
  const header = length < 0x80 ? [tag, length] : [tag, 0x80 + digits.length, ...digits];
  return Buffer.concat([Buffer.from(header), ...content]);
}

export const sequence = (...items: Uint8Array[]): Buffer => tagged(0x30, ...items);
export const set = (...items: Uint8Array[]): Buffer => tagged(0x31, ...items.sort(Buffer.compare));
export const context = (index: number, ...items: Uint8Array[]): Buffer =>
  tagged(0xa0 + index, ...items);
export const octets = (content: Uint8Array): Buffer => tagged(0x04, content);
export const utf8 = (text: string): Buffer => tagged(0x0c, Buffer.from(text));
export const printable = (text: string): Buffer => tagged(0x13, Buffer.from(text));
export const bits = (content: Uint8Array, unused = 0): Buffer =>
  tagged(0x03, Buffer.of(unused), content);

export const TRUE = tagged(0x01, Buffer.of(0xff));
export const NULL = tagged(0x05);

/** Not for negative values. */
export function integer(value: bigint | number): Buffer {
  const digits = bigEndian(BigInt(value));
  return digits.readInt8() < 0 ? tagged(0x02, Buffer.of(0), digits) : tagged(0x02, digits);
}

export function oid(dotted: string): Buffer {
  const [first = 0n, second = 0n, ...rest] = dotted.split('.').map(BigInt);
  return tagged(0x06, Buffer.from([first * 40n + second, ...rest].flatMap(base128)));
}

export function generalizedTime(instant: Date): Buffer {
  return tagged(0x18, Buffer.from(timeDigits(instant)));
}

/** RFC 5280, 4.1.2.5: two-digit years until 2049. */
export function certificateTime(instant: Date): Buffer {
  if (instant.getUTCFullYear() >= 2050) return generalizedTime(instant);
  return tagged(0x17, Buffer.from(timeDigits(instant).slice(2)));
}

function timeDigits(instant: Date): string {
  return `${instant.toISOString().slice(0, 19).replace(/\D/g, '')}Z`;
}

function bigEndian(value: bigint): Buffer {
  const hex = value.toString(16);
  return Buffer.from(hex.length % 2 ? `0${hex}` : hex, 'hex');
}

function base128(value: bigint): number[] {
  const digits = [Number(value & 0x7fn)];
  for (let rest = value >> 7n; rest > 0n; rest >>= 7n) digits.unshift(Number(rest & 0x7fn) | 0x80);
  return digits;
}
