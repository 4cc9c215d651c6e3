import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import Cloud from 'lucide-react-native/icons/cloud';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from '../../components/Icon';
import { ListRow } from '../../components/list/ListRow';
import { useLocale } from '../../components/LocaleProvider';
import { Text } from '../../components/Text';
import { useNow } from '../../components/useNow';
import type { SignalEvent, SignalKind, TrendDirection } from '../../engine/userData';
import { formatSignal } from '../../format/alertText';
import { TIMEFRAME_LABELS, TIMEFRAME_SPOKEN_LABELS } from '../../format/labels';
import { formatShortTimestamp } from '../../format/time';
import type { StackNavigation } from '../../navigation/routes';
import { getSignalChartTarget } from '../../notifications/notificationTargets';
import { TONES } from '../../theme/colors';
import { radius } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';
import { EventTitle } from './EventTitle';
import { NewEventMarker } from './NewEventMarker';

const SIGNAL_ICONS: Record<SignalKind, Record<TrendDirection, IconGlyph>> = {
  cross: { bull: TrendingUp, bear: TrendingDown },
  divergence: { bull: Activity, bear: Activity },
  cloud_break: { bull: Cloud, bear: Cloud },
};

function SignalIcon({ signal: { kind, detail } }: { signal: SignalEvent }): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[detail === 'bull' ? 'gain' : 'loss'];
  return (
    <View style={[styles.disc, { backgroundColor: colors[background] }]}>
      <Icon glyph={SIGNAL_ICONS[kind][detail]} size={18} color={foreground} />
    </View>
  );
}

interface SignalRowProps {
  signal: SignalEvent;
  isNew: boolean;
}

export const SignalRow = memo(function SignalRow({ signal, isNew }: SignalRowProps): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const locale = useLocale();
  const now = useNow();

  const { instrumentId, timeframe, candleTime } = signal;
  const description = formatSignal(signal);
  const timestamp = formatShortTimestamp(candleTime, now, locale);
  const labelPhrases = [
    instrumentId,
    TIMEFRAME_SPOKEN_LABELS[timeframe],
    timestamp,
    isNew && 'new',
  ];

  return (
    <ListRow
      aria-label={`${description}: ${labelPhrases.filter(Boolean).join(', ')}`}
      leading={
        <NewEventMarker isNew={isNew}>
          <SignalIcon signal={signal} />
        </NewEventMarker>
      }
      title={
        <EventTitle
          trailing={
            <Text variant="caption" color="textMuted">
              {timestamp}
            </Text>
          }
        >
          {instrumentId} · {TIMEFRAME_LABELS[timeframe]}
        </EventTitle>
      }
      subtitle={description}
      onPress={() => navigation.navigate('InstrumentDetail', getSignalChartTarget(signal))}
    />
  );
});

const styles = StyleSheet.create({
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
