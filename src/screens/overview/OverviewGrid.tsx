import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Instrument } from '../../engine/instrument';
import { TIMEFRAMES } from '../../engine/timeframe';
import { useSeriesDemand } from '../../state/hooks/useSeries';
import { spacing } from '../../theme/layout';
import { PriceRefreshControl } from '../common/PriceRefreshControl';
import { getGridLayout } from './gridLayout';
import { OverviewCell } from './OverviewCell';

/** Half of the gap between two cells. */
const CELL_MARGIN = spacing.xs;
const GRID_PADDING = spacing.lg - CELL_MARGIN;

export function OverviewGrid({ instruments }: { instruments: readonly Instrument[] }): ReactNode {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const width = windowWidth - 2 * GRID_PADDING;
  const { columnCount, minRowHeight } = getGridLayout({ width, height }, fontScale);

  useSeriesDemand(
    useMemo(() => {
      const instrumentIds = instruments.map(({ id }) => id);
      return { instrumentIds, timeframes: TIMEFRAMES, priority: 'visible' };
    }, [instruments]),
  );

  const renderCell = useCallback<ListRenderItem<Instrument>>(
    ({ item }) => (
      <View style={[styles.item, { minHeight: minRowHeight }]}>
        <OverviewCell instrument={item} />
      </View>
    ),
    [minRowHeight],
  );

  return (
    <View
      testID="overview-grid"
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      // Transparent until it is measured, because the rows then change their height.
      style={[styles.grid, { opacity: height === 0 ? 0 : 1 }]}
    >
      <FlashList
        data={instruments}
        keyExtractor={({ id }) => id}
        renderItem={renderCell}
        numColumns={columnCount}
        refreshControl={<PriceRefreshControl />}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginTop: CELL_MARGIN },
  content: { paddingHorizontal: GRID_PADDING },
  item: { paddingHorizontal: CELL_MARGIN, paddingBottom: 2 * CELL_MARGIN },
});
