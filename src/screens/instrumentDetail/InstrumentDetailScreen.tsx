import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StatusView } from '../../components/StatusView';
import { useIsTablet } from '../../components/useIsTablet';
import type { Instrument } from '../../engine/instrument';
import { TIMEFRAMES, type Timeframe } from '../../engine/timeframe';
import type { StackRoutes, StackScreenProps } from '../../navigation/routes';
import { useSeriesDemand } from '../../state/hooks/useSeries';
import { useInstrument } from '../../state/hooks/useUserData';
import { FullScreenLayout } from './layouts/FullScreenLayout';
import { PhoneLayout } from './layouts/PhoneLayout';
import { TabletLayout } from './layouts/TabletLayout';
import { useDetail } from './useDetail';

/** Polls the charts on the screen. The other timeframes refresh only when a candle closes. */
function useChartDemands(instrumentId: string, shownChart: Timeframe | 'all'): void {
  useSeriesDemand(
    useMemo(() => {
      const timeframes = shownChart === 'all' ? TIMEFRAMES : [shownChart];
      return { instrumentIds: [instrumentId], timeframes, priority: 'interactive' };
    }, [instrumentId, shownChart]),
  );
  useSeriesDemand(
    useMemo(
      () => ({ instrumentIds: [instrumentId], timeframes: TIMEFRAMES, priority: 'visible' }),
      [instrumentId],
    ),
  );
}

interface InstrumentDetailProps {
  instrument: Instrument;
  params: StackRoutes['InstrumentDetail'];
}

function InstrumentDetail({ instrument, params }: InstrumentDetailProps): ReactNode {
  const detail = useDetail(instrument, params);
  const isTablet = useIsTablet();
  useChartDemands(instrument.id, isTablet && !detail.isFullScreen ? 'all' : detail.timeframe);

  if (detail.isFullScreen) return <FullScreenLayout detail={detail} />;
  return isTablet ? <TabletLayout detail={detail} /> : <PhoneLayout detail={detail} />;
}

export function InstrumentDetailScreen({
  route: { params },
  navigation,
}: StackScreenProps<'InstrumentDetail'>): ReactNode {
  const instrument = useInstrument(params.instrumentId);
  if (instrument) {
    return (
      <Screen>
        <InstrumentDetail key={instrument.id} instrument={instrument} params={params} />
      </Screen>
    );
  }
  return (
    <ScrollScreen
      header={<ScreenHeader title={params.instrumentId} onBack={() => navigation.goBack()} />}
    >
      <StatusView
        icon={SearchX}
        tone="neutral"
        title="No longer in Markets"
        message={`${params.instrumentId} was deleted. Add it again to see its chart.`}
      >
        <Button label="Add instrument" onPress={() => navigation.replace('AddInstrument')} />
      </StatusView>
    </ScrollScreen>
  );
}
