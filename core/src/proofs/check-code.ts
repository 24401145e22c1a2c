/** Crockford's base 32, which leaves out the letters that people misread. */
const DIGITS = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const LENGTH = 26;
const CODE = /^[0-7][0-9A-HJKMNP-TV-Z]{25}$/;

/** The stored form of a deed's check code, from 16 random bytes. */
export function encodeCheckCode(random: Uint8Array): string {
  const value = random.reduce((sum, byte) => sum * 256n + BigInt(byte), 0n);
  const digits = [...value.toString(32).padStart(LENGTH, '0')];
  return digits.map(digit => DIGITS[parseInt(digit, 32)]).join('');
}

/** In groups, as it is printed. */
export function formatCheckCode(code: string): string {
  return code.replace(/^(.{6})(.{5})(.{5})(.{5})/, '$1-$2-$3-$4-');
}

/** The code is in the fragment, which browsers keep out of requests and so out of logs. */
export function checkUrl(publicUrl: string, code: string): string {
  return `${publicUrl}/check#${code}`;
}

/** Reads a code as people type it, or the whole address from a QR code. */
export function parseCheckCode(text: string): string | null {
  const code = text
    .slice(text.lastIndexOf('#') + 1)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s.\u200b\u2010-\u2015-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return CODE.test(code) ? code : null;
}
