import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { AboutScreen } from '../screens/about/AboutScreen';
import { AddInstrumentScreen } from '../screens/addInstrument/AddInstrumentScreen';
import { AlertEditorScreen } from '../screens/alertEditor/AlertEditorScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { GlossaryScreen } from '../screens/glossary/GlossaryScreen';
import { InstrumentDetailScreen } from '../screens/instrumentDetail/InstrumentDetailScreen';
import { PositionEditorScreen } from '../screens/positionEditor/PositionEditorScreen';
import { ReorderInstrumentsScreen } from '../screens/reorderInstruments/ReorderInstrumentsScreen';
import { StockKeyScreen } from '../screens/stockKey/StockKeyScreen';
import type { StackRoutes } from './routes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabNavigator } from './TabNavigator';
import { useNotificationTaps } from './useNotificationTaps';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator(): ReactNode {
  useNotificationTaps();
  return (
    <Stack.Navigator
      screenLayout={({ route, navigation, children }) => (
        <ScreenErrorBoundary onBack={route.name === 'Tabs' ? undefined : () => navigation.goBack()}>
          {children}
        </ScreenErrorBoundary>
      )}
      // A full-screen back swipe, the default from iOS 26, would compete with panning the chart.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="InstrumentDetail" component={InstrumentDetailScreen} />
      <Stack.Screen name="StockKey" component={StockKeyScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Glossary" component={GlossaryScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      {/* Forms are not native modals, which on iOS would cover the app's sheets and toasts. */}
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="AddInstrument" component={AddInstrumentScreen} />
        <Stack.Screen name="ReorderInstruments" component={ReorderInstrumentsScreen} />
        <Stack.Screen name="AlertEditor" component={AlertEditorScreen} />
        <Stack.Screen name="PositionEditor" component={PositionEditorScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
