import { expect, test } from '@playwright/test';

import { openApp, openTab, WINDOW_SIZES } from './support/app';

for (const size of [WINDOW_SIZES.tabletLandscape, WINDOW_SIZES.tabletPortrait]) {
  test(`all 25 cells fit without scrolling at ${size.width}x${size.height}`, async ({ page }) => {
    await openApp(page, size);

    await openTab(page, 'Overview');

    const cells = page.getByTestId('overview-grid').getByRole('button');
    await expect(cells).toHaveCount(25);
    for (const cell of await cells.all()) await expect(cell).toBeInViewport({ ratio: 1 });
  });
}
