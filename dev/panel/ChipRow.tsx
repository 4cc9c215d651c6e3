import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../src/components/Text';
import { spacing } from '../../src/theme/layout';

export function ChipRow({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="bodyStrong">{title}</Text>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
