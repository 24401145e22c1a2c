import type { Finding } from './finding';
import { textOf, type Token } from './page-text';

/** One property of an asset, with each place where the page gives it, the likeliest first. */
export interface Part {
  name: string;
  places: Omit<Finding, 'key'>[];
  /** Said once, it holds for every asset, as a map sheet may. */
  shared?: boolean;
}

export function partOf(
  name: string,
  shape: Finding['shape'],
  values: Token[][],
  shared = false,
): Part {
  return { name, shared, places: values.map(tokens => ({ shape, tokens })) };
}

/**
 * The fields of each asset on a page: `land.*`, `land2.*` and so on. A mention of `anchor` starts a
 * further asset if it, or the `qualifier` given with it, is new. Which value belongs to which asset
 * is then a guess, so all are contested.
 */
export function findingsOfAssets(
  group: string,
  parts: Part[],
  anchor: Part,
  qualifier?: Part,
): Finding[] {
  const starts = anchor.places.map(startOf);
  const textAt = (part: Part | undefined, mention: number): string =>
    bareText((part && placeFor(part, starts, mention))?.tokens ?? []);
  const repeats = (mention: number, earlier: number): boolean => {
    const [now, before] = [textAt(qualifier, mention), textAt(qualifier, earlier)];
    const sameAnchor = textAt(anchor, mention) === textAt(anchor, earlier);
    return sameAnchor && (!now || !before || now === before);
  };
  const mentions = [...starts.keys()].filter(
    (mention, _, all) => !all.slice(0, mention).some(earlier => repeats(mention, earlier)),
  );

  if (mentions.length <= 1) {
    return parts.flatMap(({ name, places: [first] }) =>
      first ? { ...first, key: `${group}.${name}` } : [],
    );
  }
  return mentions.flatMap((mention, index) =>
    parts.flatMap(part => {
      const otherwise = part.shared ? part.places[0] : undefined;
      const place = placeFor(part, starts, mention) ?? otherwise;
      const key = `${group}${index > 0 ? index + 1 : ''}.${part.name}`;
      return place ? { ...place, key, contested: true } : [];
    }),
  );
}

export function countDistinct({ places }: Part): number {
  return new Set(places.map(({ tokens }) => bareText(tokens))).size;
}

/** As many values as mentions go in order. Otherwise a value is of the mention before it. */
function placeFor(
  { places }: Part,
  starts: number[],
  mention: number,
): Part['places'][number] | undefined {
  const inOrder = places.toSorted((one, other) => startOf(one) - startOf(other));
  if (inOrder.length === starts.length) return inOrder[mention];
  const [from, to] = [mention === 0 ? 0 : (starts[mention] ?? 0), starts[mention + 1] ?? Infinity];
  return places.find(place => startOf(place) >= from && startOf(place) < to);
}

const startOf = ({ tokens }: { tokens: Token[] }): number => tokens[0]?.start ?? 0;

const bareText = (tokens: Token[]): string => textOf(tokens).replace(/\W/g, '');
