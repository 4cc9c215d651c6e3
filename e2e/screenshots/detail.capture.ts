import { tapButton, tapDevControls } from '../support/app';
import { captureStates } from '../support/captureStates';
import { openDetail } from '../support/openDetail';
import { getPointIn, holdAndDrag, pinchAround, swipeBetween } from '../support/touch';

captureStates('Detail chart', async (page, captureState) => {
  const chart = page.getByTestId('chart-1h');
  await openDetail(page, 'BTC/USDT');
  await chart.waitFor();
  await captureState('detail-hint');

  await tapButton(page, 'Got it');
  await captureState('detail');

  await holdAndDrag(page, await getPointIn(chart, 0.3, 0.2));
  await captureState('detail-crosshair');

  await tapButton(page, /^Set an alert at/);
  await chart.tap({ position: { x: 20, y: 20 } });
  await captureState('detail-alert-set');
});

captureStates('Detail handling', async (page, captureState) => {
  const chart = page.getByTestId('chart-1h');
  await openDetail(page, 'BTC/USDT');
  await swipeBetween(page, await getPointIn(chart, 0.1, 0.4), await getPointIn(chart, 0.7, 0.4));
  await page.getByRole('switch', { name: 'Show Lagging' }).tap();
  await captureState('detail-panned');

  await pinchAround(page, await getPointIn(chart, 0.45, 0.4), 260, 30);
  await captureState('detail-zoomed-out');

  await tapButton(page, /^Data source/);
  await captureState('detail-source-picker');
});

captureStates('Detail full screen', async (page, captureState) => {
  await openDetail(page, 'PEPE/USDT');
  await tapButton(page, 'Full screen');
  await captureState('detail-full-screen');

  await holdAndDrag(page, await getPointIn(page.getByTestId('chart-1h'), 0.3, 0.3));
  await captureState('detail-full-screen-crosshair');
});

captureStates(
  'Detail on a phone in landscape',
  async (page, captureState) => {
    await openDetail(page, 'BTC/USDT');
    await captureState('detail');

    await tapButton(page, 'Full screen');
    await holdAndDrag(page, await getPointIn(page.getByTestId('chart-1h'), 0.3, 0.3));
    await captureState('detail-full-screen-crosshair');
  },
  [{ width: 844, height: 390 }],
);

captureStates('Detail limited data', async (page, captureState) => {
  await openDetail(page, 'SPY');
  await captureState('detail-stock-without-5m');

  await tapButton(page, 'Back');
  await openDetail(page, 'MON/USDT');
  await page.getByRole('tab', { name: /^1 day/ }).tap();
  await captureState('detail-short-history');
});

captureStates('Detail cached', async (page, captureState) => {
  await openDetail(page, 'BTC/USDT');
  await page.getByRole('tab', { name: /^1 day, / }).waitFor();
  await tapDevControls(page, 'Binance');
  await page.getByRole('tab', { name: /^4 hours/ }).tap();
  await captureState('detail-fallback');

  await tapDevControls(page, 'Offline');
  await page.getByRole('tab', { name: /^1 hour/ }).tap();
  await captureState('detail-cached');
});

captureStates('Detail errors', async (page, captureState) => {
  await tapDevControls(page, 'Slow responses', 'Restore the sample');
  await openDetail(page, 'BTC/USDT');
  await captureState('detail-loading');

  await tapDevControls(page, 'Slow responses', 'Offline', 'Restore the sample');
  await openDetail(page, 'BTC/USDT');
  await captureState('detail-error');
});

captureStates('Detail refusals', async (page, captureState) => {
  await tapDevControls(page, 'Binance', 'Delisted', 'Restore the sample');
  await openDetail(page, 'BTC/USDT');
  await captureState('detail-not-trading');

  await tapDevControls(page, 'Binance', 'US stock', 'Rejected key', 'Restore the sample');
  await openDetail(page, 'AAPL');
  await captureState('detail-key-needed');
});
