import type { UserData } from '../userData';

/**
 * Keeps exactly one cursor per favourite and signal timeframe. A new cursor starts at `serverTime`,
 * so earlier candles are never reported.
 */
export function syncSignalCursors(data: UserData, serverTime: number): UserData {
  const favourites = data.instruments.filter((instrument) => instrument.isFavourite);
  const signalCursors = favourites.flatMap(({ id: instrumentId }) =>
    data.settings.signalTimeframes.map(
      (timeframe) =>
        data.signalCursors.find(
          (cursor) => cursor.instrumentId === instrumentId && cursor.timeframe === timeframe,
        ) ?? { instrumentId, timeframe, scannedThrough: serverTime },
    ),
  );
  return { ...data, signalCursors };
}
