import Bell from 'lucide-react-native/icons/bell';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type ColorName } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';
import { Icon } from '../../Icon';
import { useLocale } from '../../LocaleProvider';
import { getPriceAxisContent } from '../geometry/axisContent';
import type { ChartFrame } from '../geometry/chartFrame';
import {
  formatAxisPrice,
  TAG_HEIGHT,
  TAG_MARGIN,
  TAG_PADDING,
  TAG_RADIUS,
} from '../geometry/chartLayout';
import type { PriceTag, PriceTagKind } from '../geometry/priceTags';
import { AxisText, TickLabel } from './AxisText';

const TAG_COLORS: Record<PriceTagKind, { foreground: ColorName; background: ColorName }> = {
  risingPrice: { foreground: 'surface', background: 'gain' },
  fallingPrice: { foreground: 'surface', background: 'loss' },
  alert: TONES.accent,
  average: TONES.neutral,
  crosshair: { foreground: 'surface', background: 'text' },
};

const OVERFLOW_ARROWS = { above: '↑', below: '↓' };
/** Each bell is an SVG, so a limit keeps the element count independent of the alert count. */
const MAX_BELL_COUNT = 2;

interface TagRowProps extends PriceTag {
  frame: ChartFrame;
  hasBell: boolean;
}

/** A tag fills the axis. Its bell, caption and arrow extend it into the plot. */
const TagRow = memo(function TagRow({ frame, hasBell, ...tag }: TagRowProps): ReactNode {
  const { data, layout } = frame;
  const { colors } = useTheme();
  const locale = useLocale();
  const { foreground, background } = TAG_COLORS[tag.kind];
  const priceWidth = layout.width - layout.plotWidth - 2 * (TAG_MARGIN + TAG_PADDING);
  return (
    <View
      testID={`${tag.kind}-tag`}
      style={[styles.tag, { top: tag.y - TAG_HEIGHT / 2, backgroundColor: colors[background] }]}
    >
      {hasBell && <Icon glyph={Bell} size={12} color={foreground} />}
      {tag.kind === 'average' && (
        <AxisText variant="micro" color={foreground}>
          Avg
        </AxisText>
      )}
      {tag.overflow && <AxisText color={foreground}>{OVERFLOW_ARROWS[tag.overflow]}</AxisText>}
      <AxisText color={foreground} style={{ minWidth: priceWidth }}>
        {formatAxisPrice(tag.price, data, locale)}
      </AxisText>
    </View>
  );
});

interface PriceAxisProps {
  frame: ChartFrame;
  levelTags: readonly PriceTag[];
  crosshairTag: PriceTag | null;
}

export function PriceAxis({ frame, levelTags, crosshairTag }: PriceAxisProps): ReactNode {
  const { tags, labels } = getPriceAxisContent(frame, levelTags, crosshairTag);
  const labelLeft = frame.layout.plotWidth + TAG_MARGIN + TAG_PADDING;
  const tagsWithBell = tags.filter(({ kind }) => kind === 'alert').slice(0, MAX_BELL_COUNT);
  return (
    <>
      {labels.map(({ label, y }, index) => (
        <TickLabel key={index} label={label} left={labelLeft} y={y} />
      ))}
      {tags.map((tag, index) => (
        <TagRow key={index} {...tag} frame={frame} hasBell={tagsWithBell.includes(tag)} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  tag: {
    position: 'absolute',
    right: TAG_MARGIN,
    height: TAG_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: TAG_PADDING,
    borderRadius: TAG_RADIUS,
  },
});
