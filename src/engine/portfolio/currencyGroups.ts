import { groups, index, sort } from 'd3-array';

import type { AssetFilter, Instrument } from '../instrument';
import type { Position, UserData } from '../userData';

export type PositionData = Pick<UserData, 'instruments' | 'positions'>;

export interface PositionEntry {
  position: Position;
  instrument: Instrument;
}

export interface CurrencyGroup {
  currency: string;
  /** In the order in which the user recorded them. */
  entries: PositionEntry[];
}

function matchesFilter({ kind }: Instrument, filter: AssetFilter): boolean {
  return filter === 'all' || kind === (filter === 'stocks' ? 'stock' : 'crypto');
}

/** Groups the positions that match `filter`. The currency with the most positions comes first. */
export function groupPositionsByCurrency(
  { instruments, positions }: PositionData,
  filter: AssetFilter,
): CurrencyGroup[] {
  const instrumentsById = index(instruments, (instrument) => instrument.id);
  const matchingEntries = positions
    // Stored user data is validated, so every position names an existing instrument.
    .map((position) => ({ position, instrument: instrumentsById.get(position.instrumentId)! }))
    .filter(({ instrument }) => matchesFilter(instrument, filter));
  const currencyGroups = groups(matchingEntries, ({ position }) => position.currency).map(
    ([currency, entries]) => ({ currency, entries }),
  );
  return sort(currencyGroups, ({ entries }) => -entries.length);
}
