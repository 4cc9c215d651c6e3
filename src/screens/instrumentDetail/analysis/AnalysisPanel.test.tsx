import { screen } from '@testing-library/react-native';

import { alignClosedCandles, ANALYSIS_CASES } from '../../../../test/fixtures/candles';
import { buildPosition } from '../../../../test/fixtures/userData';
import {
  createChartServices,
  tapNotification,
  renderDetail,
} from '../../../../test/support/chartSteps';
import { advanceTime, pressButton, renderApp } from '../../../../test/support/renderApp';

/** The default candles: score 87, a cross 9 bars ago, and Kijun at 72,802.035. */
const UPTREND_CANDLES = alignClosedCandles(ANALYSIS_CASES[0].candles, '1h');
const DIVERGENCE_CANDLES = ANALYSIS_CASES[1].candles;

async function openReplay(candleIndex: number) {
  const { services } = await renderApp(createChartServices());
  await tapNotification(services, UPTREND_CANDLES[candleIndex]!.openTime);
}

function getLabels(pattern: RegExp): string[] {
  return screen.getAllByLabelText(pattern).map(({ props }) => props['aria-label']);
}

describe('the summary', () => {
  test('it compares the trend with the other timeframes', async () => {
    await renderDetail();

    expect(screen.getByText(/The trend is also up on 5M, 4H and 1D\.$/i)).toBeOnTheScreen();
  });

  test('it mentions a live price that has crossed Kijun since the close', async () => {
    const services = createChartServices();
    services.market.setPrice('BTC/USDT', 72_000);

    await renderDetail(services);

    expect(screen.getByText(/Since the close, price has moved below Kijun\./)).toBeOnTheScreen();
  });

  test('it does not treat a cached price as live', async () => {
    const services = createChartServices();
    services.market.setPrice('BTC/USDT', 72_000);
    await renderDetail(services);

    services.market.disconnectNetwork();
    await advanceTime(60_000);

    expect(screen.getByText(/^Price closed above/)).not.toHaveTextContent(/Since the close/);
  });
});

test('the listed terms add up to the score of 87', async () => {
  await renderDetail();

  expect(getLabels(/ points$/)).toEqual([
    'Every score starts at: 50 points',
    'Cloud: +15 points',
    'Tenkan vs Kijun: +10 points',
    'Price vs Kijun: +10 points',
    'RSI: +2 points',
    'Divergence: 0 points',
  ]);
});

describe('the sheet of an item', () => {
  test('it states what the item says now, above its explanation and figure', async () => {
    await renderDetail();

    await pressButton(/^Price vs Kijun, /);

    expect(screen.getByText(/above Kijun at 72,802\.04\.$/)).toBeOnTheScreen();
    expect(screen.getByText(/^Kijun is the orange line\./)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /^Kijun lies halfway/ })).toBeOnTheScreen();
  });

  test('it shows the calculation on request', async () => {
    await renderDetail();
    await pressButton(/^Price vs Kijun, /);

    await pressButton('How it is calculated');

    expect(screen.getByText(/over the last 26 closed candles/)).toBeOnTheScreen();
  });

  test('an item without a candle has no "Show on chart"', async () => {
    await renderDetail();

    await pressButton(/^RSI divergence, None/);

    expect(screen.queryByRole('button', { name: 'Show on chart' })).toBeNull();
  });

  test('"Show on chart" replays the candle of the cross', async () => {
    await renderDetail();
    await pressButton(/^Last cross, /);

    await pressButton('Show on chart');

    expect(screen.getByText('1H · candle of Jan 8, 23:00')).toBeOnTheScreen();
  });

  test('"Show on chart" replays a candle at which the divergence is known', async () => {
    await renderDetail(createChartServices({ candles: DIVERGENCE_CANDLES }));
    await pressButton(/^RSI divergence, /);

    await pressButton('Show on chart');

    expect(screen.getByRole('heading', { name: 'What the chart said then' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^RSI divergence, Bullish/ })).toBeOnTheScreen();
  });
});

describe('replay', () => {
  test('the candle before a cross is analysed without that cross', async () => {
    await openReplay(109);

    expect(
      screen.getByRole('button', { name: 'Last cross, Bearish, Gap −0.24% · 1 bar old' }),
    ).toBeOnTheScreen();
  });

  test('the not-advice line follows the replayed summary', async () => {
    await openReplay(90);

    expect(screen.getByText(/Not financial advice\.$/)).toBeOnTheScreen();
  });

  test('the last closed candle shows the present', async () => {
    await openReplay(119);

    expect(screen.getByRole('heading', { name: 'What the chart says' })).toBeOnTheScreen();
  });

  test('the 77th candle has too little history', async () => {
    await openReplay(76);

    expect(screen.getByText('1H · 77 of 78 candles')).toBeOnTheScreen();
  });

  test('the levels stay at their current prices', async () => {
    await openReplay(90);

    expect(screen.getByLabelText(/^Kijun at 72,802\.04, /)).toBeOnTheScreen();
  });

  test('"Back to now" returns to the current score', async () => {
    await openReplay(90);

    await pressButton('Back to now');

    expect(screen.getByRole('heading', { name: 'Why the score is 87' })).toBeOnTheScreen();
  });
});

describe('levels to watch', () => {
  test('the bell sets an alert at exactly the price shown', async () => {
    const { stores } = await renderDetail();

    await pressButton('Alert me at Kijun');

    expect(stores.userData.getData().alerts).toMatchObject([
      { direction: 'below', target: 72_802.04 },
    ]);
  });

  test('a level with an alert says so', async () => {
    await renderDetail();

    await pressButton('Alert me at Cloud top');

    expect(screen.getByRole('button', { name: 'Cloud top has an alert' })).toBeOnTheScreen();
  });
});

describe('positions', () => {
  const positions = [buildPosition({ quantity: 0.5, avgPrice: 50_000, broker: 'Main' })];

  test('a position opens in its editor', async () => {
    await renderDetail(createChartServices({ positions }));

    await pressButton(/^BTC\/USDT position, /);

    expect(screen.getByDisplayValue('Main')).toBeOnTheScreen();
  });

  test('hidden amounts hide the quantity', async () => {
    const settings = { hideAmounts: true };

    await renderDetail(createChartServices({ positions, settings }));

    expect(screen.getByText('•••• at 50,000.00')).toBeOnTheScreen();
  });

  test('without a position, the panel offers to record one', async () => {
    await renderDetail();

    await pressButton('Record a position');

    expect(screen.getByRole('heading', { name: 'New position' })).toBeOnTheScreen();
  });
});

describe('without an analysis', () => {
  test('the first load shows a skeleton', async () => {
    const services = createChartServices();
    services.market.delaySource('binance', 5000);

    await renderDetail(services);

    expect(screen.getByLabelText('Loading the analysis')).toBeOnTheScreen();
  });

  test('a short history shows its candle count and no score', async () => {
    await renderDetail(createChartServices({ candles: UPTREND_CANDLES.slice(-41) }));

    expect(screen.getByText('1H · 41 of 78 candles')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Score, / })).toBeNull();
  });

  test('a failed first load ends the skeleton', async () => {
    const services = createChartServices();
    services.market.disconnectNetwork();

    await renderDetail(services);

    expect(screen.queryByLabelText('Loading the analysis')).toBeNull();
  });
});
