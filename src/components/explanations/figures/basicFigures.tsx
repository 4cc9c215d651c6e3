import type { ReactNode } from 'react';

import { createFigureCandles } from './createFigureCandles';
import { Bar, Candles, getValueX, Guide, Label } from './shapes';

export function CandlesFigure(): ReactNode {
  return (
    <>
      <Guide from={[110, 122]} to={[140, 122]} />
      <Guide from={[210, 122]} to={[180, 122]} />
      <Guide from={[110, 32]} to={[140, 32]} />
      <Guide from={[210, 32]} to={[180, 32]} />
      <Candles
        candles={createFigureCandles([52, 102, 52], 20)}
        bodyWidth={28}
        left={104}
        right={216}
      />
      <Label at={[160, 122]} text="High" />
      <Label at={[160, 32]} text="Low" />
      <Label at={[82, 100]} anchor="end" text="Close" />
      <Label at={[82, 54]} anchor="end" text="Open" />
      <Label at={[238, 100]} anchor="start" text="Open" />
      <Label at={[238, 54]} anchor="start" text="Close" />
      <Label at={[104, 16]} color="gain" text="Price rose" />
      <Label at={[216, 16]} color="loss" text="Price fell" />
    </>
  );
}

export function TimeframesFigure(): ReactNode {
  return (
    <>
      <Guide from={[52, 44]} to={[236, 44]} />
      <Guide from={[148, 112]} to={[236, 112]} />
      <Candles
        candles={createFigureCandles([44, 76, 60, 92, 112], 12)}
        bodyWidth={16}
        left={52}
        right={148}
      />
      <Candles candles={createFigureCandles([44, 112], 12)} bodyWidth={28} left={236} />
      <Label at={[258, 110]} anchor="start" text="Close" />
      <Label at={[258, 46]} anchor="start" text="Open" />
      <Label at={[100, 16]} color="text" text="Four 1H candles" />
      <Label at={[236, 16]} color="text" text="One 4H candle" />
    </>
  );
}

const VOLUME_CANDLES = createFigureCandles([
  76, 72, 77, 73, 69, 74, 71, 76, 73, 78, 104, 114, 109, 118, 114, 121, 117, 123,
]);
const VOLUMES = [12, 9, 13, 10, 8, 11, 9, 8, 14, 50, 36, 24, 27, 17, 19, 12, 14];
const VOLUME_BASELINE = 10;
const VOLUME_EXTENT = { left: 24, right: 296 };

export function VolumeFigure(): ReactNode {
  return (
    <>
      <Candles candles={VOLUME_CANDLES} bodyWidth={10} {...VOLUME_EXTENT} />
      {VOLUME_CANDLES.map(({ openTime, open, close }, index) => (
        <Bar
          key={openTime}
          x={getValueX(index, VOLUME_CANDLES.length, VOLUME_EXTENT)}
          width={10}
          bottom={VOLUME_BASELINE}
          top={VOLUME_BASELINE + VOLUMES[index]!}
          color={close >= open ? 'candleUp' : 'candleDown'}
          opacity={0.4}
        />
      ))}
      <Label at={[84, 35]} text="Quiet" />
      <Label at={[188, 57]} anchor="start" text="Heavy trading" />
    </>
  );
}
