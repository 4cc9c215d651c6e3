import { expect, test, type Page } from '@playwright/test';

import { getButton, openApp } from './support/app';
import { openDetail } from './support/openDetail';
import { getPointIn, holdAndDrag, pinchAround, swipeBetween } from './support/touch';

/** At this time the 1H chart opens on the candles from Jan 7, 11:00 to Jan 9, 09:00. */
const START_TIME = '2027-01-09T09:10:00Z';

const getChart = (page: Page) => page.getByRole('img', { name: /^1 hour chart/ });
const getChartPoint = (page: Page, xRatio: number, yRatio = 0.4) =>
  getPointIn(getChart(page), xRatio, yRatio);

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime(START_TIME);
  await openApp(page);
  await openDetail(page, 'BTC/USDT');
  await expect(getChart(page)).toHaveAccessibleName(/From Jan 7, 11:00 to Jan 9, 09:00/);
});

test('a hold leaves the crosshair on the candle under the finger', async ({ page }) => {
  await holdAndDrag(page, await getChartPoint(page, 0.26));

  await expect(page.getByTestId('time-tag')).toHaveText('Jan 8, 09:00');
});

test('a drag after a hold moves the crosshair and not the candles', async ({ page }) => {
  await holdAndDrag(page, await getChartPoint(page, 0.26), await getChartPoint(page, 0.4));

  await expect(page.getByTestId('time-tag')).toHaveText('Jan 8, 21:00');
  await expect(getChart(page)).toHaveAccessibleName(/From Jan 7, 11:00/);
});

test('a tap clears the crosshair', async ({ page }) => {
  await holdAndDrag(page, await getChartPoint(page, 0.26));
  await page.getByTestId('time-tag').waitFor();

  await getChart(page).tap();

  await expect(page.getByTestId('time-tag')).toBeHidden();
});

test('a swipe to the right pans to older candles', async ({ page }) => {
  await swipeBetween(page, await getChartPoint(page, 0.1), await getChartPoint(page, 0.7));

  // The distance depends on the momentum, and so on the speed of the machine.
  await expect(getChart(page)).toHaveAccessibleName(/From (Dec \d+|Jan [1-6]),/);
});

test('a pinch zooms in around the fingers', async ({ page }) => {
  await pinchAround(page, await getChartPoint(page, 0.29), 20, 200);

  // Both ends move towards the candle between the fingers, that of Jan 8, 12:00.
  await expect(getChart(page)).toHaveAccessibleName(/From Jan 8, 0\d:00 to Jan 9, 0[0-8]:00/);
});

test('a vertical swipe on the chart scrolls the page, and the header takes over the price', async ({
  page,
}) => {
  await swipeBetween(
    page,
    await getChartPoint(page, 0.4, 0.9),
    await getChartPoint(page, 0.4, 0.1),
  );

  await expect(page.getByRole('tab', { name: /^1 hour/ })).not.toBeInViewport();
  await expect(getButton(page, /^Data source/)).toHaveText(/[\d,.]+ · 1H$/);
});
