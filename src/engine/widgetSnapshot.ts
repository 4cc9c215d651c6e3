import type { AssetFilter, Instrument } from './instrument';
import { buildPortfolio, type QuoteLookup } from './portfolio/portfolio';
import type { UserData } from './userData';

const MAX_WIDGET_ROW_COUNT = 4;

/** The total of one currency. Its figures are null when none of its positions has a price. */
export interface WidgetTotal {
  currency: string;
  totalValue: number | null;
  totalPnl: number | null;
  pnlPct: number | null;
  dayChangePct: number | null;
  /** Positions that the figures exclude because they have no price. */
  excludedCount: number;
}

/** All positions in one instrument. Its figures are null without a price. */
export interface WidgetRow {
  kind: Instrument['kind'];
  symbol: string;
  currency: string;
  price: number | null;
  pnl: number | null;
  pnlPct: number | null;
}

/** Everything that a widget draws. */
export interface WidgetSnapshot {
  filter: AssetFilter;
  showAmounts: boolean;
  /** The currency with the most positions comes first. Empty when no position matches `filter`. */
  totals: readonly WidgetTotal[];
  topRows: readonly WidgetRow[];
  /** Device time of the oldest price used; null when no position has a price. */
  updatedAt: number | null;
}

export function buildWidgetSnapshot(
  data: UserData,
  getQuote: QuoteLookup,
  showsAmountsByDefault: boolean,
): WidgetSnapshot {
  const { widgetFilter, widgetShowAmounts } = data.settings;
  const { totals, oldestPriceTime } = buildPortfolio(data, widgetFilter, getQuote);
  const topHoldings = totals.flatMap((total) => total.holdings).slice(0, MAX_WIDGET_ROW_COUNT);
  return {
    filter: widgetFilter,
    showAmounts: widgetShowAmounts ?? showsAmountsByDefault,
    totals: totals.map(({ currency, valuation, excludedCount }) => ({
      currency,
      totalValue: valuation?.value ?? null,
      totalPnl: valuation?.pnl ?? null,
      pnlPct: valuation?.pnlPct ?? null,
      dayChangePct: valuation?.dayChangePct ?? null,
      excludedCount,
    })),
    topRows: topHoldings.map(({ instrument, quote, valuation }) => ({
      kind: instrument.kind,
      symbol: instrument.base,
      currency: instrument.quote,
      price: quote?.price ?? null,
      pnl: valuation?.pnl ?? null,
      pnlPct: valuation?.pnlPct ?? null,
    })),
    updatedAt: oldestPriceTime,
  };
}
