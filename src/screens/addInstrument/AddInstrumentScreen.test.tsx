import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createWatchlistServices, getCard, getCardIds } from '../../../test/support/marketsSteps';
import {
  advanceTime,
  pressButton,
  pressElement,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';
import { createServicesWithStockKey } from '../../../test/support/stockSteps';
import { SECOND_MS } from '../../engine/timeframe';

async function searchFor(query: string, services = createFakeServices()) {
  await renderApp(services);
  await pressButton('Add instrument');
  await typeText('Search pairs', query);
}

describe('starter pairs', () => {
  test('one tap adds the pair on the default exchange', async () => {
    await renderApp(createFakeServices({ settings: { defaultSource: 'kraken' } }));

    await pressButton('Start with ETH/USDT');

    expect(getCard('ETH/USDT')).toHaveAccessibleName(/3,400.00.*Kraken$/);
  });

  test('a region-blocked default is replaced, even with fallback off', async () => {
    const services = createFakeServices({ settings: { fallbackEnabled: false } });
    services.market.failSource('binance', 'region_block');
    await renderApp(services);

    await pressButton('Start with BTC/USDT');

    expect(getCard('BTC/USDT')).toHaveAccessibleName(/65,000.00.*OKX$/);
  });

  test('without a network the cause is shown', async () => {
    const { services } = await renderApp();
    services.market.disconnectNetwork();

    await pressButton('Start with BTC/USDT');

    expect(screen.getByText('Binance can’t be reached.')).toBeOnTheScreen();
  });
});

describe('searching for a pair', () => {
  test('results appear before the slowest exchange has answered', async () => {
    const services = createFakeServices();
    services.market.delaySource('binance', 5 * SECOND_MS);

    await searchFor('solana', services);

    expect(screen.getByRole('radio', { name: 'SOL/USDT, Solana · 4 exchanges' })).toBeOnTheScreen();
  });

  test('a list that arrives later joins the results', async () => {
    const services = createFakeServices();
    services.market.delaySource('binance', SECOND_MS);
    await searchFor('solana', services);

    await advanceTime(SECOND_MS);

    expect(screen.getByRole('radio', { name: 'SOL/USDT, Solana · 5 exchanges' })).toBeOnTheScreen();
  });

  test('typing does not index the symbol lists again', async () => {
    const services = createFakeServices();
    const readBase = jest.fn(() => 'XMR');
    const symbol = { id: 'XMREUR', base: 'XMR', quote: 'EUR', tickSize: null };
    Object.defineProperty(symbol, 'base', { get: readBase });
    services.market.exchanges.kraken.fetchSymbols = async () => [symbol];
    await searchFor('x', services);
    readBase.mockClear();

    await typeText('Search pairs', 'xmr');

    expect(screen.getByRole('radio', { name: /^XMR\/EUR/ })).toBeOnTheScreen();
    expect(readBase).not.toHaveBeenCalled();
  });

  test('a fully typed pair is selected on the default exchange', async () => {
    await searchFor(' btc usdt ', createFakeServices({ settings: { defaultSource: 'bybit' } }));

    expect(screen.getByRole('radio', { name: /^BTC\/USDT/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Bybit' })).toBeChecked();
  });

  test('only the exchanges that list the pair are offered', async () => {
    const services = createFakeServices();
    services.market.setPrice('XMR/EUR', 190, ['kraken']);

    await searchFor('xmr/eur', services);

    expect(screen.getByRole('radio', { name: 'Kraken' })).toBeChecked();
    expect(screen.queryByRole('radio', { name: 'Binance' })).toBeNull();
  });

  test('an unknown pair gets a message that names only the exchanges that answered', async () => {
    const services = createFakeServices();
    services.market.failSource('binance', 'region_block');

    await searchFor('btc/xyz', services);

    expect(screen.getByText('No pair matches “btc/xyz”')).toBeOnTheScreen();
    expect(screen.getByText(/^Tenki searched OKX, Bybit, Coinbase and Kraken/)).toBeOnTheScreen();
  });

  test('an exchange that fails is named with its cause', async () => {
    const services = createFakeServices();
    services.market.failSource('binance', 'region_block');

    await searchFor('btc', services);

    expect(screen.getByText('Binance isn’t available in your region.')).toBeOnTheScreen();
  });

  test('Retry after reconnecting shows the results of the typed query', async () => {
    const services = createFakeServices();
    services.market.disconnectNetwork();
    await searchFor('solana', services);
    services.market.restoreSources();

    await pressButton('Retry');

    expect(screen.getByRole('radio', { name: 'SOL/USDT, Solana · 5 exchanges' })).toBeOnTheScreen();
  });

  test('a watched pair gets a message in place of the Add button', async () => {
    await searchFor('btcusdt', createWatchlistServices(['BTC/USDT']));

    expect(screen.getByText('BTC/USDT is already in your list.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add BTC/USDT' })).toBeNull();
  });

  test('a failed write is reported and keeps the selection', async () => {
    const services = createFakeServices();
    await searchFor('btc-usdt', services);
    services.storage.isWriteFailing = true;

    await pressButton('Add BTC/USDT');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^BTC\/USDT/ })).toBeChecked();
  });

  test('the toast after adding opens the new pair', async () => {
    await searchFor('BTC/USDT');
    await pressButton('Add BTC/USDT');

    await pressButton('View');

    expect(screen.getByText('What the chart says')).toBeOnTheScreen();
  });
});

