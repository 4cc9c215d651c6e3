import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '../../components/Pill';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { describeTotal } from '../../format/portfolio';
import {
  formatDayChange,
  formatPrecisePnl,
  formatValue,
  type FormattedChange,
} from '../../format/valuation';
import { TONES } from '../../theme/colors';
import { radius, spacing } from '../../theme/layout';
import { typography } from '../../theme/typography';
import { useAmountOptions } from '../common/useAmountOptions';
import type { TotalView } from './useTotals';

interface TotalFiguresProps {
  total: TotalView;
  /** Uses smaller figures, with the changes beside the value. */
  isCompact?: boolean;
}

interface ChangeFigureProps extends TotalFiguresProps {
  change: FormattedChange;
}

function ChangeFigure({ total, isCompact, change: { text, tone } }: ChangeFigureProps): ReactNode {
  if (total.isLoading) return <Skeleton width={110} height={isCompact ? 14 : 22} />;
  if (!isCompact) return <Pill label={text} tone={tone} isNumeric />;
  return (
    <Text variant="numberCaption" color={TONES[tone].foreground}>
      {text}
    </Text>
  );
}

/** The value of one currency's positions, with its 24 h and all-time changes. */
export function TotalFigures({ total, isCompact = false }: TotalFiguresProps): ReactNode {
  const { currency, valuation, isLoading, cachedAt } = total;
  const options = useAmountOptions(currency);
  const valueVariant = isCompact ? 'numberTitle' : 'numberDisplay';
  const periods = [
    { label: '24h', change: formatDayChange(valuation, options) },
    { label: 'All time', change: formatPrecisePnl(valuation, options) },
  ];

  return (
    <View
      accessible
      aria-label={describeTotal(valuation, options)}
      aria-busy={isLoading}
      style={isCompact ? styles.compactFigures : styles.figures}
    >
      <View style={styles.value}>
        <Text variant="overline" color="textMuted">
          Value in {currency}
        </Text>
        {isLoading ? (
          <Skeleton
            width={120}
            height={typography[valueVariant].lineHeight}
            borderRadius={radius.tile}
          />
        ) : (
          <Text
            variant={valueVariant}
            color={cachedAt === null ? 'text' : 'textMuted'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatValue(valuation?.value ?? null, options)}
          </Text>
        )}
      </View>
      <View style={isCompact ? styles.compactChanges : styles.changes}>
        {periods.map(({ label, change }) => (
          <View key={label} style={styles.period}>
            <ChangeFigure total={total} isCompact={isCompact} change={change} />
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { maxWidth: '100%', flexGrow: 1, gap: spacing.xs },
  compactFigures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  value: { maxWidth: '100%' },
  changes: { gap: spacing.xs },
  compactChanges: { maxWidth: '100%' },
  period: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
