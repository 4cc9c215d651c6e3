import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../theme/ThemeProvider';
import type { Detail } from '../useDetail';
import { ChartToolbar } from './ChartToolbar';
import { TimeframeChart } from './TimeframeChart';

/** The selected chart under its toolbar, from edge to edge. Children come before the toolbar. */
export function ChartPanel({ detail, children }: PropsWithChildren<{ detail: Detail }>): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <View style={styles.controls}>
        {children}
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
  toolbar: { flex: 1 },
});
