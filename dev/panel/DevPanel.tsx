import type { ReactNode } from 'react';

import { ListRow } from '../../src/components/list/ListRow';
import { ListSection } from '../../src/components/list/ListSection';
import { ScreenHeader } from '../../src/components/ScreenHeader';
import { ScrollScreen } from '../../src/components/ScrollScreen';
import { Text } from '../../src/components/Text';
import { useStoreState } from '../../src/state/hooks/useStoreSelector';
import { useStores } from '../../src/state/StoresProvider';
import { TEST_STOCK_API_KEY } from '../sampleMarket/sampleStockSource';
import { IS_LIVE_MARKET, publishedSnapshot } from '../services/devServices';
import { NetworkControls } from './NetworkControls';
import { NotificationControls } from './NotificationControls';
import { isPanelOpen } from './panelState';
import { PriceControls } from './PriceControls';
import { StorageControls } from './StorageControls';

function CodeSection({ title, code }: { title: string; code: string }): ReactNode {
  return (
    <ListSection title={title}>
      <ListRow
        title={
          <Text selectable variant="numberCaption">
            {code}
          </Text>
        }
      />
    </ListSection>
  );
}

export function DevPanel(): ReactNode {
  const { poller, permission } = useStores();
  const snapshot = useStoreState(publishedSnapshot);

  /** Refreshes the app as a return from the system settings would. */
  function closePanel(): void {
    isPanelOpen.setState(false);
    void permission.refreshStatus();
    void poller.refreshAll();
  }

  return (
    <ScrollScreen header={<ScreenHeader title="Dev panel" onClose={closePanel} />}>
      <StorageControls />
      {!IS_LIVE_MARKET && <NetworkControls />}
      {!IS_LIVE_MARKET && <PriceControls />}
      <CodeSection title="Stock test key" code={TEST_STOCK_API_KEY} />
      <NotificationControls />
      <CodeSection title="Widget snapshot" code={JSON.stringify(snapshot, null, 2)} />
    </ScrollScreen>
  );
}
