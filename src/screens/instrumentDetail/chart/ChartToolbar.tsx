import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartLegend } from '../../../components/chart/ChartLegend';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../theme/layout';
import type { Detail } from '../useDetail';

/** The legend and the full-screen button. */
export function ChartToolbar({ detail }: { detail: Detail }): ReactNode {
  const { layers, isFullScreen, hasLoadFailed, actions } = detail;
  return (
    <View style={styles.toolbar}>
      <ChartLegend layers={layers} onToggle={actions.toggleLayer} />
      {!hasLoadFailed && (
        <IconButton
          icon={isFullScreen ? Minimize2 : Maximize2}
          iconSize={17}
          label={isFullScreen ? 'Exit full screen' : 'Full screen'}
          variant="plain"
          color="textMuted"
          onPress={actions.toggleFullScreen}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', paddingRight: spacing.xs },
});
