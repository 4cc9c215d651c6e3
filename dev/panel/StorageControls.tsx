import type { ReactNode } from 'react';

import { LinkRow } from '../../src/components/list/LinkRow';
import { ListSection } from '../../src/components/list/ListSection';
import { corruptStoredData, resetToFreshInstall, restoreSampleData } from '../appInstance';
import { IS_LIVE_MARKET } from '../services/devServices';
import { isPanelOpen } from './panelState';
import { SimulationSwitch } from './SimulationSwitch';

function closePanelAndRun(restart: () => Promise<void>): void {
  isPanelOpen.setState(false);
  void restart();
}

export function StorageControls(): ReactNode {
  return (
    <ListSection title="Stored data">
      <LinkRow
        title="Reset to a fresh install"
        onPress={() => closePanelAndRun(resetToFreshInstall)}
      />
      {!IS_LIVE_MARKET && (
        <LinkRow title="Restore the sample" onPress={() => closePanelAndRun(restoreSampleData)} />
      )}
      <LinkRow
        title="Corrupt the stored data"
        onPress={() => closePanelAndRun(corruptStoredData)}
      />
      <SimulationSwitch title="Fail writes" flag="isWriteFailing" />
    </ListSection>
  );
}
