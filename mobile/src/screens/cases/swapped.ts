export function swapped<T>(items: readonly T[], index: number, other: number): T[] {
  return items.map(
    (item, at) => (at === index ? items[other] : at === other ? items[index] : item) ?? item,
  );
}
