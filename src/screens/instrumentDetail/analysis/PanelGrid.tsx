import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { spacing } from '../../../theme/layout';

const MIN_CELL_WIDTH = 320;

/** Stacks its cells in one column, or in two where both fit, as on an upright tablet. */
export function PanelGrid(props: PropsWithChildren<AccessibilityProps>): ReactNode {
  return <View {...props} style={styles.grid} />;
}

export function PanelCell({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.cell}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg, columnGap: spacing.md },
  cell: { flexBasis: MIN_CELL_WIDTH, flexGrow: 1, flexShrink: 1, gap: spacing.lg },
});
