import type { ReactNode } from 'react';

import { createFigureCandles } from './createFigureCandles';
import { Band, Candles, Curve, Guide, Label } from './shapes';

const RSI_CURVE = [
  62, 72, 66, 82, 92, 88, 106, 120, 112, 116, 96, 84, 88, 70, 58, 62, 44, 28, 20, 30, 26, 46, 58,
  54,
];

export function RsiFigure(): ReactNode {
  return (
    <>
      <Band upper={[100, 100]} lower={[40, 40]} color="rsi" right={284} />
      <Guide from={[16, 100]} to={[284, 100]} color="rsi" />
      <Guide from={[16, 40]} to={[284, 40]} color="rsi" />
      <Curve values={RSI_CURVE} color="rsi" right={284} />
      <Label at={[298, 100]} text="70" />
      <Label at={[298, 40]} text="30" />
      <Label at={[132, 118]} anchor="start" color="text" text="Overbought" />
      <Label at={[206, 22]} anchor="end" color="text" text="Oversold" />
    </>
  );
}

const CALM_CANDLES = createFigureCandles([74, 81, 75, 82, 76, 71, 79, 73, 80], 4);
const VOLATILE_CANDLES = createFigureCandles([62, 98, 58, 102, 70, 48, 94, 60, 100], 14);

export function AtrFigure(): ReactNode {
  return (
    <>
      <Band upper={[85, 85]} lower={[69, 69]} color="accent" right={148} />
      <Band upper={[109, 109]} lower={[45, 45]} color="accent" left={172} />
      <Candles candles={CALM_CANDLES} bodyWidth={9} left={28} right={136} />
      <Candles candles={VOLATILE_CANDLES} bodyWidth={9} left={184} right={292} />
      <Label at={[82, 18]} color="text" text="Low ATR: calm" />
      <Label at={[238, 18]} color="text" text="High ATR: volatile" />
    </>
  );
}
