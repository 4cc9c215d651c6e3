import { screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../../test/fakes/createFakeServices';
import { alignClosedCandles, createFlatCandles } from '../../../test/fixtures/candles';
import { buildInstruments } from '../../../test/fixtures/userData';
import { createWatchlistServices, getCard, getCardIds } from '../../../test/support/marketsSteps';
import {
  advanceTime,
  pressButton,
  pressElement,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';
import { MINUTE_MS, SECOND_MS } from '../../engine/timeframe';
import { SERIES_CACHE_KEY_PREFIX } from '../../storage/keys';

// Jest has no layout engine. With these sizes, FlashList mounts only the cards near its viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 112 }),
}));

const PAIR_IDS = ['BTC/USDT', 'ETH/USDT', 'SOL/USDT'];

/** These candles score 50; the fake market's rising ones score higher. */
const FLAT_CANDLES = createFlatCandles(Array(100).fill(65_000));

async function selectSort(name: RegExp) {
  await pressButton(/^Sort/);
  await pressElement('radio', name);
}

describe('filtering and sorting', () => {
  test('the Favourites filter shows only starred instruments', async () => {
    await renderApp(createWatchlistServices(PAIR_IDS));
    await pressButton('Add ETH/USDT to favourites');

    await pressButton('Favourites');

    expect(getCardIds()).toEqual(['ETH/USDT']);
  });

  test('the Favourites filter without favourites shows an empty state', async () => {
    await renderApp(createWatchlistServices(PAIR_IDS));

    await pressButton('Favourites');

    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  });

  test('the score follows the selected timeframe', async () => {
    const services = createWatchlistServices(['BTC/USDT']);
    services.market.setCandles('BTC/USDT', '1d', alignClosedCandles(FLAT_CANDLES, '1d'));
    await renderApp(services);

    await pressButton('Score timeframe: 1 hour');
    await pressElement('radio', '1 day');

    expect(screen.getByText('Score 50')).toBeOnTheScreen();
  });

  test('sorting by change puts the biggest gain first', async () => {
    const services = createWatchlistServices(PAIR_IDS);
    services.market.setChangePct('BTC/USDT', -4);
    services.market.setChangePct('SOL/USDT', 9);
    await renderApp(services);

    await selectSort(/^Change/);

    expect(getCardIds()).toEqual(['SOL/USDT', 'ETH/USDT', 'BTC/USDT']);
  });

  test('a list sorted by change follows the next poll', async () => {
    const settings = { marketSort: 'change' } as const;
    const { services } = await renderApp(createWatchlistServices(PAIR_IDS, { settings }));

    services.market.setChangePct('SOL/USDT', 9);
    await advanceTime(MINUTE_MS);

    expect(getCardIds()).toEqual(['SOL/USDT', 'BTC/USDT', 'ETH/USDT']);
  });

  test('sorting by score puts the highest score first', async () => {
    const services = createWatchlistServices(['BTC/USDT', 'ETH/USDT']);
    services.market.setCandles('BTC/USDT', '1h', alignClosedCandles(FLAT_CANDLES, '1h'));
    await renderApp(services);

    await selectSort(/^Score/);

    expect(getCardIds()).toEqual(['ETH/USDT', 'BTC/USDT']);
  });
});

describe('a list of 100 instruments', () => {
  function getCandleRoutes({ market }: FakeServices) {
    return market.requests.map(({ route }) => route).filter((route) => route.startsWith('candles'));
  }

  test('another pair cannot be added', async () => {
    await renderApp(createFakeServices({ instruments: buildInstruments(100) }));

    await pressButton('Add instrument');
    await typeText('Search pairs', 'btc/usdt');

    expect(screen.getByText(/^You can watch up to 100 instruments/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add BTC/USDT' })).toBeDisabled();
  });

  test('the candles of a visible card are requested before those of an off-screen one', async () => {
    const settings = { marketSort: 'change' } as const;
    const services = createFakeServices({ instruments: buildInstruments(100), settings });
    services.market.setChangePct('COIN100/USDT', 50);
    services.market.exchanges.binance.requestIntervalMs = 20;

    await renderApp(services);
    await advanceTime();
    await advanceTime(SECOND_MS);

    expect(getCandleRoutes(services)).toContain('candles COIN100/USDT 1h');
    expect(getCandleRoutes(services)).not.toContain('candles COIN99/USDT 1h');
  });

  test('the candles of every card are requested once', async () => {
    const { services } = await renderApp(
      createFakeServices({ instruments: buildInstruments(100) }),
    );

    await advanceTime(SECOND_MS);

    expect(getCandleRoutes(services)).toHaveLength(100);
  });
});

describe('render cost', () => {
  function blockCandleCacheReads({ storage }: FakeServices) {
    const getItem = storage.getItem.bind(storage);
    storage.getItem = (key) =>
      key.startsWith(SERIES_CACHE_KEY_PREFIX) ? new Promise(() => undefined) : getItem(key);
  }

  test('the first render shows the last prices without a response or a cached candle', async () => {
    const { services } = await renderApp(createWatchlistServices(['BTC/USDT']));
    screen.unmount();
    services.market.delaySource('binance', MINUTE_MS);
    blockCandleCacheReads(services);

    await renderApp(services);

    expect(getCard('BTC/USDT')).toHaveAccessibleName('BTC/USDT, 65,000.00, +2.50%, Binance');
  });

  test('a poll that changes one price re-renders one card', async () => {
    const { services } = await renderApp(createWatchlistServices(PAIR_IDS));
    // An element gets a new props object at each render.
    const previousProps = PAIR_IDS.map((id) => getCard(id).props);

    services.market.setPrice('ETH/USDT', 3500);
    await advanceTime(MINUTE_MS);

    const renderedIds = PAIR_IDS.filter((id, index) => getCard(id).props !== previousProps[index]);
    expect(renderedIds).toEqual(['ETH/USDT']);
  });
});
