import { expect, test, type Page } from '@playwright/test';

import { getButton, openApp, tapButton, WINDOW_SIZES } from './support/app';
import { getPointIn, holdAndDrag, swipeBetween } from './support/touch';

async function swipeCard(page: Page, name: RegExp, fromRatio: number, toRatio: number) {
  const card = getButton(page, name);
  await card.waitFor();
  await swipeBetween(
    page,
    await getPointIn(card, fromRatio, 0.4),
    await getPointIn(card, toRatio, 0.4),
  );
}

async function openReorderScreen(page: Page) {
  await openApp(page);
  await tapButton(page, /^Sort/);
  await tapButton(page, 'Reorder list');
  await page.getByText('Sort by').waitFor({ state: 'detached' });
}

test('swiping a card to the left asks before deleting it', async ({ page }) => {
  await openApp(page);

  await swipeCard(page, /^SOL\/USDT, .*score/, 0.8, 0.2);

  await expect(page.getByRole('heading', { name: 'Delete SOL/USDT?' })).toBeVisible();
});

test('swiping a card to the right makes it a favourite', async ({ page }) => {
  await openApp(page);

  await swipeCard(page, /^SOL\/USDT, .*score/, 0.2, 0.8);

  await expect(getButton(page, 'Remove SOL/USDT from favourites')).toBeVisible();
});

test('dragging a handle moves its instrument', async ({ page }) => {
  await openReorderScreen(page);

  await holdAndDrag(
    page,
    await getPointIn(page.getByTestId('handle-BTC/USDT'), 0.5, 0.5),
    await getPointIn(page.getByTestId('handle-AAPL'), 0.5, 0.5),
  );

  await expect(getButton(page, 'Move BTC/USDT, 4 of 30')).toBeVisible();
});

test('holding a dragged row at the bottom edge scrolls it to the end', async ({ page }) => {
  await openReorderScreen(page);
  const { x, y } = await getPointIn(page.getByTestId('handle-BTC/USDT'), 0.5, 0.5);

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, WINDOW_SIZES.phone.height, { steps: 10 });
  await expect(getButton(page, /^Move MON\/USDT/)).toBeInViewport({ ratio: 1 });
  await page.mouse.up();

  await expect(getButton(page, 'Move BTC/USDT, 30 of 30')).toBeVisible();
});

test('a tablet shows cards side by side', async ({ page }) => {
  await openApp(page, WINDOW_SIZES.tabletPortrait);

  const firstBox = await getButton(page, /^BTC\/USDT, .*score/).boundingBox();
  const secondBox = await getButton(page, /^ETH\/USD, .*score/).boundingBox();

  expect(secondBox!.y).toBe(firstBox!.y);
});
