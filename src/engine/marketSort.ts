import { descending } from 'd3-array';

/** Sorts `items` by the value at the same index, highest first. Nulls go last; ties keep their order. */
export function sortByValues<Item>(
  items: readonly Item[],
  values: readonly (number | null)[],
): Item[] {
  return items
    .map((item, index) => ({ item, index, value: values[index] ?? -Infinity }))
    .sort((left, right) => descending(left.value, right.value) || left.index - right.index)
    .map(({ item }) => item);
}
