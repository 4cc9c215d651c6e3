import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityProps } from 'react-native';

import { spacing } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../Text';

export interface ListRowContent {
  /** A string is set in the row's own style. */
  title: ReactNode;
  subtitle?: string;
  leading?: ReactNode;
}

interface ListRowProps extends ListRowContent, AccessibilityProps, PropsWithChildren {
  onPress?: () => void;
}

/** A row of a `ListSection`. Children are drawn at its trailing edge. */
export function ListRow({
  title,
  subtitle,
  leading,
  onPress,
  children,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const content = (
    <>
      {leading}
      <View style={styles.titles}>
        {typeof title === 'string' ? <Text variant="bodyStrong">{title}</Text> : title}
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {children !== undefined && <View style={styles.trailing}>{children}</View>}
    </>
  );

  if (!onPress) {
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      {...accessibilityProps}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        { backgroundColor: pressed ? colors.surfaceElevated : colors.surface },
      ]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  titles: { flex: 1 },
  trailing: { maxWidth: '65%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
