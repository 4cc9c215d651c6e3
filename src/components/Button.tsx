import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { radius, spacing } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconGlyph } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const VARIANTS = {
  primary: { fill: 'primary', foreground: 'onPrimary' },
  secondary: { fill: 'surfaceElevated', foreground: 'text' },
  destructive: { fill: 'destructive', foreground: 'onPrimary' },
  link: { fill: null, foreground: 'accent' },
  destructiveLink: { fill: null, foreground: 'loss' },
} as const satisfies Record<string, { fill: ColorName | null; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconGlyph;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { fill } = VARIANTS[variant];
  const foreground = isDisabled ? 'textMuted' : VARIANTS[variant].foreground;
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        fill && { backgroundColor: colors[isDisabled ? 'surfaceElevated' : fill] },
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon glyph={icon} size={18} color={foreground} />}
      <Text variant="heading" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
