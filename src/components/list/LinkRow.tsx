import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { ListRow, type ListRowContent } from './ListRow';

interface LinkRowProps extends ListRowContent {
  value?: string;
  onPress: () => void;
}

/** A row that opens a screen or a sheet. */
export function LinkRow({ value, ...rowProps }: LinkRowProps): ReactNode {
  return (
    <ListRow {...rowProps}>
      {value !== undefined && (
        <Text color="textMuted" numberOfLines={1} style={{ flexShrink: 1 }}>
          {value}
        </Text>
      )}
      <Icon glyph={ChevronRight} size={18} color="textMuted" />
    </ListRow>
  );
}
