import type { screen } from '@testing-library/react-native';
import { sort } from 'd3-array';

type Element = ReturnType<typeof screen.getByRole>;

function getListIndex(element: Element): number {
  return element.props.index ?? getListIndex(element.parent!);
}

/** FlashList recycles and positions its cells, so their order in the tree is not the displayed one. */
export function getLabelsInDisplayOrder(rows: Element[]): string[] {
  return sort(rows, getListIndex).map((row) => row.props.accessibilityLabel);
}
