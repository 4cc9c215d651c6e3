import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '../theme/colors';
import { radius, spacing } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { TextButton, type LabelledAction } from './TextButton';

interface BannerProps {
  icon: IconGlyph;
  title: string;
  message?: string;
  tone?: Tone;
  action?: LabelledAction;
}

export function Banner({ icon, title, message, tone = 'warning', action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon glyph={icon} color={foreground} />
      <View accessible role="alert" style={styles.texts}>
        <Text variant="label">{title}</Text>
        {message !== undefined && (
          <Text variant="caption" style={styles.message}>
            {message}
          </Text>
        )}
      </View>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  texts: { flex: 1, paddingVertical: 10 },
  // textMuted is below 4.5:1 on the dark tints.
  message: { opacity: 0.75 },
});
