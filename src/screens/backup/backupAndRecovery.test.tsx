import { screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../../test/fakes/createFakeServices';
import { BACKUP_V1_TEXT, USER_DATA_V1_TEXT } from '../../../test/fixtures/storedFiles';
import { buildInstrument } from '../../../test/fixtures/userData';
import { advanceTime, openTab, pressButton, renderApp } from '../../../test/support/renderApp';
import { HOUR_MS } from '../../engine/timeframe';
import { USER_DATA_KEY } from '../../storage/keys';

const storedData = { instruments: [buildInstrument('SOL/USDT')] };

function getStoredInstruments({ storage }: FakeServices) {
  return JSON.parse(storage.items.get(USER_DATA_KEY)!).instruments;
}

describe('Back up and restore', () => {
  async function openBackupScreen() {
    const { services } = await renderApp(createFakeServices(storedData));
    await openTab('Settings');
    await pressButton('Back up and restore');
    return services;
  }

  async function chooseBackupFile(text: string) {
    const services = await openBackupScreen();
    services.fileAccess.pickedText = text;
    await pressButton('Choose backup file');
    return services;
  }

  test('Export backup shares the data in a dated file', async () => {
    const { fileAccess } = await openBackupScreen();

    await pressButton('Export backup');

    expect(fileAccess.sharedFiles).toEqual([
      { fileName: 'tenki-backup-2027-01-09.json', text: expect.stringContaining('SOL/USDT') },
    ]);
  });

  test('the confirmation shows what the file holds and what it replaces', async () => {
    await chooseBackupFile(BACKUP_V1_TEXT);

    expect(screen.getByText(/^Exported on Jan 8 at 12:00/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Instruments: 1 now, 2 in the backup')).toBeOnTheScreen();
    expect(screen.getByLabelText('Alerts: 0 now, 3 in the backup')).toBeOnTheScreen();
  });

  test('confirming replaces the stored data', async () => {
    const services = await chooseBackupFile(BACKUP_V1_TEXT);

    await pressButton('Replace my data');

    expect(getStoredInstruments(services)).toMatchObject([{ id: 'BTC/USDT' }, { id: 'AAPL' }]);
  });

  test('cancelling keeps the stored data', async () => {
    const services = await chooseBackupFile(BACKUP_V1_TEXT);

    await pressButton('Cancel');

    expect(getStoredInstruments(services)).toMatchObject([{ id: 'SOL/USDT' }]);
  });

  test('a truncated file gets a message and changes nothing', async () => {
    const services = await chooseBackupFile(BACKUP_V1_TEXT.slice(0, 500));

    expect(screen.getByRole('alert')).toHaveTextContent(/incomplete or damaged/);
    expect(getStoredInstruments(services)).toMatchObject([{ id: 'SOL/USDT' }]);
  });

  test('a failed write is shown and keeps the current data', async () => {
    const { storage } = await chooseBackupFile(BACKUP_V1_TEXT);
    storage.isWriteFailing = true;

    await pressButton('Replace my data');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
    expect(screen.getByLabelText('Instruments: 1')).toBeOnTheScreen();
  });
});

describe('recovery screen', () => {
  const CORRUPT_DOCUMENT = USER_DATA_V1_TEXT.slice(0, 500);

  async function startWithDocument(text: string) {
    const services = createFakeServices();
    services.storage.items.set(USER_DATA_KEY, text);
    services.fileAccess.pickedText = BACKUP_V1_TEXT;
    await renderApp(services);
    return services;
  }

  async function startWithUnreadableStorage() {
    const services = createFakeServices(storedData);
    services.storage.isReadFailing = true;
    await renderApp(services);
    return services;
  }

  test('a corrupt document stays untouched while the app is open', async () => {
    const { storage } = await startWithDocument(CORRUPT_DOCUMENT);

    await advanceTime(HOUR_MS);

    expect(screen.getByRole('heading', { name: 'Your data can’t be opened' })).toBeOnTheScreen();
    expect(storage.items.get(USER_DATA_KEY)).toBe(CORRUPT_DOCUMENT);
  });

  test('a document from a newer version asks for an update', async () => {
    await startWithDocument('{"version":2}');

    expect(screen.getByText(/Update the app to open it/)).toBeOnTheScreen();
  });

  test('Retry opens the app once storage is readable', async () => {
    const { storage } = await startWithUnreadableStorage();
    storage.isReadFailing = false;

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Markets tab' })).toBeOnTheScreen();
  });

  test('a failed Retry says so', async () => {
    await startWithDocument(CORRUPT_DOCUMENT);

    await pressButton('Retry');

    expect(screen.getByText('Your data still can’t be opened.')).toBeOnTheScreen();
  });

  test('Export raw data shares the stored text unchanged', async () => {
    const { fileAccess } = await startWithDocument(CORRUPT_DOCUMENT);

    await pressButton('Export raw data');

    expect(fileAccess.sharedFiles).toEqual([
      { fileName: 'tenki-raw-data-2027-01-09.json', text: CORRUPT_DOCUMENT },
    ]);
  });

  test('Export raw data names the cause when storage is unreadable', async () => {
    await startWithUnreadableStorage();

    await pressButton('Export raw data');

    expect(screen.getByRole('alert')).toHaveTextContent(/until storage can be read/);
  });

  test.each(['Restore a backup', 'Reset'])(
    'cancelling %s leaves the document untouched',
    async (buttonName) => {
      const { storage } = await startWithDocument(CORRUPT_DOCUMENT);

      await pressButton(buttonName);
      await pressButton('Cancel');

      expect(storage.items.get(USER_DATA_KEY)).toBe(CORRUPT_DOCUMENT);
    },
  );

  test('a confirmed restore opens the app on the backup’s data', async () => {
    const services = await startWithDocument(CORRUPT_DOCUMENT);

    await pressButton('Restore a backup');
    await pressButton('Replace my data');

    expect(screen.getByRole('button', { name: 'Markets tab' })).toBeOnTheScreen();
    expect(getStoredInstruments(services)).toMatchObject([{ id: 'BTC/USDT' }, { id: 'AAPL' }]);
  });

  test('a confirmed reset opens the app without data', async () => {
    const services = await startWithDocument(CORRUPT_DOCUMENT);

    await pressButton('Reset');
    await pressButton('Delete my data');

    expect(screen.getByRole('button', { name: 'Markets tab' })).toBeOnTheScreen();
    expect(getStoredInstruments(services)).toEqual([]);
  });
});
