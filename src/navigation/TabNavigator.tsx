import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useIsTablet } from '../components/useIsTablet';
import { getUnseenEventIds } from '../engine/alerts/events';
import type { UserData } from '../engine/userData';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { MarketsScreen } from '../screens/markets/MarketsScreen';
import { OverviewScreen } from '../screens/overview/OverviewScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useUserData } from '../state/hooks/useUserData';
import type { TabRoutes } from './routes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabBar } from './TabBar';

const MAX_BADGE_COUNT = 99;

const Tabs = createBottomTabNavigator<TabRoutes>();

function formatAlertsBadge(data: UserData): string | undefined {
  const unseenCount = getUnseenEventIds(data).length;
  if (unseenCount === 0) return undefined;
  return unseenCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(unseenCount);
}

export function TabNavigator(): ReactNode {
  const isTablet = useIsTablet();
  const alertsBadge = useUserData(formatAlertsBadge);
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Markets" component={MarketsScreen} />
      {isTablet && <Tabs.Screen name="Overview" component={OverviewScreen} />}
      <Tabs.Screen name="Alerts" component={AlertsScreen} options={{ tabBarBadge: alertsBadge }} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
