import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import type { StackNavigation } from '../../navigation/routes';
import { useSetting, useUserData } from '../../state/hooks/useUserData';
import { playHaptic } from '../../theme/haptics';
import { useSettingsUpdater } from '../common/useSettingsUpdater';

export function PortfolioHeaderActions(): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const saveSettings = useSettingsUpdater();
  const hideAmounts = useSetting('hideAmounts');
  const hasPositions = useUserData((data) => data.positions.length > 0);

  function toggleAmounts(): void {
    playHaptic('selection');
    saveSettings({ hideAmounts: !hideAmounts });
  }

  return (
    <>
      {hasPositions && (
        <IconButton
          icon={hideAmounts ? EyeOff : Eye}
          label={hideAmounts ? 'Show amounts' : 'Hide amounts'}
          onPress={toggleAmounts}
        />
      )}
      <IconButton
        icon={Plus}
        label="Add position"
        variant="primary"
        onPress={() => navigation.navigate('PositionEditor')}
      />
    </>
  );
}
