import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { radius } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';
import { CandlesFigure, TimeframesFigure, VolumeFigure } from './figures/basicFigures';
import {
  CloudFigure,
  KijunFigure,
  LaggingLineFigure,
  TenkanFigure,
} from './figures/ichimokuFigures';
import { AtrFigure, RsiFigure } from './figures/indicatorFigures';
import { ScoreFigure } from './figures/ScoreFigure';
import { FIGURE_HEIGHT, FIGURE_WIDTH } from './figures/shapes';
import {
  CrossFigure,
  DivergenceFigure,
  MomentumFigure,
  StructureFigure,
} from './figures/signFigures';
import { GLOSSARY, type TermId } from './glossary';

const FIGURES: Record<TermId, ComponentType> = {
  candles: CandlesFigure,
  timeframes: TimeframesFigure,
  volume: VolumeFigure,
  tenkan: TenkanFigure,
  kijun: KijunFigure,
  cloud: CloudFigure,
  laggingLine: LaggingLineFigure,
  rsi: RsiFigure,
  atr: AtrFigure,
  cross: CrossFigure,
  momentum: MomentumFigure,
  structure: StructureFigure,
  divergence: DivergenceFigure,
  score: ScoreFigure,
};

/** Beyond this scale, the labels of a figure would be larger than the text around it. */
const MAX_SCALE = 1.25;

export function TermFigure({ termId }: { termId: TermId }): ReactNode {
  const { colors } = useTheme();
  const Figure = FIGURES[termId];
  return (
    <View
      accessible
      role="img"
      aria-label={GLOSSARY[termId].figureDescription}
      style={[styles.frame, { backgroundColor: colors.background, borderColor: colors.border }]}
    >
      <View aria-hidden style={styles.canvas}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${FIGURE_WIDTH} ${FIGURE_HEIGHT}`}>
          <Figure />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.control, borderWidth: 1 },
  canvas: {
    width: '100%',
    maxHeight: FIGURE_HEIGHT * MAX_SCALE,
    aspectRatio: FIGURE_WIDTH / FIGURE_HEIGHT,
    alignSelf: 'center',
  },
});
