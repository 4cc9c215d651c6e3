import { STOCK_SOURCE_ID } from '../engine/instrument';
import { SOURCE_NAMES } from '../format/labels';
import type { MarketError } from './MarketError';

/** Returns the cause for the user as a clause without a full stop, so a caller can continue it. */
export function describeMarketError({
  kind,
  source,
}: Pick<MarketError, 'kind' | 'source'>): string {
  const isStock = source === STOCK_SOURCE_ID;
  const sourceName = isStock ? 'The stock data service' : SOURCE_NAMES[source];
  switch (kind) {
    case 'timeout':
      return `${sourceName} didn’t answer in time`;
    case 'network':
      return `${sourceName} can’t be reached`;
    case 'rate_limit':
      return `${sourceName} is limiting requests for now`;
    case 'region_block':
      return `${sourceName} isn’t available in your region`;
    case 'unknown_symbol':
      return isStock
        ? `${sourceName} doesn’t know this symbol`
        : `This pair isn’t trading on ${sourceName}`;
    case 'invalid_key':
      return 'A valid stock data key is needed';
    case 'invalid_response':
      return `${sourceName} sent data that Tenki can’t read`;
    case 'server':
      return `${sourceName} is having problems`;
    case 'unreadable_key':
      return 'Your stock data key can’t be read right now';
    case 'not_configured':
      return 'Stock data isn’t available in this version of Tenki';
  }
}
