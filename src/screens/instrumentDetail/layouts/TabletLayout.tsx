import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { TIMEFRAMES } from '../../../engine/timeframe';
import { useStoreSelector } from '../../../state/hooks/useStoreSelector';
import { getSeriesEntry } from '../../../state/market/seriesEntry';
import { useStores } from '../../../state/StoresProvider';
import { spacing } from '../../../theme/layout';
import { ChartCard } from '../chart/ChartCard';
import { ChartToolbar } from '../chart/ChartToolbar';
import { ChartAnalysis } from '../ChartAnalysis';
import { DetailHeader } from '../header/DetailHeader';
import { KeyFigures } from '../header/KeyFigures';
import type { Detail } from '../useDetail';
import { useIsWideWindow } from '../useIsWideWindow';

const GRID_ROWS = [TIMEFRAMES.slice(0, 2), TIMEFRAMES.slice(2)];
const SIDE_COLUMN_WIDTH = 348;
/** In a narrower portrait window the charts need the whole width, so the analysis goes below. */
const MIN_SIDE_COLUMN_WINDOW_WIDTH = 1000;
/** From this width the toolbar fits in the header, beside the figures. */
const MIN_HEADER_TOOLBAR_WINDOW_WIDTH = 1100;

function ChartGrid({ detail }: { detail: Detail }): ReactNode {
  return (
    <View style={styles.grid}>
      {GRID_ROWS.map((timeframes, rowIndex) => (
        <View key={rowIndex} style={styles.gridRow}>
          {timeframes.map((timeframe) => (
            <ChartCard key={timeframe} detail={detail} timeframe={timeframe} />
          ))}
        </View>
      ))}
    </View>
  );
}

export function TabletLayout({ detail }: { detail: Detail }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width, height } = useWindowDimensions();
  const isWide = useIsWideWindow();
  const hasAnySeries = useStoreSelector(useStores().series, (entries) =>
    TIMEFRAMES.some((timeframe) => getSeriesEntry(entries, detail.instrument.id, timeframe).series),
  );
  // With nothing to draw, the error takes the whole screen.
  const hasGrid = hasAnySeries || !detail.hasLoadFailed;
  const hasSideColumn = hasGrid && (width > height || width >= MIN_SIDE_COLUMN_WINDOW_WIDTH);
  const isToolbarInHeader = width >= MIN_HEADER_TOOLBAR_WINDOW_WIDTH;
  const toolbar = hasGrid && <ChartToolbar detail={detail} />;

  return (
    <>
      <DetailHeader detail={detail}>{isToolbarInHeader && toolbar}</DetailHeader>
      {!isWide && (
        <View style={styles.figures}>
          <KeyFigures detail={detail} />
        </View>
      )}
      {!isToolbarInHeader && toolbar}
      <View style={[styles.body, { flexDirection: hasSideColumn ? 'row' : 'column' }]}>
        {hasGrid && <ChartGrid detail={detail} />}
        <View style={hasSideColumn ? styles.sideColumn : styles.fullWidthColumn}>
          <ScrollView ref={scrollViewRef} contentContainerStyle={styles.analysis}>
            <ChartAnalysis detail={detail} scrollViewRef={scrollViewRef} />
          </ScrollView>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { paddingHorizontal: spacing.lg },
  body: { flex: 1, columnGap: spacing.md, paddingHorizontal: spacing.lg },
  grid: { flex: 2, gap: spacing.md, paddingBottom: spacing.md },
  gridRow: { flex: 1, flexDirection: 'row', gap: spacing.md },
  sideColumn: { width: SIDE_COLUMN_WIDTH, maxWidth: '38%' },
  fullWidthColumn: { flex: 1 },
  analysis: { flexGrow: 1, paddingBottom: spacing.md },
});
