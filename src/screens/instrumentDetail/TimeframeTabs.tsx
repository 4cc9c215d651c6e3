import { memo, type ReactNode } from 'react';

import { CloudDot } from '../../components/CloudDot';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { CloudPosition } from '../../engine/analysis/cloud';
import type { Timeframe } from '../../engine/timeframe';
import {
  CLOUD_POSITION_LABELS,
  TIMEFRAME_LABELS,
  TIMEFRAME_SPOKEN_LABELS,
} from '../../format/labels';
import { useCloudPositions } from '../../state/hooks/useCloudPositions';
import type { Detail } from './useDetail';

/** Returns the accessible name of a timeframe's tab: "1 hour, Above cloud". */
export function describeTimeframe(timeframe: Timeframe, position: CloudPosition | null): string {
  const name = TIMEFRAME_SPOKEN_LABELS[timeframe];
  return position ? `${name}, ${CLOUD_POSITION_LABELS[position]}` : name;
}

interface CloudTabsProps {
  instrumentId: string;
  timeframes: readonly Timeframe[];
  value: Timeframe;
  onChange: (timeframe: Timeframe) => void;
}

const CloudTabs = memo(function CloudTabs({
  instrumentId,
  timeframes,
  value,
  onChange,
}: CloudTabsProps): ReactNode {
  const cloudPositions = useCloudPositions(instrumentId);
  const segments = timeframes.map((timeframe) => {
    const position = cloudPositions[timeframe] ?? null;
    return {
      value: timeframe,
      label: TIMEFRAME_LABELS[timeframe],
      accessibilityLabel: describeTimeframe(timeframe, position),
      leading: <CloudDot position={position} />,
    };
  });
  return <SegmentedControl segments={segments} value={value} onChange={onChange} />;
});

/** One tab per available timeframe, each with its cloud position. */
export function TimeframeTabs({ detail }: { detail: Detail }): ReactNode {
  const { instrument, availableTimeframes, timeframe, actions } = detail;
  return (
    <CloudTabs
      instrumentId={instrument.id}
      timeframes={availableTimeframes}
      value={timeframe}
      onChange={actions.selectChart}
    />
  );
}
