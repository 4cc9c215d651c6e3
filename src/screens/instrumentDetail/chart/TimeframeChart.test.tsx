import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import * as Haptics from 'expo-haptics';
import { BackHandler, Platform } from 'react-native';
import { Path } from 'react-native-svg';

import { ANALYSIS_CASES } from '../../../../test/fixtures/candles';
import { START_TIME } from '../../../../test/fixtures/time';
import { buildAlert, buildPosition } from '../../../../test/fixtures/userData';
import {
  createChartServices,
  getVisiblePeriod,
  holdChart,
  panChart,
  pinchChart,
  renderDetail,
  tapChart,
  withinChart,
} from '../../../../test/support/chartSteps';
import { createWatchlistServices } from '../../../../test/support/marketsSteps';
import {
  advanceTime,
  pressButton,
  pressElement,
  resizeWindow,
  TABLET_WINDOW,
} from '../../../../test/support/renderApp';
import { HOUR_MS, SECOND_MS } from '../../../engine/timeframe';

// One mock counts the ticks of both platforms.
jest.mock('expo-haptics', () => {
  const actual = jest.requireActual('expo-haptics');
  const playTick = jest.fn(async () => undefined);
  return {
    ...actual,
    selectionAsync: playTick,
    performAndroidHapticsAsync: async (effect: string) => {
      if (effect === actual.AndroidHaptics.Clock_Tick) await playTick();
    },
  };
});

/** On the candle of Jan 8, 09:00. The plot is 325 dp wide, and a candle takes about 4.5 dp. */
const HOLD_POINT = { x: 100, y: 100 };
/** The y of the highest visible price, 76,029.29. */
const HIGHEST_PRICE_Y = 16;

describe('the crosshair', () => {
  test('its price follows a vertical drag', async () => {
    await renderDetail();

    await holdChart([HOLD_POINT, { x: 100, y: HIGHEST_PRICE_Y }]);

    expect(screen.getByTestId('crosshair-tag')).toHaveTextContent('76,029');
  });

  test.each(['Add price alert', 'Set an alert at 76,029'])(
    'the bell “%s” sets an alert at exactly the tag’s price',
    async (bellName) => {
      const { stores } = await renderDetail();
      await holdChart([{ x: 100, y: HIGHEST_PRICE_Y }]);

      await pressButton(bellName);

      expect(stores.userData.getData().alerts).toMatchObject([{ target: 76_029 }]);
    },
  );

  test('it gives one haptic tick for each candle that it enters', async () => {
    await renderDetail();
    jest.mocked(Haptics.selectionAsync).mockClear();

    await holdChart([100, 101, 105, 106, 110].map((x) => ({ x, y: 100 })));

    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(2);
  });

  test('dragging it re-renders no series layer', async () => {
    // React creates a new props object whenever the parent renders.
    const getPathProps = () =>
      screen
        .getAllByTestId(/^(candles|cloud|volume|tenkan|rsi)-layer$/)
        .map((layer) => layer.findAllByType(Path)[0].props);
    await renderDetail();
    const initialProps = getPathProps();

    await holdChart([HOLD_POINT, { x: 150, y: 50 }]);

    expect(getPathProps().filter((props) => initialProps.includes(props))).toHaveLength(5);
  });

  test('the analysis replays its candle', async () => {
    await renderDetail();

    await holdChart([HOLD_POINT]);

    expect(screen.getByText('1H · candle of Jan 8, 09:00')).toBeOnTheScreen();
  });

  test('on the forming candle, the header says that it is forming', async () => {
    await renderDetail(createWatchlistServices(['BTC/USDT']));

    await holdChart([{ x: 300, y: 100 }]);

    expect(screen.getByText('Jan 9, 09:00 · forming')).toBeOnTheScreen();
  });

  test('a tap clears it', async () => {
    await renderDetail();
    await holdChart([HOLD_POINT]);

    await tapChart();

    expect(screen.queryByTestId('crosshair-readout')).toBeNull();
  });

  test('a screen reader steps it to the previous candle', async () => {
    await renderDetail();

    fireEvent(withinChart().getByRole('img'), 'accessibilityAction', {
      nativeEvent: { actionName: 'previousCandle' },
    });

    expect(screen.getByTestId('time-tag')).toHaveTextContent('Jan 9, 07:00');
  });
});

