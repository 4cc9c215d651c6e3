import type { ReactNode } from 'react';

import { Text } from '../../../components/Text';
import { formatShortHistoryMessage } from '../../../format/headline';
import { formatSummary } from '../../../format/summary';
import { useCloudPositions } from '../../../state/hooks/useCloudPositions';
import { usePrice } from '../../../state/hooks/usePrice';
import type { AnalysisView } from './useAnalysisView';

interface SummaryTextProps {
  instrumentId: string;
  view: AnalysisView;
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
