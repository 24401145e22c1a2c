import { parseAsset, type Asset } from '../formats/assets';
import { parseIdNumber } from '../formats/person';
import { foldAccents } from '../formats/text';

/** More would let someone who holds the database guess a text from its pattern of hashes. */
export const MAX_KEYWORDS = 30;

/** What a case or an entry of the blocked list is found by. */
export interface Findable {
  idNumbers: readonly string[];
  assets: readonly Asset[];
  names: readonly string[];
  keywords: readonly string[];
}

export const idTerm = (idNumber: string): string => `id:${idNumber}`;

export const nameTerm = (name: string): string => `name:${splitWords(name).join(' ')}`;

const wordTerm = (word: string): string => `word:${word}`;

export function termsOf({ idNumbers, assets, names, keywords }: Findable): string[] {
  return [
    ...new Set([
      ...idNumbers.map(idTerm),
      ...assets.flatMap(asset => asset.keys),
      ...names.map(nameTerm),
      ...keywords.map(wordTerm),
    ]),
  ];
}

/** The first distinct words of these texts, without accents. */
export function keywordsOf(texts: readonly string[]): string[] {
  return [...new Set(texts.flatMap(splitWords))].slice(0, MAX_KEYWORDS);
}

/** A text matches what has any one of `exact`, or all of `words`. */
export interface TextQuery {
  exact: string[];
  words: string[];
}

export function textQuery(text: string): TextQuery {
  const idNumber = parseIdNumber(text);
  const exact = [
    nameTerm(text),
    ...(idNumber ? [idTerm(idNumber)] : []),
    ...(parseAsset(text)?.keys ?? []),
  ];
  return { exact, words: keywordsOf([text]).map(wordTerm) };
}

export function matchesText(terms: readonly string[], text: string): boolean {
  const { exact, words } = textQuery(text);
  const has = (term: string): boolean => terms.includes(term);
  return exact.some(has) || (words.length > 0 && words.every(has));
}

function splitWords(text: string): string[] {
  return foldAccents(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}
