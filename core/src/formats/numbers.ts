import { foldAccents } from './text';

/** `ambiguous` when two conventions give two different numbers. */
export type NumberReading = number | 'ambiguous' | 'invalid';

const MULTIPLES: Record<string, number> = {
  ty: 1e9,
  ti: 1e9,
  trieu: 1e6,
  tr: 1e6,
  nghin: 1e3,
  ngan: 1e3,
  k: 1e3,
};
const GROUPED = /^[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*$/;
const LONE_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;
const MAX_VND = 1e15;

const plain = (typed: string): string => foldAccents(typed.normalize('NFKC'));

/** Đồng from `1.500.000.000`, `1,500,000,000 VND`, `1,5 tỷ` or `1 tỷ 500 triệu`. */
export function parseMoney(typed: string): NumberReading {
  const text = plain(typed).replace(/\s*(?:vnd|dong|d|₫)?(?:\s*chan)?\.?$/, '');
  const amount = /[a-z]/.test(text) ? sumOfMultiples(text) : wholeNumber(text);
  return typeof amount === 'number' && !(amount > 0 && amount < MAX_VND) ? 'invalid' : amount;
}

/** Square metres from `85,5 m²`, `85.5`, `1.250` or `1.250,5 m2`. */
export function parseArea(typed: string): NumberReading {
  const text = plain(typed).replace(/\s*(?:m\^?2|met vuong)$/, '');
  // Papers give areas to two decimals at most, so a dot before three digits marks thousands.
  if (LONE_GROUP.test(text) && text.includes(',')) return 'ambiguous';
  const area = decimalNumber(text, 2);
  return typeof area === 'number' && !(area > 0 && area < 1e9) ? 'invalid' : area;
}

/** Months from `18`, `18 tháng` or `2 năm 6 tháng`. */
export function parseMonths(typed: string): NumberReading {
  const pattern = /^(?:(\d{1,2}) ?(?:nam|years?) ?)?(?:(\d{1,4}) ?(?:thang|months?)?)?$/;
  const [, years = 0, months = 0] = pattern.exec(plain(typed)) ?? [];
  const total = Number(years) * 12 + Number(months);
  return total > 0 && total <= 1200 ? total : 'invalid';
}

/** `1.500.000.000` and `85,5`, as Vietnamese papers print numbers. */
export function formatNumber(value: number): string {
  const [whole = '', decimals] = String(value).split('.');
  const grouped = whole.replace(/\B(?=(?:\d{3})+$)/g, '.');
  return decimals ? `${grouped},${decimals}` : grouped;
}

export function formatMoney(vnd: number): string {
  return `${formatNumber(vnd)} đồng`;
}

function wholeNumber(text: string): NumberReading {
  return /^\d+$/.test(text) || GROUPED.test(text) ? Number(text.replace(/\D/g, '')) : 'invalid';
}

function decimalNumber(text: string, places: number): NumberReading {
  const whole = wholeNumber(text);
  if (whole !== 'invalid') return whole;
  const [, head = '', mark = '', decimals = ''] = /^(.+)([.,])(\d+)$/.exec(text) ?? [];
  const units = wholeNumber(head);
  if (typeof units !== 'number' || head.includes(mark) || decimals.length > places) {
    return 'invalid';
  }
  return Number(`${units}.${decimals}`);
}

function sumOfMultiples(text: string): NumberReading {
  const terms = [...text.matchAll(/(\d[\d.,]*) ?([a-z]*) ?/gy)];
  if (terms.map(([term]) => term).join('') !== text) return 'invalid';
  let total = 0;
  let ceiling = Infinity;
  for (const [, digits = '', word = ''] of terms) {
    // `1 tỷ 5` is 1.5 billion in speech, and `1.500 tỷ` may be 1.5 or 1,500 billion.
    if (word === '' && ceiling !== Infinity) return 'ambiguous';
    const multiple = Object.hasOwn(MULTIPLES, word) ? MULTIPLES[word] : undefined;
    if (multiple === undefined) return 'invalid';
    if (LONE_GROUP.test(digits)) return 'ambiguous';
    const count = decimalNumber(digits, Math.log10(multiple));
    if (typeof count !== 'number' || count * multiple >= ceiling) return 'invalid';
    total += Math.round(count * multiple);
    ceiling = multiple;
  }
  return total;
}
