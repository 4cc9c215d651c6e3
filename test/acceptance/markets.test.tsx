import { fireEvent, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '../../src/engine/timeframe';
import { STOCK_API_KEY_KEY } from '../../src/storage/keys';
import { alignClosedCandles, createFlatCandles } from '../fixtures/candles';
import { buildAlert, buildPosition, buildSignal } from '../fixtures/userData';
import { createWatchlistServices, getCard, getCardIds } from '../support/marketsSteps';
import { advanceTime, pressButton, pressElement, renderApp, typeText } from '../support/renderApp';
import { swipeRowLeft } from '../support/swipeRow';

function getCardText(text: string | RegExp, instrumentId = 'BTC/USDT') {
  return within(getCard(instrumentId)).getByText(text);
}

describe('acceptance check 1: the first pair', () => {
  test('a fresh install shows the empty state', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Add your first pair' })).toBeOnTheScreen();
  });

  test('an added pair appears with its price and its exchange', async () => {
    await renderApp();

    await pressButton('Add your first pair');
    await typeText('Search pairs', 'btc');
    await pressElement('radio', /^BTC\/USDT/);
    await pressElement('radio', 'Kraken');
    await pressButton('Add BTC/USDT');

    expect(getCardText('65,000.00')).toBeOnTheScreen();
    expect(getCardText('Kraken')).toBeOnTheScreen();
  });
});

describe('acceptance check 5: fallback', () => {
  test('an unreachable primary gives the price and the tag of the fallback', async () => {
    const services = createWatchlistServices(['BTC/USDT']);
    services.market.failSource('binance', 'network');
    services.market.setPrice('BTC/USDT', 65_010, ['okx']);

    await renderApp(services);

    expect(getCardText('65,010.00')).toBeOnTheScreen();
    expect(getCardText('OKX · fallback')).toBeOnTheScreen();
  });

  test('a primary that takes over 8 s is replaced by the fallback', async () => {
    const services = createWatchlistServices(['BTC/USDT']);
    services.market.delaySource('binance', MINUTE_MS);
    await renderApp(services);

    await advanceTime(8 * SECOND_MS);

    expect(getCardText('OKX · fallback')).toBeOnTheScreen();
  });

  test('with fallback off, the banner names the cause', async () => {
    const settings = { fallbackEnabled: false };
    const services = createWatchlistServices(['BTC/USDT'], { settings });
    services.market.failSource('binance', 'region_block');

    await renderApp(services);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Binance isn’t available in your region/);
  });
});

describe('acceptance check 6: airplane mode', () => {
  async function restartOffline() {
    const { services } = await renderApp(createWatchlistServices(['BTC/USDT']));
    screen.unmount();
    services.market.disconnectNetwork();
    return renderApp(services);
  }

  test('a failed poll keeps the price and marks it as cached', async () => {
    const { services } = await renderApp(createWatchlistServices(['BTC/USDT']));

    services.market.disconnectNetwork();
    await advanceTime(MINUTE_MS);

    expect(getCardText('65,000.00')).toBeOnTheScreen();
    expect(getCardText('cached')).toBeOnTheScreen();
  });

  test('a restart shows the cached price and score', async () => {
    await restartOffline();

    expect(getCard('BTC/USDT')).toHaveAccessibleName(/^BTC\/USDT, 65,000.00, cached, score \d+/);
  });

  test('the banner gives the time of the cached prices', async () => {
    await restartOffline();

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByText('Showing prices saved at 09:41.')).toBeOnTheScreen();
  });

  test('Retry after reconnecting makes the price live again', async () => {
    const { services } = await restartOffline();
    services.market.restoreSources();

    await pressButton('Retry');

    expect(getCardText('+2.50%')).toBeOnTheScreen();
  });
});

