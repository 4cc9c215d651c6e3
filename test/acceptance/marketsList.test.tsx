import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { MINUTE_MS, SECOND_MS } from '../../src/engine/timeframe';
import { SERIES_CACHE_KEY_PREFIX } from '../../src/storage/keys';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { alignClosedCandles, createFlatCandles } from '../fixtures/candles';
import { buildInstruments } from '../fixtures/userData';
import { createWatchlistServices, getCard, getCardIds } from '../support/marketsSteps';
import { advanceTime, pressButton, pressElement, renderApp, typeText } from '../support/renderApp';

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

  test('sorting by score puts the highest score first', async () => {
    const services = createWatchlistServices(['BTC/USDT', 'ETH/USDT']);
    services.market.setCandles('BTC/USDT', '1h', alignClosedCandles(FLAT_CANDLES, '1h'));
    await renderApp(services);

    await selectSort(/^Score/);

    expect(getCardIds()).toEqual(['ETH/USDT', 'BTC/USDT']);
  });
});

describe('reordering', () => {
  async function openReorderScreen(services = createWatchlistServices(PAIR_IDS)) {
    await renderApp(services);
    await pressButton(/^Sort/);
    await pressButton('Reorder list');
    return services;
  }

  async function dragRow(instrumentId: string, translationY: number) {
    fireGestureHandler(getByGestureTestId(`drag-${instrumentId}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationY: 0 },
      { translationY },
      { state: State.END, translationY },
    ]);
    await advanceTime();
  }

  test('dragging a handle down by two rows moves the instrument there', async () => {
    await openReorderScreen();

    await dragRow('BTC/USDT', 120);

    expect(screen.getByRole('button', { name: 'Move BTC/USDT, 3 of 3' })).toBeOnTheScreen();
  });

  test('a move from the menu of a row survives a restart', async () => {
    const services = await openReorderScreen();
    await pressButton('Move SOL/USDT, 3 of 3');
    await pressButton('Move to top');

    screen.unmount();
    await renderApp(services);

    expect(getCardIds()).toEqual(['SOL/USDT', 'BTC/USDT', 'ETH/USDT']);
  });

  test('an accessibility action moves a row', async () => {
    await openReorderScreen();

    fireEvent(screen.getByLabelText('Move SOL/USDT, 3 of 3'), 'accessibilityAction', {
      nativeEvent: { actionName: 'Move up' },
    });
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Move SOL/USDT, 2 of 3' })).toBeOnTheScreen();
  });

  test('a move switches Markets to the user’s own order', async () => {
    const settings = { marketSort: 'score' } as const;
    await openReorderScreen(createWatchlistServices(PAIR_IDS, { settings }));

    await dragRow('BTC/USDT', 60);
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Sort: My order' })).toBeOnTheScreen();
  });

  test('a failed write is reported and keeps the order', async () => {
    const services = await openReorderScreen();
    services.storage.isWriteFailing = true;

    await dragRow('BTC/USDT', 120);

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Move BTC/USDT, 1 of 3' })).toBeOnTheScreen();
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
