import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { playHaptic } from '../theme/haptics';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconGlyph } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ChipProps {
  label?: string;
  /** Required when there is no `label`. */
  accessibilityLabel?: string;
  /** Drawn after the label. */
  icon?: IconGlyph;
  isSelected?: boolean;
  onPress: () => void;
}

/** A 32 dp pill inside a 44 dp touch target. */
export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  isSelected,
  onPress,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const foreground = isSelected ? 'accent' : 'textMuted';
  const surfaceStyle = isSelected
    ? { backgroundColor: colors.accentTint, borderColor: colors.accentTint }
    : { borderColor: colors.border };

  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.chip, surfaceStyle]}>
        {label !== undefined && (
          <Text variant="label" color={foreground} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        )}
        {icon && <Icon glyph={icon} size={15} color={foreground} />}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
