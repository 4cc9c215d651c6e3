import type { ReactNode } from 'react';

import { Text } from '../../../components/Text';
import { formatShortHistoryMessage } from '../../../format/headline';
import { TIMEFRAMES } from '../../../engine/timeframe';
import { formatSummary, type SummaryContext } from '../../../format/summary';
import { usePrice } from '../../../state/hooks/usePrice';
import { useStoreSelector } from '../../../state/hooks/useStoreSelector';
import { getAnalysis, getSeriesEntry } from '../../../state/market/seriesEntry';
import { useStores } from '../../../state/StoresProvider';
import type { AnalysisView } from './useAnalysisView';

interface SummaryTextProps {
  instrumentId: string;
  view: AnalysisView;
}

function useCloudPositions(instrumentId: string): SummaryContext['cloudPositions'] {
  return useStoreSelector(useStores().series, (entries) =>
    Object.fromEntries(
      TIMEFRAMES.map((timeframe) => {
        const { series } = getSeriesEntry(entries, instrumentId, timeframe);
        return [timeframe, getAnalysis(series)?.cloudPosition];
      }),
    ),
  );
}

export function SummaryText({ instrumentId, view }: SummaryTextProps): ReactNode {
  const { candles, analysis, context } = view;
  const { status, price } = usePrice(instrumentId);
  const cloudPositions = useCloudPositions(instrumentId);

  if (!analysis) return <Text>{formatShortHistoryMessage(candles.length, context)}</Text>;
  const livePrice = status === 'live' ? price : null;
  return (
    <Text>{formatSummary(analysis, { ...context, livePrice, cloudPositions }).join(' ')}</Text>
  );
}
