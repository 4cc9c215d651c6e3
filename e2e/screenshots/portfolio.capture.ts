import type { Page } from '@playwright/test';

import { getButton, tapButton, tapDevControls } from '../support/app';
import { captureStates } from '../support/captureStates';

const PRICED_BTC_POSITION = /^BTC\/USDT position.*profit and loss/;

function openPortfolio(page: Page) {
  return page.getByRole('tab', { name: 'Portfolio' }).tap();
}

function fillField(page: Page, label: string, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

function selectOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name }).tap();
}

captureStates('portfolio', async (page, captureState) => {
  await openPortfolio(page);
  await getButton(page, PRICED_BTC_POSITION).waitFor();
  await captureState('portfolio');

  await tapButton(page, 'Hide amounts');
  await captureState('portfolio-hidden-amounts');
  await tapButton(page, 'Show amounts');

  await tapDevControls(page, 'Offline');
  await getButton(page, /^BTC\/USDT position.*cached$/).waitFor();
  await captureState('portfolio-cached');

  await tapDevControls(page, 'Offline', 'Rejected key', 'US stock');
  await tapButton(page, 'Stocks');
  await getButton(page, /^AAPL position.*key needed$/).waitFor();
  await captureState('portfolio-key-needed');

  await tapButton(page, /^AAPL position/);
  await tapButton(page, 'Delete position');
  await captureState('position-delete');
  await tapButton(page, 'Delete');
  await captureState('portfolio-empty-filter');
});

captureStates('portfolio on a fresh install', async (page, captureState) => {
  await tapDevControls(page, 'Reset to a fresh install');
  await getButton(page, 'Add your first pair').waitFor();
  await openPortfolio(page);
  await captureState('portfolio-empty');

  await tapButton(page, 'Record your first position');
  await captureState('position-new');

  await tapButton(page, 'Save');
  await captureState('position-invalid');
});

captureStates('position editor', async (page, captureState) => {
  await openPortfolio(page);
  await tapButton(page, PRICED_BTC_POSITION);
  await captureState('position-edit');

  await tapButton(page, 'Add purchase');
  await fillField(page, 'Quantity bought', '0.25');
  await fillField(page, 'Purchase price', '92,000');
  await captureState('position-add-purchase');

  await tapButton(page, 'Close');
  await captureState('position-discard');
  await tapButton(page, 'Keep editing');

  await tapDevControls(page, 'Fail writes');
  await tapButton(page, 'Save');
  await captureState('position-write-failure');
});

captureStates('position in another currency', async (page, captureState) => {
  await openPortfolio(page);
  await tapButton(page, PRICED_BTC_POSITION);
  await tapButton(page, 'Currency: USDT');
  await page.getByRole('radio', { name: /^USDC/ }).waitFor();
  await captureState('position-currency');

  await selectOption(page, /^USDC/);
  await captureState('position-new-pair');

  await tapDevControls(page, 'Slow responses', 'Delisted', 'Binance');
  await tapButton(page, 'Save');
  await captureState('portfolio-loading');

  await page.getByText(/^Excludes 1 position/).waitFor();
  await captureState('portfolio-no-price');
});

captureStates('position with long values', async (page, captureState) => {
  await openPortfolio(page);
  await tapButton(page, PRICED_BTC_POSITION);
  await fillField(page, 'Quantity', '12,673.12345678');
  await tapButton(page, 'Save');

  await tapButton(page, 'Add position');
  await tapButton(page, 'Instrument: Choose');
  await captureState('position-instrument');

  await selectOption(page, '1000SATS/FDUSD');
  await fillField(page, 'Quantity', '7,500,000,000,000');
  await fillField(page, 'Average purchase price', '0.00000000038');
  await fillField(page, 'Broker', 'The family account at the other exchange');
  await fillField(
    page,
    'Note',
    'Bought in three parts over the spring, then moved to cold storage.',
  );
  await captureState('position-long-values');

  await tapButton(page, 'Save');
  await captureState('portfolio-long-values');
});
