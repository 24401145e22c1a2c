import { provinceOfAddress } from './provinces';
import { foldAccents } from './text';

export interface Place {
  /** Several when the address leaves it open which part is the commune, or gives an old and a new. */
  communes: string[];
  provinceCode: string | null;
}

const COMMUNE_MARK = '(?:(?<!thi )xa|phuong|thi tran|dac khu|tt|p|x)';
const LEADING_MARKS = new RegExp(`^(?:${COMMUNE_MARK} )+`);
const INNER_MARK = new RegExp(`(?<= )${COMMUNE_MARK} `, 'g');
const LARGER_MARK = / (?=(?:huyen|quan|thi xa|thanh pho|tinh|tx|tp|h|q) )/g;
const NOT_A_COMMUNE = /^(?:huyen|thi xa|thanh pho|tx|tp|h|q|thon|xom|ap|khu|(?:quan|to|so) \d+)\b/;

/** Reads the commune and today's province from an address, however it is typed. */
export function locate(address: string): Place {
  const provinceCode = provinceOfAddress(address)?.code ?? null;
  const parts = foldAccents(address.normalize('NFKC'))
    .split(/[,;()]| \p{Pd} /u)
    .map(part => (part.match(/[a-z]+|\d+/g) ?? []).join(' ').replace(/^nay (?:la|thuoc) /, ''))
    .filter(part => part !== '' && !/^(?:cu|moi|viet ?nam|vn|\d{5,6})$/.test(part));
  if (provinceCode) parts.push(withoutProvince(parts.pop() ?? ''));

  const marked = parts.filter(part => LEADING_MARKS.test(part));
  const names = (marked.length > 0 ? marked : guessCommunes(parts)).flatMap(endings);
  return { communes: [...new Set(names.map(bareName))].filter(Boolean), provinceCode };
}

function withoutProvince(part: string): string {
  const words = part.split(' ');
  const start = words.findLastIndex((_, index) => provinceOfAddress(words.slice(index).join(' ')));
  const rest = words.slice(0, Math.max(start, 0)).join(' ');
  return rest.replace(/\b(?:(?:tinh )?thua thien|tinh|thanh pho|tp|t)$/, '').trim();
}

/** No part starts with xã or phường: the mark stands inside one, or the name stands bare. */
function guessCommunes(parts: string[]): string[] {
  const afterMark = parts.flatMap(part =>
    [...part.matchAll(INNER_MARK)].map(mark => part.slice(mark.index)),
  );
  // The last may be a district, as on papers from before July 2025.
  const bare = parts.filter(part => part !== '' && !NOT_A_COMMUNE.test(part)).slice(-2);
  return [...afterMark, ...bare];
}

/** Without commas, the name may end wherever a district seems to start. */
function endings(part: string): string[] {
  const name = part.replace(LEADING_MARKS, '');
  return [name, ...[...name.matchAll(LARGER_MARK)].map(mark => name.slice(0, mark.index))];
}

function bareName(name: string): string {
  return name
    .replace(/^so (?=\d)/, '')
    .replace(/\b0+(?=\d)/g, '')
    .replaceAll(' ', '');
}
