import { describe, expect, test } from 'vitest';

import { buildFetchedQuote, buildWickSeries, getTimeAt } from '../../../test/fixtures/events';
import { buildAlert, buildUserData } from '../../../test/fixtures/userData';
import type { PriceAlert } from '../userData';
import { applyPriceObservations, findMissingTimeframe, getAlertCheckTimes } from './alertCheck';
import type { PriceObservation } from './crossing';

/** Checks an alert above 105 that was armed at 02:02. */
function checkAlert(observation: Partial<PriceObservation>, overrides: Partial<PriceAlert> = {}) {
  const armedAt = getTimeAt(2, 2);
  const alert = buildAlert({ target: 105, armedAt, checkedThrough: armedAt, ...overrides });
  const observations = new Map([['BTC/USDT', { quote: null, seriesList: [], ...observation }]]);
  return applyPriceObservations(buildUserData({ alerts: [alert] }), observations).alerts[0]!;
}

describe('the last price', () => {
  test.each([
    ['above', 105.01, 'triggered'],
    ['above', 105, 'active'],
    ['above', 105.00000000001, 'active'],
    ['above', 104.99, 'active'],
    ['below', 104.99, 'triggered'],
    ['below', 105, 'active'],
    ['below', 105.01, 'active'],
  ] as const)('an alert %s 105 at a price of %d is %s', (direction, price, expectedState) => {
    expect(checkAlert({ quote: buildFetchedQuote(price) }, { direction }).state).toBe(
      expectedState,
    );
  });

  test('a trigger records the price and its time, as neither notified nor seen', () => {
    expect(checkAlert({ quote: buildFetchedQuote(106, getTimeAt(2, 2)) })).toMatchObject({
      triggerPrice: 106,
      triggeredAt: getTimeAt(2, 2),
      notified: false,
      seen: false,
    });
  });

  test('a price from before the alert was armed does not trigger it', () => {
    expect(checkAlert({ quote: buildFetchedQuote(106, getTimeAt(2, 1)) }).state).toBe('active');
  });

  test('a disabled alert does not trigger', () => {
    expect(checkAlert({ quote: buildFetchedQuote(106) }, { state: 'disabled' }).state).toBe(
      'disabled',
    );
  });

  test('the price of another instrument does not trigger an alert', () => {
    const alert = checkAlert({ quote: buildFetchedQuote(106) }, { instrumentId: 'ETH/USDT' });

    expect(alert.state).toBe('active');
  });
});

describe('the candles between two checks', () => {
  test('a high past the target triggers with the time of its candle', () => {
    const alert = checkAlert({
      quote: buildFetchedQuote(101, getTimeAt(2, 17)),
      seriesList: [buildWickSeries('5m', getTimeAt(2), [100, 100, 106, 101])],
    });

    expect(alert).toMatchObject({ triggerPrice: 106, triggeredAt: getTimeAt(2, 10) });
  });

  test('a low past the target triggers an alert below it', () => {
    const seriesList = [buildWickSeries('5m', getTimeAt(2), [100, 94, 100])];

    expect(checkAlert({ seriesList }, { direction: 'below', target: 95 }).triggerPrice).toBe(94);
  });

  test('the forming candle counts', () => {
    const seriesList = [buildWickSeries('5m', getTimeAt(2), [100, 106])];

    expect(checkAlert({ seriesList }).state).toBe('triggered');
  });

  test('the candle in which the alert was armed does not count', () => {
    const seriesList = [buildWickSeries('5m', getTimeAt(2), [106, 100])];

    expect(checkAlert({ seriesList }).state).toBe('active');
  });

  test('a candle that opens at the moment of arming counts', () => {
    const seriesList = [buildWickSeries('5m', getTimeAt(2), [106])];

    expect(checkAlert({ seriesList }, { armedAt: getTimeAt(2) }).state).toBe('triggered');
  });

  test('a candle that an earlier check has read does not count', () => {
    const seriesList = [buildWickSeries('5m', getTimeAt(2), [100, 106, 100])];

    expect(checkAlert({ seriesList }, { checkedThrough: getTimeAt(2, 10) }).state).toBe('active');
  });

  test('the first crossing is reported, not the later price', () => {
    const alert = checkAlert({
      quote: buildFetchedQuote(108, getTimeAt(2, 12)),
      seriesList: [buildWickSeries('5m', getTimeAt(2), [100, 106, 108])],
    });

    expect(alert.triggeredAt).toBe(getTimeAt(2, 5));
  });

  test('within the forming candle, the price gives the time', () => {
    const alert = checkAlert({
      quote: buildFetchedQuote(106, getTimeAt(2, 8)),
      seriesList: [buildWickSeries('5m', getTimeAt(2), [100, 107])],
    });

    expect(alert.triggeredAt).toBe(getTimeAt(2, 8));
  });

  test('a 1H candle covers the rest of the hour of the last check', () => {
    const seriesList = [
      buildWickSeries('5m', getTimeAt(5), [100]),
      buildWickSeries('1h', getTimeAt(3), [106, 100, 100]),
    ];

    const alert = checkAlert({ seriesList }, { checkedThrough: getTimeAt(3, 20) });

    expect(alert.triggeredAt).toBe(getTimeAt(3, 20));
  });

  test('a 5M candle gives the time when a 1H candle shows the same crossing', () => {
    const seriesList = [
      buildWickSeries('5m', getTimeAt(3, 50), [100, 106, 100]),
      buildWickSeries('1h', getTimeAt(2), [100, 106, 100]),
    ];

    expect(checkAlert({ seriesList }).triggeredAt).toBe(getTimeAt(3, 55));
  });
});

