import { act, screen } from '@testing-library/react-native';

import { alignClosedCandles, ANALYSIS_CASES } from '../../../../test/fixtures/candles';
import { buildPosition, type UserDataOverrides } from '../../../../test/fixtures/userData';
import { createWatchlistServices } from '../../../../test/support/marketsSteps';
import { advanceTime, pressButton, renderApp } from '../../../../test/support/renderApp';
import type { Candle } from '../../../engine/candle';

function getCaseCandles(caseName: string) {
  return alignClosedCandles(ANALYSIS_CASES.find(({ name }) => name === caseName)!.candles, '1h');
}

/** Score 87, a cross 9 bars ago, and Kijun at 72,802.035. The last candle opens on Jan 9, 08:00. */
const UPTREND_CANDLES = getCaseCandles('uptrend after a bullish cross');
const DIVERGENCE_CANDLES = getCaseCandles('downtrend with a bullish divergence');

function createChartServices(candles: Candle[], userData?: UserDataOverrides) {
  const services = createWatchlistServices(['BTC/USDT'], userData);
  services.market.setPrice('BTC/USDT', candles.at(-1)!.close);
  services.market.setCandles('BTC/USDT', '1h', candles);
  return services;
}

async function openAnalysis(services = createChartServices(UPTREND_CANDLES)) {
  const app = await renderApp(services);
  await pressButton(/^BTC\/USDT, /);
  return app;
}

/** A notification is the way to put the crosshair on an exact candle without a gesture. */
async function openReplay(candleIndex: number) {
  const { services } = await renderApp(createChartServices(UPTREND_CANDLES));
  const crosshairTime = UPTREND_CANDLES[candleIndex]!.openTime;
  act(() =>
    services.notifier.tapNotification({ instrumentId: 'BTC/USDT', timeframe: '1h', crosshairTime }),
  );
  await advanceTime();
}

function getLabels(pattern: RegExp): string[] {
  return screen.getAllByLabelText(pattern).map(({ props }) => props['aria-label']);
}

describe('the summary', () => {
  test('it compares the trend with the other timeframes', async () => {
    await openAnalysis();

    expect(screen.getByText(/The trend is also up on 5M, 4H and 1D\.$/i)).toBeOnTheScreen();
  });

  test('it mentions a live price that has crossed Kijun since the close', async () => {
    const services = createChartServices(UPTREND_CANDLES);
    services.market.setPrice('BTC/USDT', 72_000);

    await openAnalysis(services);

    expect(screen.getByText(/Since the close, price has moved below Kijun\./)).toBeOnTheScreen();
  });

  test('it does not treat a cached price as live', async () => {
    const services = createChartServices(UPTREND_CANDLES);
    services.market.setPrice('BTC/USDT', 72_000);
    await openAnalysis(services);

    services.market.disconnectNetwork();
    await advanceTime(60_000);

    expect(screen.getByText(/^Price closed above/)).not.toHaveTextContent(/Since the close/);
  });
});

test('the listed terms add up to the score of 87', async () => {
  await openAnalysis();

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
    await openAnalysis();

    await pressButton(/^Price vs Kijun, /);

    expect(screen.getByText(/above Kijun at 72,802\.04\.$/)).toBeOnTheScreen();
    expect(screen.getByText(/^Kijun is the orange line\./)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /^Kijun lies halfway/ })).toBeOnTheScreen();
  });

  test('it shows the calculation on request', async () => {
    await openAnalysis();
    await pressButton(/^Price vs Kijun, /);

    await pressButton('How it is calculated');

    expect(screen.getByText(/over the last 26 closed candles/)).toBeOnTheScreen();
  });

  test('an item without a candle has no "Show on chart"', async () => {
    await openAnalysis();

    await pressButton(/^RSI divergence, None/);

    expect(screen.queryByRole('button', { name: 'Show on chart' })).toBeNull();
  });

  test('"Show on chart" replays the candle of the cross', async () => {
    await openAnalysis();
    await pressButton(/^Last cross, /);

    await pressButton('Show on chart');

    expect(screen.getByText('1H · candle of Jan 8, 23:00')).toBeOnTheScreen();
  });

  test('"Show on chart" replays a candle at which the divergence is known', async () => {
    await openAnalysis(createChartServices(DIVERGENCE_CANDLES));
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
    const { stores } = await openAnalysis();

    await pressButton('Alert me at Kijun');

    expect(stores.userData.getData().alerts).toMatchObject([
      { direction: 'below', target: 72_802.04 },
    ]);
  });

  test('a level with an alert says so', async () => {
    await openAnalysis();

    await pressButton('Alert me at Cloud top');

    expect(screen.getByRole('button', { name: 'Cloud top has an alert' })).toBeOnTheScreen();
  });
});

describe('positions', () => {
  const positions = [buildPosition({ quantity: 0.5, avgPrice: 50_000, broker: 'Main' })];

  test('a position opens in its editor', async () => {
    await openAnalysis(createChartServices(UPTREND_CANDLES, { positions }));

    await pressButton(/^BTC\/USDT position, /);

    expect(screen.getByDisplayValue('Main')).toBeOnTheScreen();
  });

  test('hidden amounts hide the quantity', async () => {
    const settings = { hideAmounts: true };

    await openAnalysis(createChartServices(UPTREND_CANDLES, { positions, settings }));

    expect(screen.getByText('•••• at 50,000.00')).toBeOnTheScreen();
  });

  test('without a position, the panel offers to record one', async () => {
    await openAnalysis();

    await pressButton('Record a position');

    expect(screen.getByRole('heading', { name: 'New position' })).toBeOnTheScreen();
  });
});

describe('without an analysis', () => {
  test('the first load shows a skeleton', async () => {
    const services = createChartServices(UPTREND_CANDLES);
    services.market.delaySource('binance', 5000);

    await openAnalysis(services);

    expect(screen.getByLabelText('Loading the analysis')).toBeOnTheScreen();
  });

  test('a short history shows its candle count and no score', async () => {
    await openAnalysis(createChartServices(UPTREND_CANDLES.slice(-41)));

    expect(screen.getByText('1H · 41 of 78 candles')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Score, / })).toBeNull();
  });

  test('a failed first load ends the skeleton', async () => {
    const services = createChartServices(UPTREND_CANDLES);
    services.market.disconnectNetwork();

    await openAnalysis(services);

    expect(screen.queryByLabelText('Loading the analysis')).toBeNull();
  });
});
