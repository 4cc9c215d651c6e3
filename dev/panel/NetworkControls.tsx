import type { ReactNode } from 'react';

import { Chip } from '../../src/components/Chip';
import { ListSection } from '../../src/components/list/ListSection';
import { SOURCE_IDS, type SourceId } from '../../src/engine/instrument';
import { SOURCE_NAMES } from '../../src/format/labels';
import type { MarketErrorKind } from '../../src/market/MarketError';
import { useStoreState } from '../../src/state/hooks/useStoreSelector';
import { simulation, updateSimulation } from '../simulation';
import { ChipRow } from './ChipRow';
import { SimulationSwitch } from './SimulationSwitch';

const FAILURE_KINDS: [MarketErrorKind, string][] = [
  ['region_block', 'Region block'],
  ['timeout', 'Timeout'],
  ['rate_limit', 'Rate limit'],
  ['server', 'Server error'],
  ['invalid_response', 'Invalid response'],
  ['unknown_symbol', 'Delisted'],
  ['invalid_key', 'Rejected key'],
];

export function NetworkControls(): ReactNode {
  const { failingSources, failureKind } = useStoreState(simulation);

  function toggleSource(source: SourceId): void {
    const otherSources = failingSources.filter((id) => id !== source);
    updateSimulation({
      failingSources: failingSources.includes(source) ? otherSources : [...otherSources, source],
    });
  }

  return (
    <ListSection title="Network">
      <SimulationSwitch title="Offline" flag="isOffline" />
      <SimulationSwitch title="Slow responses" flag="isSlow" />
      <ChipRow title="Failing sources">
        {SOURCE_IDS.map((source) => (
          <Chip
            key={source}
            label={SOURCE_NAMES[source]}
            isSelected={failingSources.includes(source)}
            onPress={() => toggleSource(source)}
          />
        ))}
      </ChipRow>
      <ChipRow title="Failure">
        {FAILURE_KINDS.map(([kind, label]) => (
          <Chip
            key={kind}
            label={label}
            isSelected={kind === failureKind}
            onPress={() => updateSimulation({ failureKind: kind })}
          />
        ))}
      </ChipRow>
    </ListSection>
  );
}