describe('checkedThrough', () => {
  test('advances to the open of the forming candle', () => {
    const seriesList = [buildWickSeries('5m', getTimeAt(2), [100, 100, 100])];

    expect(checkAlert({ seriesList }).checkedThrough).toBe(getTimeAt(2, 10));
  });

  test('advances over a session gap to the open of the forming candle', () => {
    const { closedCandles } = buildWickSeries('5m', getTimeAt(2), [100, 100]);
    const series = { ...buildWickSeries('5m', getTimeAt(9), [100]), closedCandles };

    expect(checkAlert({ seriesList: [series] }).checkedThrough).toBe(getTimeAt(9));
  });

  test('advances to the last close while no candle is forming', () => {
    const series = { ...buildWickSeries('5m', getTimeAt(2), [100, 100]), formingCandle: null };

    expect(checkAlert({ seriesList: [series] }).checkedThrough).toBe(getTimeAt(2, 5));
  });

  test('advances by 1H candles for a source without 5M candles', () => {
    const seriesList = [
      buildWickSeries('5m', 0, []),
      buildWickSeries('1h', getTimeAt(2), [100, 100]),
    ];

    expect(checkAlert({ seriesList }).checkedThrough).toBe(getTimeAt(3));
  });

  test('does not advance with a price alone', () => {
    expect(checkAlert({ quote: buildFetchedQuote(100) }).checkedThrough).toBe(getTimeAt(2, 2));
  });

  test('does not advance while the candles leave a gap', () => {
    const seriesList = [buildWickSeries('5m', getTimeAt(5), [100, 100])];

    expect(checkAlert({ seriesList }).checkedThrough).toBe(getTimeAt(2, 2));
  });
});

test('a price triggers only the alerts whose target it has passed', () => {
  const alerts = [buildAlert({ target: 105 }), buildAlert({ target: 110 })];
  const observations = new Map([['BTC/USDT', { quote: buildFetchedQuote(106), seriesList: [] }]]);

  const data = applyPriceObservations(buildUserData({ alerts }), observations);

  expect(data.alerts.map(({ state }) => state)).toEqual(['triggered', 'active']);
});

test('a check that changes nothing returns the same data, so nothing is written', () => {
  const data = buildUserData({ alerts: [buildAlert({ checkedThrough: getTimeAt(9, 45) })] });
  const seriesList = [buildWickSeries('5m', getTimeAt(9, 45), [100])];

  expect(applyPriceObservations(data, new Map([['BTC/USDT', { quote: null, seriesList }]]))).toBe(
    data,
  );
});

describe('findMissingTimeframe', () => {
  const series = buildWickSeries('5m', getTimeAt(2), [100, 100]);

  test('starts with 5M', () => {
    expect(findMissingTimeframe([], getTimeAt(2))).toBe('5m');
  });

  test('returns 1H when the gap exceeds the 5M series', () => {
    expect(findMissingTimeframe([series], getTimeAt(1, 55))).toBe('1h');
  });

  test('returns null when a series reaches back to the last check', () => {
    expect(findMissingTimeframe([series], getTimeAt(2))).toBeNull();
  });
});

test('the check time of an instrument is that of its least recently checked active alert', () => {
  const alerts = [
    buildAlert({ checkedThrough: 3000 }),
    buildAlert({ checkedThrough: 2000 }),
    buildAlert({ checkedThrough: 1000, state: 'disabled' }),
  ];

  expect([...getAlertCheckTimes(buildUserData({ alerts }))]).toEqual([['BTC/USDT', 2000]]);
});
