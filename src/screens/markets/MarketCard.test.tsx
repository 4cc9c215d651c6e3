import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { alignClosedCandles, createFlatCandles } from '../../../test/fixtures/candles';
import { createWatchlistServices, getCard, getCardText } from '../../../test/support/marketsSteps';
import { advanceTime, pressButton, renderApp } from '../../../test/support/renderApp';
import { STOCK_API_KEY_KEY } from '../../storage/keys';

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

describe('deleting without a swipe', () => {
  test('the menu of a long press leads to the confirmation', async () => {
    await renderApp(createWatchlistServices(['BTC/USDT']));

    fireEvent(getCard('BTC/USDT'), 'longPress');
    await pressButton('Delete');

    expect(screen.getByRole('heading', { name: 'Delete BTC/USDT?' })).toBeOnTheScreen();
  });

  test('an accessibility action leads to the confirmation', async () => {
    await renderApp(createWatchlistServices(['BTC/USDT']));

    fireEvent(getCard('BTC/USDT'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });

    expect(screen.getByRole('heading', { name: 'Delete BTC/USDT?' })).toBeOnTheScreen();
  });
});

describe('a stock without a valid key', () => {
  function renderRejectedKey() {
    const services = createWatchlistServices(['AAPL']);
    services.secureStorage.items.set(STOCK_API_KEY_KEY, 'revoked-key');
    return renderApp(services);
  }

  test('its card says that a key is needed', async () => {
    await renderRejectedKey();

    expect(getCardText('key needed', 'AAPL')).toBeOnTheScreen();
  });

  test('the banner leads to the key screen', async () => {
    await renderRejectedKey();

    await pressButton('Update key');

    expect(screen.getByRole('heading', { name: 'Stock data key' })).toBeOnTheScreen();
  });

  test('a build without a stock service says so and asks for no key', async () => {
    await renderApp({ ...createWatchlistServices(['AAPL']), stockSource: null });

    expect(getCardText(/^Stock data isn’t available/, 'AAPL')).toBeOnTheScreen();
    expect(screen.queryByText(/key/)).toBeNull();
  });
});
