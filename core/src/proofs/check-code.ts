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

/** The catalog entry in which a deed repeats its QR code's address. */
export const CHECK_URL_ENTRY = 'CheckUrl';

const MARK = [...`/${CHECK_URL_ENTRY} (`].map(letter => letter.charCodeAt(0));
const LONGEST_URL = 300;

/** Finds a deed's code without parsing the PDF. The code is a claim: only the hash proves it. */
export function checkCodeIn(pdf: Uint8Array): string | null {
  for (let at = pdf.length - MARK.length; at >= 0; at--) {
    if (pdf[at] !== MARK[0] || MARK.some((byte, offset) => pdf[at + offset] !== byte)) continue;
    const [address = ''] = String.fromCharCode(...pdf.subarray(at, at + LONGEST_URL)).split(')');
    return parseCheckCode(address);
  }
  return null;
}

/** Above the largest deed, which has 50 pages of about 400 KB. */
export const MAX_CHECKED_FILE_BYTES = 100 * 2 ** 20;
