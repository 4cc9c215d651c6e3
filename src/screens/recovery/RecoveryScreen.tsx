import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import type { ReactNode } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StatusView } from '../../components/StatusView';
import { useStoreState } from '../../state/hooks/useStoreSelector';
import { useStores } from '../../state/StoresProvider';
import type { LoadFailure } from '../../state/userDataStore';
import { RecoveryActions } from './RecoveryActions';

const FAILURE_CAUSES: Record<LoadFailure['kind'], string> = {
  unreadable: 'This device’s storage couldn’t be read. Restarting the device can help.',
  invalid: 'The data saved on this device is damaged.',
  newer_version: 'It was saved by a newer version of Tenki. Update the app to open it.',
};

/** Replaces the navigator while the stored document cannot be loaded. */
export function RecoveryScreen(): ReactNode {
  const state = useStoreState(useStores().userData);
  if (state.status !== 'failed') return null;
  return (
    <ScrollScreen header={<ScreenHeader title="Tenki" />}>
      <StatusView
        icon={FileExclamationPoint}
        tone="warning"
        title="Your data can’t be opened"
        message={`${FAILURE_CAUSES[state.failure.kind]} Nothing has been changed or deleted.`}
      >
        <RecoveryActions rawText={state.failure.rawText} />
      </StatusView>
    </ScrollScreen>
  );
}
