import type { CandleSeries } from '../../src/engine/series';
import type { FallbackOptions } from '../../src/market/fallback';
import { PRIORITY } from '../../src/market/requestQueue';
import { createFakeServices } from '../fakes/createFakeServices';
import { alignClosedCandles, createFlatCandles } from '../fixtures/candles';
import { buildInstrument } from '../fixtures/userData';
import { loadStores, settleRequest } from './marketStores';

const DEFAULT_OPTIONS: FallbackOptions = { fallbackEnabled: true, lastAcceptedPrice: null };

/** Returns the real gateway on a fake market, bound to one instrument and the 1H timeframe. */
export async function createGateway(instrumentId = 'BTC/USDT', services = createFakeServices()) {
  const stores = await loadStores(services);
  const instrument = buildInstrument(instrumentId);
  return {
    ...stores,
    market: services.market,
    setCloses: (closes: number[]) =>
      services.market.setCandles(
        instrumentId,
        '1h',
        alignClosedCandles(createFlatCandles(closes), '1h'),
      ),
    fetchQuote: (options?: Partial<FallbackOptions>) =>
      settleRequest(stores.gateway.fetchQuote(instrument, { ...DEFAULT_OPTIONS, ...options })),
    fetchSeries: (cachedSeries: CandleSeries | null = null, options?: Partial<FallbackOptions>) =>
      settleRequest(
        stores.gateway.fetchSeries(
          instrument,
          { timeframe: '1h', cachedSeries, getPriority: () => PRIORITY.visible },
          { ...DEFAULT_OPTIONS, ...options },
        ),
      ),
  };
}

export function getCloses({ closedCandles }: CandleSeries) {
  return closedCandles.map(({ close }) => close);
}
