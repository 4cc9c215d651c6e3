import { useState, type ReactNode } from 'react';

import { ScrollScreen } from '../../components/ScrollScreen';
import { TIMEFRAMES } from '../../engine/timeframe';
import type { StackScreenProps } from '../../navigation/routes';
import { useSeriesDemand } from '../../state/hooks/useSeries';
import { useInstrument, useSetting } from '../../state/hooks/useUserData';
import { AnalysisPanel } from './analysis/AnalysisPanel';
import { DetailHeader } from './header/DetailHeader';
import { TimeframeTabs } from './TimeframeTabs';

export function InstrumentDetailScreen({
  route,
  navigation,
}: StackScreenProps<'InstrumentDetail'>): ReactNode {
  const { instrumentId } = route.params;
  const instrument = useInstrument(instrumentId);
  const scoreTimeframe = useSetting('scoreTimeframe');
  const [timeframe, setTimeframe] = useState(route.params.timeframe ?? scoreTimeframe);
  const [replayTime, setReplayTime] = useState<number | null>(null);
  const [demand] = useState({
    instrumentIds: [instrumentId],
    timeframes: TIMEFRAMES,
    priority: 'visible',
  } as const);
  useSeriesDemand(demand);
  if (!instrument) return null;

  const openAlertEditor = (target?: number): void =>
    navigation.navigate('AlertEditor', { instrumentId, target });
  return (
    <ScrollScreen
      header={
        <DetailHeader
          instrument={instrument}
          timeframe={timeframe}
          onBack={() => navigation.goBack()}
          onAddAlert={() => openAlertEditor()}
        />
      }
    >
      <TimeframeTabs
        instrumentId={instrumentId}
        timeframes={TIMEFRAMES}
        value={timeframe}
        onChange={setTimeframe}
      />
      <AnalysisPanel
        instrument={instrument}
        timeframe={timeframe}
        replayTime={replayTime}
        onExitReplay={() => setReplayTime(null)}
        onShowOnChart={setReplayTime}
        onCreateAlert={openAlertEditor}
      />
    </ScrollScreen>
  );
}
