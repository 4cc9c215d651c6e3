import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type Theme,
} from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { Linking } from 'react-native';

import { useSheet } from '../components/sheet/SheetProvider';
import { useTheme } from '../theme/ThemeProvider';
import { PORTFOLIO_PATH, URL_PREFIX, type StackRoutes } from './routes';

function createLinkingOptions(closeSheet: () => void): LinkingOptions<StackRoutes> {
  return {
    prefixes: [URL_PREFIX],
    config: { screens: { Tabs: { screens: { Markets: `:view(markets|${PORTFOLIO_PATH})?` } } } },
    // The default discards the URL after 150 ms, which a cold start can exceed.
    getInitialURL: () => Linking.getInitialURL(),
    subscribe: (listener) => {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        // First, because the navigation can open the sheet that guards an unsaved form.
        closeSheet();
        listener(url);
      });
      return () => subscription.remove();
    },
  };
}

export function NavigationProvider({ children }: PropsWithChildren): ReactNode {
  const { colors, isDark } = useTheme();
  const { closeSheet } = useSheet();
  const linking = useMemo(() => createLinkingOptions(closeSheet), [closeSheet]);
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
