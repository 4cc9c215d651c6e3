import type { ReactNode } from 'react';

import { DISPLACEMENT } from '../../../engine/indicators/ichimoku';
import { calculateMidpoints } from '../../../engine/indicators/midpoints';
import type { ColorName } from '../../../theme/colors';
import { createFigureCandles } from './createFigureCandles';
import { Band, Candles, Curve, getValueX, Guide, Label, Marker } from './shapes';

/** Not drawn: they give Kijun a value from the first visible candle on. */
const WARM_UP_PRICES = [
  96, 92, 94, 88, 84, 86, 80, 76, 78, 72, 68, 70, 64, 60, 62, 56, 58, 52, 54, 48, 50, 46, 48, 44,
  42,
];
const VISIBLE_PRICES = [
  40, 34, 38, 30, 24, 30, 38, 35, 44, 38, 31, 37, 46, 54, 50, 60, 68, 64, 74, 70, 62, 66, 60, 68,
  78, 74, 86, 94, 90, 102, 114, 108, 112,
];
const ALL_CANDLES = createFigureCandles([...WARM_UP_PRICES, ...VISIBLE_PRICES]);
const VISIBLE_CANDLES = createFigureCandles(VISIBLE_PRICES);
const MIDPOINT_EXTENT = { right: 252 };

interface MidpointFigureProps {
  name: string;
  period: number;
  lineColor: ColorName;
  labelColor: ColorName;
}

function MidpointFigure({ name, period, lineColor, labelColor }: MidpointFigureProps): ReactNode {
  const candleCount = VISIBLE_CANDLES.length;
  const midpoints = calculateMidpoints(ALL_CANDLES, period)
    .filter((midpoint) => midpoint !== null)
    .slice(-candleCount);
  const periodCandles = VISIBLE_CANDLES.slice(-period);
  const high = Math.max(...periodCandles.map((candle) => candle.high));
  const low = Math.min(...periodCandles.map((candle) => candle.low));
  const middle = (high + low) / 2;
  const left = getValueX(candleCount - period - 0.5, candleCount, MIDPOINT_EXTENT);
  const right = getValueX(candleCount - 0.5, candleCount, MIDPOINT_EXTENT);
  return (
    <>
      <Band upper={[high, high]} lower={[low, low]} color={lineColor} left={left} right={right} />
      <Candles candles={VISIBLE_CANDLES} bodyWidth={4.5} {...MIDPOINT_EXTENT} />
      <Curve values={midpoints} color={lineColor} {...MIDPOINT_EXTENT} />
      <Marker at={[MIDPOINT_EXTENT.right, middle]} color={lineColor} />
      <Label at={[264, high - 3]} anchor="start" text="High" />
      <Label at={[264, middle]} anchor="start" color={labelColor} text={name} />
      <Label at={[264, low + 3]} anchor="start" text="Low" />
      <Label at={[(left + right) / 2, high + 10]} text={`Last ${period} candles`} />
    </>
  );
}

export function TenkanFigure(): ReactNode {
  return <MidpointFigure name="Tenkan" period={9} lineColor="tenkan" labelColor="accent" />;
}

export function KijunFigure(): ReactNode {
  return <MidpointFigure name="Kijun" period={26} lineColor="kijun" labelColor="warning" />;
}

const CLOUD_CANDLES = createFigureCandles([
  46, 40, 44, 36, 30, 36, 32, 40, 47, 58, 66, 61, 72, 80, 75, 90, 99, 94, 106, 114, 109, 120,
]);

export function CloudFigure(): ReactNode {
  return (
    <>
      <Band
        upper={[88, 88, 88, 88, 86, 84, 82, 76, 66]}
        lower={[62, 58, 55, 52, 52, 53, 56, 60, 66]}
        color="candleDown"
        right={208}
      />
      <Band upper={[66, 76, 84, 90, 92]} lower={[66, 62, 62, 62, 64]} color="candleUp" left={208} />
      <Candles candles={CLOUD_CANDLES} bodyWidth={6} left={20} right={208} />
      <Label at={[16, 15]} anchor="start" color="loss" text="Below: trend down" />
      <Label at={[22, 73]} anchor="start" color="text" text="Inside: unclear" />
      <Label at={[220, 116]} anchor="start" color="gain" text="Above: trend up" />
      <Label at={[304, 50]} anchor="end" text="Cloud ahead" />
    </>
  );
}

const LAGGING_CANDLES = createFigureCandles([
  34, 28, 33, 25, 20, 27, 34, 30, 38, 32, 26, 33, 40, 36, 44, 38, 46, 52, 47, 55, 50, 44, 50, 58,
  54, 62, 70, 65, 74, 68, 62, 70, 80, 76, 86, 95, 90, 84, 92, 101, 97, 112,
]);

export function LaggingLineFigure(): ReactNode {
  const closes = LAGGING_CANDLES.slice(DISPLACEMENT).map((candle) => candle.close);
  const endX = getValueX(closes.length - 1, LAGGING_CANDLES.length);
  return (
    <>
      <Guide from={[endX, 112]} to={[304, 112]} />
      <Guide from={[endX, 112]} to={[endX, 48]} />
      <Candles candles={LAGGING_CANDLES} bodyWidth={4.5} />
      <Curve values={closes} color="laggingSpan" right={endX} />
      <Marker at={[endX, 112]} color="textMuted" />
      <Label at={[16, 108]} anchor="start" color="text" text="Lagging line" />
      <Label at={[210, 122]} text="Last close, 26 candles back" />
      <Label at={[endX + 6, 86]} anchor="start" color="gain" text="Above price" />
    </>
  );
}
