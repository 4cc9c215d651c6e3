import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/list/ListRow';
import { ListSection } from '../../components/list/ListSection';
import { useConfirmation } from '../../components/sheet/useConfirmation';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { UserFacingError } from '../../engine/UserFacingError';
import { useStoreState } from '../../state/hooks/useStoreSelector';
import { useStores } from '../../state/StoresProvider';
import { formatStockKeyState } from '../common/formatStockKeyState';
import { IconTile } from '../common/IconTile';
import { useActionRunner } from '../common/useActionRunner';

/** The masked key and its Remove button. Without a stored key it renders nothing. */
export function SavedKeySection({ onRemoved }: { onRemoved: () => void }): ReactNode {
  const { stockKey } = useStores();
  const keyState = useStoreState(stockKey);
  const requestConfirmation = useConfirmation();
  const runAction = useActionRunner();
  const showToast = useToast();

  async function retryRead(): Promise<void> {
    await stockKey.readKey().catch((cause: unknown) => {
      throw new UserFacingError('The key still can’t be read.', { cause });
    });
  }

  async function removeKey(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove the key?',
      message:
        'Your stocks and their positions stay, but their prices and alerts stop until you add a key.',
      confirmLabel: 'Remove',
    });
    if (!isConfirmed) return;
    await stockKey.removeKey();
    onRemoved();
    showToast({ message: 'Key removed' });
  }

  if (keyState.status === 'loading' || keyState.status === 'absent') return null;
  const isUnreadable = keyState.status === 'unreadable';
  return (
    <>
      {isUnreadable && (
        <Banner
          icon={Lock}
          title="Secure storage can’t be read"
          message="Your key wasn’t rejected. Retry, or enter it again."
          action={{ label: 'Retry', onPress: () => runAction(retryRead) }}
        />
      )}
      <ListSection>
        <ListRow accessible leading={<IconTile icon={KeyRound} />} title="Saved key">
          <Text variant={isUnreadable ? 'body' : 'number'} color="textMuted">
            {formatStockKeyState(keyState)}
          </Text>
        </ListRow>
        <Button label="Remove key" variant="destructiveLink" onPress={() => runAction(removeKey)} />
      </ListSection>
    </>
  );
}