describe('the viewport', () => {
  test('a pan reveals older candles', async () => {
    await renderDetail();

    await panChart(200);

    expect(getVisiblePeriod()).toBe('Jan 5, 14:00 to Jan 8, 14:00');
  });

  test('a fling continues after the release', async () => {
    await renderDetail();
    await panChart(20, 3000);

    await advanceTime(SECOND_MS);

    expect(getVisiblePeriod()).toBe('Jan 4, 09:00 to Jan 7, 08:00');
  });

  test('the button for the latest candle returns to it, even during a fling', async () => {
    await renderDetail();
    await panChart(20, 500);

    await pressButton('Go to the latest candle');

    expect(getVisiblePeriod()).toBe('Jan 7, 11:00 to Jan 9, 08:00');
  });

  test('a pinch at the left edge keeps the first candle and shows half as many', async () => {
    await renderDetail();

    await pinchChart(2, 0);

    expect(getVisiblePeriod()).toBe('Jan 7, 11:00 to Jan 8, 22:00');
  });

  test('a refresh with new candles moves neither it nor the crosshair', async () => {
    const { stores } = await renderDetail(createWatchlistServices(['BTC/USDT']));
    await panChart(200);
    await holdChart([HOLD_POINT]);

    jest.setSystemTime(START_TIME + 2 * HOUR_MS);
    await advanceTime(30 * SECOND_MS);

    expect(stores.series.getSeries('BTC/USDT', '1h')?.formingCandle?.openTime).toBe(
      Date.UTC(2027, 0, 9, 11),
    );
    expect(getVisiblePeriod()).toBe('Jan 5, 14:00 to Jan 8, 14:00');
    expect(withinChart().getByTestId('time-tag')).toHaveTextContent('Jan 6, 12:00');
  });

  test('a change to the tablet layout moves neither it nor the crosshair', async () => {
    await renderDetail();
    await panChart(200);
    await holdChart([HOLD_POINT]);

    resizeWindow(TABLET_WINDOW);
    await advanceTime();

    expect(getVisiblePeriod()).toBe('Jan 5, 14:00 to Jan 8, 14:00');
    expect(withinChart().getByTestId('time-tag')).toHaveTextContent('Jan 6, 12:00');
  });
});

describe('layers', () => {
  const divergingCandles = ANALYSIS_CASES[1].candles;

  test('a legend entry hides its layer', async () => {
    await renderDetail();

    await pressElement('switch', 'Show Cloud');

    expect(screen.queryByTestId('cloud-layer')).toBeNull();
  });

  test('only active alerts are drawn', async () => {
    const alerts = [
      buildAlert({ id: 'active', target: 75_500 }),
      buildAlert({ id: 'disabled', target: 70_000, state: 'disabled' }),
    ];

    await renderDetail(createChartServices({ alerts }));

    expect(screen.getByTestId('alert-tag')).toHaveTextContent('75,500');
  });

  test('the average price of several positions is weighted by quantity', async () => {
    const positions = [
      buildPosition({ id: 'first', quantity: 3, avgPrice: 68_000 }),
      buildPosition({ id: 'second', quantity: 1, avgPrice: 72_000 }),
    ];

    await renderDetail(createChartServices({ positions }));

    expect(screen.getByTestId('average-tag')).toHaveTextContent('Avg69,000');
  });

  test('a divergence is drawn on both panes', async () => {
    await renderDetail(createChartServices({ candles: divergingCandles }));

    expect(screen.getAllByTestId('divergence-layer')).toHaveLength(2);
  });

  test('the widest zoom with a divergence, 50 alerts and a crosshair has at most 80 SVG elements', async () => {
    const alerts = range(50).map((index) =>
      buildAlert({ id: `${index}`, target: 3350 + 10 * index }),
    );
    const positions = [buildPosition({ avgPrice: 3500 })];
    await renderDetail(createChartServices({ candles: divergingCandles, alerts, positions }));

    await pinchChart(0.1, 0);
    await holdChart([HOLD_POINT]);

    const elements = screen
      .getByTestId('chart-1h')
      .findAll(({ type }) => /^RNSVG/.test(String(type)));
    expect(elements.length).toBeLessThanOrEqual(80);
  });
});

describe('the full-screen chart', () => {
  afterEach(() => jest.restoreAllMocks());

  test('it replaces the analysis', async () => {
    await renderDetail();

    await pressButton('Full screen');

    expect(screen.getByLabelText(/^1 hour chart/)).toBeOnTheScreen();
    expect(screen.queryByText('What the chart says')).toBeNull();
  });

  test('Android’s Back closes it and stays on the screen', async () => {
    await renderDetail();
    jest.replaceProperty(Platform, 'OS', 'android');
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Full screen');
    const [, handleBack] = addBackListener.mock.lastCall!;

    act(() => void handleBack());
    await advanceTime();

    expect(screen.getByText('What the chart says')).toBeOnTheScreen();
  });
});
