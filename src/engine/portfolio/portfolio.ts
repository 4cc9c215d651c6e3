import { groups, min, sort } from 'd3-array';

import type { AssetFilter, Instrument } from '../instrument';
import type { Quote } from '../quote';
import type { Position } from '../userData';
import { groupPositionsByCurrency, type CurrencyGroup, type PositionData } from './currencyGroups';
import { calculateValuation, sumValuations, type Valuation } from './valuation';

/** All positions in one instrument. `quote` and `valuation` are null without a price. */
export interface Holding {
  instrument: Instrument;
  quote: Quote | null;
  valuation: Valuation | null;
}

interface PositionRow extends Holding {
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

function sumRows(rows: readonly PositionRow[]): Valuation | null {
  return sumValuations(rows.map((row) => row.valuation));
}

function createCurrencyTotal(
  { currency, entries }: CurrencyGroup,
  getQuote: QuoteLookup,
): CurrencyTotal {
  const rows = entries.map(({ position, instrument }): PositionRow => {
    const quote = getQuote(instrument.id);
    return { position, instrument, quote, valuation: quote && calculateValuation(position, quote) };
  });
  const holdings = groups(rows, (row) => row.instrument).map(([instrument, instrumentRows]) => ({
    instrument,
    quote: getQuote(instrument.id),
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
  data: PositionData,
  filter: AssetFilter,
  getQuote: QuoteLookup,
): Portfolio {
  const totals = groupPositionsByCurrency(data, filter).map((group) =>
    createCurrencyTotal(group, getQuote),
  );
  const holdings = totals.flatMap((total) => total.holdings);
  return { totals, oldestPriceTime: min(holdings, ({ quote }) => quote?.fetchedAt) ?? null };
}
