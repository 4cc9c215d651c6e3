import { EXCHANGE_FORMATS } from '../loopback/exchangeFormats';

const { binance } = EXCHANGE_FORMATS;

function buildResponseText(url: URL, btcPrice: string): string {
  const rows = {
    symbols: [binance.buildSymbolRow('BTCUSDT', 'BTC', true)],
    tickers: [binance.buildTickerRow('BTCUSDT', btcPrice)],
    candles: [],
  };
  const routeName = binance.getRouteName(url);
  return JSON.stringify(binance.buildBody[routeName](rows[routeName]));
}

/**
 * Replaces the transport that axios uses on a phone with one that answers as Binance, in memory.
 * Returns the list to which it appends each request.
 */
export function installFakeNetwork(btcPrice: string) {
  const requests: { url: string; headers: Record<string, string> }[] = [];

  class FakeXmlHttpRequest {
    status = 200;
    responseText = '';
    onloadend = () => {};
    private readonly request: (typeof requests)[number] = { url: '', headers: {} };

    open(_method: string, url: string) {
      this.request.url = url;
    }

    setRequestHeader(name: string, value: string) {
      this.request.headers[name] = value;
    }

    getAllResponseHeaders() {
      return '';
    }

    send() {
      requests.push(this.request);
      this.responseText = buildResponseText(new URL(this.request.url), btcPrice);
      setTimeout(() => this.onloadend());
    }
  }

  Object.assign(globalThis, {
    XMLHttpRequest: FakeXmlHttpRequest,
    fetch: () => Promise.reject(new Error('fetch is disabled in the entry tests')),
  });
  return requests;
}
