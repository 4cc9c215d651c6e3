import type { Page } from '@playwright/test';

import { getButton, tapButton, tapDevControls } from '../support/app';
import { captureStates } from '../support/captureStates';

function waitForScores(page: Page) {
  return getButton(page, /^SOL\/USDT, .*score \d+/).waitFor();
}

captureStates('markets list', async (page, captureState) => {
  await waitForScores(page);
  await captureState('markets');

  await tapButton(page, /^Score timeframe/);
  await captureState('markets-score-timeframe');
  await page.getByRole('radio', { name: '1 day' }).tap();

  await tapButton(page, /^Sort/);
  await captureState('markets-sort');
  await page.getByRole('radio', { name: /^Change/ }).tap();
  await tapButton(page, 'Favourites');
  await captureState('markets-favourites');
});
