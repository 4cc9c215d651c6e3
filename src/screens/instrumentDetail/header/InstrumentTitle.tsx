import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { AssetLogo } from '../../../components/Logo';
import { PressableScale } from '../../../components/PressableScale';
import { SymbolText } from '../../../components/SymbolText';
import { Text } from '../../../components/Text';
import type { Instrument } from '../../../engine/instrument';
import type { Timeframe } from '../../../engine/timeframe';
import { formatSourceTag } from '../../../format/labels';
import { useSeries } from '../../../state/hooks/useSeries';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { useSourcePicker } from './useSourcePicker';

interface InstrumentTitleProps {
  instrument: Instrument;
  timeframe: Timeframe;
  /** Replaces the source tag. */
  caption?: string;
}

/** The logo, the symbol and the source of the chart. For a pair it opens the source picker. */
export const InstrumentTitle = memo(function InstrumentTitle({
  instrument,
  timeframe,
  caption,
}: InstrumentTitleProps): ReactNode {
  const openSourcePicker = useSourcePicker(instrument);
  const { series } = useSeries(instrument.id, timeframe);
  const sourceTag = formatSourceTag(instrument.primarySource, series?.source ?? null);
  const canChooseSource = instrument.kind === 'crypto';

  const content = (
    <>
      <AssetLogo asset={instrument} size={34} />
      <View style={styles.texts}>
        <SymbolText instrument={instrument} />
        {caption === undefined ? (
          <View style={styles.source}>
            <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.texts}>
              {sourceTag}
            </Text>
            {canChooseSource && <Icon glyph={ChevronDown} size={15} color="textMuted" />}
          </View>
        ) : (
          <Text
            variant="numberCaption"
            color="textMuted"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.caption}
          >
            {caption}
          </Text>
        )}
      </View>
    </>
  );

  if (!canChooseSource) return <View style={styles.title}>{content}</View>;
  return (
    <PressableScale
      aria-label={`Data source of ${instrument.displaySymbol}: ${sourceTag}`}
      onPress={openSourcePicker}
      style={styles.title}
    >
      {content}
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  title: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  texts: { flexShrink: 1 },
  source: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  // Gives the caption the source tag's height, so the symbol does not move.
  caption: { marginVertical: 1 },
});
