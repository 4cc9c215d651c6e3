import { expect, test, type Page } from '@playwright/test';

import { getButton, openApp, tapButton, WINDOW_SIZES } from './support/app';
import { getPointIn, swipeBetween } from './support/touch';

/** Returns the title of the sheet, once the sheet has stopped moving. */
async function openSortSheet(page: Page, size = WINDOW_SIZES.phone) {
  await openApp(page, size);
  await tapButton(page, /^Sort/);
  await getButton(page, 'Reorder list').tap({ trial: true });
  return page.getByText('Sort by');
}

test('tapping the backdrop closes a sheet', async ({ page }) => {
  const title = await openSortSheet(page);

  await getButton(page, 'Dismiss').tap({ position: { x: 8, y: 8 } });

  await expect(title).not.toBeAttached();
});

test('dragging a sheet down closes it', async ({ page }) => {
  const title = await openSortSheet(page);
  const { x, y } = await getPointIn(title, 0.5, 0);

  await swipeBetween(page, { x, y: y - 12 }, { x, y: WINDOW_SIZES.phone.height - 20 });

  await expect(title).not.toBeAttached();
});

test('a sheet is a centred column on a tablet', async ({ page }) => {
  const title = await openSortSheet(page, WINDOW_SIZES.tabletLandscape);

  expect(await title.boundingBox()).toMatchObject({ x: 333, width: 528 });
});
