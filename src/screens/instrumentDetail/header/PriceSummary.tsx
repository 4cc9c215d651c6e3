import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../../components/LocaleProvider';
import { PriceStatusPill } from '../../../components/PriceStatusPill';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useNow } from '../../../components/useNow';
import type { Instrument } from '../../../engine/instrument';
import type { Timeframe } from '../../../engine/timeframe';
import {
  countSignificantDecimals,
  formatNumber,
  formatPercent,
  formatPrice,
} from '../../../format/numbers';
import { formatTimestamp } from '../../../format/time';
import { usePrice } from '../../../state/hooks/usePrice';
import { useSeries } from '../../../state/hooks/useSeries';
import { spacing } from '../../../theme/layout';
import { typography } from '../../../theme/typography';

/** A longer price gets a smaller font, so that the ATR fits beside it at 360 dp. */
const MAX_DISPLAY_PRICE_LENGTH = 10;
const ATR_SIGNIFICANT_DIGITS = 3;

function Price({ instrumentId }: { instrumentId: string }): ReactNode {
  const { status, price, tickSize } = usePrice(instrumentId);
  const priceText = formatPrice(price, useLocale(), tickSize);
  return (
    <View style={styles.price}>
      {status === 'loading' ? (
        <Skeleton width={150} height={typography.numberDisplay.fontSize} />
      ) : (
        <Text
          variant={priceText.length > MAX_DISPLAY_PRICE_LENGTH ? 'numberTitle' : 'numberDisplay'}
          color={status === 'live' ? 'text' : 'textMuted'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {priceText}
        </Text>
      )}
    </View>
  );
}

function PriceStatus({ instrument }: { instrument: Instrument }): ReactNode {
  const locale = useLocale();
  const now = useNow();
  const { status, changePct, cachedAt } = usePrice(instrument.id);
  return (
    <View style={styles.status}>
      <PriceStatusPill
        status={status}
        changePct={changePct}
        periodLabel={instrument.kind === 'crypto' ? '24h' : 'day'}
      />
      {cachedAt !== null && (
        <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.shrinking}>
          as of {formatTimestamp(cachedAt, now, locale)}
        </Text>
      )}
    </View>
  );
}

function Volatility({
  instrumentId,
  timeframe,
}: {
  instrumentId: string;
  timeframe: Timeframe;
}): ReactNode {
  const locale = useLocale();
  const { analysis } = useSeries(instrumentId, timeframe);
  if (!analysis) return null;

  const maxDecimals = Math.max(2, countSignificantDecimals(analysis.atr, ATR_SIGNIFICANT_DIGITS));
  const atr = formatNumber(analysis.atr, locale, { maxDecimals });
  const atrPct = formatPercent(analysis.atrPct, locale, { isSigned: false });
  return (
    <View
      accessible
      aria-label={`Volatility: ATR ${atr}, ${atrPct} of the price`}
      style={styles.volatility}
    >
      <Text variant="overline" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
        Volatility · ATR 14
      </Text>
      <View style={styles.volatilityValues}>
        <Text variant="number">{atr}</Text>
        <Text variant="number" color="textMuted">
          {atrPct}
        </Text>
      </View>
    </View>
  );
}

interface PriceSummaryProps {
  instrument: Instrument;
  timeframe: Timeframe;
  /** Puts the change beside the price instead of below it. */
  isInline: boolean;
}

export const PriceSummary = memo(function PriceSummary({
  instrument,
  timeframe,
  isInline,
}: PriceSummaryProps): ReactNode {
  return (
    <View style={styles.summary}>
      <View style={[styles.shrinking, isInline && styles.inlineQuote]}>
        <Price instrumentId={instrument.id} />
        <PriceStatus instrument={instrument} />
      </View>
      <Volatility instrumentId={instrument.id} timeframe={timeframe} />
    </View>
  );
});

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  shrinking: { flexShrink: 1 },
  inlineQuote: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  price: { minHeight: typography.numberDisplay.lineHeight, justifyContent: 'center' },
  status: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  volatility: { maxWidth: '46%', alignItems: 'flex-end', gap: 2 },
  volatilityValues: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
});
