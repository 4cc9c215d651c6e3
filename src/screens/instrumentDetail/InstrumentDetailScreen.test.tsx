import { act, screen, within } from '@testing-library/react-native';

import { VALID_STOCK_API_KEY } from '../../../test/fakes/FakeMarket';
import { ANALYSIS_CASES } from '../../../test/fixtures/candles';
import {
  createChartServices,
  holdChart,
  tapNotification,
  renderDetail,
  tapChart,
  withinChart,
} from '../../../test/support/chartSteps';
import { createWatchlistServices } from '../../../test/support/marketsSteps';
import {
  advanceTime,
  pressButton,
  pressElement,
  renderApp,
  TABLET_WINDOW,
} from '../../../test/support/renderApp';
import { SECOND_MS } from '../../engine/timeframe';
import { deleteInstrument } from '../../state/actions/instrumentActions';
import { STOCK_API_KEY_KEY } from '../../storage/keys';

const CHART_POLL_INTERVAL_MS = 30 * SECOND_MS;

describe('on a tablet', () => {
  beforeEach(() => renderDetail(createChartServices(), { windowSize: TABLET_WINDOW }));

  test('the summary follows the selected chart', async () => {
    await tapChart('4h');

    expect(screen.getByText('4H · candle closed at 08:00')).toBeOnTheScreen();
  });

  test('a crosshair in one chart marks the same time in the others', async () => {
    await holdChart([{ x: 100, y: 100 }], '1h');

    const tags = screen.getAllByTestId('time-tag');
    expect(tags.map((tag) => within(tag).getByText(/./).children[0])).toEqual([
      '← Jan 8, 09:00',
      'Jan 8, 09:00',
      'Jan 8, 08:00',
      'Jan 8, 2027',
    ]);
  });

  test('in a replay, a chart’s header shows the replayed score', async () => {
    await holdChart([{ x: 160, y: 100 }], '1h');

    expect(screen.getByRole('heading', { name: 'Why the score was 66' })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: /^1 hour/ })).toHaveTextContent(/Score 66$/);
  });
});

describe('the gesture hint', () => {
  test('a new user is told to hold the chart', async () => {
    await renderDetail();

    expect(screen.getByText('Hold the chart for exact values')).toBeOnTheScreen();
  });

  test('after a hold it says how to clear the crosshair', async () => {
    await renderDetail();

    await holdChart([{ x: 100, y: 100 }]);

    expect(screen.getByText('Tap the chart to return to now')).toBeOnTheScreen();
  });

  test('once dismissed, it stays hidden after a restart', async () => {
    const { services } = await renderDetail();
    await pressButton('Got it');

    screen.unmount();
    await renderDetail(services);

    expect(screen.queryByRole('button', { name: 'Got it' })).toBeNull();
  });
});

describe('a notification', () => {
  const DECEMBER_20 = Date.UTC(2026, 11, 20, 10, 30);

  test('it opens its chart from a cold start', async () => {
    const services = createChartServices();
    await tapNotification(services, DECEMBER_20, '4h');

    await renderApp(services);
    await advanceTime();

    expect(withinChart('4h').getByTestId('time-tag')).toHaveTextContent('Dec 20, 08:00');
  });

  test('it opens its chart over another one, scrolled to its candle', async () => {
    const { services } = await renderDetail();

    await tapNotification(services, DECEMBER_20, '4h');

    // A candle outside the viewport would have an arrow in its tag.
    expect(withinChart('4h').getByTestId('time-tag')).toHaveTextContent('Dec 20, 08:00');
  });

  test('one that is older than the history is explained', async () => {
    const { services } = await renderDetail();

    await tapNotification(services, DECEMBER_20, '1h');

    expect(screen.getByText('Dec 20, 10:30 is no longer on this chart')).toBeOnTheScreen();
    expect(screen.getByText('1H candles go back to Jan 4, 09:00.')).toBeOnTheScreen();
  });
});

