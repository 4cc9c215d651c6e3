import { max } from 'd3-array';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLocale } from '../../../components/LocaleProvider';
import { Text } from '../../../components/Text';
import { usePrice } from '../../../state/hooks/usePrice';
import { MONO_GLYPH_WIDTH_EM, typography } from '../../../theme/typography';
import type { SelectedCandle } from '../useDetail';
import { getReadoutColumns } from './readoutColumns';

const PRICE_COLUMN_COUNT = 4;
/** Fits "Volume" at `MAX_READOUT_FONT_SCALE`. */
const LAST_COLUMN_WIDTH = 50;
const MAX_READOUT_FONT_SCALE = 1.3;

interface CrosshairReadoutProps {
  instrumentId: string;
  candle: SelectedCandle;
  width: number;
}

/** The values of the candle under the crosshair. They share the largest font size that fits all. */
export const CrosshairReadout = memo(function CrosshairReadout({
  instrumentId,
  candle,
  width,
}: CrosshairReadoutProps): ReactNode {
  const locale = useLocale();
  const { fontScale } = useWindowDimensions();
  const { tickSize } = usePrice(instrumentId);
  const columns = getReadoutColumns(candle.data, candle.index, locale, tickSize);

  const priceColumnWidth = (width - LAST_COLUMN_WIDTH) / PRICE_COLUMN_COUNT;
  // One more character separates the columns.
  const characterCount = max(columns.flat(), ({ value }) => value.length)! + 1;
  const fontSize = Math.min(
    typography.numberCaption.fontSize * Math.min(fontScale, MAX_READOUT_FONT_SCALE),
    priceColumnWidth / (characterCount * MONO_GLYPH_WIDTH_EM),
  );

  return (
    <View testID="crosshair-readout" style={styles.columns}>
      {columns.map((fields, columnIndex) => (
        <View
          key={columnIndex}
          style={columnIndex < PRICE_COLUMN_COUNT ? styles.priceColumn : styles.lastColumn}
        >
          {fields.map(({ label, value, color = 'textMuted' }) => (
            <View key={label} accessible aria-label={`${label} ${value}`}>
              <Text
                variant="micro"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_READOUT_FONT_SCALE}
              >
                {label}
              </Text>
              <Text
                variant="numberCaption"
                allowFontScaling={false}
                numberOfLines={1}
                style={{ fontSize }}
              >
                {value}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  priceColumn: { flex: 1 },
  lastColumn: { width: LAST_COLUMN_WIDTH },
});
