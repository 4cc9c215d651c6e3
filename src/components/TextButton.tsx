import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../theme/layout';
import { Icon, type IconGlyph } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface TextButtonProps extends LabelledAction {
  /** Drawn after the label. */
  icon?: IconGlyph;
}

/** A small inline action, as in a banner, a toast or a field. */
export function TextButton({ label, onPress, icon }: TextButtonProps): ReactNode {
  return (
    <PressableScale aria-label={label} onPress={onPress} style={styles.button}>
      <Text variant="label" color="accent">
        {label}
      </Text>
      {icon && <Icon glyph={icon} size={16} color="accent" />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
