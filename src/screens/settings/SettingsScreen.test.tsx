import { act, screen } from '@testing-library/react-native';

import appConfig from '../../../app.json';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  advanceTime,
  openTab,
  pressButton,
  pressElement,
  renderApp,
} from '../../../test/support/renderApp';
import type { PermissionStatus } from '../../notifications/notifier';

async function openSettings(services = createFakeServices()) {
  const { stores } = await renderApp(services);
  await openTab('Settings');
  return { getSettings: () => stores.userData.getData().settings };
}

describe('market data', () => {
  test('choosing an exchange makes it the default source', async () => {
    await openSettings();

    await pressButton('Default source');
    await pressElement('radio', 'Kraken');

    expect(screen.getByRole('button', { name: 'Default source' })).toHaveTextContent(/Kraken/);
  });

  test('fallback stays off after a restart', async () => {
    const services = createFakeServices();
    await openSettings(services);

    await pressElement('switch', 'Fallback');
    screen.unmount();
    await openSettings(services);

    expect(screen.getByRole('switch', { name: 'Fallback' })).not.toBeChecked();
  });

  test('a failed write is shown and leaves the switch as it was', async () => {
    const services = createFakeServices();
    await openSettings(services);
    services.storage.isWriteFailing = true;

    await pressElement('switch', 'Fallback');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Fallback' })).toBeChecked();
  });
});

describe('notifications', () => {
  async function openSettingsWithPermission(status: PermissionStatus) {
    const services = createFakeServices();
    services.notifier.permissionStatus = status;
    await openSettings(services);
    return services;
  }

  test('the row shows the prompt when the user has not answered it', async () => {
    const { notifier } = await openSettingsWithPermission('undetermined');

    await pressButton('Notifications');

    expect(notifier).toMatchObject({ promptCount: 1, settingsOpenCount: 0 });
  });

  test('the row opens the system settings after a denial', async () => {
    const { notifier } = await openSettingsWithPermission('denied');

    await pressButton('Turn on in system settings');

    expect(notifier).toMatchObject({ promptCount: 0, settingsOpenCount: 1 });
  });

  test('a permission granted in the system settings shows on return', async () => {
    const { notifier, appLifecycle } = await openSettingsWithPermission('denied');

    act(() => appLifecycle.setForeground(false));
    notifier.permissionStatus = 'granted';
    act(() => appLifecycle.setForeground(true));
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Notifications' })).toHaveTextContent(/Allowed/);
  });
});

describe('checks', () => {
  test.each([
    [null, 'Not run yet'],
    [Date.UTC(2027, 0, 9, 9, 26), 'Last run 09:26'],
  ])('a last background run of %s reads “%s”', async (lastBackgroundRun, expectedText) => {
    await openSettings(createFakeServices({ settings: { lastBackgroundRun } }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the switch turns background checks off', async () => {
    const { getSettings } = await openSettings();

    await pressElement('switch', 'Background checks');

    expect(getSettings().backgroundChecks).toBe(false);
  });

  test('the sheet adds and removes signal timeframes', async () => {
    await openSettings();

    await pressButton('Signal timeframes');
    await pressElement('checkbox', '1 hour');
    await pressElement('checkbox', '1 day');
    await pressButton('Done');

    expect(screen.getByText('1H, 4H')).toBeOnTheScreen();
  });
});

describe('widget', () => {
  test('a segment sets the widget filter', async () => {
    const { getSettings } = await openSettings();

    await pressElement('tab', 'Stocks');

    expect(getSettings().widgetFilter).toBe('stocks');
  });

  test('amounts are off, with the reason, where other apps can read the widget', async () => {
    const services = createFakeServices();
    services.widgetPublisher.showsAmountsByDefault = false;

    await openSettings(services);

    expect(screen.getByRole('switch', { name: 'Show amounts' })).not.toBeChecked();
    expect(screen.getByText(/other apps on Android can read/)).toBeOnTheScreen();
  });

  test.each([
    { showsAmountsByDefault: false, expectedValue: true },
    { showsAmountsByDefault: true, expectedValue: null },
  ])(
    'turning amounts on saves $expectedValue when the default is $showsAmountsByDefault',
    async ({ showsAmountsByDefault, expectedValue }) => {
      const services = createFakeServices({ settings: { widgetShowAmounts: false } });
      services.widgetPublisher.showsAmountsByDefault = showsAmountsByDefault;
      const { getSettings } = await openSettings(services);

      await pressElement('switch', 'Show amounts');

      expect(getSettings().widgetShowAmounts).toBe(expectedValue);
    },
  );
});

test('About shows the version and the disclaimer', async () => {
  await openSettings();

  await pressButton('About and disclaimer');

  expect(screen.getByText(`Version ${appConfig.expo.version}`)).toBeOnTheScreen();
  expect(screen.getByText(/Not financial advice/)).toBeOnTheScreen();
});
