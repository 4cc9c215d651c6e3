import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';

import { Chip } from '../../components/Chip';
import { useOptionSheet } from '../../components/sheet/useOptionSheet';
import { TIMEFRAMES } from '../../engine/timeframe';
import { TIMEFRAME_LABELS, TIMEFRAME_SPOKEN_LABELS } from '../../format/labels';
import { useSetting } from '../../state/hooks/useUserData';
import { useSettingsUpdater } from './useSettingsUpdater';

const OPTIONS = TIMEFRAMES.map((value) => ({ value, title: TIMEFRAME_SPOKEN_LABELS[value] }));

export function ScoreTimeframeChip(): ReactNode {
  const timeframe = useSetting('scoreTimeframe');
  const openOptionSheet = useOptionSheet();
  const saveSettings = useSettingsUpdater();

  function openTimeframeSheet(): void {
    openOptionSheet({
      title: 'Score timeframe',
      options: OPTIONS,
      selectedValue: timeframe,
      footnote:
        'The score sums up the chart of this timeframe, from 0 (every sign is bearish) to 100 (every sign is bullish). It isn’t advice.',
      onSelect: (scoreTimeframe) => saveSettings({ scoreTimeframe }),
    });
  }

  return (
    <Chip
      label={`Score: ${TIMEFRAME_LABELS[timeframe]}`}
      accessibilityLabel={`Score timeframe: ${TIMEFRAME_SPOKEN_LABELS[timeframe]}`}
      icon={ChevronDown}
      onPress={openTimeframeSheet}
    />
  );
}
