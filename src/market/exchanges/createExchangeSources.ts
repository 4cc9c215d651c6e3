import type { ExchangeId } from '../../engine/instrument';
import type { HttpClient } from '../http/httpClient';
import type { MarketSource } from '../sources';
import { BINANCE_API } from './binance';
import { BYBIT_API } from './bybit';
import { COINBASE_API } from './coinbase';
import { createExchangeSource } from './exchangeSource';
import { KRAKEN_API } from './kraken';
import { OKX_API } from './okx';

export function createExchangeSources(httpClient: HttpClient): Record<ExchangeId, MarketSource> {
  return {
    binance: createExchangeSource(httpClient, BINANCE_API),
    okx: createExchangeSource(httpClient, OKX_API),
    bybit: createExchangeSource(httpClient, BYBIT_API),
    coinbase: createExchangeSource(httpClient, COINBASE_API),
    kraken: createExchangeSource(httpClient, KRAKEN_API),
  };
}