describe('timeframes', () => {
  test('the screen opens on the score timeframe, whose tab names its cloud position', async () => {
    await renderDetail(createChartServices({ settings: { scoreTimeframe: '4h' } }));

    expect(screen.getByRole('tab', { name: '4 hours, Above cloud' })).toBeSelected();
  });

  test('only the shown chart is polled every 30 s', async () => {
    const { services } = await renderDetail();
    await pressElement('tab', /^1 day/);
    services.market.requests.length = 0;

    await advanceTime(CHART_POLL_INTERVAL_MS);

    const routes = services.market.requests.map(({ route }) => route);
    expect(routes.filter((route) => route.startsWith('candles'))).toEqual(['candles BTC/USDT 1d']);
  });

  test('a stock without 5M candles has no 5M tab, and opens on 1H instead', async () => {
    const services = createWatchlistServices(['AAPL'], { settings: { scoreTimeframe: '5m' } });
    services.secureStorage.items.set(STOCK_API_KEY_KEY, VALID_STOCK_API_KEY);
    services.market.setCandles('AAPL', '5m', []);

    await renderDetail(services, { instrumentId: 'AAPL' });

    expect(screen.queryByRole('tab', { name: /^5 minutes/ })).toBeNull();
    expect(screen.getByRole('tab', { name: /^1 hour/ })).toBeSelected();
  });
});

describe('the header', () => {
  test('the star makes the instrument a favourite', async () => {
    const { stores } = await renderDetail();

    await pressButton('Add BTC/USDT to favourites');

    expect(stores.userData.getData().instruments[0].isFavourite).toBe(true);
  });

  test('the source picker offers only the exchanges that list the pair', async () => {
    const services = createChartServices();
    services.market.delistInstrument('BTC/USDT', 'coinbase');
    await renderDetail(services);

    await pressButton('Data source of BTC/USDT: Binance');

    const names = screen.getAllByRole('radio').map((radio) => radio.props.accessibilityLabel);
    expect(names).toEqual(['Binance', 'OKX', 'Bybit', 'Kraken']);
  });

  test('candles from a fallback are tagged with their source', async () => {
    const services = createChartServices();
    services.market.failSource('binance', 'network');

    await renderDetail(services);

    expect(screen.getByText('OKX · fallback')).toBeOnTheScreen();
  });
});

describe('states', () => {
  function createRegionBlockedServices() {
    const services = createChartServices({ settings: { fallbackEnabled: false } });
    services.market.failSource('binance', 'region_block');
    return services;
  }

  test('the first load shows a skeleton', async () => {
    const services = createChartServices();
    services.market.delaySource('binance', 5 * SECOND_MS);

    await renderDetail(services);

    expect(screen.getByLabelText('Loading the chart')).toBeOnTheScreen();
  });

  test('a failed load names its cause', async () => {
    await renderDetail(createRegionBlockedServices());

    expect(
      screen.getByText('Binance isn’t available in your region, and fallback is off.'),
    ).toBeOnTheScreen();
  });

  test('Retry loads the chart once the source answers', async () => {
    const { services } = await renderDetail(createRegionBlockedServices());
    services.market.restoreSources();

    await pressButton('Retry');

    expect(screen.getByLabelText(/^1 hour chart/)).toBeOnTheScreen();
  });

  test('a failed refresh keeps the chart and says how old it is', async () => {
    const { services } = await renderDetail();
    services.market.disconnectNetwork();

    await advanceTime(CHART_POLL_INTERVAL_MS);

    expect(screen.getByLabelText(/^1 hour chart/)).toBeOnTheScreen();
    expect(screen.getByText('Cached, as of 09:41')).toBeOnTheScreen();
  });

  test('a pair that is not trading loads from another source that the user chooses', async () => {
    const services = createChartServices();
    services.market.delistInstrument('BTC/USDT', 'binance');
    await renderDetail(services);

    await pressButton('Choose another source');
    await pressElement('radio', 'Kraken');

    expect(screen.getByLabelText('Data source of BTC/USDT: Kraken')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^1 hour chart/)).toBeOnTheScreen();
  });

  test('a stock without a key leads to the key screen', async () => {
    await renderDetail(createWatchlistServices(['AAPL']), { instrumentId: 'AAPL' });

    await pressButton('Enter key');

    expect(screen.getByRole('heading', { name: 'Stock data key' })).toBeOnTheScreen();
  });

  test('77 candles are drawn with their RSI, but not analysed', async () => {
    await renderDetail(createChartServices({ candles: ANALYSIS_CASES[0].candles.slice(0, 77) }));

    expect(screen.getByLabelText(/^1 hour chart. Not enough history/)).toHaveTextContent(
      /RSI 14 · \d/,
    );
  });

  test('a series without candles says so', async () => {
    await renderDetail(createChartServices({ candles: [] }));

    expect(screen.getByText('No 1H candles')).toBeOnTheScreen();
  });

  test('an instrument that is deleted while it is open is reported as deleted', async () => {
    const { stores } = await renderDetail();

    await act(() => deleteInstrument(stores, 'BTC/USDT'));

    expect(screen.getByRole('heading', { name: 'No longer in Markets' })).toBeOnTheScreen();
  });
});
