import { amountInWords } from '../values/number-words';
import type { Finding } from './finding';
import { shaped } from './matchers';
import { flowFrom, textAfter, textBefore, textOf, type PageText, type Token } from './page-text';

const PRICE_WORDS =
  /\bgi[ao]\b(?! dinh| lai)|tong so tien|thanh tien|so tien (?:mua|ban|chuyen nhuong|la)/g;
const OTHER_SUMS =
  /dat coc|tien coc|tra truoc|con lai|le phi|\bthue\b|\bphat\b|\bdot \d|don gia|tam ung|thu lao/g;
const PER_METRE = /^.{0,6}\/ ?m/;

/** The first sum that is spoken of as the price, rather than as a deposit, fee or instalment. */
export function findPrice(page: PageText): Finding[] {
  const tokens = page.tokens
    .filter(({ text }) => /^\W?[1-9]/.test(text))
    .filter(token => isAfterPriceWords(textBefore(page, token, 220)))
    .map(token => shaped('money')(flowFrom(token)))
    .find(sum => sum && isWholeSum(sum, textAfter(page, sum)));
  if (!tokens) return [];
  const restated = amountInWords(textAfter(page, tokens))?.toString();
  return [{ key: 'priceVnd', shape: 'money', tokens, restated }];
}

function isAfterPriceWords(lead: string): boolean {
  const lastEnd = (words: RegExp): number =>
    Math.max(-1, ...[...lead.matchAll(words)].map(match => match.index + match[0].length));
  return lastEnd(PRICE_WORDS) > lastEnd(OTHER_SUMS);
}

/** Bare digits with no currency are an account or a phone number. */
function isWholeSum(sum: Token[], after: string): boolean {
  const isMoney = /[.,]\d{3}|\p{L}/u.test(textOf(sum)) || /^ (?:dong|vnd|d\b)/.test(after);
  return isMoney && !PER_METRE.test(after);
}
