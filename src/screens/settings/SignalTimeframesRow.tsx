import Activity from 'lucide-react-native/icons/activity';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { LinkRow } from '../../components/list/LinkRow';
import { ListSection } from '../../components/list/ListSection';
import { OptionRow } from '../../components/list/OptionRow';
import { useSheet } from '../../components/sheet/SheetProvider';
import { TIMEFRAMES, type Timeframe } from '../../engine/timeframe';
import { TIMEFRAME_LABELS, TIMEFRAME_SPOKEN_LABELS } from '../../format/labels';
import { setSignalTimeframe } from '../../state/actions/settingsActions';
import { useSetting } from '../../state/hooks/useUserData';
import { useStores } from '../../state/StoresProvider';
import { IconTile } from '../common/IconTile';
import { useActionRunner } from '../common/useActionRunner';

/** On recorded crypto candles, `detectSignals` finds one signal in 5 to 9 candles. */
const SIGNAL_FREQUENCIES: Record<Timeframe, string> = {
  '5m': 'Dozens a day for each favourite',
  '1h': 'A few a day',
  '4h': 'About one a day',
  '1d': 'About one a week',
};

function formatSelection(timeframes: readonly Timeframe[]): string {
  if (timeframes.length === 0) return 'Off';
  if (timeframes.length === TIMEFRAMES.length) return 'All';
  return timeframes.map((timeframe) => TIMEFRAME_LABELS[timeframe]).join(', ');
}

function SignalTimeframeOptions(): ReactNode {
  const stores = useStores();
  const runAction = useActionRunner();
  const { closeSheet } = useSheet();
  const signalTimeframes = useSetting('signalTimeframes');
  return (
    <>
      <ListSection footnote="Tenki reports crosses, divergences and cloud breaks on your favourites when a candle of these timeframes closes.">
        {TIMEFRAMES.map((timeframe) => {
          const isEnabled = signalTimeframes.includes(timeframe);
          return (
            <OptionRow
              key={timeframe}
              role="checkbox"
              title={TIMEFRAME_SPOKEN_LABELS[timeframe]}
              subtitle={SIGNAL_FREQUENCIES[timeframe]}
              isChecked={isEnabled}
              onPress={() => runAction(() => setSignalTimeframe(stores, timeframe, !isEnabled))}
            />
          );
        })}
      </ListSection>
      <Button label="Done" variant="secondary" onPress={closeSheet} />
    </>
  );
}

export function SignalTimeframesRow(): ReactNode {
  const { openSheet } = useSheet();
  const signalTimeframes = useSetting('signalTimeframes');
  return (
    <LinkRow
      leading={<IconTile icon={Activity} />}
      title="Signal timeframes"
      value={formatSelection(signalTimeframes)}
      onPress={() => openSheet({ title: 'Signal timeframes', content: <SignalTimeframeOptions /> })}
    />
  );
}
