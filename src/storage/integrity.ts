import { MAX_INSTRUMENT_COUNT } from '../engine/instrument';
import type { UserData } from '../engine/userData';

export type CollectionName = Exclude<keyof UserData, 'settings'>;

export type IntegrityProblem =
  | { kind: 'too_many_instruments'; instrumentCount: number }
  | { kind: 'duplicate_id'; collection: CollectionName; id: string }
  | { kind: 'missing_instrument'; collection: CollectionName; instrumentId: string }
  | { kind: 'currency_mismatch'; instrumentId: string; currency: string };

function findDuplicateId(data: UserData): IntegrityProblem | null {
  for (const collection of ['instruments', 'alerts', 'signals', 'positions'] as const) {
    const seenIds = new Set<string>();
    for (const { id } of data[collection]) {
      if (seenIds.has(id)) return { kind: 'duplicate_id', collection, id };
      seenIds.add(id);
    }
  }
  return null;
}

function findInvalidReference(data: UserData): IntegrityProblem | null {
  const quoteCurrencies = new Map(data.instruments.map(({ id, quote }) => [id, quote]));
  for (const collection of ['positions', 'alerts', 'signals', 'signalCursors'] as const) {
    for (const { instrumentId } of data[collection]) {
      if (!quoteCurrencies.has(instrumentId)) {
        return { kind: 'missing_instrument', collection, instrumentId };
      }
    }
  }
  for (const { instrumentId, currency } of data.positions) {
    if (currency !== quoteCurrencies.get(instrumentId)) {
      return { kind: 'currency_mismatch', instrumentId, currency };
    }
  }
  return null;
}

/** Checks the rules that involve more than one record, and returns the first violation. */
export function findIntegrityProblem(data: UserData): IntegrityProblem | null {
  const instrumentCount = data.instruments.length;
  if (instrumentCount > MAX_INSTRUMENT_COUNT) {
    return { kind: 'too_many_instruments', instrumentCount };
  }
  return findDuplicateId(data) ?? findInvalidReference(data);
}