describe('acceptance check 12: deleting an instrument', () => {
  async function requestDeletion() {
    const app = await renderApp(
      createWatchlistServices(['BTC/USDT', 'ETH/USDT'], {
        positions: [buildPosition()],
        alerts: [buildAlert()],
        signals: [buildSignal()],
      }),
    );
    await swipeRowLeft('BTC/USDT');
    return app;
  }

  test('a swipe asks first, and says what goes with the instrument', async () => {
    await requestDeletion();

    const message = 'This also deletes 1 position (0.5 BTC at Main), 1 price alert and 1 signal.';
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('confirming removes the card, its positions, its alerts and its signals', async () => {
    const { stores } = await requestDeletion();

    await pressButton('Delete');

    expect(getCardIds()).toEqual(['ETH/USDT']);
    expect(stores.userData.getData()).toMatchObject({ positions: [], alerts: [], signals: [] });
  });

  test('cancelling keeps the instrument', async () => {
    await requestDeletion();

    await pressButton('Cancel');

    expect(getCardIds()).toEqual(['BTC/USDT', 'ETH/USDT']);
  });

  test('a failed write is reported and keeps the instrument', async () => {
    const { services } = await requestDeletion();
    services.storage.isWriteFailing = true;

    await pressButton('Delete');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(getCardIds()).toEqual(['BTC/USDT', 'ETH/USDT']);
  });

  test('the menu of a long press leads to the same confirmation', async () => {
    await renderApp(createWatchlistServices(['BTC/USDT']));

    fireEvent(getCard('BTC/USDT'), 'longPress');
    await pressButton('Delete');

    expect(screen.getByRole('heading', { name: 'Delete BTC/USDT?' })).toBeOnTheScreen();
  });

  test('an accessibility action leads to the same confirmation', async () => {
    await renderApp(createWatchlistServices(['BTC/USDT']));

    fireEvent(getCard('BTC/USDT'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });

    expect(screen.getByRole('heading', { name: 'Delete BTC/USDT?' })).toBeOnTheScreen();
  });
});

describe('a card', () => {
  function renderFlatHistory(candleCount: number) {
    const services = createWatchlistServices(['BTC/USDT']);
    const candles = createFlatCandles(Array(candleCount).fill(65_000));
    services.market.setCandles('BTC/USDT', '1h', alignClosedCandles(candles, '1h'));
    return renderApp(services);
  }

  test('its name reads the price, the change, the score, the summary and the source', async () => {
    await renderFlatHistory(100);

    expect(getCard('BTC/USDT')).toHaveAccessibleName(
      'BTC/USDT, 65,000.00, +2.50%, score 50, Inside cloud · no clear structure, Binance',
    );
  });

  test('a short history shows its candle count', async () => {
    await renderFlatHistory(41);

    expect(getCardText('Not enough history · 41 of 78 candles')).toBeOnTheScreen();
  });

  test('a delisted pair is not trading and offers another source', async () => {
    const services = createWatchlistServices(['BTC/USDT']);
    services.market.delistInstrument('BTC/USDT', 'binance');

    await renderApp(services);

    expect(getCard('BTC/USDT')).toHaveAccessibleName(/Not trading, Tap to choose another source/);
  });

  test('pulling the list down fetches its price at once', async () => {
    const { services } = await renderApp(createWatchlistServices(['BTC/USDT']));
    services.market.setPrice('BTC/USDT', 66_000);

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime();

    expect(getCardText('66,000.00')).toBeOnTheScreen();
  });
});

describe('a stock without a valid key', () => {
  function renderRefusedKey() {
    const services = createWatchlistServices(['AAPL']);
    services.secureStorage.items.set(STOCK_API_KEY_KEY, 'revoked-key');
    return renderApp(services);
  }

  test('its card says that a key is needed', async () => {
    await renderRefusedKey();

    expect(getCardText('key needed', 'AAPL')).toBeOnTheScreen();
  });

  test('the banner leads to the key screen', async () => {
    await renderRefusedKey();

    await pressButton('Update key');

    expect(screen.getByRole('heading', { name: 'Stock data key' })).toBeOnTheScreen();
  });

  test('a build without a stock service says so and asks for no key', async () => {
    await renderApp({ ...createWatchlistServices(['AAPL']), stockSource: null });

    expect(getCardText(/^Stock data isn’t available/, 'AAPL')).toBeOnTheScreen();
    expect(screen.queryByText(/key/)).toBeNull();
  });
});
