import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';

/** Draws an unread dot on the corner of its child. The row's label carries the same fact. */
export function NewEventMarker({
  isNew,
  children,
}: PropsWithChildren<{ isNew: boolean }>): ReactNode {
  const { colors } = useTheme();
  return (
    <View>
      {children}
      {isNew && (
        <View
          style={[styles.dot, { backgroundColor: colors.accent, borderColor: colors.surface }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: 13,
    height: 13,
    borderRadius: radius.pill,
    borderWidth: 2,
  },
});
