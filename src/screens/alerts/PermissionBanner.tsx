import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { useStoreState } from '../../state/hooks/useStoreSelector';
import { useStores } from '../../state/StoresProvider';
import { spacing } from '../../theme/layout';
import { useActionRunner } from '../common/useActionRunner';

/** `isPermissionNeeded` covers an unanswered prompt, as with alerts restored to a new device. */
export function PermissionBanner({
  isPermissionNeeded,
}: {
  isPermissionNeeded: boolean;
}): ReactNode {
  const { services, permission } = useStores();
  const status = useStoreState(permission);
  const runAction = useActionRunner();

  const isVisible = status === 'denied' || (status === 'undetermined' && isPermissionNeeded);
  if (!isVisible) return null;

  const enableNotifications = (): Promise<void> =>
    status === 'denied' ? services.notifier.openSystemSettings() : permission.requestPermission();

  return (
    <View style={styles.container}>
      <Banner
        icon={BellOff}
        title="Notifications are off"
        message="Alerts are saved, but can’t reach you."
        action={{ label: 'Turn on', onPress: () => runAction(enableNotifications) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
