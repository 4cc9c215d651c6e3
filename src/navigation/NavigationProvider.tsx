import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type Theme,
} from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { useTheme } from '../theme/ThemeProvider';
import { PORTFOLIO_PATH, URL_PREFIX, type StackRoutes } from './routes';

const linking: LinkingOptions<StackRoutes> = {
  prefixes: [URL_PREFIX],
  config: { screens: { Tabs: { screens: { Markets: `:view(markets|${PORTFOLIO_PATH})?` } } } },
};

export function NavigationProvider({ children }: PropsWithChildren): ReactNode {
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    (): Theme => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.primary,
      },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}
