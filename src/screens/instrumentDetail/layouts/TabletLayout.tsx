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

const GRID_ROWS = [TIMEFRAMES.slice(0, 2), TIMEFRAMES.slice(2)];
const SIDE_COLUMN_WIDTH = 348;
/** In a narrower window a side column would leave each chart under 300 dp, so it goes below. */
const MIN_SIDE_COLUMN_WINDOW_WIDTH = 1000;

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
  const isWide = useWindowDimensions().width >= MIN_SIDE_COLUMN_WINDOW_WIDTH;
  const hasAnySeries = useStoreSelector(useStores().series, (entries) =>
    TIMEFRAMES.some((timeframe) => getSeriesEntry(entries, detail.instrument.id, timeframe).series),
  );
  // With nothing to draw, the error takes the whole screen.
  const hasGrid = hasAnySeries || !detail.hasLoadFailed;
  const hasSideColumn = hasGrid && isWide;

  return (
    <>
      <DetailHeader detail={detail}>
        <View style={styles.headerContent}>
          <View style={styles.figures}>
            <KeyFigures detail={detail} />
          </View>
          {hasSideColumn && <ChartToolbar detail={detail} />}
        </View>
      </DetailHeader>
      {hasGrid && !isWide && <ChartToolbar detail={detail} />}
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
  headerContent: { flexDirection: 'row', alignItems: 'center' },
  figures: { flex: 1, paddingRight: spacing.lg },
  body: { flex: 1, columnGap: spacing.md, paddingHorizontal: spacing.lg },
  grid: { flex: 2, gap: spacing.md, paddingBottom: spacing.md },
  gridRow: { flex: 1, flexDirection: 'row', gap: spacing.md },
  sideColumn: { width: SIDE_COLUMN_WIDTH },
  fullWidthColumn: { flex: 1 },
  analysis: { flexGrow: 1, paddingBottom: spacing.md },
});
