import {
  createInstrument,
  MAX_INSTRUMENT_COUNT,
  type ExchangeId,
  type Instrument,
  type InstrumentDraft,
} from './instrument';
import { syncSignalCursors } from './signals/signalCursors';
import type { UserData } from './userData';
import { UserFacingError } from './UserFacingError';

export const INSTRUMENT_LIMIT_MESSAGE = `You can watch up to ${MAX_INSTRUMENT_COUNT} instruments. Delete one to add another.`;

export function findInstrument(data: UserData, instrumentId: string): Instrument | null {
  return data.instruments.find(({ id }) => id === instrumentId) ?? null;
}

/** Appends an instrument. Throws a `UserFacingError` for a duplicate or a full list. */
export function addInstrument(data: UserData, draft: InstrumentDraft, createdAt: number): UserData {
  const sortIndex = (data.instruments.at(-1)?.sortIndex ?? -1) + 1;
  const instrument = createInstrument(draft, sortIndex, createdAt);
  if (findInstrument(data, instrument.id)) {
    throw new UserFacingError(`${instrument.displaySymbol} is already in your list.`);
  }
  if (data.instruments.length >= MAX_INSTRUMENT_COUNT) {
    throw new UserFacingError(INSTRUMENT_LIMIT_MESSAGE);
  }
  return { ...data, instruments: [...data.instruments, instrument] };
}

/** Removes an instrument together with its alerts, signals and positions. */
export function deleteInstrument(data: UserData, instrumentId: string): UserData {
  const isRetained = (record: { instrumentId: string }): boolean =>
    record.instrumentId !== instrumentId;
  return {
    ...data,
    instruments: data.instruments.filter(({ id }) => id !== instrumentId),
    alerts: data.alerts.filter(isRetained),
    signals: data.signals.filter(isRetained),
    signalCursors: data.signalCursors.filter(isRetained),
    positions: data.positions.filter(isRetained),
  };
}

export function setFavourite(
  data: UserData,
  instrumentId: string,
  isFavourite: boolean,
  serverTime: number,
): UserData {
  const instruments = data.instruments.map((instrument) =>
    instrument.id === instrumentId ? { ...instrument, isFavourite } : instrument,
  );
  return syncSignalCursors({ ...data, instruments }, serverTime);
}

export function setPrimarySource(
  data: UserData,
  instrumentId: string,
  primarySource: ExchangeId,
): UserData {
  const instruments = data.instruments.map((instrument) =>
    instrument.id === instrumentId && instrument.kind === 'crypto'
      ? { ...instrument, primarySource }
      : instrument,
  );
  return { ...data, instruments };
}

/** Moves an instrument to `targetIndex` of the list and renumbers `sortIndex`. */
export function moveInstrument(
  data: UserData,
  instrumentId: string,
  targetIndex: number,
): UserData {
  const movedInstrument = findInstrument(data, instrumentId);
  if (!movedInstrument) return data;
  const reordered = data.instruments.filter((instrument) => instrument !== movedInstrument);
  reordered.splice(Math.max(0, targetIndex), 0, movedInstrument);
  return {
    ...data,
    instruments: reordered.map((instrument, sortIndex) => ({ ...instrument, sortIndex })),
  };
}
