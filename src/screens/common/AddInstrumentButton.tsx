import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import type { StackNavigation } from '../../navigation/routes';

export function AddInstrumentButton(): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  return (
    <IconButton
      icon={Plus}
      label="Add instrument"
      variant="primary"
      onPress={() => navigation.navigate('AddInstrument')}
    />
  );
}
