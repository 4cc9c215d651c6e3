import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { clampValue } from '../../../engine/numbers';
import { spacing } from '../../../theme/layout';
import { ChartPanel } from '../chart/ChartPanel';
import { ChartAnalysis } from '../ChartAnalysis';
import { DetailHeader } from '../header/DetailHeader';
import type { Detail } from '../useDetail';
import { useIsWideWindow } from '../useIsWideWindow';
import { FiguresAndTabs } from './FiguresAndTabs';

/** Leaves the start of the analysis visible below the chart. */
const CHART_HEIGHT_RATIO = 0.5;
const MIN_CHART_HEIGHT = 320;
const MAX_CHART_HEIGHT = 480;
/** In landscape only the header is above the chart. */
const WIDE_CHART_HEIGHT_RATIO = 0.72;
/** The scroll offset at which the header covers the price. */
const PRICE_HIDDEN_OFFSET = 36;
const SCROLL_EVENT_INTERVAL_MS = 16;

export function PhoneLayout({ detail }: { detail: Detail }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const isWide = useIsWideWindow();
  const { height } = useWindowDimensions();
  const chartHeight = isWide
    ? height * WIDE_CHART_HEIGHT_RATIO
    : clampValue(height * CHART_HEIGHT_RATIO, MIN_CHART_HEIGHT, MAX_CHART_HEIGHT);

  return (
    <>
      <DetailHeader detail={detail} isPriceHidden={isScrolled && !isWide} />
      <ScrollView
        ref={scrollViewRef}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > PRICE_HIDDEN_OFFSET)
        }
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        contentContainerStyle={styles.content}
      >
        <FiguresAndTabs detail={detail} />
        {!detail.hasLoadFailed && (
          <View style={{ height: chartHeight }}>
            <ChartPanel detail={detail} />
          </View>
        )}
        <View style={styles.analysis}>
          <ChartAnalysis detail={detail} scrollViewRef={scrollViewRef} />
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  analysis: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.md },
});
