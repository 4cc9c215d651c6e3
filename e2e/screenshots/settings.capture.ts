import type { Page } from '@playwright/test';

import { BACKUP_V1_TEXT } from '../../test/fixtures/storedFiles';
import { openTab, tapButton, tapDevControls } from '../support/app';
import { captureStates } from '../support/captureStates';

async function pickFile(page: Page, buttonName: string, text: string) {
  const fileChooserEvent = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  const fileChooser = await fileChooserEvent;
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

captureStates('Settings', async (page, captureState) => {
  await openTab(page, 'Settings');
  await captureState('settings');

  await tapButton(page, /^Default source/);
  await captureState('settings-source-sheet');
  await page.getByRole('radio', { name: 'Coinbase' }).tap();

  await tapButton(page, /^Signal timeframes/);
  await captureState('settings-timeframes-sheet');
  await page.getByRole('checkbox', { name: '5 minutes' }).tap();
  await page.getByRole('checkbox', { name: '1 hour' }).tap();
  await tapButton(page, 'Done');

  await tapDevControls(page, 'Deny notifications');
  await captureState('settings-notifications-denied');

  await tapButton(page, 'About and disclaimer');
  await captureState('about');
  await page.getByText('Names and logos').scrollIntoViewIfNeeded();
  await captureState('about-credits');
});

captureStates('Stock key', async (page, captureState) => {
  const keyField = page.getByLabel('API key');
  await openTab(page, 'Settings');
  await tapButton(page, /^Stock data key/);
  await tapButton(page, 'Test');
  await page.getByText('The key works').waitFor();
  await captureState('stock-key-accepted');

  await keyField.fill('an-expired-key');
  await tapButton(page, 'Save');
  await page.getByText('The key was rejected').waitFor();
  await captureState('stock-key-rejected');

  await tapDevControls(page, 'Offline');
  await tapButton(page, 'Test');
  await page.getByText('Couldn’t test the key').waitFor();
  await captureState('stock-key-unreachable');

  await keyField.clear();
  await tapButton(page, 'Remove key');
  await captureState('stock-key-remove-sheet');
  await tapButton(page, 'Remove');
  await captureState('stock-key-empty');

  await keyField.fill('“a-quoted-key”');
  await tapButton(page, 'Show key');
  await tapButton(page, 'Save');
  await captureState('stock-key-invalid');
});

captureStates('Backup', async (page, captureState) => {
  await openTab(page, 'Settings');
  await tapButton(page, 'Back up and restore');
  await captureState('backup');

  await pickFile(page, 'Choose backup file', BACKUP_V1_TEXT.slice(0, 500));
  await captureState('backup-refused');

  await pickFile(page, 'Choose backup file', BACKUP_V1_TEXT);
  await captureState('backup-restore-sheet');
  await tapButton(page, 'Replace my data');
  await captureState('backup-restored');
});

captureStates('Recovery', async (page, captureState) => {
  await tapDevControls(page, 'Corrupt the stored data');
  await page.getByText('Your data can’t be opened').waitFor();
  await captureState('recovery');

  await tapButton(page, 'Retry');
  await captureState('recovery-retry-failed');

  await tapButton(page, 'Reset');
  await captureState('recovery-reset-sheet');
  await tapButton(page, 'Cancel');

  await pickFile(page, 'Restore a backup', BACKUP_V1_TEXT);
  await captureState('recovery-restore-sheet');
});
