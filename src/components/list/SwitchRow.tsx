import type { ReactNode } from 'react';

import { playHaptic } from '../../theme/haptics';
import { Toggle } from '../Toggle';
import { ListRow, type ListRowContent } from './ListRow';

interface SwitchRowProps extends ListRowContent {
  title: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactNode {
  function handlePress(): void {
    playHaptic('selection');
    onChange(!isOn);
  }

  return (
    <ListRow
      {...content}
      role="switch"
      aria-label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={isOn}
      onPress={handlePress}
    >
      <Toggle isOn={isOn} />
    </ListRow>
  );
}
