import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { AssetLogo } from '../../components/Logo';
import { Pill } from '../../components/Pill';
import { PriceStatusPill } from '../../components/PriceStatusPill';
import { ScoreRing } from '../../components/ScoreRing';
import { Skeleton } from '../../components/Skeleton';
import { SymbolText } from '../../components/SymbolText';
import { Text } from '../../components/Text';
import type { Instrument } from '../../engine/instrument';
import type { PriceView } from '../../state/hooks/usePrice';
import { spacing } from '../../theme/layout';
import { InstrumentSparkline } from '../common/InstrumentSparkline';
import { LastPrice } from '../common/LastPrice';

interface MarketCardBodyProps {
  instrument: Instrument;
  priceView: PriceView;
  sourceTag: string;
  score: number | null;
  /** Null shows a skeleton. */
  summaryLine: string | null;
}

export function MarketCardBody({
  instrument,
  priceView,
  sourceTag,
  score,
  summaryLine,
}: MarketCardBodyProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.priceRow}>
        <View style={styles.identity}>
          <ScoreRing score={score}>
            <AssetLogo asset={instrument} />
          </ScoreRing>
          <View style={styles.names}>
            <SymbolText instrument={instrument} />
            <Text variant="caption" color="textMuted">
              {sourceTag}
            </Text>
          </View>
        </View>
        <InstrumentSparkline instrumentId={instrument.id} priceView={priceView} />
        <View style={styles.figures}>
          <LastPrice priceView={priceView} />
          <PriceStatusPill status={priceView.status} changePct={priceView.changePct} />
        </View>
      </View>
      <View style={styles.summaryRow}>
        {score !== null && <Pill label={`Score ${score}`} tone="accent" />}
        {summaryLine === null ? (
          <Skeleton width="75%" height={14} />
        ) : (
          <Text variant="caption" color="textMuted" style={styles.summaryLine}>
            {summaryLine}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: spacing.md },
  // A long price beside a long symbol wraps, so that neither is truncated.
  priceRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  // The minimum widths of `identity` and `figures` align the sparklines of consecutive cards.
  identity: { minWidth: 148, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  names: { flexShrink: 1 },
  figures: { minWidth: 100, marginLeft: 'auto', alignItems: 'flex-end', gap: 3 },
  // The padding clears the favourite button, which `MarketCard` draws over this corner.
  summaryRow: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.xl,
  },
  summaryLine: { flex: 1 },
});
