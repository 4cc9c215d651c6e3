import { act, screen, within } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { SECOND_MS } from '../../src/engine/timeframe';
import { deleteInstrument } from '../../src/state/actions/instrumentActions';
import { STOCK_API_KEY_KEY } from '../../src/storage/keys';
import { VALID_STOCK_API_KEY } from '../fakes/FakeMarket';
import { ANALYSIS_CASES } from '../fixtures/candles';
import {
  createChartServices,
  holdChart,
  renderDetail,
  tapChart,
  withinChart,
} from '../support/chartSteps';
import { createWatchlistServices } from '../support/marketsSteps';
import { advanceTime, pressButton, pressElement, TABLET_WINDOW } from '../support/renderApp';

const CHART_POLL_INTERVAL_MS = 30 * SECOND_MS;

describe('acceptance check 2: Detail on 1H', () => {
  test('the chart draws candles, the cloud, volume and RSI', async () => {
    await renderDetail();

    const pathCounts = ['candles', 'cloud', 'volume', 'rsi'].map(
      (layer) => withinChart('1h').getByTestId(`${layer}-layer`).findAllByType(Path).length,
    );
    expect(pathCounts).toEqual([4, 4, 2, 1]);
  });

  test('the summary lists all seven items, the last of which is the score', async () => {
    await renderDetail();

    const items = screen.getAllByHintText('Opens an explanation');
    expect(items.map((item) => item.props.accessibilityLabel.split(', ', 2))).toEqual([
      ['Structure', 'Bullish'],
      ['Cloud', 'Price above'],
      ['Price vs Kijun', 'Above'],
      ['Last cross', 'Bullish'],
      ['Momentum', 'Strengthening'],
      ['RSI divergence', 'None'],
      ['Score', '87 of 100'],
    ]);
  });
});

describe('acceptance check 3: the crosshair', () => {
  test('a hold shows the values of the candle under the finger', async () => {
    await renderDetail();

    await holdChart([{ x: 100, y: 100 }]);

    const fields = within(screen.getByTestId('crosshair-readout')).getAllByLabelText(/./);
    expect(fields.map((field) => field.props['aria-label'])).toEqual([
      'Open 71,550.95',
      'Tenkan 72,058.17',
      'High 71,598.75',
      'Kijun 69,070.11',
      'Low 70,950.00',
      'Span A 64,847.22',
      'Close 71,205.67',
      'Span B 65,457.02',
      'Volume 588',
      'RSI 59.26',
    ]);
    expect(screen.getByText('Jan 8, 09:00 · 1H')).toBeOnTheScreen();
  });
});

describe('acceptance check 4: known candles', () => {
  test.each([
    { ...ANALYSIS_CASES[0], rsi: '61.60', atr: '954.84, 1.29%', cross: '+1.31% · 9', score: 87 },
    { ...ANALYSIS_CASES[1], rsi: '27.18', atr: '39.10, 1.18%', cross: '−4.00% · 45', score: 15 },
  ])('RSI, ATR, cross and score match for: $name', async ({ candles, rsi, atr, cross, score }) => {
    await renderDetail(createChartServices({ candles }));

    expect(withinChart().getByText(`RSI 14 · ${rsi}`)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Volatility: ATR ${atr} of the price`)).toBeOnTheScreen();
    expect(screen.getByText(`Gap ${cross} bars ago`)).toBeOnTheScreen();
    expect(screen.getByText(`${score} of 100`)).toBeOnTheScreen();
  });
});

describe('acceptance check 11: Detail on a tablet', () => {
  beforeEach(() => renderDetail(createChartServices(), { windowSize: TABLET_WINDOW }));

  test('it shows four charts at once', () => {
    const charts = screen.getAllByLabelText(/ chart\. /);

    expect(charts.map((chart) => chart.props['aria-label'].split('.')[0])).toEqual([
      '5 minutes chart',
      '1 hour chart',
      '4 hours chart',
      '1 day chart',
    ]);
  });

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
