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

captureStates('markets card actions', async (page, captureState) => {
  await waitForScores(page);
  // A mouse holds the card: emulated touch ends a hold with a click, which would hit the backdrop.
  await getButton(page, /^SOL\/USDT, /).click({ delay: 1000 });
  await getButton(page, 'Delete').waitFor();
  await captureState('markets-card-menu');

  await tapButton(page, 'Delete');
  await getButton(page, 'Cancel').waitFor();
  await captureState('markets-delete');
});

captureStates('markets failures', async (page, captureState) => {
  await waitForScores(page);
  await tapDevControls(page, 'Binance', 'Region block');
  await getButton(page, /^BTC\/USDT, .*fallback/).waitFor();
  await captureState('markets-fallback');

  await tapDevControls(page, 'Binance', 'Coinbase', 'Kraken');
  await page.getByText('Coinbase isn’t available in your region').waitFor();
  await captureState('markets-source-failure');

  await tapDevControls(page, 'Kraken', 'Delisted');
  await getButton(page, /^ETH\/USD, .*Not trading/).waitFor();
  await captureState('markets-not-trading');

  await tapDevControls(page, 'Coinbase', 'Rejected key', 'US stock');
  await getButton(page, 'Update key').waitFor();
  await captureState('markets-key-needed');

  await tapDevControls(page, 'US stock', 'Offline');
  await page.getByText('You’re offline').waitFor();
  await captureState('markets-offline');
});

captureStates('markets first start', async (page, captureState) => {
  await tapDevControls(page, 'Reset to a fresh install');
  await getButton(page, 'Add your first pair').waitFor();
  await captureState('markets-empty');

  await tapDevControls(page, 'Slow responses');
  await tapButton(page, 'Start with BTC/USDT');
  await getButton(page, /^BTC\/USDT, /).waitFor();
  await captureState('markets-loading');

  await tapButton(page, 'Favourites');
  await captureState('markets-no-favourites');
});

captureStates('markets reorder', async (page, captureState) => {
  await tapButton(page, /^Sort/);
  await tapButton(page, 'Reorder list');
  await captureState('reorder');

  await tapButton(page, /^Move MON\/USDT/);
  await tapButton(page, 'Move to top');
  await tapButton(page, /^Move 1000SATS\/FDUSD/);
  await captureState('reorder-menu');

  await tapButton(page, 'Move to top');
  await tapButton(page, 'Close');
  await getButton(page, /^MON\/USDT, .*Not enough history/).waitFor();
  await captureState('markets-long-values');
});
