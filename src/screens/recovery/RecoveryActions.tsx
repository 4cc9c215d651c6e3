import FolderOpen from 'lucide-react-native/icons/folder-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { useConfirmation } from '../../components/sheet/useConfirmation';
import { UserFacingError } from '../../engine/UserFacingError';
import { exportRawData, resetUserData } from '../../state/actions/backupActions';
import { useStores } from '../../state/StoresProvider';
import type { LoadFailure } from '../../state/userDataStore';
import { spacing } from '../../theme/layout';
import { useRestoreFlow } from '../common/useRestoreFlow';
import { useSubmission } from '../common/useSubmission';

export function RecoveryActions({ rawText }: Pick<LoadFailure, 'rawText'>): ReactNode {
  const stores = useStores();
  const requestConfirmation = useConfirmation();
  const startRestore = useRestoreFlow();
  const { errorMessage, submitAction } = useSubmission();

  async function retryLoad(): Promise<void> {
    await stores.userData.loadData();
    if (stores.userData.getState().status === 'failed') {
      throw new UserFacingError('Your data still can’t be opened.');
    }
  }

  async function exportRawText(): Promise<void> {
    if (rawText === null) {
      throw new UserFacingError('There is nothing to export until storage can be read.');
    }
    await exportRawData(stores, rawText);
  }

  async function startReset(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Reset Tenki?',
      message:
        'This deletes your instruments, positions, alerts and settings from this device. It can’t be undone.',
      confirmLabel: 'Delete my data',
    });
    if (isConfirmed) await resetUserData(stores);
  }

  return (
    <View style={styles.actions}>
      <FormError message={errorMessage} />
      <Button label="Retry" icon={RefreshCw} onPress={() => submitAction(retryLoad)} />
      <Button
        label="Export raw data"
        icon={Share}
        variant="secondary"
        onPress={() => submitAction(exportRawText)}
      />
      <Button
        label="Restore a backup"
        icon={FolderOpen}
        variant="secondary"
        onPress={() => submitAction(startRestore)}
      />
      <Button label="Reset" variant="destructiveLink" onPress={() => submitAction(startReset)} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
