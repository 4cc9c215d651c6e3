import type { ReactNode } from 'react';

import { LinkRow } from '../../src/components/list/LinkRow';
import { ListSection } from '../../src/components/list/ListSection';
import { formatCount } from '../../src/format/text';
import { useStoreState } from '../../src/state/hooks/useStoreSelector';
import { sentNotifications, tapNotification } from '../services/devNotifier';
import { isPanelOpen } from './panelState';
import { SimulationSwitch } from './SimulationSwitch';

export function NotificationControls(): ReactNode {
  const notifications = useStoreState(sentNotifications);
  return (
    <ListSection
      title="Notifications"
      footnote={`${formatCount(notifications.length, 'notification')} sent. Tap one to open it.`}
    >
      <SimulationSwitch title="Deny notifications" flag="isPermissionDenied" />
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
