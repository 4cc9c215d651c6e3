import Pointer from 'lucide-react-native/icons/pointer';
import { memo, type ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { useSetting } from '../../../state/hooks/useUserData';
import { useSettingsUpdater } from '../../common/useSettingsUpdater';

const HOLD_HINT = {
  title: 'Hold the chart for exact values',
  message: 'Drag to pan, pinch to zoom.',
};
const CLEAR_HINT = {
  title: 'Tap the chart to return to now',
  message: 'The bell sets an alert at the line.',
};

/** Teaches the chart's gestures, until the user dismisses it. */
export const ChartHint = memo(function ChartHint({
  hasCrosshairPrice,
}: {
  hasCrosshairPrice: boolean;
}): ReactNode {
  const isDismissed = useSetting('chartHintDismissed');
  const updateSettings = useSettingsUpdater();
  if (isDismissed) return null;
  return (
    <Banner
      {...(hasCrosshairPrice ? CLEAR_HINT : HOLD_HINT)}
      icon={Pointer}
      tone="accent"
      action={{ label: 'Got it', onPress: () => updateSettings({ chartHintDismissed: true }) }}
    />
  );
});
