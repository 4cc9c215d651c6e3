import type { ExchangeId } from '../../src/engine/instrument';
import { createExchangeSources } from '../../src/market/exchanges/createExchangeSources';

const realSources = createExchangeSources({
  sendRequest: ({ url }) => Promise.reject(new Error(`Unexpected request to url=${url}`)),
});

/** Returns the request interval and ticker batch size of the real adapter, for use on a fake. */
export function getRealLimits(exchangeId: ExchangeId) {
  const { requestIntervalMs, tickerBatchSize } = realSources[exchangeId];
  return { requestIntervalMs, tickerBatchSize };
}
