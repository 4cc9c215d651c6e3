import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CloudDot } from '../../components/CloudDot';
import { Text } from '../../components/Text';
import type { CloudPosition } from '../../engine/analysis/cloud';
import { TIMEFRAMES, type Timeframe } from '../../engine/timeframe';
import {
  CLOUD_POSITION_LABELS,
  TIMEFRAME_LABELS,
  TIMEFRAME_SPOKEN_LABELS,
} from '../../format/labels';
import { spacing } from '../../theme/layout';

const LEGEND_POSITIONS: readonly CloudPosition[] = ['above', 'inside', 'below'];

type CloudPositions = Partial<Record<Timeframe, CloudPosition>>;

/** Returns a phrase such as "1 hour above cloud" for each known position. */
export function describeCloudPositions(positions: CloudPositions): string[] {
  return TIMEFRAMES.flatMap((timeframe) => {
    const position = positions[timeframe];
    if (!position) return [];
    return `${TIMEFRAME_SPOKEN_LABELS[timeframe]} ${CLOUD_POSITION_LABELS[position].toLowerCase()}`;
  });
}

export function CloudDots({ positions }: { positions: CloudPositions }): ReactNode {
  return (
    <View style={styles.dots}>
      {TIMEFRAMES.map((timeframe) => (
        <View key={timeframe} style={styles.entry}>
          <CloudDot position={positions[timeframe] ?? null} />
          <Text variant="numberMicro" color="textMuted">
            {TIMEFRAME_LABELS[timeframe]}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function CloudLegend(): ReactNode {
  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_POSITIONS.map((position) => (
        <View key={position} style={styles.entry}>
          <CloudDot position={position} />
          <Text variant="caption" color="textMuted">
            {CLOUD_POSITION_LABELS[position]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'space-between', paddingVertical: 2 },
  legend: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
