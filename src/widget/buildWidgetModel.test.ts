import { assert, describe, expect, test } from 'vitest';

import { DECIMAL_COMMA_LOCALE, DECIMAL_POINT_LOCALE } from '../../test/fixtures/locales';
import { START_TIME } from '../../test/fixtures/time';
import {
  BTC_ROW,
  CRYPTO_SNAPSHOT,
  EMPTY_SNAPSHOT,
  USDT_TOTAL,
} from '../../test/fixtures/widgetSnapshots';
import type { WidgetSnapshot } from '../engine/widgetSnapshot';
import { buildWidgetModel } from './buildWidgetModel';

const USD_TOTAL = { ...USDT_TOTAL, currency: 'USD', totalValue: 6_096.25, pnlPct: 22.91 };
const BTC_TOTAL = { ...USDT_TOTAL, currency: 'BTC', totalValue: 0.1 };
const EUR_TOTAL = { ...USDT_TOTAL, currency: 'EUR', totalValue: 1_000 };

function buildModel(overrides: Partial<WidgetSnapshot> = {}, locale = DECIMAL_POINT_LOCALE) {
  return buildWidgetModel({ ...CRYPTO_SNAPSHOT, ...overrides }, { locale, now: START_TIME });
}

function buildSummary(overrides: Partial<WidgetSnapshot> = {}, locale = DECIMAL_POINT_LOCALE) {
  const { homeScreen } = buildModel(overrides, locale);
  assert(homeScreen.status === 'ready');
  return homeScreen;
}

function listDetails(overrides: Partial<WidgetSnapshot> = {}) {
  return buildSummary(overrides).details.map(({ figure, label }) =>
    [figure?.text, label.text].join(' ').trim(),
  );
}

describe('the Home Screen model', () => {
  test.each([
    ['all', 'Portfolio · USDT'],
    ['stocks', 'Stocks · USDT'],
    ['crypto', 'Crypto · USDT'],
  ] as const)('titles the filter %s as %s', (filter, expected) => {
    expect(buildSummary({ filter }).title).toBe(expected);
  });

  test('labels the 24 h change and the all-time P&L', () => {
    expect(listDetails()).toEqual(['+1.3% 24h', '+22,292 All time']);
  });

  test('lists each further currency as its own total', () => {
    const details = listDetails({ totals: [USDT_TOTAL, USD_TOTAL, BTC_TOTAL] });

    expect(details.slice(2)).toEqual(['6,096 USD', '0.10 BTC']);
  });

  test('counts the currencies that do not fit', () => {
    const details = listDetails({ totals: [USDT_TOTAL, USD_TOTAL, BTC_TOTAL, EUR_TOTAL] });

    expect(details.slice(2)).toEqual(['6,096 USD', '0.10 BTC · 1 more']);
  });

  test('counts the excluded positions of every currency ahead of the further totals', () => {
    const totals = [
      { ...USDT_TOTAL, excludedCount: 1 },
      { ...USD_TOTAL, excludedCount: 2 },
      BTC_TOTAL,
    ];

    expect(listDetails({ totals }).slice(2)).toEqual([
      '3 positions excluded',
      '6,096 USD · 1 more',
    ]);
  });

  test('shows a further currency as a percentage when amounts are hidden', () => {
    const details = listDetails({ showAmounts: false, totals: [USDT_TOTAL, USD_TOTAL] });

    expect(details).toEqual(['All time', '+1.3% 24h', '+22.91% USD']);
  });

  test('speaks no amount when amounts are hidden', () => {
    expect(buildSummary({ showAmounts: false }).accessibilityLabel).toBe(
      'Crypto · USDT, +53.94%, All time, +1.3% 24h, As of Jan 9, 09:40',
    );
  });

  test('dates a price of today, so that the text is still true tomorrow', () => {
    expect(buildSummary().timestamp).toBe('As of Jan 9, 09:40');
  });

  test('shows a dash and no time when no position has a price', () => {
    const totals = [{ ...USDT_TOTAL, totalValue: null }];

    expect(buildSummary({ totals, updatedAt: null })).toMatchObject({
      headline: { text: '—' },
      timestamp: 'No prices yet',
    });
  });

  test('names the currency of a row that differs from the title', () => {
    const { rows } = buildSummary({ topRows: [BTC_ROW, { ...BTC_ROW, currency: 'EUR' }] });

    expect(rows.map((row) => row.price)).toEqual(['97,413', '97,413 EUR']);
  });

  test('shows dashes in a row without a price', () => {
    const { rows } = buildSummary({
      topRows: [{ ...BTC_ROW, price: null, pnl: null, pnlPct: null }],
    });

    expect(rows).toMatchObject([{ price: '—', pnlFigures: [{ text: '—', color: 'textMuted' }] }]);
  });

  test('uses the separators of the device', () => {
    const { rows } = buildSummary({ topRows: [BTC_ROW] }, DECIMAL_COMMA_LOCALE);

    expect(rows).toMatchObject([{ pnlFigures: [{ text: '+23.706' }, { text: '+94,8%' }] }]);
  });

  test.each([
    ['all', 'No positions yet'],
    ['stocks', 'No stocks yet'],
    ['crypto', 'No crypto yet'],
  ] as const)('explains an empty filter %s with "%s"', (filter, heading) => {
    expect(buildModel({ ...EMPTY_SNAPSHOT, filter }).homeScreen).toMatchObject({ heading });
  });
});

describe('the Lock Screen model', () => {
  test('holds only percentages, even when amounts are shown', () => {
    expect(buildModel({ showAmounts: true }).lockScreen).toEqual({
      status: 'ready',
      title: 'Crypto · USDT',
      headline: '+53.94%',
      caption: 'All time · Jan 9, 09:40',
      circularText: '+54%',
      inlineText: 'Crypto +53.9%',
      accessibilityLabel: 'Crypto · USDT, +53.94%, All time · Jan 9, 09:40',
    });
  });

  test('names the currency inline when there are several', () => {
    const { lockScreen } = buildModel({ totals: [USDT_TOTAL, USD_TOTAL] });

    expect(lockScreen.inlineText).toBe('Crypto +53.9% in USDT');
  });

  test('marks a total that excludes a position as partial', () => {
    const { lockScreen } = buildModel({ totals: [{ ...USDT_TOTAL, excludedCount: 1 }] });

    expect(lockScreen).toMatchObject({
      title: 'Crypto · USDT (partial)',
      inlineText: 'Crypto +53.9% (partial)',
    });
  });
});
