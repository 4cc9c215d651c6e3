import { pairs } from 'd3-array';
import { Fragment, type ReactNode } from 'react';

import { Bar, Guide, Label, Marker } from './shapes';

/** The score after each term has been added. */
const RUNNING_SCORES = [50, 65, 75, 85, 89, 84];
const TERM_LABELS = ['Cloud', 'Tenkan vs Kijun', 'Price vs Kijun', 'RSI', 'Divergence'];
const SCALE_Y = 32;

function getScoreX(score: number): number {
  return 20 + score * 2.8;
}

export function ScoreFigure(): ReactNode {
  const startX = getScoreX(50);
  const endX = getScoreX(84);
  return (
    <>
      <Bar x={startX} width={280} bottom={SCALE_Y - 3} top={SCALE_Y + 3} color="border" />
      <Guide from={[startX, SCALE_Y]} to={[startX, 130]} />
      <Guide from={[endX, SCALE_Y]} to={[endX, 54]} />
      {pairs(RUNNING_SCORES.map(getScoreX)).map(([fromX, toX], index) => {
        const y = 122 - index * 17;
        return (
          <Fragment key={y}>
            <Label at={[startX - 8, y]} anchor="end" text={TERM_LABELS[index]!} />
            <Bar
              x={(fromX + toX) / 2}
              width={Math.abs(toX - fromX)}
              bottom={y - 5}
              top={y + 5}
              color="scoreRing"
              opacity={toX > fromX ? 1 : 0.4}
            />
            <Label at={[Math.max(fromX, toX) + 8, y]} color="text" text={toX > fromX ? '+' : '−'} />
          </Fragment>
        );
      })}
      <Marker at={[startX, SCALE_Y]} color="textMuted" />
      <Marker at={[endX, SCALE_Y]} color="scoreRing" />
      <Label at={[getScoreX(0), 16]} anchor="start" text="0" />
      <Label at={[startX, 16]} text="50" />
      <Label at={[endX, 16]} color="accent" text="Score" />
      <Label at={[getScoreX(100), 16]} anchor="end" text="100" />
    </>
  );
}
