import { provinceOfAddress } from '@notary/core/formats/provinces';
import { PLACE_UNITS } from '../values/lexicon';
import { SHAPES, type ShapeName } from '../values/shapes';
import { editDistance, fold } from '../values/spelling';
import type { Matcher } from './labels';
import { textOf, type Token } from './page-text';

const NEXT_LABEL =
  /^(?:sinh (?:n[ao]m|ng[ao]y)|n[ao]m sinh|ng[ao]y (?:sinh|cap|thang)|gioi tinh|quoc tich|can cuoc|chung minh|cccd|cmnd|cmt|so(?::| [a-z]+)|dia chi|ho khau|thuong tru|va (?:vo|chong|ba|ong)|ben [ab]\b)/;
const HEADING =
  /^\W*(?:ben|giay|hop dong|dieu \d|nguoi|cong (?:hoa|ty|an)|uy ban|quyen su|thua dat|viet nam)\b|van phong|dang ky/;
const PLACE_WORDS = new Set([...PLACE_UNITS.map(fold), 'tp', 'tt', 'tx', 'p', 'q', 'h']);
const MAIN_UNITS = ['xa', 'phuong', 'quan', 'huyen', 'tinh'];
const LIST_MARK = /^(?:[-+•*]|[a-zđ][.)]|\d{1,2}(?:\.\d)?[.)]|[IVl]{1,3}\.)$/;

/** The fewest tokens that spell a value of the shape, then those that carry on its digits. */
export function shaped(shape: ShapeName): Matcher {
  const { looksLike, maxWords } = SHAPES[shape];
  return flow => {
    const start = flow[0]?.folded === 'so' ? 1 : 0;
    let best: Token[] | null = null;
    for (let end = start + 1; end <= Math.min(flow.length, start + maxWords); end++) {
      const tokens = flow.slice(start, end);
      const last = tokens.at(-1);
      if (best && last?.line !== best[0]?.line) break;
      if (looksLike.test(trimmed(textOf(tokens)))) best = tokens;
      if (/[,;]$/.test(last?.text ?? '') && (best || shape !== 'date')) break;
    }
    return best;
  };
}

/** Two to six capitalised words, up to punctuation or the next label. */
export const personName: Matcher = words => {
  const flow = /^(?:ong|b[ao]|anh|chi)\W*$/.test(words[0]?.folded ?? '') ? words.slice(1) : words;
  const name: Token[] = [];
  for (const [index, token] of flow.slice(0, 6).entries()) {
    const rest = flow.slice(index, index + 3).map(({ folded }) => folded);
    if (!/^\W?(?:\p{Lu}|[01]\p{Lu})[\p{L}01'’]{0,7}[.,;)]*$/u.test(token.text)) break;
    if (NEXT_LABEL.test(rest.join(' ')) || /^\d+\W*$/.test(token.text)) break;
    if (name.length >= 2 && isShouted(name) !== isShouted([token])) break;
    if (name[0] && token.line !== name.at(-1)?.line && !carriesOnName(flow.slice(index))) break;
    name.push(token);
    if (/[.,;)]$/.test(token.text)) break;
  }
  return name.length >= 2 && !HEADING.test(fold(textOf(name))) ? name : null;
};

/** Proper names, numbers and words such as `xã`, up to where the sentence goes on. */
export const address: Matcher = flow => {
  const tokens: Token[] = [];
  for (const [index, token] of flow.entries()) {
    const previous = tokens.at(-1);
    if (!isPlaceWord(token, index, flow) || (previous && opensLabel(flow.slice(index)))) break;
    if (previous && token.line !== previous.line) {
      if (LIST_MARK.test(token.text) || token.line.text === token.line.text.toUpperCase()) break;
    }
    tokens.push(token);
    const closes = /;$|[\p{Ll}\d)]\.$/u.test(token.text.replace(/^tp\./i, ''));
    if (closes && (endsInProvince(tokens) || !goesOnToProvince(flow, index))) break;
    if (tokens.length > 3 && endsInProvince(tokens) && !goesOnToProvince(flow, index)) break;
  }
  while (/^[\p{Ll}\p{P}]+$/u.test(tokens.at(-1)?.text ?? '')) tokens.pop();
  const isLabel = tokens.slice(0, 5).some(({ text }) => text.endsWith(':'));
  const properNames = tokens.filter(({ text }) => /^\p{Lu}/u.test(text));
  return tokens.length >= 3 && properNames.length >= 2 && !isLabel ? tokens : null;
};

function isPlaceWord({ text, folded }: Token, at: number, flow: Token[]): boolean {
  const letters = folded.replace(/\W/g, '');
  if (/^[^\p{L}\d(]?[\p{Lu}\d]|^[-–,]$/u.test(text) || PLACE_WORDS.has(letters)) return true;
  // Between a comma and a proper name, a word one letter from `xã` or `quận` is that word misread.
  const standsAsUnit =
    /,$/.test(flow[at - 1]?.text ?? '') && /^\p{Lu}/u.test(flow[at + 1]?.text ?? '');
  return standsAsUnit && MAIN_UNITS.some(unit => editDistance(unit, letters) <= 1);
}

function opensLabel(flow: Token[]): boolean {
  const colon = flow.slice(0, 5).findIndex(({ text }) => text.endsWith(':'));
  const label = flow.slice(0, colon + 1);
  if (colon < 0 || label.some(({ line }) => line !== flow[0]?.line)) return false;
  return label.slice(1).every(({ text }) => !/^\p{Lu}/u.test(text)) && !/[,;.]/.test(textOf(label));
}

function endsInProvince(tokens: Token[]): boolean {
  return provinceOfAddress(textOf(tokens)) !== null;
}

/** `thành phố Bắc Ninh, tỉnh Bắc Ninh` and `Điện Biên Phủ` do not end at the first such name. */
function goesOnToProvince(flow: Token[], index: number): boolean {
  const [token, next] = [flow[index], flow[index + 1]];
  if (!token || !next || (next.line !== token.line && !token.text.endsWith(','))) return false;
  const foreign = flow.findIndex((other, at) => at > index && !isPlaceWord(other, at, flow));
  const rest = flow.slice(index + 1, foreign < 0 ? undefined : foreign);
  return rest.some((_, at) => endsInProvince(rest.slice(0, at + 1)));
}

/** In a sentence, a name that runs over the line's end is closed by a comma or a plain word. */
function carriesOnName(flow: Token[]): boolean {
  const end = flow.findIndex(({ text }) => !/^\p{Lu}\p{L}*$/u.test(text));
  const closer = flow[end];
  if (!closer || end > 3 || closer.line !== flow[0]?.line) return false;
  return (
    /^\p{Lu}\p{L}*[,;]$/u.test(closer.text) || (end > 0 && /^(?:sinh|\(|va$)/.test(closer.folded))
  );
}

function isShouted(tokens: Token[]): boolean {
  const text = textOf(tokens);
  return (text.match(/\p{Lu}/gu)?.length ?? 0) > 2 * (text.match(/\p{Ll}/gu)?.length ?? 0);
}

function trimmed(text: string): string {
  return text.replace(/^[^\p{L}\d]+|[^\p{L}\d]+$/gu, '');
}
