import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { PropsWithChildren, ReactNode } from 'react';

import { playHaptic } from '../../theme/haptics';
import { Icon } from '../Icon';
import { ListRow, type ListRowContent } from './ListRow';

interface OptionRowProps extends ListRowContent, PropsWithChildren {
  isChecked: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

/** A selectable row. Children are drawn before its check mark. */
export function OptionRow({
  isChecked,
  onPress,
  role = 'radio',
  accessibilityLabel,
  children,
  ...content
}: OptionRowProps): ReactNode {
  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <ListRow
      {...content}
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={handlePress}
    >
      {children}
      <Icon
        glyph={isChecked ? CircleCheck : Circle}
        size={22}
        color={isChecked ? 'accent' : 'controlOutline'}
      />
    </ListRow>
  );
}
