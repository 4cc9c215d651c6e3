import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme/layout';
import { KeyFigures } from '../header/KeyFigures';
import { TimeframeTabs } from '../TimeframeTabs';
import type { Detail } from '../useDetail';

/** The block between the header and a single chart. */
export function FiguresAndTabs({ detail }: { detail: Detail }): ReactNode {
  return (
    <View style={styles.block}>
      <KeyFigures detail={detail} />
      <TimeframeTabs detail={detail} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
