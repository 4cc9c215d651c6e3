import type { ExchangeId, MarketSymbol } from '../../src/engine/instrument';
import { MINUTE_MS, SECOND_MS } from '../../src/engine/timeframe';
import { MarketError } from '../../src/market/MarketError';
import type { MarketSource } from '../../src/market/sources';
import type { Random } from '../support/random';
import { getRealLimits } from '../support/realLimits';
import { getServerTime } from './clock';
import { generateCandles, getCurrentPrice } from './prices';

export const FAULTS = [
  'no_response',
  'network',
  'rate_limit',
  'region_block',
  'server',
  'unparsable_body',
  'unusable_rows',
] as const;

export const MAX_PAUSE_MS = 5 * MINUTE_MS;

/** An exchange with the limits of the real one. It records each request that exceeds them. */
export class FaultyExchange {
  fault: (typeof FAULTS)[number] | null = null;
  requestCount = 0;
  pauseCount = 0;
  readonly violations: string[] = [];
  readonly source: MarketSource;
  private lastRequestTime = -Infinity;
  private pauseEndTime = 0;

  constructor(
    private readonly id: ExchangeId,
    symbols: readonly MarketSymbol[],
    private readonly random: Random,
  ) {
    this.source = {
      ...getRealLimits(id),
      fetchSymbols: async () => {
        await this.receiveRequest();
        return symbols;
      },
      fetchTickers: async (requestedSymbols) => {
        const serverTime = await this.receiveRequest();
        const ids = requestedSymbols.map((symbol) => symbol.id);
        if (this.fault === 'unusable_rows') {
          return { tickers: [], invalidSymbolIds: ids, serverTime };
        }
        const changePct = id === 'kraken' ? null : 1;
        const tickers = ids.map((symbolId) => ({
          symbolId,
          price: getCurrentPrice(symbolId),
          changePct,
        }));
        return { tickers, serverTime };
      },
      fetchCandles: async (symbol, timeframe, { candleCount }) => {
        const serverTime = await this.receiveRequest();
        const servedCount = this.fault === 'unusable_rows' ? 0 : candleCount;
        return { candles: generateCandles(symbol.id, timeframe, servedCount), serverTime };
      },
    };
  }

  cancelPause() {
    this.pauseEndTime = 0;
  }

  private recordRequest() {
    const time = getServerTime();
    if (time < this.pauseEndTime) this.violations.push(`${this.id} is paused at time=${time}`);
    if (time - this.lastRequestTime < this.source.requestIntervalMs) {
      this.violations.push(`${this.id} spacing is too short at time=${time}`);
    }
    this.lastRequestTime = time;
    this.requestCount++;
  }

  private startPause() {
    const retryAfterMs = this.random.drawInteger(10 * SECOND_MS, MAX_PAUSE_MS);
    this.pauseEndTime = Math.max(this.pauseEndTime, getServerTime() + retryAfterMs);
    this.pauseCount++;
    return new MarketError('rate_limit', this.id, 'simulated', { retryAfterMs });
  }

  /** Resolves to the server time of the response. */
  private async receiveRequest() {
    this.recordRequest();
    const latencyMs = this.random.drawInteger(20, 600);
    await new Promise((resolve) => this.fault !== 'no_response' && setTimeout(resolve, latencyMs));
    switch (this.fault) {
      case 'rate_limit':
        throw this.startPause();
      case 'unparsable_body':
        throw new SyntaxError('Simulated JSON syntax error');
      case 'network':
      case 'region_block':
      case 'server':
        throw new MarketError(this.fault, this.id, 'simulated');
      default:
        return getServerTime();
    }
  }
}
