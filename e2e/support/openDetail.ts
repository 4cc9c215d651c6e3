import type { Page } from '@playwright/test';

import { getButton } from './app';

const LIST_POINT = { x: 180, y: 400 };
const LIST_SCROLL_DISTANCE = 400;

/** Scrolls the virtualised Markets list until it renders the card of `symbol`, and taps the card. */
export async function openDetail(page: Page, symbol: string) {
  const card = getButton(page, new RegExp(`^${symbol},`));
  await getButton(page, 'Markets tab').waitFor();
  await page.mouse.move(LIST_POINT.x, LIST_POINT.y);
  while (!(await card.isVisible())) {
    await page.mouse.wheel(0, LIST_SCROLL_DISTANCE);
    await page.waitForTimeout(100);
  }
  await card.tap();
}
