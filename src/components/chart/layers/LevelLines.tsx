import type { ReactNode } from 'react';

import type { ChartFrame } from '../geometry/chartFrame';
import { buildHorizontalLines } from '../geometry/pathCommands';
import type { PriceTag, PriceTagKind } from '../geometry/priceTags';
import { Stroke } from './svgPrimitives';

const LAST_PRICE_DASH_PATTERN = [1.5, 3];
const LEVEL_DASH_PATTERN = [5, 4];

interface LevelLinesProps {
  frame: ChartFrame;
  tags: readonly PriceTag[];
}

/** Horizontal lines at the last price, the active alerts and the average purchase price. */
export function LevelLines({ frame, tags }: LevelLinesProps): ReactNode {
  function buildLines(kind: PriceTagKind): string {
    const visibleTags = tags.filter((tag) => tag.kind === kind && tag.overflow === null);
    return buildHorizontalLines(
      visibleTags.map(({ lineY }) => lineY),
      frame.layout.plotWidth,
    );
  }

  return (
    <>
      <Stroke path={buildLines('average')} color="textMuted" dashPattern={LEVEL_DASH_PATTERN} />
      <Stroke path={buildLines('alert')} color="accent" dashPattern={LEVEL_DASH_PATTERN} />
      <Stroke path={buildLines('risingPrice')} color="gain" dashPattern={LAST_PRICE_DASH_PATTERN} />
      <Stroke
        path={buildLines('fallingPrice')}
        color="loss"
        dashPattern={LAST_PRICE_DASH_PATTERN}
      />
    </>
  );
}
