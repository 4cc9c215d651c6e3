import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TextField } from '../../components/form/TextField';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import type { Instrument } from '../../engine/instrument';
import { spacing } from '../../theme/layout';

const MAX_QUERY_LENGTH = 40;

const FIELD_PROPS = {
  crypto: {
    label: 'Search pairs',
    placeholder: 'Bitcoin, ETH or SOL/USDT',
    autoCapitalize: 'none',
  },
  stock: { label: 'Ticker', placeholder: 'Ticker, such as AAPL', autoCapitalize: 'characters' },
} as const;

interface QueryFieldProps {
  kind: Instrument['kind'];
  text: string;
  error: string | null;
  onChangeText: (text: string) => void;
}

export function QueryField({ kind, text, error, onChangeText }: QueryFieldProps): ReactNode {
  const clearButton = (
    <View style={{ marginRight: -spacing.md }}>
      <IconButton
        icon={CircleX}
        label="Clear text"
        variant="plain"
        color="textMuted"
        onPress={() => onChangeText('')}
      />
    </View>
  );
  return (
    <TextField
      {...FIELD_PROPS[kind]}
      isLabelHidden
      autoFocus
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      maxLength={MAX_QUERY_LENGTH}
      value={text}
      error={error}
      onChangeText={onChangeText}
      leading={<Icon glyph={Search} color="textMuted" />}
      trailing={text !== '' && clearButton}
    />
  );
}
