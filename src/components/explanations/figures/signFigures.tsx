import type { ReactNode } from 'react';

import { createFigureCandles } from './createFigureCandles';
import { Band, Candles, Curve, Guide, Label, Marker } from './shapes';

interface CrossLinesProps {
  tenkan: readonly number[];
  kijun: readonly number[];
}

/** Both lines from x = 16 to x = 256, each with its name at its end. */
function CrossLines({ tenkan, kijun }: CrossLinesProps): ReactNode {
  return (
    <>
      <Curve values={kijun} color="kijun" right={256} />
      <Curve values={tenkan} color="tenkan" right={256} />
      <Label at={[264, kijun.at(-1)!]} anchor="start" color="warning" text="Kijun" />
      <Label at={[264, tenkan.at(-1)!]} anchor="start" color="accent" text="Tenkan" />
    </>
  );
}

export function CrossFigure(): ReactNode {
  return (
    <>
      <Guide from={[76, 58]} to={[76, 28]} color="gain" />
      <Guide from={[196, 82]} to={[196, 112]} color="loss" />
      <CrossLines
        tenkan={[42, 38, 44, 58, 76, 92, 102, 104, 96, 82, 66, 54, 50]}
        kijun={[68, 64, 60, 58, 60, 66, 72, 78, 82, 82, 80, 77, 74]}
      />
      <Marker at={[76, 58]} color="gain" />
      <Marker at={[196, 82]} color="loss" />
      <Label at={[76, 19]} color="gain" text="Bullish cross" />
      <Label at={[196, 121]} color="loss" text="Bearish cross" />
    </>
  );
}

const MOMENTUM_TENKAN = [42, 49, 60, 74, 90, 105, 116, 118, 116, 113, 109, 104, 100];
const MOMENTUM_KIJUN = [36, 38, 41, 45, 50, 55, 60, 65, 70, 75, 79, 82, 84];

export function MomentumFigure(): ReactNode {
  return (
    <>
      <Band
        upper={MOMENTUM_TENKAN.slice(0, 7)}
        lower={MOMENTUM_KIJUN.slice(0, 7)}
        color="candleUp"
        right={136}
      />
      <Band
        upper={MOMENTUM_TENKAN.slice(6)}
        lower={MOMENTUM_KIJUN.slice(6)}
        color="candleDown"
        left={136}
        right={256}
      />
      <Guide from={[136, 12]} to={[136, 116]} />
      <CrossLines tenkan={MOMENTUM_TENKAN} kijun={MOMENTUM_KIJUN} />
      <Label at={[76, 19]} color="gain" text="Strengthening" />
      <Label at={[196, 19]} color="loss" text="Weakening" />
    </>
  );
}

const STRUCTURE_CANDLES = createFigureCandles([
  44, 51, 47, 56, 62, 57, 66, 73, 68, 78, 85, 80, 90, 98, 93, 102, 110,
]);

export function StructureFigure(): ReactNode {
  return (
    <>
      <Band
        upper={[22, 24, 27, 32, 36, 42, 46]}
        lower={[12, 12, 14, 14, 18, 20, 20]}
        color="candleUp"
        right={180}
      />
      <Curve values={[30, 33, 38, 44, 52, 59, 66]} color="kijun" right={180} />
      <Curve values={[37, 44, 52, 60, 69, 78, 86]} color="tenkan" right={180} />
      <Curve values={[88, 98, 105, 100, 110, 118, 113, 124]} color="laggingSpan" right={92} />
      <Candles candles={STRUCTURE_CANDLES} bodyWidth={6} right={180} />
      <Label at={[100, 125]} anchor="start" color="text" text="Lagging line above price" />
      <Label at={[190, 104]} anchor="start" color="text" text="Price above the cloud" />
      <Label at={[190, 76]} anchor="start" color="text" text="Tenkan above Kijun" />
      <Label at={[156, 30]} color="text" text="Cloud" />
    </>
  );
}

export function DivergenceFigure(): ReactNode {
  return (
    <>
      <Curve
        values={[128, 116, 120, 98, 112, 120, 110, 114, 100, 84, 98, 96, 108]}
        color="text"
        left={64}
      />
      <Curve values={[56, 42, 46, 20, 40, 54, 48, 54, 46, 36, 50, 48, 60]} color="rsi" left={64} />
      <Guide from={[124, 98]} to={[244, 84]} color="loss" />
      <Guide from={[124, 20]} to={[244, 36]} color="gain" />
      <Marker at={[124, 98]} color="loss" />
      <Marker at={[244, 84]} color="loss" />
      <Marker at={[124, 20]} color="gain" />
      <Marker at={[244, 36]} color="gain" />
      <Label at={[16, 124]} anchor="start" color="text" text="Price" />
      <Label at={[16, 52]} anchor="start" color="rsi" text="RSI" />
      <Label at={[252, 77]} anchor="start" color="loss" text="Lower low" />
      <Label at={[252, 28]} anchor="start" color="gain" text="Higher low" />
    </>
  );
}
