import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { useScreenInsets } from './useScreenInsets';

interface ScreenProps extends PropsWithChildren {
  /** Centres the content in a column of at most this width. */
  maxWidth?: number;
}

/** The root of every screen. It applies the safe-area insets. */
export function Screen({ maxWidth, children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useScreenInsets();
  const insetStyle = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <View style={[styles.screen, insetStyle, { backgroundColor: colors.background }]}>
      <View style={[styles.column, { maxWidth }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%' },
});
