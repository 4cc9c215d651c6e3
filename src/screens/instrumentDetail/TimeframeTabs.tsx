import { memo, type ReactNode } from 'react';

import { CloudDot } from '../../components/CloudDot';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Timeframe } from '../../engine/timeframe';
import {
  CLOUD_POSITION_LABELS,
  TIMEFRAME_LABELS,
  TIMEFRAME_SPOKEN_LABELS,
} from '../../format/labels';
import { useStoreSelector } from '../../state/hooks/useStoreSelector';
import { getAnalysis, getSeriesEntry } from '../../state/market/seriesEntry';
import { useStores } from '../../state/StoresProvider';

interface TimeframeTabsProps {
  instrumentId: string;
  timeframes: readonly Timeframe[];
  value: Timeframe;
  onChange: (timeframe: Timeframe) => void;
}

/** One tab per timeframe, each with its cloud position. */
export const TimeframeTabs = memo(function TimeframeTabs({
  instrumentId,
  timeframes,
  value,
  onChange,
}: TimeframeTabsProps): ReactNode {
  const cloudPositions = useStoreSelector(useStores().series, (entries) =>
    timeframes.map(
      (timeframe) =>
        getAnalysis(getSeriesEntry(entries, instrumentId, timeframe).series)?.cloudPosition,
    ),
  );
  const segments = timeframes.map((timeframe, index) => {
    const position = cloudPositions[index] ?? null;
    const spokenLabel = TIMEFRAME_SPOKEN_LABELS[timeframe];
    return {
      value: timeframe,
      label: TIMEFRAME_LABELS[timeframe],
      accessibilityLabel: position
        ? `${spokenLabel}, ${CLOUD_POSITION_LABELS[position]}`
        : spokenLabel,
      leading: <CloudDot position={position} />,
    };
  });
  return <SegmentedControl segments={segments} value={value} onChange={onChange} />;
});
