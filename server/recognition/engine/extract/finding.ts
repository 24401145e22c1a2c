import type { ShapeName } from '../values/shapes';
import type { Token } from './page-text';

/** Where a field stands on the page. Its value is settled later, from several readings. */
export interface Finding {
  key: string;
  shape: ShapeName | 'name' | 'address';
  tokens: Token[];
  /** The value as the page states it a second time: in words, or in a card's codes. */
  restated?: string;
  /** The page gives reason to think that this is not the value wanted, however well it reads. */
  contested?: boolean;
  /** Elsewhere on the page `a` was read as `o`, so any `o` here may be an `a`. */
  roundA?: boolean;
}

export function found(
  key: string,
  shape: Finding['shape'],
  tokens?: Token[] | null,
  contested = false,
): Finding[] {
  return tokens ? [{ key, shape, tokens, contested }] : [];
}

export function contestedIf(contested: boolean): (finding: Finding) => Finding {
  return finding => (contested ? { ...finding, contested } : finding);
}
