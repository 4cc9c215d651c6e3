import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';
import { TimeframeTabs } from '../TimeframeTabs';
import type { Detail } from '../useDetail';
import { useIsWideWindow } from '../useIsWideWindow';
import { ChartToolbar } from './ChartToolbar';
import { TimeframeChart } from './TimeframeChart';

/** The selected chart under its toolbar, from edge to edge. In a wide window it has the tabs too. */
export function ChartPanel({ detail }: { detail: Detail }): ReactNode {
  const { colors } = useTheme();
  const isWide = useIsWideWindow();
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <View style={styles.controls}>
        {isWide && (
          <View style={styles.tabs}>
            <TimeframeTabs detail={detail} />
          </View>
        )}
        <View style={styles.toolbar}>
          <ChartToolbar detail={detail} />
        </View>
      </View>
      <TimeframeChart detail={detail} timeframe={detail.timeframe} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, borderTopWidth: 1, borderBottomWidth: 1 },
  controls: { flexDirection: 'row', alignItems: 'center' },
  tabs: { width: 280, marginLeft: spacing.sm, marginVertical: 2 },
  toolbar: { flex: 1 },
});
