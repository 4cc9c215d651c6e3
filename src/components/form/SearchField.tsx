import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '../../theme/layout';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 40;

interface SearchFieldProps extends ComponentProps<typeof TextField> {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const clearButton = (
    <View style={{ marginRight: -spacing.md }}>
      <IconButton
        icon={CircleX}
        label="Clear text"
        variant="plain"
        color="textMuted"
        onPress={() => props.onChangeText('')}
      />
    </View>
  );
  return (
    <TextField
      isLabelHidden
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon glyph={Search} color="textMuted" />}
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
