import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { MAX_COLUMN_WIDTH, spacing } from '../../theme/layout';
import { AlertsSection } from './AlertsSection';
import { AppSection } from './AppSection';
import { MarketDataSection } from './MarketDataSection';
import { WidgetSection } from './WidgetSection';

/** In a narrower window, each of two columns would be narrower than a small phone. */
const TWO_COLUMN_MIN_WIDTH = 720;

export function SettingsScreen(): ReactNode {
  const hasTwoColumns = useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH;
  const columnStyle = [styles.column, hasTwoColumns && styles.halfWidth];
  return (
    <Screen maxWidth={hasTwoColumns ? undefined : MAX_COLUMN_WIDTH}>
      <ScreenHeader title="Settings" />
      <ScrollView contentContainerStyle={[styles.content, hasTwoColumns && styles.sideBySide]}>
        <View style={columnStyle}>
          <MarketDataSection />
          <AlertsSection />
        </View>
        <View style={columnStyle}>
          <WidgetSection />
          <AppSection />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  sideBySide: { flexDirection: 'row' },
  column: { gap: spacing.lg },
  halfWidth: { flex: 1 },
});
