import type { ReactNode } from 'react';

import { spacing } from '../../theme/layout';
import { Text } from '../Text';

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text
      role="heading"
      variant="overline"
      color="textMuted"
      style={{ paddingHorizontal: spacing.xs }}
    >
      {title}
    </Text>
  );
}
