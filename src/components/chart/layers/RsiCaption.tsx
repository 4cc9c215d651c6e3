import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrendDirection } from '../../../engine/userData';
import { TREND_ADJECTIVES } from '../../../format/labels';
import { formatNumber } from '../../../format/numbers';
import { capitalizeText } from '../../../format/text';
import { spacing } from '../../../theme/layout';
import { useLocale } from '../../LocaleProvider';
import type { ChartLayout } from '../geometry/chartLayout';
import { AxisText } from './AxisText';
import { SIGNAL_COLORS } from './trendColors';

interface RsiCaptionProps {
  layout: ChartLayout;
  rsi: number | null;
  divergenceType: TrendDirection | undefined;
}

export const RsiCaption = memo(function RsiCaption({
  layout,
  rsi,
  divergenceType,
}: RsiCaptionProps): ReactNode {
  const locale = useLocale();
  return (
    <View style={[styles.row, { top: layout.rsiPane.top, width: layout.plotWidth }]}>
      {divergenceType && (
        <AxisText variant="micro" color={SIGNAL_COLORS[divergenceType]} style={styles.divergence}>
          {capitalizeText(TREND_ADJECTIVES[divergenceType])} divergence
        </AxisText>
      )}
      <AxisText color="rsi">RSI 14 · {formatNumber(rsi, locale, { maxDecimals: 2 })}</AxisText>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingTop: 2,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  divergence: { flex: 1 },
});
