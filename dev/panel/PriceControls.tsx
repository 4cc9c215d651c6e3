import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Chip } from '../../src/components/Chip';
import { ListSection } from '../../src/components/list/ListSection';
import { formatPercent, formatPrice } from '../../src/format/numbers';
import { usePrice } from '../../src/state/hooks/usePrice';
import { useUserData } from '../../src/state/hooks/useUserData';
import { useStores } from '../../src/state/StoresProvider';
import { spacing } from '../../src/theme/layout';
import { addPriceMove } from '../simulation';
import { ChipRow } from './ChipRow';

const MOVE_PERCENTS = [-10, -2, 2, 10];

export function PriceControls(): ReactNode {
  const { services, poller } = useStores();
  const instrumentIds = useUserData((data) => data.instruments.map(({ id }) => id));
  const [instrumentId, setInstrumentId] = useState(instrumentIds[0] ?? '');
  const { price, tickSize } = usePrice(instrumentId);

  function movePrice(percent: number): void {
    addPriceMove(instrumentId, 1 + percent / 100);
    void poller.refreshAll();
  }

  if (instrumentIds.length === 0) return null;
  return (
    <ListSection title="Move a price">
      <ChipRow title="Instrument">
        <ScrollView horizontal contentContainerStyle={{ gap: spacing.sm }}>
          {instrumentIds.map((id) => (
            <Chip
              key={id}
              label={id}
              isSelected={id === instrumentId}
              onPress={() => setInstrumentId(id)}
            />
          ))}
        </ScrollView>
      </ChipRow>
      <ChipRow title={`Now ${formatPrice(price, services.locale, tickSize)}`}>
        {MOVE_PERCENTS.map((percent) => (
          <Chip
            key={percent}
            label={formatPercent(percent, services.locale, { maxDecimals: 0 })}
            onPress={() => movePrice(percent)}
          />
        ))}
      </ChipRow>
    </ListSection>
  );
}
