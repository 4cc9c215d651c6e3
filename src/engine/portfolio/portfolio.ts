import { groups, index, min, sort } from 'd3-array';

import type { AssetFilter, Instrument } from '../instrument';
import type { Quote } from '../quote';
import type { Position, UserData } from '../userData';
import { calculateValuation, sumValuations, type Valuation } from './valuation';

/** All positions in one instrument. `quote` and `valuation` are null without a price. */
export interface Holding {
  instrument: Instrument;
  quote: Quote | null;
  valuation: Valuation | null;
}

export interface PositionRow extends Holding {
  position: Position;
}

export interface CurrencyTotal {
  currency: string;
  /** Null when no position in this currency has a price. */
  valuation: Valuation | null;
  /** Positions that `valuation` excludes because they have no price. */
  excludedCount: number;
  /** Largest value first. */
  holdings: Holding[];
  /** In the order in which the user recorded them, so that a price change moves no row. */
  rows: PositionRow[];
}

export interface Portfolio {
  /** The currency with the most positions comes first. */
  totals: CurrencyTotal[];
  /** Device time at which the oldest price was fetched; null without any price. */
  oldestPriceTime: number | null;
}

export type QuoteLookup = (instrumentId: string) => Quote | null;

function matchesFilter({ kind }: Instrument, filter: AssetFilter): boolean {
  return filter === 'all' || kind === (filter === 'stocks' ? 'stock' : 'crypto');
}

function sumRows(rows: readonly PositionRow[]): Valuation | null {
  return sumValuations(rows.map((row) => row.valuation));
}

function createCurrencyTotal(currency: string, rows: PositionRow[]): CurrencyTotal {
  const holdings = groups(rows, (row) => row.instrument).map(([instrument, instrumentRows]) => ({
    instrument,
    quote: instrumentRows[0]!.quote,
    valuation: sumRows(instrumentRows),
  }));
  return {
    currency,
    valuation: sumRows(rows),
    excludedCount: rows.filter((row) => row.valuation === null).length,
    holdings: sort(holdings, (holding) => -(holding.valuation?.value ?? 0)),
    rows,
  };
}

/** Values the positions that match `filter`. Currencies are never added to each other. */
export function buildPortfolio(
  { instruments, positions }: Pick<UserData, 'instruments' | 'positions'>,
  filter: AssetFilter,
  getQuote: QuoteLookup,
): Portfolio {
  const instrumentsById = index(instruments, (instrument) => instrument.id);
  const rows = positions
    .map((position): PositionRow => {
      // Stored user data is validated, so every position names an existing instrument.
      const instrument = instrumentsById.get(position.instrumentId)!;
      const quote = getQuote(instrument.id);
      return {
        position,
        instrument,
        quote,
        valuation: quote && calculateValuation(position, quote),
      };
    })
    .filter((row) => matchesFilter(row.instrument, filter));

  const totals = groups(rows, (row) => row.position.currency).map(([currency, currencyRows]) =>
    createCurrencyTotal(currency, currencyRows),
  );
  return {
    totals: sort(totals, (total) => -total.rows.length),
    oldestPriceTime: min(rows, (row) => row.quote?.fetchedAt) ?? null,
  };
}
