import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme/layout';
import { KeyFigures } from '../header/KeyFigures';
import { TimeframeTabs } from '../TimeframeTabs';
import type { Detail } from '../useDetail';
import { useIsWideWindow } from '../useIsWideWindow';

/** The block above a single chart. In a wide window, the header and the chart panel hold its parts. */
export function FiguresAndTabs({ detail }: { detail: Detail }): ReactNode {
  const isWide = useIsWideWindow();
  if (isWide && !detail.hasLoadFailed) return null;
  return (
    <View style={styles.block}>
      {!isWide && <KeyFigures detail={detail} />}
      <TimeframeTabs detail={detail} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
