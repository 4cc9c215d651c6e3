import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, shadow } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { SlidingIndicator } from './SlidingIndicator';

const THUMB_SIZE = 22;

/**
 * Draws the saved state of a switch; its parent handles the press. A native switch moves before the
 * write, and so snaps back and forth until storage has confirmed it.
 */
export function Toggle({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.controlOutline }]}
    >
      <View style={styles.slots}>
        <SlidingIndicator index={isOn ? 1 : 0} slotCount={2}>
          <View style={[styles.thumb, { backgroundColor: colors.onPrimary }]} />
        </SlidingIndicator>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: radius.pill },
  slots: { width: 2 * THUMB_SIZE, height: THUMB_SIZE },
  thumb: { flex: 1, borderRadius: radius.pill, boxShadow: shadow.indicator },
});
