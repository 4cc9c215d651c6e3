import { screen, within } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { ANALYSIS_CASES } from '../fixtures/candles';
import { createChartServices, holdChart, renderDetail, withinChart } from '../support/chartSteps';
import { getCardText } from '../support/marketsSteps';
import { pressButton, pressElement, renderApp, typeText } from '../support/renderApp';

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
