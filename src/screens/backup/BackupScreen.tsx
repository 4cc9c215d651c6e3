import CloudOff from 'lucide-react-native/icons/cloud-off';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { ListRow } from '../../components/list/ListRow';
import { ListSection } from '../../components/list/ListSection';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Text } from '../../components/Text';
import type { StackScreenProps } from '../../navigation/routes';
import { exportBackup } from '../../state/actions/backupActions';
import { useStores } from '../../state/StoresProvider';
import { IconTile } from '../common/IconTile';
import { useRestoreFlow } from '../common/useRestoreFlow';
import { ActionCard } from './ActionCard';
import { RecordCounts } from './RecordCounts';

export function BackupScreen({ navigation }: StackScreenProps<'Backup'>): ReactNode {
  const stores = useStores();
  const startRestore = useRestoreFlow();
  return (
    <ScrollScreen
      header={<ScreenHeader title="Back up and restore" onBack={() => navigation.goBack()} />}
    >
      <ListSection>
        <ListRow
          accessible
          leading={<IconTile icon={CloudOff} tone="warning" />}
          title="Not in your device’s cloud backup"
          subtitle="Tenki has no account, so a file is the only way to move your data to a new device."
        />
      </ListSection>
      <ActionCard
        title="Back up"
        description="Save your data and settings as one file."
        button={{ label: 'Export backup', icon: Share }}
        action={() => exportBackup(stores)}
      >
        <RecordCounts />
        <Text variant="caption" color="textMuted">
          The file isn’t encrypted, so keep it somewhere private. It never holds a stock data key.
        </Text>
      </ActionCard>
      <ActionCard
        title="Restore"
        description="Replace the data on this device with a backup. You see what the file holds first."
        button={{ label: 'Choose backup file', icon: FolderOpen, variant: 'secondary' }}
        action={startRestore}
      />
    </ScrollScreen>
  );
}
