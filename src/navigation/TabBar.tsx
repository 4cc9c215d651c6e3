import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from '../components/Icon';
import { PressableScale } from '../components/PressableScale';
import { SlidingIndicator } from '../components/SlidingIndicator';
import { Text } from '../components/Text';
import { playHaptic } from '../theme/haptics';
import { MAX_COLUMN_WIDTH, radius, spacing } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, IconGlyph> = {
  Markets: ChartCandlestick,
  Overview: LayoutGrid,
  Alerts: Bell,
  Settings,
};

interface TabProps {
  name: keyof TabRoutes;
  badge: number | string | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ name, badge, isSelected, onPress }: TabProps): ReactNode {
  const { colors } = useTheme();
  const color = isSelected ? 'accent' : 'textMuted';
  return (
    <PressableScale
      aria-label={badge === undefined ? `${name} tab` : `${name} tab, ${badge} new`}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.iconSlot}>
        <Icon glyph={TAB_ICONS[name]} size={22} color={color} />
        {badge !== undefined && (
          <View style={[styles.badge, { backgroundColor: colors.primary }]}>
            <Text variant="micro" color="onPrimary" allowFontScaling={false}>
              {badge}
            </Text>
          </View>
        )}
      </View>
      <Text variant="micro" color={color} maxFontSizeMultiplier={1.3}>
        {name}
      </Text>
    </PressableScale>
  );
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();

  function selectTab(route: BottomTabBarProps['state']['routes'][number], index: number): void {
    // A list scrolls to its top on this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index === state.index) return;
    playHaptic('selection');
    navigation.navigate(route.name, route.params);
  }

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: Math.max(insets.bottom, spacing.sm),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={styles.tabs}>
        <SlidingIndicator index={state.index} slotCount={state.routes.length}>
          <View style={[styles.iconSlot, { backgroundColor: colors.accentTint }]} />
        </SlidingIndicator>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as keyof TabRoutes}
            badge={descriptors[route.key]?.options.tabBarBadge}
            isSelected={index === state.index}
            onPress={() => selectTab(route, index)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', paddingTop: spacing.sm, borderTopWidth: 1 },
  tabs: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  iconSlot: {
    width: 56,
    height: 28,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  badge: {
    position: 'absolute',
    top: -3,
    left: 31,
    minWidth: 16,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
});
