import { range, sort } from 'd3-array';

/** Sorts `items` by the value at the same index, highest first. Nulls go last; ties keep their order. */
export function sortByValues<Item>(
  items: readonly Item[],
  values: readonly (number | null)[],
): Item[] {
  const sortedIndexes = sort(range(items.length), (index) => -(values[index] ?? -Infinity));
  return sortedIndexes.map((index) => items[index]!);
}
