import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, radius } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconGlyph } from './Icon';
import { PressableScale } from './PressableScale';

const VARIANT_FILLS = { primary: 'primary', muted: 'surfaceElevated', plain: null } as const;

interface IconButtonProps {
  icon: IconGlyph;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_FILLS;
  color?: ColorName;
  iconSize?: number;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  color = variant === 'primary' ? 'onPrimary' : 'text',
  iconSize,
  isFilled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const fill = VARIANT_FILLS[variant];
  return (
    <PressableScale aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.disc, fill && { backgroundColor: colors[fill] }]}>
        <Icon glyph={icon} color={color} size={iconSize} isFilled={isFilled} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 2 },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
