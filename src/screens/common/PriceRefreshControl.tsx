import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { useManualRefresh } from './useManualRefresh';

/** Pull to refresh. On Android, ScrollView injects `style` and itself as `children`. */
export function PriceRefreshControl(injectedProps: Partial<RefreshControlProps>): ReactNode {
  const { colors } = useTheme();
  const { isRefreshing, startRefresh } = useManualRefresh();
  return (
    <RefreshControl
      {...injectedProps}
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceSelected}
    />
  );
}
