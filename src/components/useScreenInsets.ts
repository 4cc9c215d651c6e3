import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

/** Returns the safe-area insets, without the bottom one where the tab bar applies it. */
export function useScreenInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return hasTabBar ? { ...insets, bottom: 0 } : insets;
}
