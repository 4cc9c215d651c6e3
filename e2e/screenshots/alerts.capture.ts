import type { Page } from '@playwright/test';

import { getButton, openTab, tapButton, tapDevControls } from '../support/app';
import { captureStates } from '../support/captureStates';

const TRIGGERED_ALERT = /^ETH\/USD (above|below) .*, Triggered/;
const SOL_ALERT = /^SOL\/USDT below/;

async function openCheckedAlerts(page: Page) {
  await openTab(page, 'Alerts');
  await page.getByText(/^Last checked/).waitFor();
}

async function selectInstrument(page: Page, instrumentId: string) {
  await tapButton(page, /^Instrument/);
  await page.getByRole('radio', { name: instrumentId, exact: true }).tap();
}

captureStates('alerts list', async (page, captureState) => {
  await getButton(page, /^Alerts tab, /).waitFor();
  await captureState('alerts-badge');
  await openCheckedAlerts(page);
  await captureState('alerts');

  await tapButton(page, TRIGGERED_ALERT);
  await captureState('alert-editor-triggered');
  await tapButton(page, 'Close');

  await tapButton(page, SOL_ALERT);
  await captureState('alert-editor-active');
  await tapButton(page, 'Turn off');
  await tapButton(page, SOL_ALERT);
  await captureState('alert-editor-off');
  await tapButton(page, 'Close');

  await tapDevControls(page, 'Deny notifications', 'Offline');
  await captureState('alerts-denied-offline');

  await tapButton(page, SOL_ALERT);
  await tapButton(page, 'Delete alert');
  await captureState('alerts-deleted');
});

captureStates('alerts editor', async (page, captureState) => {
  await openCheckedAlerts(page);
  await tapButton(page, 'New alert');
  await tapButton(page, 'Save');
  await captureState('alert-editor-invalid');

  await selectInstrument(page, '1000SATS/FDUSD');
  await tapButton(page, '+5%');
  await captureState('alert-editor-new');

  await tapDevControls(page, 'Offline', 'Fail writes');
  await captureState('alert-editor-stale');
  await tapButton(page, 'Save');
  await captureState('alert-editor-save-failed');

  await tapDevControls(page, 'Offline', 'Fail writes');
  await tapButton(page, 'Save');
  await captureState('alerts-long-values');
});

captureStates('alerts empty', async (page, captureState) => {
  await tapDevControls(page, 'Reset to a fresh install');
  await openTab(page, 'Alerts');
  await captureState('alerts-empty');

  await openTab(page, 'Markets');
  await tapButton(page, 'Start with BTC/USDT');
  await tapButton(page, 'Add BTC/USDT to favourites');
  await openTab(page, 'Alerts');
  await captureState('alerts-empty-sections');
});
