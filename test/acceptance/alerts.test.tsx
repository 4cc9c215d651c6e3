import { act, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/engine/timeframe';
import type { NotificationTarget } from '../../src/notifications/notifier';
import { createFakeServices } from '../fakes/createFakeServices';
import { buildTriggeredAlert, getTimeAt } from '../fixtures/events';
import { buildAlert, buildInstrument, buildSignal } from '../fixtures/userData';
import { createAlertServices } from '../support/alertServices';
import { holdChart, renderDetail } from '../support/chartSteps';
import { advanceTime, openTab, pressButton, renderApp } from '../support/renderApp';

const BELL = 'Add price alert';

async function returnToAlertsTab() {
  await pressButton('Back');
  await openTab('Alerts');
}

describe('acceptance check 7: an alert from the bell triggers one notification', () => {
  /** The top of the chart is near 65,000, and the last price is 60,000. */
  async function addAlertAboveLastPrice() {
    const services = createAlertServices([]);
    services.market.setPrice('BTC/USDT', 60_000);
    await renderDetail(services);
    await holdChart([{ x: 100, y: 20 }]);
    await pressButton(BELL);
    return services;
  }

  test('the bell at a price above the last one adds an active alert', async () => {
    await addAlertAboveLastPrice();

    await returnToAlertsTab();

    expect(
      screen.getByRole('button', { name: /^BTC\/USDT above 6[45],.*, Active/ }),
    ).toBeOnTheScreen();
  });

  test('a price above the target sends one notification and shows the alert as triggered', async () => {
    const services = await addAlertAboveLastPrice();
    await returnToAlertsTab();

    services.market.setPrice('BTC/USDT', 70_000);
    await advanceTime(2 * MINUTE_MS);

    expect(services.notifier.notifications).toMatchObject([
      { body: 'Reached 70,000.00 around 09:42. Now 70,000.00.' },
    ]);
    expect(screen.getByText('Triggered')).toBeOnTheScreen();
  });
});

describe('acceptance check 8: an alert is saved without notification permission', () => {
  test('denying the prompt keeps the alert and shows a banner in Alerts', async () => {
    const services = createAlertServices([]);
    services.notifier.permissionStatus = 'undetermined';
    services.notifier.promptAnswer = 'denied';
    await renderDetail(services);

    await pressButton(BELL);
    await returnToAlertsTab();

    expect(
      screen.getByRole('button', { name: /^BTC\/USDT above 65,000, Active/ }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  test.each([
    ['denied', 'opens the system settings', { settingsOpenCount: 1, promptCount: 0 }],
    ['undetermined', 'shows the system prompt', { settingsOpenCount: 0, promptCount: 1 }],
  ] as const)('with permission %s the banner %s', async (status, _description, expectedCounts) => {
    const services = createAlertServices();
    services.notifier.permissionStatus = status;
    await renderApp(services);
    await openTab('Alerts');

    await pressButton('Turn on');

    expect(services.notifier).toMatchObject(expectedCounts);
  });
});

describe('the bell', () => {
  test('adds nothing on a second tap at the same target', async () => {
    const { stores } = await renderDetail(createAlertServices([]));

    await pressButton(BELL);
    await pressButton(BELL);

    expect(stores.userData.getData().alerts).toHaveLength(1);
  });

  test('says so when the target already has an alert', async () => {
    await renderDetail(createAlertServices([buildAlert({ target: 65_000 })]));

    await pressButton(BELL);

    expect(screen.getByText('Already set: BTC/USDT above 65,000')).toBeOnTheScreen();
  });

  test('offers Undo, which removes the alert', async () => {
    const { stores } = await renderDetail(createAlertServices([]));
    await pressButton(BELL);

    await pressButton('Undo');

    expect(stores.userData.getData().alerts).toEqual([]);
  });

  test('offers Edit, which opens the alert even after the chart has closed', async () => {
    await renderDetail(createAlertServices([]));
    await pressButton(BELL);
    await pressButton('Back');

    await pressButton('Edit');

    expect(screen.getByLabelText('Target price')).toHaveDisplayValue('65000');
  });

  test('opens the form with a choice of direction when the price is stale', async () => {
    const { services } = await renderDetail(createAlertServices([]));
    services.market.disconnectNetwork();
    await advanceTime(MINUTE_MS);

    await pressButton(BELL);

    expect(screen.getByRole('tab', { name: 'Falls below' })).toBeOnTheScreen();
  });
});

describe('the chart opens with the crosshair on the candle of an event', () => {
  const target: NotificationTarget = {
    instrumentId: 'BTC/USDT',
    timeframe: '4h',
    crosshairTime: getTimeAt(4),
  };

  test('from a notification while the app is open', async () => {
    const { services } = await renderApp(createAlertServices());

    act(() => services.notifier.tapNotification(target));
    await advanceTime();

    expect(screen.getByText('Jan 9, 04:00 · 4H')).toBeOnTheScreen();
  });

  test('from a notification that starts the app', async () => {
    const services = createAlertServices();
    services.notifier.tapNotification(target);

    await renderApp(services);
    await advanceTime();

    expect(screen.getByText('Jan 9, 04:00 · 4H')).toBeOnTheScreen();
  });

  test('from a signal in Alerts', async () => {
    await renderApp(
      createFakeServices({ instruments: [buildInstrument('BTC/USDT')], signals: [buildSignal()] }),
    );
    await openTab('Alerts');

    await pressButton(/^Tenkan crossed above Kijun/);

    expect(screen.getByText('Jan 9, 04:00 · 4H')).toBeOnTheScreen();
  });

  test('from a triggered alert', async () => {
    await renderApp(createAlertServices([buildTriggeredAlert()]));
    await openTab('Alerts');
    await pressButton(/^BTC\/USDT above/);

    await pressButton('Show on chart');

    expect(screen.getByText('Jan 9, 09:15 · 5M')).toBeOnTheScreen();
  });
});
