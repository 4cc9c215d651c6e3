import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { App } from '../src/App';
import { Text } from '../src/components/Text';
import { useStoreState } from '../src/state/hooks/useStoreSelector';
import { StoresProvider } from '../src/state/StoresProvider';
import { ThemeProvider, useTheme } from '../src/theme/ThemeProvider';
import { appInstance } from './appInstance';
import { DevPanel } from './panel/DevPanel';
import { DEV_BAR_HEIGHT, isPanelOpen } from './panel/panelState';
import { IS_LIVE_MARKET } from './services/devServices';

function DevBar(): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Pressable
      role="button"
      onPress={() => isPanelOpen.setState(true)}
      style={[
        styles.bar,
        {
          height: DEV_BAR_HEIGHT + bottom,
          paddingBottom: bottom,
          backgroundColor: colors.surfaceElevated,
        },
      ]}
    >
      <Text variant="micro" color="textMuted">
        {IS_LIVE_MARKET ? 'Live exchanges' : 'Sample data'}
      </Text>
    </Pressable>
  );
}

export function DevRoot(): ReactNode {
  const instance = useStoreState(appInstance);
  const isOpen = useStoreState(isPanelOpen);
  if (!instance) return null;
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <View aria-hidden={isOpen} style={styles.app}>
          <View style={styles.app}>
            <App key={instance.id} stores={instance.stores} />
          </View>
          <DevBar />
        </View>
        {isOpen && (
          <View testID="dev-panel" style={StyleSheet.absoluteFill}>
            <StoresProvider stores={instance.stores}>
              <DevPanel />
            </StoresProvider>
          </View>
        )}
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: 'hidden' },
  bar: { alignItems: 'center', justifyContent: 'center' },
});
