import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { PriceStatusPill } from '../../components/PriceStatusPill';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import type { PositionEntry } from '../../engine/portfolio/currencyGroups';
import type { Valuation } from '../../engine/portfolio/valuation';
import type { PriceStatus } from '../../engine/quote';
import {
  formatPnl,
  formatQuantityAtPrice,
  formatValue,
  type AmountOptions,
} from '../../format/valuation';
import { TONES } from '../../theme/colors';
import { spacing } from '../../theme/layout';

interface PositionFiguresProps extends PositionEntry {
  valuation: Valuation | null;
  status: PriceStatus;
  options: AmountOptions;
}

/** The two lines of a position's row. A figure that does not fit wraps instead of being cut. */
export function PositionFigures({
  position,
  instrument,
  valuation,
  status,
  options,
}: PositionFiguresProps): ReactNode {
  const pnl = formatPnl(valuation, options);
  // An icon marks a cached price, so that going offline changes no row's height.
  const hasStatusPill = status !== 'live' && status !== 'cached';

  return (
    <View style={styles.lines}>
      <View style={styles.line}>
        <View style={styles.name}>
          <Text variant="heading">{instrument.base}</Text>
          {position.broker !== '' && (
            <View style={styles.broker}>
              <Pill label={position.broker} />
            </View>
          )}
        </View>
        <View style={styles.trailing}>
          {status === 'cached' && <Icon glyph={History} size={14} color="warning" />}
          {status === 'loading' ? (
            <Skeleton width={104} height={16} />
          ) : (
            <Text
              variant="numberHeading"
              color={status === 'live' ? 'text' : 'textMuted'}
              align="right"
            >
              {formatValue(valuation?.value ?? null, options)}
              <Text variant="caption" color="textMuted">
                {` ${position.currency}`}
              </Text>
            </Text>
          )}
        </View>
      </View>
      <View style={styles.line}>
        <Text variant="caption" color="textMuted">
          {formatQuantityAtPrice(position, options)}
        </Text>
        <View style={styles.trailing}>
          {hasStatusPill && <PriceStatusPill status={status} changePct={null} />}
          {valuation && (
            <Text variant="numberCaption" color={TONES[pnl.tone].foreground} align="right">
              {pnl.text}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2, paddingVertical: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  broker: { maxWidth: 120, flexShrink: 1 },
  trailing: {
    maxWidth: '100%',
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
  },
});
