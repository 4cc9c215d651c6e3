import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '../theme/colors';
import { radius, spacing } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { BrandMark } from './BrandMark';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

interface StatusViewProps extends PropsWithChildren {
  /** Defaults to the brand mark. */
  icon?: IconGlyph;
  /** `accent` for an empty state, `neutral` for an error. */
  tone?: Tone;
  title: string;
  message: string;
}

/** An empty or error state. Children are its actions. Place it in a scroll view with `flexGrow: 1`. */
export function StatusView({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: StatusViewProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.figure, { backgroundColor: colors[background] }]}>
        {icon ? <Icon glyph={icon} size={44} color={foreground} /> : <BrandMark size={72} />}
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  figure: {
    width: 112,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radius.pill,
  },
  actions: { alignSelf: 'stretch', gap: spacing.xs, marginTop: spacing.md },
});
