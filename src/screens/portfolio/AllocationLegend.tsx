import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { formatSliceName, formatSliceShare } from '../../format/portfolio';
import { radius, spacing } from '../../theme/layout';
import type { ColoredSlice } from './useAllocation';

interface AllocationLegendProps {
  slices: readonly ColoredSlice[];
  /** `row` wraps the entries; `column` gives each one a line and aligns the shares. */
  direction: 'row' | 'column';
}

export function AllocationLegend({ slices, direction }: AllocationLegendProps): ReactNode {
  if (slices.length === 0) return null;
  const entries = slices.map((slice) => ({
    color: slice.color,
    name: formatSliceName(slice),
    share: formatSliceShare(slice.fraction),
  }));
  const spokenShares = entries.map(({ name, share }) => `${name} ${share}`).join(', ');

  return (
    <View accessible aria-label={`Allocation: ${spokenShares}`} style={styles[direction]}>
      {entries.map(({ color, name, share }) => (
        <View key={color} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text variant="caption" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="numberCaption" color="textMuted">
            {share}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexBasis: '60%',
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  column: { flex: 1, gap: spacing.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { width: 9, height: 9, borderRadius: radius.pill },
  name: { flexGrow: 1, flexShrink: 1 },
});
