import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { LinkRow } from '../../components/list/LinkRow';
import { ListSection } from '../../components/list/ListSection';
import { SwitchRow } from '../../components/list/SwitchRow';
import { useLocale } from '../../components/LocaleProvider';
import { useNow } from '../../components/useNow';
import { formatTimestamp } from '../../format/time';
import type { PermissionStatus } from '../../notifications/notifier';
import { useStoreState } from '../../state/hooks/useStoreSelector';
import { useSetting } from '../../state/hooks/useUserData';
import { useStores } from '../../state/StoresProvider';
import { IconTile } from '../common/IconTile';
import { useActionRunner } from '../common/useActionRunner';
import { useSettingsUpdater } from '../common/useSettingsUpdater';
import { SignalTimeframesRow } from './SignalTimeframesRow';

const PERMISSION_TEXTS: Record<PermissionStatus, { value: string; subtitle?: string }> = {
  granted: { value: 'Allowed' },
  denied: { value: 'Off', subtitle: 'Turn on in system settings' },
  undetermined: { value: 'Turn on' },
};

function NotificationsRow(): ReactNode {
  const { permission, services } = useStores();
  const status = useStoreState(permission);
  const runAction = useActionRunner();

  function changePermission(): Promise<void> {
    return status === 'undetermined'
      ? permission.requestPermission()
      : services.notifier.openSystemSettings();
  }

  return (
    <LinkRow
      leading={
        status === 'denied' ? <IconTile icon={BellOff} tone="warning" /> : <IconTile icon={Bell} />
      }
      title="Notifications"
      {...(status && PERMISSION_TEXTS[status])}
      onPress={() => runAction(changePermission)}
    />
  );
}

function BackgroundChecksRow(): ReactNode {
  const locale = useLocale();
  const now = useNow();
  const backgroundChecks = useSetting('backgroundChecks');
  const lastRunTime = useSetting('lastBackgroundRun');
  const saveSettings = useSettingsUpdater();

  function describeLastRun(): string {
    if (!backgroundChecks) return 'Checks run only while Tenki is open';
    if (lastRunTime === null) return 'Not run yet';
    return `Last run ${formatTimestamp(lastRunTime, now, locale)}`;
  }

  return (
    <SwitchRow
      leading={<IconTile icon={RefreshCw} />}
      title="Background checks"
      subtitle={describeLastRun()}
      isOn={backgroundChecks}
      onChange={(isOn) => saveSettings({ backgroundChecks: isOn })}
    />
  );
}

export function AlertsSection(): ReactNode {
  return (
    <ListSection
      title="Alerts"
      footnote="Your device decides when background checks run, sometimes only overnight. Each check also reads the moves since the last one."
    >
      <NotificationsRow />
      <BackgroundChecksRow />
      <SignalTimeframesRow />
    </ListSection>
  );
}
