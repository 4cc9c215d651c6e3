import { getInstrumentId, type InstrumentDraft } from '../instrument';
import type { Position, UserData } from '../userData';
import { addInstrument, findInstrument } from '../watchlist';
import type { Lot } from './lot';

/** The fields that the user enters for a position. */
export interface PositionDraft extends Lot, Pick<Position, 'broker' | 'note'> {
  instrument: InstrumentDraft;
}

export function findPosition(data: UserData, positionId: string): Position | null {
  return data.positions.find(({ id }) => id === positionId) ?? null;
}

/**
 * Replaces the position `positionId`, or appends it when there is none. An instrument that is not
 * watched yet is added too, which throws a `UserFacingError` when the list is full.
 */
export function savePosition(
  data: UserData,
  positionId: string,
  { instrument, ...fields }: PositionDraft,
  savedAt: number,
): UserData {
  const previous = findPosition(data, positionId);
  const saved: Position = {
    ...fields,
    id: positionId,
    instrumentId: getInstrumentId(instrument),
    currency: instrument.quote,
    createdAt: previous?.createdAt ?? savedAt,
    updatedAt: savedAt,
  };
  const positions = previous
    ? data.positions.map((position) => (position === previous ? saved : position))
    : [...data.positions, saved];
  const nextData = { ...data, positions };
  const isWatched = findInstrument(data, saved.instrumentId) !== null;
  return isWatched ? nextData : addInstrument(nextData, instrument, savedAt);
}

export function deletePosition(data: UserData, positionId: string): UserData {
  return { ...data, positions: data.positions.filter(({ id }) => id !== positionId) };
}
