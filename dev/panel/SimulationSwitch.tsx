import type { ReactNode } from 'react';

import { SwitchRow } from '../../src/components/list/SwitchRow';
import { useStoreState } from '../../src/state/hooks/useStoreSelector';
import { simulation, updateSimulation } from '../simulation';

interface SimulationSwitchProps {
  title: string;
  flag: 'isOffline' | 'isSlow' | 'isWriteFailing' | 'isPermissionDenied';
}

export function SimulationSwitch({ title, flag }: SimulationSwitchProps): ReactNode {
  const isOn = useStoreState(simulation)[flag];
  return (
    <SwitchRow
      title={title}
      isOn={isOn}
      onChange={(value) => updateSimulation({ [flag]: value })}
    />
  );
}
