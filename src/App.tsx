import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { LocaleProvider } from './components/LocaleProvider';
import { SheetProvider } from './components/sheet/SheetProvider';
import { ToastProvider } from './components/Toast';
import { NavigationProvider } from './navigation/NavigationProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import type { Stores } from './state/createStores';
import { useStoreSelector } from './state/hooks/useStoreSelector';
import { StoresProvider, useStores } from './state/StoresProvider';
import { fontAssets } from './theme/fontAssets';
import { ThemeProvider } from './theme/ThemeProvider';

/** Keeps the splash screen up until the fonts and the stored data have loaded. */
function AppContent(): ReactNode {
  const stores = useStores();
  const status = useStoreSelector(stores.userData, (state) => state.status);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isLoaded = status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => void stores.loadStoredState(), [stores]);

  useEffect(() => (status === 'ready' ? stores.startSession() : undefined), [stores, status]);

  useEffect(() => {
    if (fontError) stores.services.logError('Font loading failed; using system fonts', fontError);
  }, [stores, fontError]);

  useEffect(() => {
    if (isLoaded) SplashScreen.hide();
  }, [isLoaded]);

  if (!isLoaded) return null;
  return status === 'failed' ? <RecoveryScreen /> : <RootNavigator />;
}

export function App({ stores }: { stores: Stores }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoresProvider stores={stores}>
          <LocaleProvider locale={stores.services.locale}>
            <ThemeProvider>
              <ToastProvider>
                <SheetProvider>
                  <NavigationProvider>
                    <StatusBar style="auto" />
                    <AppContent />
                  </NavigationProvider>
                </SheetProvider>
              </ToastProvider>
            </ThemeProvider>
          </LocaleProvider>
        </StoresProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
