import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import type { StackNavigation } from '../../navigation/routes';
import { updateSettings } from '../../state/actions/settingsActions';
import { useSetting } from '../../state/hooks/useUserData';
import { useStores } from '../../state/StoresProvider';
import { playHaptic } from '../../theme/haptics';
import { useActionRunner } from '../shared/useActionRunner';

export function PortfolioHeaderActions(): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const stores = useStores();
  const runAction = useActionRunner();
  const hideAmounts = useSetting('hideAmounts');

  function toggleAmounts(): void {
    playHaptic('selection');
    runAction(() => updateSettings(stores, { hideAmounts: !hideAmounts }));
  }

  return (
    <>
      <IconButton
        icon={hideAmounts ? EyeOff : Eye}
        label={hideAmounts ? 'Show amounts' : 'Hide amounts'}
        onPress={toggleAmounts}
      />
      <IconButton
        icon={Plus}
        label="Add position"
        variant="primary"
        onPress={() => navigation.navigate('PositionEditor')}
      />
    </>
  );
}
