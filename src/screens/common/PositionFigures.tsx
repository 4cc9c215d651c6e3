import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { PriceStatusPill } from '../../components/PriceStatusPill';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { WrappingRow } from '../../components/WrappingRow';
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

/** An icon marks a cached price, so that going offline adds no line to the row. */
function PositionValue({ valuation, status, options }: PositionFiguresProps): ReactNode {
  if (status === 'loading') return <Skeleton width={104} height={16} />;
  return (
    <View style={styles.group}>
      {status === 'cached' && <Icon glyph={History} size={14} color="warning" />}
      <Text
        variant="numberHeading"
        color={status === 'live' ? 'text' : 'textMuted'}
        style={styles.value}
      >
        {formatValue(valuation?.value ?? null, options)}
        <Text variant="caption" color="textMuted" style={styles.currency}>
          {` ${options.currency}`}
        </Text>
      </Text>
    </View>
  );
}

/** The text of a position's row. A figure that does not fit wraps instead of being cut. */
export function PositionFigures(props: PositionFiguresProps): ReactNode {
  const { position, instrument, valuation, status, options } = props;
  const pnl = formatPnl(valuation, options);
  const statusPill = status !== 'live' && status !== 'cached' && (
    <PriceStatusPill status={status} changePct={null} />
  );

  return (
    <View style={styles.lines}>
      <WrappingRow>
        <View style={styles.group}>
          <Text variant="heading">{instrument.base}</Text>
          {position.broker !== '' && (
            <View style={styles.broker}>
              <Pill label={position.broker} />
            </View>
          )}
        </View>
        <PositionValue {...props} />
      </WrappingRow>
      <WrappingRow>
        <Text variant="caption" color="textMuted">
          {formatQuantityAtPrice(position, options)}
        </Text>
        {valuation ? (
          <Text variant="numberCaption" color={TONES[pnl.tone].foreground}>
            {pnl.text}
          </Text>
        ) : (
          statusPill
        )}
      </WrappingRow>
      {valuation && statusPill && <View style={styles.statusLine}>{statusPill}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2, paddingVertical: 2 },
  group: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { flexShrink: 1 },
  // A line height on a span would apply to the whole line.
  currency: { lineHeight: undefined },
  statusLine: { alignItems: 'flex-end' },
  broker: { maxWidth: 120, flexShrink: 1, marginLeft: 2 },
});
