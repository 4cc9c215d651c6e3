import { getButton, tapButton, tapDevControls } from '../support/app';
import { captureStates } from '../support/captureStates';

captureStates('add instrument search', async (page, captureState) => {
  await tapButton(page, 'Add instrument');
  await page
    .getByRole('radio', { name: /5 exchanges/ })
    .first()
    .waitFor();
  await captureState('add-popular');

  await page.getByLabel('Search pairs').fill('hedera');
  await captureState('add-results');
  await page.getByRole('radio', { name: /^HBAR\/USDT/ }).tap();
  await captureState('add-selected');

  await page.getByLabel('Search pairs').fill('btc usdt');
  await captureState('add-duplicate');
  await page.getByLabel('Search pairs').fill('bitcon');
  await captureState('add-unknown');
});

captureStates('add instrument stock', async (page, captureState) => {
  await tapButton(page, 'Add instrument');
  await page.getByRole('tab', { name: 'Stock' }).tap();
  await page.getByLabel('Ticker').fill('msft');
  await captureState('add-stock');

  await page.getByLabel('Ticker').fill('Apple Inc');
  await captureState('add-stock-invalid');

  await page.getByLabel('Ticker').fill('zzzz');
  await tapButton(page, 'Add ZZZZ');
  await page.getByText(/doesn’t know this symbol/).waitFor();
  await captureState('add-stock-unknown');
});

captureStates('add instrument failures', async (page, captureState) => {
  await tapDevControls(page, 'Offline', 'Reset to a fresh install');
  await tapButton(page, 'Add your first pair');
  await getButton(page, 'Retry').waitFor();
  await captureState('add-offline');

  await tapDevControls(page, 'Offline', 'Slow responses', 'Binance', 'Region block');
  await tapButton(page, 'Retry');
  await captureState('add-loading');

  await page.getByLabel('Search pairs').fill('link');
  await page.getByText('1 exchange not searched').waitFor();
  await captureState('add-partial');

  await page.getByRole('tab', { name: 'Stock' }).tap();
  await captureState('add-stock-key-needed');
});
