import Triangle from 'lucide-react-native/icons/triangle';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { playHaptic } from '../../theme/haptics';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import { Text } from '../Text';
import {
  OPTIONAL_LAYERS,
  type LayerVisibility,
  type OptionalLayer,
} from './geometry/layerVisibility';

const ENTRY_PADDING = 5;

const LAYER_LABELS: Record<OptionalLayer, string> = {
  tenkan: 'Tenkan',
  kijun: 'Kijun',
  laggingSpan: 'Lagging',
  cloud: 'Cloud',
  crosses: 'Cross',
};

function Swatch({ layer }: { layer: OptionalLayer }): ReactNode {
  const { colors } = useTheme();
  if (layer === 'crosses') return <Icon glyph={Triangle} size={9} color="gain" isFilled />;
  if (layer === 'cloud')
    return <View style={[styles.areaSwatch, { backgroundColor: colors.candleUp }]} />;
  return <View style={[styles.lineSwatch, { backgroundColor: colors[layer] }]} />;
}

interface ChartLegendProps {
  layers: LayerVisibility;
  onToggle: (layer: OptionalLayer) => void;
}

/** Each entry shows or hides its layer. With large text the row scrolls. */
export const ChartLegend = memo(function ChartLegend({
  layers,
  onToggle,
}: ChartLegendProps): ReactNode {
  function toggleLayer(layer: OptionalLayer): void {
    playHaptic('selection');
    onToggle(layer);
  }

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.legend}
      contentContainerStyle={styles.entries}
    >
      {OPTIONAL_LAYERS.map((layer) => (
        <PressableScale
          key={layer}
          role="switch"
          aria-label={`Show ${LAYER_LABELS[layer]}`}
          aria-checked={layers[layer]}
          onPress={() => toggleLayer(layer)}
          style={styles.entry}
        >
          <View style={!layers[layer] && styles.hiddenSwatch}>
            <Swatch layer={layer} />
          </View>
          <Text variant="micro" color="textMuted" style={!layers[layer] && styles.hiddenLabel}>
            {LAYER_LABELS[layer]}
          </Text>
        </PressableScale>
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  legend: { flexGrow: 0 },
  entries: { paddingLeft: spacing.lg - ENTRY_PADDING },
  entry: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: ENTRY_PADDING,
  },
  lineSwatch: { width: 11, height: 2, borderRadius: 1 },
  areaSwatch: { width: 11, height: 8, borderRadius: 2, opacity: 0.35 },
  hiddenSwatch: { opacity: 0.3 },
  hiddenLabel: { textDecorationLine: 'line-through' },
});
