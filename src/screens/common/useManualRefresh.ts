import { useState } from 'react';

import { useStores } from '../../state/StoresProvider';

/** A refresh that the user asked for. Its failures appear in the market stores' entries. */
export function useManualRefresh(): { isRefreshing: boolean; startRefresh: () => void } {
  const { poller, checker } = useStores();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void poller.refreshAll().finally(() => setIsRefreshing(false));
    void checker.runChecks();
  }

  return { isRefreshing, startRefresh };
}
