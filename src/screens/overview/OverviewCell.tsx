import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { useLocale } from '../../components/LocaleProvider';
import { AssetLogo } from '../../components/Logo';
import { Pill } from '../../components/Pill';
import { PressableScale } from '../../components/PressableScale';
import { ScoreRing } from '../../components/ScoreRing';
import { SymbolText } from '../../components/SymbolText';
import { Text } from '../../components/Text';
import type { Instrument } from '../../engine/instrument';
import { PRICE_PROBLEM_LABELS } from '../../format/labels';
import { formatPercent, getChangeTone, MISSING_VALUE } from '../../format/numbers';
import type { StackNavigation } from '../../navigation/routes';
import { useCloudPositions } from '../../state/hooks/useCloudPositions';
import { usePrice, type PriceView } from '../../state/hooks/usePrice';
import { useSeries } from '../../state/hooks/useSeries';
import { useSetting } from '../../state/hooks/useUserData';
import { spacing } from '../../theme/layout';
import { describePrice } from '../common/describePrice';
import { InstrumentSparkline } from '../common/InstrumentSparkline';
import { LastPrice } from '../common/LastPrice';
import { CloudDots, describeCloudPositions } from './CloudDots';

/** Shows the change of a live price, or else why the price is not live. */
function ChangeText({ priceView: { status, changePct } }: { priceView: PriceView }): ReactNode {
  const change = formatPercent(changePct, useLocale());
  const tone = getChangeTone(change);
  if (status !== 'live' && status !== 'loading') {
    return (
      <Text variant="badge" color="warning">
        {PRICE_PROBLEM_LABELS[status]}
      </Text>
    );
  }
  return (
    <Text variant="numberCaption" color={tone === 'neutral' ? 'textMuted' : tone}>
      {change}
    </Text>
  );
}

export const OverviewCell = memo(function OverviewCell({
  instrument,
}: {
  instrument: Instrument;
}): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const locale = useLocale();
  const priceView = usePrice(instrument.id);
  const cloudPositions = useCloudPositions(instrument.id);
  const score = useSeries(instrument.id, useSetting('scoreTimeframe')).analysis?.score ?? null;
  const labelPhrases = [
    instrument.displaySymbol,
    describePrice(priceView, locale),
    score === null ? 'no score' : `score ${score}`,
    ...describeCloudPositions(cloudPositions),
  ];

  return (
    <PressableScale
      aria-label={labelPhrases.join(', ')}
      onPress={() => navigation.navigate('InstrumentDetail', { instrumentId: instrument.id })}
      style={styles.button}
    >
      <Card style={styles.card}>
        <View style={styles.row}>
          <ScoreRing score={score} size={38}>
            <AssetLogo asset={instrument} size={27} />
          </ScoreRing>
          <View style={styles.names}>
            <SymbolText instrument={instrument} />
            <ChangeText priceView={priceView} />
          </View>
          <Pill
            label={String(score ?? MISSING_VALUE)}
            tone={score === null ? 'neutral' : 'accent'}
            isNumeric
          />
        </View>
        <View style={styles.row}>
          <LastPrice priceView={priceView} />
          <InstrumentSparkline instrumentId={instrument.id} priceView={priceView} />
        </View>
        <CloudDots positions={cloudPositions} />
      </Card>
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    padding: spacing.xs,
    paddingHorizontal: 10,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 6 },
  names: { flex: 1 },
});
