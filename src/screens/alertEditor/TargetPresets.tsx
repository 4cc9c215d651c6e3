import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { useLocale } from '../../components/LocaleProvider';
import { formatDecimalInput, formatPercent, roundPrice } from '../../format/numbers';
import { spacing } from '../../theme/layout';

const PRESET_PERCENTS = [-10, -5, 5, 10];

interface TargetPresetsProps {
  price: number;
  tickSize: number | null;
  onSelect: (targetText: string) => void;
}

/** Targets at fixed percentages from `price`. */
export function TargetPresets({ price, tickSize, onSelect }: TargetPresetsProps): ReactNode {
  const locale = useLocale();

  function selectPreset(percent: number): void {
    const target = roundPrice(price * (1 + percent / 100), tickSize);
    onSelect(formatDecimalInput(target, locale));
  }

  return (
    <View style={styles.presets}>
      {PRESET_PERCENTS.map((percent) => (
        <View key={percent} style={styles.preset}>
          <Chip
            label={formatPercent(percent, locale, { maxDecimals: 0 })}
            onPress={() => selectPreset(percent)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
  },
  preset: { flexGrow: 1 },
});