describe('adding from an editor', () => {
  async function searchFromPositionEditor(query: string) {
    await renderApp(createWatchlistServices(['BTC/USDT', 'ETH/USDT']));
    await pressElement('tab', 'Portfolio');
    await pressButton('Record your first position');
    await typeText('Quantity', '12');
    await pressButton(/^Instrument/);
    await pressButton('Add a new instrument');
    await typeText('Search pairs', query);
  }

  test('a new pair is selected in the editor, which keeps its input', async () => {
    await searchFromPositionEditor('sol/usdt');

    await pressButton('Add SOL/USDT');

    expect(screen.getByRole('button', { name: /^Instrument.*SOL\/USDT/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('12');
  });

  test('a watched pair is selected in the editor', async () => {
    await searchFromPositionEditor('eth/usdt');

    await pressButton('Use ETH/USDT');

    expect(screen.getByRole('button', { name: /^Instrument.*ETH\/USDT/ })).toBeOnTheScreen();
  });
});

describe('adding a stock', () => {
  async function openStockForm(services = createFakeServices()) {
    const app = await renderApp(services);
    await pressButton('Add instrument');
    await pressElement('tab', 'Stock');
    return app;
  }

  async function typeTicker(text: string) {
    const app = await openStockForm(createServicesWithStockKey());
    await typeText('Ticker', text);
    return app;
  }

  test('the message leads to the key screen', async () => {
    await openStockForm();

    await pressButton('Add key');

    expect(screen.getByRole('heading', { name: 'Stock data key' })).toBeOnTheScreen();
  });

  test('a build without a stock service says so and asks for no key', async () => {
    await openStockForm({ ...createFakeServices(), stockSource: null });

    expect(screen.getByText('Stock data is not available')).toBeOnTheScreen();
    expect(screen.queryByText(/key/)).toBeNull();
  });

  test('a ticker that the service knows is added', async () => {
    await typeTicker(' aapl ');

    await pressButton('Add AAPL');

    expect(getCardIds()).toEqual(['AAPL']);
  });

  test('a ticker that the service does not know is refused', async () => {
    const { stores } = await typeTicker('zzzz');

    await pressButton('Add ZZZZ');

    expect(screen.getByText('The stock data service doesn’t know this symbol.')).toBeOnTheScreen();
    expect(stores.userData.getData().instruments).toEqual([]);
  });

  test('text that is not a ticker gets a message at the field', async () => {
    await typeTicker('Apple Inc');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter a ticker/);
  });
});
