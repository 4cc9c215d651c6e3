import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { getUnseenEventIds } from '../../engine/alerts/events';
import { markEventsSeen } from '../../state/actions/alertActions';
import { useUserData } from '../../state/hooks/useUserData';
import { useStores } from '../../state/StoresProvider';

/** Saves `unseenIds` as seen while the screen is visible, which clears the tab's badge. */
function useSeenMarker(unseenIds: readonly string[]): void {
  const stores = useStores();
  const { appLifecycle } = stores.services;
  const isForeground = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isForeground);
  const isVisible = useIsFocused() && isForeground;

  useEffect(() => {
    if (!isVisible || unseenIds.length === 0) return;
    markEventsSeen(stores, unseenIds).catch((error: unknown) => {
      stores.services.logError('markEventsSeen failed', error);
    });
  }, [stores, isVisible, unseenIds]);
}

/** Returns the events that the user first sees on this visit. They stay new until the tab changes. */
export function useNewEventIds(): ReadonlySet<string> {
  const unseenIds = useUserData(getUnseenEventIds);
  const isTabSelected = useNavigationState(({ routes, index }) => routes[index]?.name === 'Alerts');
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());
  useSeenMarker(unseenIds);

  if (isTabSelected && unseenIds.some((id) => !newIds.has(id))) {
    setNewIds(new Set([...newIds, ...unseenIds]));
  }
  if (!isTabSelected && newIds.size > 0) setNewIds(new Set());
  return newIds;
}
