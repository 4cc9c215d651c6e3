import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useIsTablet } from '../components/useIsTablet';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { MarketsScreen } from '../screens/markets/MarketsScreen';
import { OverviewScreen } from '../screens/overview/OverviewScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { renderScreenLayout } from './renderScreenLayout';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const isTablet = useIsTablet();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Markets" component={MarketsScreen} />
      {isTablet && <Tabs.Screen name="Overview" component={OverviewScreen} />}
      <Tabs.Screen name="Alerts" component={AlertsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
