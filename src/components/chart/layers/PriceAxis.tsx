import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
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
  LABEL_HEIGHT,
  TAG_HEIGHT,
  TAG_MARGIN,
  TAG_PADDING,
  TAG_RADIUS,
} from '../geometry/chartLayout';
import type { PriceTag, PriceTagKind } from '../geometry/priceTags';
import { AxisText } from './AxisText';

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

interface TagRowProps {
  frame: ChartFrame;
  tag: PriceTag;
  hasBell: boolean;
}

/** A tag fills the axis. Its bell, caption and arrow extend it into the plot. */
function TagRow({ frame: { data, layout }, tag, hasBell }: TagRowProps): ReactNode {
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
}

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
        <AxisText
          key={index}
          style={[styles.label, { left: labelLeft, top: y - LABEL_HEIGHT / 2 }]}
        >
          {label}
        </AxisText>
      ))}
      {tags.map((tag, index) => (
        <TagRow key={index} frame={frame} tag={tag} hasBell={tagsWithBell.includes(tag)} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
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
