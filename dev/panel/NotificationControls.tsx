import type { ReactNode } from 'react';

import { LinkRow } from '../../src/components/list/LinkRow';
import { ListSection } from '../../src/components/list/ListSection';
import { formatCount } from '../../src/format/text';
import { formatClockTime } from '../../src/format/time';
import { runBackgroundChecks } from '../../src/state/checks/runBackgroundChecks';
import { useStoreState } from '../../src/state/hooks/useStoreSelector';
import { useSetting } from '../../src/state/hooks/useUserData';
import { useStores } from '../../src/state/StoresProvider';
import { sentNotifications, tapNotification } from '../services/devNotifier';
import { isPanelOpen } from './panelState';
import { SimulationSwitch } from './SimulationSwitch';

function BackgroundCheckRow(): ReactNode {
  const stores = useStores();
  const isEnabled = useSetting('backgroundChecks');
  const lastRun = useSetting('lastBackgroundRun');
  const lastRunText = lastRun === null ? 'never' : formatClockTime(lastRun, stores.services.locale);
  return (
    <LinkRow
      title="Run a background check"
      subtitle={isEnabled ? `Last run: ${lastRunText}` : 'Background checks are off in Settings'}
      onPress={() => void runBackgroundChecks(stores)}
    />
  );
}

export function NotificationControls(): ReactNode {
  const notifications = useStoreState(sentNotifications);
  return (
    <ListSection
      title="Notifications"
      footnote={`${formatCount(notifications.length, 'notification')} sent. Tap one to open it.`}
    >
      <SimulationSwitch title="Deny notifications" flag="isPermissionDenied" />
      <BackgroundCheckRow />
      {notifications.map((notification) => (
        <LinkRow
          key={notification.identifier}
          title={notification.title}
          subtitle={notification.body}
          onPress={() => {
            isPanelOpen.setState(false);
            tapNotification(notification);
          }}
        />
      ))}
    </ListSection>
  );
}
