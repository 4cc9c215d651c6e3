import { expect, test } from '@playwright/test';

import { getButton, openApp, tapDevControls } from './support/app';

test.beforeEach(({ page }) => openApp(page));

test('the first start shows the sample instruments with a score', async ({ page }) => {
  await expect(getButton(page, /^BTC\/USDT, .*score \d+/i)).toBeVisible();
});

test('a reset to a fresh install stays empty after a reload', async ({ page }) => {
  await tapDevControls(page, 'Reset to a fresh install');
  await getButton(page, 'Add your first pair').waitFor();

  await page.reload();

  await expect(getButton(page, 'Add your first pair')).toBeVisible();
});

test('moving a price past an alert sends a notification', async ({ page }) => {
  await getButton(page, 'Sample data').tap();

  await getButton(page, '+10%').tap();

  await expect(page.getByTestId('dev-panel').getByText(/^BTC\/USDT .*above/)).toBeVisible();
});
