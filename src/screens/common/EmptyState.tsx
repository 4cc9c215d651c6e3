import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { StatusView } from '../../components/StatusView';
import { spacing } from '../../theme/layout';

/** Replaces an empty list. It scrolls when the window is too short for it. */
export function EmptyState(props: ComponentProps<typeof StatusView>): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StatusView {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
